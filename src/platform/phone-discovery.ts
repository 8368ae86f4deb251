import Zeroconf, { type Service, type ZeroconfError } from 'react-native-zeroconf';
import type { Unsubscribe } from '../base/emitter';
import type {
  DiscoveredService,
  ServiceAdvertisement,
  ServiceType,
} from '../network/network-platform';
import type { CancelTimer, Clock } from '../timing/clock';

const SCAN_RESTART_DELAY_MS = 1000;
const MAX_SCAN_FAILURE_COUNT = 3;
/** Failures further apart than this are unrelated, such as one per return to the foreground. */
const SCAN_FAILURE_WINDOW_MS = 10_000;

/** iOS reports link-local addresses without the zone that sending to them needs. */
function isRoutableAddress(address: string): boolean {
  return !address.startsWith('fe80:') || address.includes('%');
}

/** iOS reports this when it withdraws a service that was already published. */
function isPublicationError(error: ZeroconfError, serviceName: string): boolean {
  return error.serviceName === serviceName && error.message.startsWith('Publishing service');
}

export function advertiseService(
  advertisement: ServiceAdvertisement,
  onError: (error: Error) => void,
): Unsubscribe {
  const zeroconf = new Zeroconf();
  let isStopped = false;
  /** The system renames a service whose name is taken. Null while nothing is published. */
  let publishedName: string | null = null;

  function stopAdvertising(): void {
    isStopped = true;
    zeroconf.removeDeviceListeners();
    // This rejects only if the system has already withdrawn the service.
    if (publishedName !== null) void zeroconf.unpublishService(publishedName);
    publishedName = null;
  }

  function reportError(error: Error): void {
    if (isStopped) return;
    publishedName = null;
    stopAdvertising();
    onError(error);
  }

  zeroconf.on('error', (error) => {
    if (publishedName !== null && isPublicationError(error, publishedName)) reportError(error);
  });
  zeroconf.publishService({ ...advertisement, protocol: 'udp' }).then(({ name }) => {
    publishedName = name;
    // A registration cannot be cancelled before it completes.
    if (isStopped) stopAdvertising();
  }, reportError);
  return stopAdvertising;
}

/** A failed scan starts again. `onError` ends the browsing after repeated failures. */
export function browseServices(
  clock: Clock,
  type: ServiceType,
  onServices: (services: DiscoveredService[]) => void,
  onError: (error: Error) => void,
): Unsubscribe {
  const zeroconf = new Zeroconf();
  const servicesByName = new Map<string, DiscoveredService>();
  let failureTimesMs: number[] = [];
  let cancelRestart: CancelTimer | undefined;

  function reportServices(): void {
    onServices([...servicesByName.values()].filter((service) => service.addresses.length > 0));
  }

  function storeService({ name, port, addresses, txt }: Service): void {
    servicesByName.set(name, { name, port, txt, addresses: addresses.filter(isRoutableAddress) });
    reportServices();
  }

  function removeService(name: string): void {
    if (servicesByName.delete(name)) reportServices();
  }

  function startScan(): void {
    zeroconf.scan({ type, protocol: 'udp' });
  }

  function stopBrowsing(): void {
    cancelRestart?.();
    zeroconf.removeDeviceListeners();
    zeroconf.stop();
  }

  function handleError(error: ZeroconfError): void {
    // An error that names a service concerns resolving or publishing it; the scan goes on.
    if (error.serviceName !== undefined) return;
    const nowMs = clock.getTimeMs();
    failureTimesMs = [...failureTimesMs, nowMs].filter(
      (timeMs) => nowMs - timeMs < SCAN_FAILURE_WINDOW_MS,
    );
    if (failureTimesMs.length >= MAX_SCAN_FAILURE_COUNT) {
      stopBrowsing();
      onError(error);
      return;
    }
    cancelRestart?.();
    cancelRestart = clock.startTimeout(startScan, SCAN_RESTART_DELAY_MS);
    // The next scan reports what is still there, but not what left in between.
    servicesByName.clear();
    reportServices();
  }

  zeroconf.on('resolved', storeService).on('remove', removeService).on('error', handleError);
  startScan();
  return stopBrowsing;
}
