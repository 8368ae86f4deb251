import { isIPv4 } from 'node:net';
import { isDeepStrictEqual } from 'node:util';
import { Bonjour, type Browser, type Service, type ServiceConfig } from 'bonjour-service';
import type { Unsubscribe } from '../../../src/base/emitter';
import type { DiscoveredService, ServiceType } from '../../../src/network/network-platform';
import type { Clock } from '../../../src/timing/clock';
import { getLocalAddresses } from './ipv4-interfaces';
import { checkMdnsPort } from './mdns-port';

const QUERY_INTERVAL_MS = 3000;
/** A service that misses three queries in a row went offline without a goodbye packet. */
const SERVICE_TIMEOUT_MS = 10_000;

/** A client queries on one interface: by default only that of the default route, such as a VPN. */
function createClient(interfaceAddress: string): Bonjour {
  // These go to multicast-dns, whose options bonjour-service's types leave out.
  return new Bonjour({ interface: interfaceAddress, bind: '0.0.0.0' } as Partial<ServiceConfig>);
}

function convertService(service: Service): DiscoveredService {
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
  const clientsByAddress = new Map<string, Bonjour>();
  let browsers: Browser[] = [];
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
      service: convertService(service),
      seenAtMs: clock.getTimeMs(),
    });
    reportChanges();
  }

  function removeService(name: string): void {
    entries.delete(name);
    reportChanges();
  }

  function startBrowser(client: Bonjour): Browser {
    return client
      .find({ type, protocol: 'udp' })
      .on('up', storeService)
      .on('srv-update', storeService)
      .on('txt-update', storeService)
      .on('down', (service) => removeService(service.name));
  }

  /** Replaces the browsers, and keeps one client for each of `addresses`. */
  function restartBrowsers(addresses: string[]): void {
    browsers.forEach((browser) => browser.stop());
    for (const [address, client] of clientsByAddress) {
      if (addresses.includes(address)) continue;
      client.destroy();
      clientsByAddress.delete(address);
    }
    for (const address of addresses) {
      if (!clientsByAddress.has(address)) clientsByAddress.set(address, createClient(address));
    }
    browsers = [...clientsByAddress.values()].map(startBrowser);
  }

  restartBrowsers(getLocalAddresses());
  const cancelInterval = clock.startInterval(() => {
    restartBrowsers(getLocalAddresses());
    for (const [name, { seenAtMs }] of entries) {
      if (clock.getTimeMs() - seenAtMs > SERVICE_TIMEOUT_MS) removeService(name);
    }
  }, QUERY_INTERVAL_MS);

  return () => {
    cancelInterval();
    restartBrowsers([]);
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
