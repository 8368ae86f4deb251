import { DeviceEventEmitter, Platform } from 'react-native';
import { createFakeClock } from '../../test/fakes/fake-clock';
import {
  createNativeError,
  emitScanEvent,
  zeroconfModule,
} from '../../test/fakes/fake-zeroconf-module';
import { flushPromises } from '../../test/fakes/flush-promises';
import { createPhoneNetworkPlatform } from './phone-network-platform';

/** Android's native methods take the implementation's name as an extra argument. */
const IMPLEMENTATION_ARGS = Platform.OS === 'android' ? ['NSD'] : [];
const JAM = { name: 'Jam', port: 47322, txt: { name: 'Zoë 🎹' } };

let clock, discovery, onError;

beforeEach(() => {
  Object.values(zeroconfModule).forEach((method) => method.mockReset());
  clock = createFakeClock();
  discovery = createPhoneNetworkPlatform(clock).discovery;
  onError = jest.fn();
});

afterEach(() => DeviceEventEmitter.removeAllListeners());

test('creating the platform calls no native method', () => {
  Object.values(zeroconfModule).forEach((method) => expect(method).not.toHaveBeenCalled());
});

describe('browsing', () => {
  let services, stopBrowsing;

  beforeEach(() => {
    services = [];
    stopBrowsing = discovery.browseServices('theory-jam', (list) => (services = list), onError);
  });

  function resolveJam(addresses = ['10.0.0.2']) {
    emitScanEvent('RNZeroconfFound', { name: JAM.name });
    const names = { host: 'studio.local.', fullName: 'studio.local._theory-jam._udp.' };
    emitScanEvent('RNZeroconfResolved', { ...JAM, ...names, addresses });
  }

  const failScan = () => emitScanEvent('RNZeroconfError', createNativeError('Browsing failed'));

  test('scans for the UDP service type', () => {
    expect(zeroconfModule.scan.mock.calls).toEqual([
      [
        expect.any(String),
        'theory-jam',
        'udp',
        'local.',
        ...IMPLEMENTATION_ARGS,
        { resolveTimeout: 5 },
      ],
    ]);
  });

  test('lists a resolved service with IPv4 first and no link-local address without a zone', () => {
    resolveJam(['fe80::2', 'fe80::2%wlan0', '10.0.0.2']);

    expect(services).toEqual([{ ...JAM, addresses: ['10.0.0.2', 'fe80::2%wlan0'] }]);
  });

  test('leaves out a service without a usable address', () => {
    resolveJam(['fe80::2']);

    expect(services).toEqual([]);
  });

  test('updates a service that is resolved again', () => {
    resolveJam(['10.0.0.2']);

    resolveJam(['10.0.0.3']);

    expect(services).toEqual([{ ...JAM, addresses: ['10.0.0.3'] }]);
  });

  test('removes a service that leaves', () => {
    resolveJam();

    emitScanEvent('RNZeroconfRemove', { name: JAM.name });

    expect(services).toEqual([]);
  });

  test("ignores another scan's services", () => {
    discovery.browseServices('apple-midi', jest.fn(), onError);

    resolveJam();

    expect(services).toEqual([]);
  });

  test('keeps the list when one service fails to resolve', () => {
    resolveJam();

    emitScanEvent('RNZeroconfError', createNativeError('Resolving service B failed', 'B'));

    expect(services).toHaveLength(1);
  });

  test('clears the services of a failed scan', () => {
    resolveJam();

    failScan();

    expect(services).toEqual([]);
  });

  test('starts a failed scan again, however often it fails over time', () => {
    for (let count = 0; count < 5; count++) {
      failScan();
      clock.advanceByMs(60_000);
    }

    expect(zeroconfModule.scan).toHaveBeenCalledTimes(6);
    expect(onError).not.toHaveBeenCalled();
  });

  test('ends with an error after three consecutive failures', () => {
    for (let count = 0; count < 3; count++) {
      failScan();
      clock.advanceByMs(1000);
    }

    expect(onError.mock.calls).toEqual([[expect.objectContaining({ message: 'Browsing failed' })]]);
    expect(zeroconfModule.scan).toHaveBeenCalledTimes(3);
  });

  test('stops its own native scan', () => {
    const [scanId] = zeroconfModule.scan.mock.calls[0];

    stopBrowsing();

    expect(zeroconfModule.stop.mock.calls).toEqual([[scanId, ...IMPLEMENTATION_ARGS]]);
  });

  test('does not restart a failed scan after stopping', () => {
    failScan();

    stopBrowsing();
    clock.advanceByMs(1000);

    expect(zeroconfModule.scan).toHaveBeenCalledTimes(1);
  });

  test('reports no service after stopping', () => {
    stopBrowsing();

    resolveJam();

    expect(services).toEqual([]);
  });
});

describe('advertising', () => {
  let registration, stopAdvertising;

  beforeEach(() => {
    zeroconfModule.registerService.mockReturnValue(
      new Promise((resolve, reject) => (registration = { resolve, reject })),
    );
    stopAdvertising = discovery.advertiseService({ ...JAM, type: 'apple-midi' }, onError);
  });

  function completeRegistration(name = JAM.name) {
    registration.resolve({ ...JAM, name, addresses: [] });
    return flushPromises();
  }

  test('registers the service with its TXT pairs', () => {
    expect(zeroconfModule.registerService.mock.calls).toEqual([
      [
        'apple-midi',
        'udp',
        'local.',
        'Jam',
        47322,
        [['name', 'Zoë 🎹']],
        ...IMPLEMENTATION_ARGS,
        {},
      ],
    ]);
  });

  test('withdraws the service once, under the name that the system gave it', async () => {
    await completeRegistration('Jam (2)');

    stopAdvertising();
    stopAdvertising();

    expect(zeroconfModule.unregisterService.mock.calls).toEqual([
      ['Jam (2)', ...IMPLEMENTATION_ARGS],
    ]);
  });

  test('withdraws a service that was stopped while it was registering', async () => {
    stopAdvertising();

    await completeRegistration();

    expect(zeroconfModule.unregisterService).toHaveBeenCalledTimes(1);
  });

  test('reports a failed registration once', async () => {
    const userInfo = createNativeError('Publishing service Jam failed', 'Jam');

    DeviceEventEmitter.emit('RNZeroconfError', userInfo);
    registration.reject(Object.assign(new Error(userInfo.message), { userInfo }));
    await flushPromises();

    expect(onError.mock.calls).toEqual([[expect.objectContaining(userInfo)]]);
  });

  test('reports a service that the system withdraws later', async () => {
    await completeRegistration();

    const error = createNativeError('Publishing service Jam failed', 'Jam');
    DeviceEventEmitter.emit('RNZeroconfError', error);

    expect(onError).toHaveBeenCalledTimes(1);
  });

  test("ignores a scan's failure to resolve this service", async () => {
    await completeRegistration();
    discovery.browseServices('apple-midi', jest.fn(), onError);

    emitScanEvent('RNZeroconfError', createNativeError('Resolving service Jam failed', 'Jam'));

    expect(onError).not.toHaveBeenCalled();
  });
});
