import NativeUdpSocket from '../../modules/udp-socket/src/NativeUdpSocket';
import { testDatagramSocketContract } from '../../test/contracts/datagram-socket-contract';
import { openRecordingSocket, waitUntil } from '../../test/contracts/socket-recorder';
import { createFakeClock } from '../../test/fakes/fake-clock';
import { FAKE_DEVICE_ADDRESS, type createFakeUdpModule } from '../../test/fakes/fake-udp-module';
import { createSystemClock } from '../timing/clock';
import { createPhoneNetworkPlatform } from './phone-network-platform';

jest.mock('../../modules/udp-socket/src/NativeUdpSocket', () =>
  jest.requireActual('../../test/fakes/fake-udp-module').createFakeUdpModule(),
);

const udpModule = NativeUdpSocket as ReturnType<typeof createFakeUdpModule>;
const address = FAKE_DEVICE_ADDRESS;
const clock = createSystemClock();
const network = createPhoneNetworkPlatform(clock);

afterEach(() => {
  jest.restoreAllMocks();
  udpModule.getOpenPorts().forEach(udpModule.closeSocket);
});

describe('contract', () => {
  testDatagramSocketContract(async () => ({ network, clock, address }));
});

test('subtracts the time that a datagram was queued from its receivedAtMs', async () => {
  const socket = await openRecordingSocket(createPhoneNetworkPlatform(createFakeClock(5000)));
  const datagram = { data: new ArrayBuffer(1), address, port: 5004, ageMs: 400 };
  jest.spyOn(udpModule, 'takeDatagrams').mockReturnValueOnce([datagram]);

  socket.sendDatagram(Uint8Array.of(0), { address, port: socket.port });

  await socket.waitForPayloads(1);
  expect(socket.datagrams[0].receivedAtMs).toBe(4600);
});

test('stops delivering a batch when a handler closes the socket', async () => {
  const onDatagram = jest.fn(() => socket.closeSocket());
  const socket = await network.openSocket(0, { onDatagram, onError: jest.fn() });

  socket.sendDatagram(Uint8Array.of(1), { address, port: socket.port });
  socket.sendDatagram(Uint8Array.of(2), { address, port: socket.port });

  await waitUntil(() => onDatagram.mock.calls.length > 0);
  expect(onDatagram).toHaveBeenCalledTimes(1);
});

test("a closed socket's late callback does not consume the next socket's datagrams", async () => {
  const socket = await openRecordingSocket(network, 5004);
  socket.sendDatagram(Uint8Array.of(1), { address, port: 5004 });
  socket.closeSocket();
  const nextSocket = await openRecordingSocket(network, 5004);

  nextSocket.sendDatagram(Uint8Array.of(2), { address, port: 5004 });

  expect(await nextSocket.waitForPayloads(1)).toEqual([[2]]);
});

test('closes and reports a socket that the system invalidated', async () => {
  const socket = await openRecordingSocket(network, 5004);

  udpModule.failSocket(5004, 'ENOTCONN');

  await waitUntil(() => socket.errors.length > 0);
  expect(socket.errors).toEqual([new Error('ENOTCONN: the socket on port 5004 failed')]);
  expect(udpModule.getOpenPorts()).toEqual([]);
});

test("lists the device's addresses", async () => {
  expect(await network.getLocalAddresses()).toEqual([address]);
});
