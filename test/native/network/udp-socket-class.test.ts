import { readdirSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { openRecordingSocket, waitUntil } from '../../contracts/socket-recorder';
import { startRemotePlatform } from './remote-platform';
import { buildSocketDriver, startSocketDriver } from './socket-driver';
import { createVirtualNetwork } from './virtual-network';

const PORT = 5004;

// The peer is a `node:dgram` socket on another host.
let virtualNetwork, host, peerHost, peerNetwork, peer, driver;

beforeAll(async () => {
  await buildSocketDriver();
  virtualNetwork = await createVirtualNetwork();
  host = await virtualNetwork.addHost();
  peerHost = await virtualNetwork.addHost();
  peerNetwork = (await startRemotePlatform(peerHost)).network;
});

afterAll(() => virtualNetwork?.destroy());

beforeEach(async () => {
  peer = await openRecordingSocket(peerNetwork);
  driver = startSocketDriver(host);
  await driver.runCommand(`open ${PORT}`);
});

afterEach(async () => {
  peer.closeSocket();
  expect(await driver.stopDriver()).toEqual({ exitCode: 0, sanitizerReport: '' });
});

function sendFromPeer(text: string, address = host.ipv4Address) {
  peer.sendDatagram(Buffer.from(text), { address, port: PORT });
}

function waitUntilReadable() {
  return waitUntil(async () => (await driver.runCommand('status')).readableCount > 0);
}

async function takeDatagrams() {
  await waitUntilReadable();
  return driver.runCommand('take');
}

/** Sends the numbers below `count`, in batches that the kernel's buffer can hold. */
async function sendSequence(count: number) {
  for (let index = 0; index < count; index++) {
    sendFromPeer(String(index));
    if (index % 100 !== 99) continue;
    await peerNetwork.getLocalAddresses();
    await waitUntil(async () => /^UNCONN +0 /.test(await host.runCommand('ss', '-uaH')));
  }
}

describe.each(['ipv4Address', 'linkLocalAddress'])('over %s', (addressKey) => {
  test("receives a datagram with its sender's address", async () => {
    sendFromPeer('hello', host[addressKey]);

    expect(await takeDatagrams()).toMatchObject([
      { text: 'hello', address: peerHost[addressKey], port: peer.port },
    ]);
  });

  test('sends a datagram from its port', async () => {
    await driver.runCommand(`send ${peer.port} ${peerHost[addressKey]} hello`);

    expect(await peer.waitForPayloads(1)).toEqual([[...Buffer.from('hello')]]);
    expect(peer.datagrams[0].remote).toEqual({ address: host[addressKey], port: PORT });
  });
});

test('receives an empty datagram', async () => {
  sendFromPeer('');

  expect(await takeDatagrams()).toMatchObject([{ text: '' }]);
});

test('drops a datagram over 2,048 bytes instead of truncating it', async () => {
  sendFromPeer('a'.repeat(2049));
  sendFromPeer('b'.repeat(2048));

  expect(await takeDatagrams()).toMatchObject([{ text: 'b'.repeat(2048) }]);
});

test('stamps a datagram when it arrives, not when it is taken', async () => {
  sendFromPeer('hello');
  await waitUntilReadable();

  await sleep(100);

  const [{ ageMs }] = await takeDatagrams();
  expect(ageMs).toBeGreaterThan(90);
});

test('keeps only the newest 1,024 datagrams', async () => {
  await sendSequence(1500);

  const datagrams = await takeDatagrams();

  expect(datagrams).toHaveLength(1024);
  expect(Number(datagrams.at(-1).text)).toBeGreaterThan(1400);
});

test('signals once for any number of queued datagrams', async () => {
  await sendSequence(100);
  await waitUntilReadable();

  expect(await driver.runCommand('status')).toMatchObject({ readableCount: 1 });
});

test('signals again after the queue was taken', async () => {
  sendFromPeer('first');
  await takeDatagrams();

  sendFromPeer('second');

  await waitUntil(async () => (await driver.runCommand('status')).readableCount === 2);
  expect(await takeDatagrams()).toMatchObject([{ text: 'second' }]);
});

test.each(['host.invalid', '10.77.0', '300.1.1.1', 'fe80::1%missing', ':::'])(
  'loses a datagram to "%s" and stays usable',
  async (address) => {
    await driver.runCommand(`send ${peer.port} ${address} a`);
    await driver.runCommand(`send ${peer.port} ${peerHost.ipv4Address} b`);

    expect(await peer.waitForPayloads(1)).toEqual([[...Buffer.from('b')]]);
  },
);

test('throws a symbolic code for a port in use', async () => {
  expect(await driver.runCommand(`open ${PORT}`)).toBe('EADDRINUSE: bind failed');
});

test('reports the port that the system picked', async () => {
  const port = await driver.runCommand('open 0');

  await driver.runCommand(`send ${peer.port} ${peerHost.ipv4Address} a`);

  await peer.waitForPayloads(1);
  expect(peer.datagrams[0].remote.port).toBe(port);
});

test('reports a socket that the system invalidated', async () => {
  await driver.runCommand('invalidate');

  await waitUntil(async () => (await driver.runCommand('status')).errorCode !== '');
  expect(await driver.runCommand('status')).toMatchObject({ errorCode: 'ENOTCONN' });
});

test('closes during a flood without leaking a descriptor', async () => {
  const countDescriptors = () => readdirSync(`/proc/${driver.processId}/fd`).length;
  const descriptorCount = countDescriptors();
  const floodTimer = setInterval(() => [...'0123456789'].forEach((text) => sendFromPeer(text)), 1);

  try {
    for (let count = 0; count < 100; count++) {
      await waitUntilReadable();
      await driver.runCommand('close');
      expect(await driver.runCommand(`open ${PORT}`)).toBe(PORT);
    }
  } finally {
    clearInterval(floodTimer);
    await peerNetwork.getLocalAddresses();
  }

  expect(countDescriptors()).toBe(descriptorCount);
});

test('lists the IPv4 address without loopback', async () => {
  expect(await driver.runCommand('addresses')).toEqual([host.ipv4Address]);
});
