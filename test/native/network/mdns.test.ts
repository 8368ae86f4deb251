import { setTimeout as sleep } from 'node:timers/promises';
import type { DiscoveredService, NetworkPlatform } from '../../../src/network/network-platform';
import { openRecordingSocket, waitUntil } from '../../contracts/socket-recorder';
import { startAvahi } from './avahi';
import { startRemotePlatform } from './remote-platform';
import { createVirtualNetwork, type VirtualHost, type VirtualNetwork } from './virtual-network';
import { waitForOutput } from './wait-for-output';

const DISCOVERY_TIMEOUT_MS = 30_000;
const JAM = { name: 'Étude ♭7 🎹', port: 47322, txt: { name: 'Zoë = 音楽' } };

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

function browseJams(network: NetworkPlatform) {
  let services: DiscoveredService[] = [];
  const onError = jest.fn();
  const stop = network.discovery.browseServices('theory-jam', (list) => (services = list), onError);
  async function waitForServices(isExpected: (services: DiscoveredService[]) => boolean) {
    await waitUntil(() => isExpected(services), DISCOVERY_TIMEOUT_MS);
    return services;
  }
  const waitForCount = (count: number) => waitForServices((list) => list.length === count);
  return { stop, onError, waitForServices, waitForCount };
}

async function browseJamsFromPeer() {
  return browseJams((await startRemotePlatform(peerHost)).network);
}

const listUdpSockets = () => host.runCommand('ss', '--udp', '--all', '--no-header');

/** avahi-browse writes a byte outside ASCII letters and digits as a backslash and 3 digits. */
function unescapeAvahiText(text: string) {
  const bytes = text.replace(/\\(\d{3})/g, (_match, code) => String.fromCharCode(Number(code)));
  return Buffer.from(bytes, 'latin1').toString();
}

describe('between two desktops', () => {
  test('finds a service with its non-ASCII name and TXT value', async () => {
    advertiseJam();

    const browser = await browseJamsFromPeer();

    expect(await browser.waitForCount(1)).toEqual([{ ...JAM, addresses: [host.ipv4Address] }]);
  });

  test('lists both services when their names collide', async () => {
    advertiseJam();
    const browser = browseJams(desktop.network);
    await browser.waitForCount(1);

    advertiseJam((await startRemotePlatform(peerHost)).network);

    const names = (await browser.waitForCount(2)).map((service) => service.name);
    expect(names).toEqual([JAM.name, `${JAM.name} (2)`]);
  });

  test('removes a service that is withdrawn', async () => {
    const stopAdvertising = advertiseJam();
    const browser = await browseJamsFromPeer();
    await browser.waitForCount(1);

    stopAdvertising();

    expect(await browser.waitForCount(0)).toEqual([]);
  });

  test('removes a service whose process dies without a goodbye', async () => {
    advertiseJam();
    const browser = await browseJamsFromPeer();
    await browser.waitForCount(1);

    desktop.child.kill('SIGKILL');

    expect(await browser.waitForCount(0)).toEqual([]);
  });

  test.each(['Renamed', JAM.name])('finds "%s" after an immediate restart', async (name) => {
    advertiseJam()();
    advertiseJam(desktop.network, name);

    await sleep(4000);
    const browser = await browseJamsFromPeer();

    expect(await browser.waitForCount(1)).toMatchObject([{ name }]);
  });

  test('finds a service that was advertised before its network came up', async () => {
    await host.runCommand('ip', 'address', 'flush', 'dev', 'eth0');
    advertiseJam();
    const browser = await browseJamsFromPeer();

    await host.runCommand('ip', 'address', 'add', '10.77.0.99/24', 'dev', 'eth0');

    expect(await browser.waitForCount(1)).toMatchObject([{ addresses: ['10.77.0.99'] }]);
  });

  test('finds a service on a network that the multicast route does not cover', async () => {
    await peerHost.runCommand('ip', 'route', 'delete', '224.0.0.0/4');
    advertiseJam();
    // Past the announcements, so that only a query can find the service.
    await sleep(6000);

    const browser = await browseJamsFromPeer();

    expect(await browser.waitForCount(1)).toMatchObject([{ name: JAM.name }]);
  });

  test('follows a service to its new address', async () => {
    advertiseJam();
    const browser = await browseJamsFromPeer();
    await browser.waitForCount(1);

    await host.runCommand(
      ...['sh', '-c', 'ip -4 address flush dev eth0; ip address add 10.77.0.99/24 dev eth0'],
    );

    const services = await browser.waitForServices(
      ([service]) => service?.addresses[0] === '10.77.0.99',
    );
    expect(services).toMatchObject([{ name: JAM.name }]);
  });
});

describe('with avahi', () => {
  beforeEach(() => startAvahi(peerHost));

  test('avahi resolves our advertisement', async () => {
    advertiseJam();

    const browser = peerHost.startProcess('avahi-browse', '-rp', '_theory-jam._udp');

    const output = await waitForOutput(browser.stdout, /^=;eth0;IPv4;.*\n/m);
    const line = output.split('\n').find((text) => text.startsWith('=;eth0;IPv4'));
    const [, , , name, , , , address, port, txt] = unescapeAvahiText(line).split(';');
    expect({ name, address, port, txt }).toEqual({
      name: JAM.name,
      address: host.ipv4Address,
      port: '47322',
      txt: `"name=${JAM.txt.name}"`,
    });
  });

  test("we resolve avahi's advertisement", async () => {
    const txtEntry = `name=${JAM.txt.name}`;
    peerHost.startProcess('avahi-publish', '-s', JAM.name, '_theory-jam._udp', '47322', txtEntry);

    const services = await browseJams(desktop.network).waitForCount(1);

    expect(services).toEqual([{ ...JAM, addresses: [peerHost.ipv4Address] }]);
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
    await browser.waitForCount(serviceCount);

    stopAdvertising();
    browser.stop();

    await sleep(1000);
    await waitUntil(async () => (await listUdpSockets()) === '', DISCOVERY_TIMEOUT_MS);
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
