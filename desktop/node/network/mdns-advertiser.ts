import { randomBytes } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { getResponder, Protocol } from '@homebridge/ciao';
import type { Unsubscribe } from '../../../src/base/emitter';
import type { ServiceAdvertisement } from '../../../src/network/network-platform';
import type { Clock } from '../../../src/timing/clock';
import { getIpv4Interfaces, type Ipv4Interface } from './ipv4-interfaces';
import { checkMdnsPort } from './mdns-port';

const INTERFACE_POLL_INTERVAL_MS = 3000;

/** ciao counts references to its responder and closes the mDNS sockets at the last shutdown. */
async function advertiseUntil(
  advertisement: ServiceAdvertisement,
  interfaces: Ipv4Interface[],
  stopRequest: Promise<void>,
): Promise<void> {
  // ciao's own detection misses Linux links listed as "eth0@if2": containers and VLANs.
  const responder = getResponder({ interface: interfaces.map((entry) => entry.name) });
  try {
    const service = responder.createService({
      ...advertisement,
      protocol: Protocol.UDP,
      // The default is the instance name, which need not be a valid host name.
      hostname: `theory-${randomBytes(4).toString('hex')}`,
    });
    // Probing always runs to its end: after a cancelled probe, ciao's responder skips later ones.
    await service.advertise();
    await stopRequest;
    await service.destroy();
  } finally {
    await responder.shutdown();
  }
}

/** Starts again whenever an address changes, as when Wi-Fi is turned on late. */
export function advertiseService(
  clock: Clock,
  advertisement: ServiceAdvertisement,
  onError: (error: Error) => void,
): Unsubscribe {
  let isStopped = false;
  let interfaces: Ipv4Interface[] = [];
  let requestStop = (): void => {};

  async function advertiseUntilStopped(): Promise<void> {
    await checkMdnsPort();
    while (!isStopped) {
      interfaces = getIpv4Interfaces();
      const stopRequest = new Promise<void>((resolve) => (requestStop = resolve));
      await advertiseUntil(advertisement, interfaces, stopRequest);
    }
  }

  const cancelPolling = clock.startInterval(() => {
    if (!isDeepStrictEqual(getIpv4Interfaces(), interfaces)) requestStop();
  }, INTERFACE_POLL_INTERVAL_MS);

  advertiseUntilStopped().catch((error: Error) => {
    cancelPolling();
    if (!isStopped) onError(error);
  });

  return () => {
    isStopped = true;
    cancelPolling();
    requestStop();
  };
}
