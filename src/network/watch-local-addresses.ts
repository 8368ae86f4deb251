import type { Unsubscribe } from '../base/emitter';
import type { Clock } from '../timing/clock';
import type { NetworkPlatform } from './network-platform';

const POLL_INTERVAL_MS = 3000;

/** Calls `onAddresses` with this device's addresses, at first and after each change. */
export function watchLocalAddresses(
  network: NetworkPlatform,
  clock: Clock,
  onAddresses: (addresses: string[]) => void,
): Unsubscribe {
  let lastAddressList: string | null = null;
  let isStopped = false;

  function publishAddresses(addresses: string[]): void {
    if (isStopped || addresses.join() === lastAddressList) return;
    lastAddressList = addresses.join();
    onAddresses(addresses);
  }

  function pollAddresses(): void {
    // To the user, unreadable interfaces are the same as no network.
    network.getLocalAddresses().then(publishAddresses, () => publishAddresses([]));
  }

  pollAddresses();
  const cancelPolling = clock.startInterval(pollAddresses, POLL_INTERVAL_MS);
  return () => {
    isStopped = true;
    cancelPolling();
  };
}
