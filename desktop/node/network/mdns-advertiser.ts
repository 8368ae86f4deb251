import { randomBytes } from 'node:crypto';
import { getResponder, Protocol } from '@homebridge/ciao';
import type { Unsubscribe } from '../../../src/base/emitter';
import type { ServiceAdvertisement } from '../../../src/network/network-platform';

/** ciao counts references to its responder and closes the mDNS sockets at the last shutdown. */
async function advertiseUntil(
  advertisement: ServiceAdvertisement,
  stopRequest: Promise<void>,
): Promise<void> {
  const responder = getResponder();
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

export function advertiseService(
  advertisement: ServiceAdvertisement,
  onError: (error: Error) => void,
): Unsubscribe {
  const controller = new AbortController();
  const stopRequest = new Promise<void>((resolve) => {
    controller.signal.addEventListener('abort', () => resolve());
  });
  advertiseUntil(advertisement, stopRequest).catch((error: Error) => {
    if (!controller.signal.aborted) onError(error);
  });
  return () => controller.abort();
}
