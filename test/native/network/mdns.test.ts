import { expect as playwrightExpect } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';
import type { DiscoveredService, NetworkPlatform } from '../../../src/network/network-platform';
import { openRecordingSocket, waitUntil } from '../../contracts/socket-recorder';
import { resolveService, startAvahi } from './avahi';
import { startRemotePlatform } from './remote-platform';
import {
  createVirtualNetwork,
  removeIpv6Addresses,
  type VirtualHost,
  type VirtualNetwork,
} from './virtual-network';

/** Longer than an advertiser's probes and announcements, after which it only answers queries. */
const ADVERTISER_START_DURATION_MS = 6000;
const JAM = { name: 'Étude ♭7 🎹', port: 47322, txt: { name: 'Zoë = 音楽' } };

const expectWithRetry = playwrightExpect.configure({ timeout: 60_000 });
let virtualNetwork: VirtualNetwork;
let host: VirtualHost;
let peerHost: VirtualHost;
let desktop: Awaited<ReturnType<typeof startRemotePlatform>>;

beforeEach(async () => {
  virtualNetwork = await createVirtualNetwork();
  host = await virtualNetwork.addHost();
  peerHost = await virtualNetwork.addHost();
  desktop = await startRemotePlatform(host);
});

afterEach(() => virtualNetwork.destroy());

function advertiseJam(network = desktop.network, name = JAM.name, onError = jest.fn()) {
  return network.discovery.advertiseService({ ...JAM, name, type: 'theory-jam' }, onError);
}

function sortByName(services: DiscoveredService[]) {
  return [...services].sort((first, second) => first.name.localeCompare(second.name));
}

function browseJams(network: NetworkPlatform) {
  let services: DiscoveredService[] = [];
  const onError = jest.fn();
  const stopBrowsing = network.discovery.browseServices(
    'theory-jam',
    (list) => (services = list),
    onError,
  );
  return {
    stopBrowsing,
    onError,
    /** The matcher is retried, because records arrive at no fixed time and in no fixed order. */
    expectServices: () => expectWithRetry.poll(() => sortByName(services)),
  };
}

async function browseJamsFromPeer() {
  return browseJams((await startRemotePlatform(peerHost)).network);
}

const listUdpSockets = () => host.runCommand('ss', '--udp', '--all', '--no-header');

describe('between two desktops', () => {
  test('finds a service with its non-ASCII name and TXT value', async () => {
    advertiseJam();

    const browser = await browseJamsFromPeer();

    await browser.expectServices().toEqual([{ ...JAM, addresses: [host.ipv4Address] }]);
  });

  test('lists both services when their names collide', async () => {
    advertiseJam();
    const browser = browseJams(desktop.network);
    await browser.expectServices().toHaveLength(1);

    advertiseJam((await startRemotePlatform(peerHost)).network);

    await browser.expectServices().toMatchObject([{ name: JAM.name }, { name: `${JAM.name} (2)` }]);
  });

  test('removes a service that is withdrawn', async () => {
    const stopAdvertising = advertiseJam();
    const browser = await browseJamsFromPeer();
    await browser.expectServices().toHaveLength(1);

    stopAdvertising();

    await browser.expectServices().toEqual([]);
  });

  test('removes a service whose process is killed without a goodbye', async () => {
    advertiseJam();
    const browser = await browseJamsFromPeer();
    await browser.expectServices().toHaveLength(1);

    desktop.child.kill('SIGKILL');

    await browser.expectServices().toEqual([]);
  });

  test.each(['Renamed', JAM.name])('finds "%s" after an immediate restart', async (name) => {
    const stopAdvertising = advertiseJam();

    stopAdvertising();
    advertiseJam(desktop.network, name);

    await waitUntil(async () => (await listUdpSockets()) !== '');
    // The withdrawn advertisement still probes and announces before it sends its goodbye.
    await sleep(ADVERTISER_START_DURATION_MS);
    const browser = await browseJamsFromPeer();

    await browser.expectServices().toMatchObject([{ name }]);
  });

  test('finds a service that was advertised before its network came up', async () => {
    await host.runCommand('ip', 'address', 'flush', 'dev', 'eth0');
    advertiseJam();
    const browser = await browseJamsFromPeer();

    await host.runCommand('ip', 'address', 'add', '10.77.0.99/24', 'dev', 'eth0');

    await browser.expectServices().toMatchObject([{ addresses: ['10.77.0.99'] }]);
  });

  test('finds a service on a network that the multicast route does not cover', async () => {
    await peerHost.runCommand('ip', 'route', 'delete', '224.0.0.0/4');
    advertiseJam();
    await sleep(ADVERTISER_START_DURATION_MS);

    const browser = await browseJamsFromPeer();

    await browser.expectServices().toMatchObject([{ name: JAM.name }]);
  });

  test('follows a service to its new address', async () => {
    advertiseJam();
    const browser = await browseJamsFromPeer();
    await browser.expectServices().toHaveLength(1);

    await host.runCommand('ip', '-4', 'address', 'flush', 'dev', 'eth0');
    await host.runCommand('ip', 'address', 'add', '10.77.0.99/24', 'dev', 'eth0');

    await browser.expectServices().toEqual([{ ...JAM, addresses: ['10.77.0.99'] }]);
  });
});

describe('with avahi', () => {
  beforeEach(() => startAvahi(peerHost));

  test('avahi resolves the desktop’s advertisement', async () => {
    await removeIpv6Addresses(host);
    advertiseJam();

    expect(await resolveService(peerHost, '_theory-jam._udp')).toEqual({
      ...JAM,
      address: host.ipv4Address,
      txt: `"name=${JAM.txt.name}"`,
    });
  });

  test('the desktop resolves avahi’s advertisement', async () => {
    const txtEntry = `name=${JAM.txt.name}`;
    peerHost.startProcess('avahi-publish', '-s', JAM.name, '_theory-jam._udp', '47322', txtEntry);

    const browser = browseJams(desktop.network);

    await browser.expectServices().toEqual([{ ...JAM, addresses: [peerHost.ipv4Address] }]);
  });
});

describe('mDNS sockets', () => {
  test('none is open before discovery is used', async () => {
    await desktop.network.getLocalAddresses();

    expect(await listUdpSockets()).toBe('');
  });

  test.each([
    ['after a service was found', 1],
    ['while starting', 0],
  ])('all close when discovery stops %s', async (_name, serviceCount) => {
    const stopAdvertising = advertiseJam();
    const browser = browseJams(desktop.network);
    await browser.expectServices().toHaveLength(serviceCount);

    stopAdvertising();
    browser.stopBrowsing();

    // An advertiser that is stopped while starting opens its sockets afterwards.
    await sleep(1000);
    await waitUntil(async () => (await listUdpSockets()) === '');
    expect(desktop.child.exitCode).toBeNull();
  });

  test('advertising and browsing report a port that another program holds', async () => {
    await openRecordingSocket((await startRemotePlatform(host)).network, 5353);

    const { onError } = browseJams(desktop.network);
    advertiseJam(desktop.network, JAM.name, onError);

    await waitUntil(() => onError.mock.calls.length === 2);
    onError.mock.calls.forEach(([error]) => expect(error.message).toContain('EADDRINUSE'));
  });
});
