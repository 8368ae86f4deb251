import type { Unsubscribe } from '../../base/emitter';
import { hasSettingChanged, type SettingsStore } from '../../settings/settings-store';
import type { Clock } from '../../timing/clock';
import type { DiscoveredService, NetworkPlatform } from '../network-platform';
import type { DiscoveredComputer, MidiSenderState } from './midi-sender-types';
import { getInstanceName, sanitizePeerName } from './names';

const REFRESH_INTERVAL_MS = 5000;
/** Marks this app's services. It ignores incoming MIDI, so no device running it is listed. */
const APP_TXT_VALUE = 'music-instrument-theory';

interface ComputerDiscoveryOptions {
  network: NetworkPlatform;
  clock: Clock;
  settings: SettingsStore;
  controlPort: number;
  state: Pick<MidiSenderState, 'deviceName' | 'addresses' | 'computers' | 'hasDiscoveryFailed'>;
}

/** Advertises this device and browses for computers, and keeps `state` current, until stopped. */
export function startComputerDiscovery(options: ComputerDiscoveryOptions): Unsubscribe {
  const { network, clock, settings, controlPort, state } = options;
  let subscriptions: Unsubscribe[] = [];
  let needsRestart = false;
  let isStopped = false;

  function handleError(): void {
    needsRestart = true;
    state.hasDiscoveryFailed = true;
  }

  function handleServices(services: DiscoveredService[]): void {
    state.computers = listComputers(services);
  }

  function stopServices(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  function restartServices(): void {
    stopServices();
    needsRestart = false;
    const name = getInstanceName(settings.getSettings().deviceName);
    state.deviceName = name;
    const txt = { app: APP_TXT_VALUE };
    subscriptions = [
      network.discovery.advertiseService(
        { type: 'apple-midi', name, port: controlPort, txt },
        handleError,
      ),
      network.discovery.browseServices('apple-midi', handleServices, handleError),
    ];
  }

  function refreshAddresses(): void {
    function setAddresses(addresses: string[]): void {
      if (!isStopped && addresses.join() !== state.addresses.join()) state.addresses = addresses;
    }
    network.getLocalAddresses().then(setAddresses, () => setAddresses([]));
  }

  const cancelRefreshTimer = clock.startInterval(() => {
    refreshAddresses();
    if (needsRestart) restartServices();
    else state.hasDiscoveryFailed = false;
  }, REFRESH_INTERVAL_MS);
  const unsubscribeFromSettings = settings.subscribe((change) => {
    if (hasSettingChanged(change, ['deviceName'])) restartServices();
  });
  refreshAddresses();
  restartServices();

  return () => {
    isStopped = true;
    cancelRefreshTimer();
    unsubscribeFromSettings();
    stopServices();
    state.computers = [];
    state.hasDiscoveryFailed = false;
  };
}

function listComputers(services: DiscoveredService[]): DiscoveredComputer[] {
  return services
    .filter(({ txt, addresses }) => txt.app !== APP_TXT_VALUE && addresses.length > 0)
    .map(({ name, addresses, port }) => ({
      name: sanitizePeerName(name),
      addresses: [...addresses],
      port,
    }))
    .sort((first, second) => first.name.localeCompare(second.name));
}
