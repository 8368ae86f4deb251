import type { Unsubscribe } from '../../base/emitter';
import { hasSettingChanged, type SettingsStore } from '../../settings/settings-store';
import type { Clock } from '../../timing/clock';
import type { DiscoveredService, NetworkPlatform } from '../network-platform';
import { restartOnError } from '../restart-on-error';
import { watchLocalAddresses } from '../watch-local-addresses';
import type { DiscoveredComputer, MidiSenderState } from './midi-sender-types';
import { getInstanceName, sanitizePeerName } from './names';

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

  function advertiseAndBrowse(onError: () => void): Unsubscribe {
    const name = getInstanceName(settings.getSettings().deviceName);
    state.deviceName = name;
    const stopAdvertising = network.discovery.advertiseService(
      { type: 'apple-midi', name, port: controlPort, txt: { app: APP_TXT_VALUE } },
      onError,
    );
    const stopBrowsing = network.discovery.browseServices(
      'apple-midi',
      (services) => (state.computers = listComputers(services)),
      onError,
    );
    return () => {
      stopAdvertising();
      stopBrowsing();
      state.computers = [];
    };
  }

  function startServices(): Unsubscribe {
    return restartOnError(
      clock,
      advertiseAndBrowse,
      (hasFailed) => (state.hasDiscoveryFailed = hasFailed),
    );
  }

  let stopServices = startServices();
  const stopWatchingAddresses = watchLocalAddresses(
    network,
    clock,
    (addresses) => (state.addresses = addresses),
  );
  const unsubscribeFromSettings = settings.subscribe((change) => {
    if (!hasSettingChanged(change, ['deviceName'])) return;
    stopServices();
    stopServices = startServices();
  });

  return () => {
    unsubscribeFromSettings();
    stopWatchingAddresses();
    stopServices();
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
