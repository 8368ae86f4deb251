import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { isIPv4 } from 'node:net';
import { isDeepStrictEqual } from 'node:util';
import { Bonjour, type Browser, type Service } from 'bonjour-service';
import type { Unsubscribe } from '../../../src/base/emitter';
import type { DiscoveredService, ServiceType } from '../../../src/network/network-platform';
import type { Clock } from '../../../src/timing/clock';

const MDNS_PORT = 5353;
const QUERY_INTERVAL_MS = 3000;
/** A service that misses three queries in a row has left without a goodbye. */
const SERVICE_TIMEOUT_MS = 10_000;

/** bonjour-service has no way to report a failed bind: it would end the process. */
async function checkMdnsPort(): Promise<void> {
  const socket = createSocket({ type: 'udp4', reuseAddr: true });
  try {
    await once(socket.bind(MDNS_PORT), 'listening');
  } finally {
    socket.close();
  }
}

function toDiscoveredService(service: Service): DiscoveredService {
  const { name, port, addresses = [], referer } = service;
  // The response's IPv4 source is known to be reachable. A link-local record lacks its zone.
  const orderedAddresses = [
    ...(referer ? [referer.address] : []),
    ...addresses.filter((address) => isIPv4(address)),
    ...addresses.filter((address) => !isIPv4(address) && !address.startsWith('fe80:')),
  ];
  const txtEntries = Object.entries<string | undefined>(service.txt ?? {}).filter(
    (entry): entry is [string, string] => entry[1] !== undefined,
  );
  return {
    name,
    port,
    addresses: [...new Set(orderedAddresses)],
    txt: Object.fromEntries(txtEntries),
  };
}

/**
 * A bonjour-service browser queries once, and notices neither a changed address nor a vanished
 * device. So each query gets a new browser, and the list is kept here.
 */
function startQueries(
  clock: Clock,
  type: ServiceType,
  onServices: (services: DiscoveredService[]) => void,
): Unsubscribe {
  const bonjour = new Bonjour();
  const entries = new Map<string, { service: DiscoveredService; seenAtMs: number }>();
  let reportedServices: DiscoveredService[] = [];

  function reportChanges(): void {
    const services = [...entries.values()].map((entry) => entry.service);
    if (isDeepStrictEqual(services, reportedServices)) return;
    reportedServices = services;
    onServices(services);
  }

  function storeService(service: Service): void {
    entries.set(service.name, {
      service: toDiscoveredService(service),
      seenAtMs: clock.getTimeMs(),
    });
    reportChanges();
  }

  function removeService(name: string): void {
    entries.delete(name);
    reportChanges();
  }

  function startBrowser(): Browser {
    return bonjour
      .find({ type, protocol: 'udp' })
      .on('up', storeService)
      .on('srv-update', storeService)
      .on('txt-update', storeService)
      .on('down', (service) => removeService(service.name));
  }

  let browser = startBrowser();
  const cancelInterval = clock.startInterval(() => {
    browser.stop();
    browser = startBrowser();
    for (const [name, { seenAtMs }] of entries) {
      if (clock.getTimeMs() - seenAtMs > SERVICE_TIMEOUT_MS) removeService(name);
    }
  }, QUERY_INTERVAL_MS);

  return () => {
    cancelInterval();
    browser.stop();
    bonjour.destroy();
  };
}

export function browseServices(
  clock: Clock,
  type: ServiceType,
  onServices: (services: DiscoveredService[]) => void,
  onError: (error: Error) => void,
): Unsubscribe {
  let isStopped = false;
  let stopQueries: Unsubscribe | undefined;
  checkMdnsPort().then(
    () => {
      if (!isStopped) stopQueries = startQueries(clock, type, onServices);
    },
    (error: Error) => {
      if (!isStopped) onError(error);
    },
  );
  return () => {
    isStopped = true;
    stopQueries?.();
  };
}
