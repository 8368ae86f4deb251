import nativeJestConfig from '../../../jest.native.config';
import { openRecordingSocket } from '../../contracts/socket-recorder';
import { startRemotePlatform } from './remote-platform';
import { createVirtualNetwork, type VirtualHost, type VirtualNetwork } from './virtual-network';

let virtualNetwork: VirtualNetwork;
let host: VirtualHost;

beforeEach(async () => {
  virtualNetwork = await createVirtualNetwork();
  host = await virtualNetwork.addHost();
});

afterEach(() => virtualNetwork.destroy());

async function openRemoteSocket(socketHost: VirtualHost) {
  return openRecordingSocket((await startRemotePlatform(socketHost)).network);
}

test('passes the socket contract', async () => {
  const config = {
    ...nativeJestConfig,
    rootDir: process.cwd(),
    roots: [__dirname],
    testMatch: ['**/node-socket.namespace-suite.ts'],
  };

  const report = await host.runCommand(
    ...[process.execPath, require.resolve('jest/bin/jest')],
    ...['--runInBand', '--json', '--config', JSON.stringify(config)],
  );

  expect(JSON.parse(report)).toMatchObject({ success: true, numPassedTestSuites: 1 });
});

test('keeps the zone of a link-local sender', async () => {
  const otherHost = await virtualNetwork.addHost();
  const [sender, receiver] = await Promise.all([host, otherHost].map(openRemoteSocket));

  sender.sendDatagram(Uint8Array.of(1), {
    address: otherHost.linkLocalAddress,
    port: receiver.port,
  });

  await receiver.waitForPayloads(1);
  expect(receiver.datagrams[0].remote.address).toBe(host.linkLocalAddress);
});

test('works over IPv4 where IPv6 is turned off', async () => {
  await host.runCommand('sh', '-c', 'echo 1 > /proc/sys/net/ipv6/conf/all/disable_ipv6');
  const socket = await openRemoteSocket(host);

  socket.sendDatagram(Uint8Array.of(1), { address: host.ipv4Address, port: socket.port });

  expect(await socket.waitForPayloads(1)).toEqual([[1]]);
});

test('lists the IPv4 address without loopback', async () => {
  const { network } = await startRemotePlatform(host);

  expect(await network.getLocalAddresses()).toEqual([host.ipv4Address]);
});
