// These tests bind wildcard addresses, so node-socket.test.ts runs them inside a namespace.
import dgram from 'node:dgram';
import { createNodeNetworkPlatform } from '../../../desktop/node/network/node-network-platform';
import { createSystemClock } from '../../../src/timing/clock';
import { connectWindow, startBridgeServer } from '../../contracts/bridge-fixture';
import { testDatagramSocketContract } from '../../contracts/datagram-socket-contract';
import { openRecordingSocket } from '../../contracts/socket-recorder';

const address = '127.0.0.1';
const clock = createSystemClock();
const network = createNodeNetworkPlatform(clock);

describe('in the Node process', () => {
  testDatagramSocketContract(async () => ({ network, clock, address }));
});

describe('through the bridge', () => {
  testDatagramSocketContract(async () => {
    const server = await startBridgeServer(network);
    return { ...connectWindow(server.url), address, destroy: server.stop };
  });
});

describe('on a kernel without IPv6', () => {
  beforeEach(() => {
    const { bind } = dgram.Socket.prototype;
    jest.spyOn(dgram.Socket.prototype, 'bind').mockImplementation(function (...args) {
      if (this.type === 'udp4') return bind.apply(this, args);
      this.emit('error', Object.assign(new Error('bind EAFNOSUPPORT'), { code: 'EAFNOSUPPORT' }));
      return this;
    });
  });

  afterEach(() => jest.restoreAllMocks());

  testDatagramSocketContract(async () => ({ network, clock, address }));
});

test('stays usable after a datagram that is too large to send', async () => {
  const socket = await openRecordingSocket(network);

  socket.sendDatagram(new Uint8Array(70_000), { address, port: socket.port });
  socket.sendDatagram(Uint8Array.of(1), { address, port: socket.port });

  expect(await socket.waitForPayloads(1)).toEqual([[1]]);
  socket.closeSocket();
});
