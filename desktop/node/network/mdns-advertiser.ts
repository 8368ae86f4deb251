import { randomBytes } from 'node:crypto';
import { networkInterfaces } from 'node:os';
import { isDeepStrictEqual } from 'node:util';
import { getResponder, Protocol } from '@homebridge/ciao';
import type { Unsubscribe } from '../../../src/base/emitter';
import type { ServiceAdvertisement } from '../../../src/network/network-platform';
import type { Clock } from '../../../src/timing/clock';

const INTERFACE_POLL_INTERVAL_MS = 3000;

/** ciao's own detection misses Linux links listed as "eth0@if2": containers and VLANs. */
function getIpv4InterfaceNames(): string[] {
  return Object.entries(networkInterfaces())
    .filter(([, entries]) => entries?.some((entry) => entry.family === 'IPv4'))
    .map(([name]) => name);
}

/** ciao counts references to its responder and closes the mDNS sockets at the last shutdown. */
async function advertiseUntil(
  advertisement: ServiceAdvertisement,
  interfaceNames: string[],
  stopRequest: Promise<void>,
): Promise<void> {
  const responder = getResponder({ interface: [...interfaceNames] });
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

/** Starts again whenever an interface comes or goes, such as Wi-Fi that is turned on late. */
export function advertiseService(
  clock: Clock,
  advertisement: ServiceAdvertisement,
  onError: (error: Error) => void,
): Unsubscribe {
  let isStopped = false;
  let interfaceNames: string[] = [];
  let requestStop = (): void => {};

  async function advertiseUntilStopped(): Promise<void> {
    while (!isStopped) {
      interfaceNames = getIpv4InterfaceNames();
      const stopRequest = new Promise<void>((resolve) => (requestStop = resolve));
      await advertiseUntil(advertisement, interfaceNames, stopRequest);
    }
  }

  const cancelPolling = clock.startInterval(() => {
    if (!isDeepStrictEqual(getIpv4InterfaceNames(), interfaceNames)) requestStop();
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
