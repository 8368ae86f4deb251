import { once } from 'node:events';
import { WebSocket } from 'ws';
import { createSystemClock } from '../../../src/timing/clock';
import { startBridgeServer } from '../../../test/contracts/bridge-fixture';
import { openRecordingSocket, waitUntil } from '../../../test/contracts/socket-recorder';
import { flushPromises } from '../../../test/fakes/flush-promises';
import { createMemoryNetwork } from '../../../test/fakes/memory-network';

const ADDRESS = '10.0.0.1';

let device, server, webSocket, replies;

beforeEach(async () => {
  device = createMemoryNetwork(createSystemClock()).addDevice(ADDRESS);
  server = await startBridgeServer(device);
  webSocket = new WebSocket(server.url);
  replies = [];
  webSocket.on('message', (bytes, isBinary) => isBinary || replies.push(JSON.parse(bytes)));
  await once(webSocket, 'open');
});

afterEach(() => server.stop());

/** Resolves with the reply. */
async function sendRequest(request) {
  const replyIndex = replies.length;
  webSocket.send(JSON.stringify(request));
  await waitUntil(() => replies.length > replyIndex);
  return replies[replyIndex];
}

test('closes the sockets of a window that disconnects', async () => {
  await sendRequest({ type: 'openSocket', id: 1, port: 5004 });

  webSocket.terminate();

  await waitUntil(() => server.clients.size === 0);
  expect(device.getOpenPorts()).toEqual([]);
});

test('withdraws the advertisements of a window that disconnects', async () => {
  const service = { type: 'theory-jam', name: 'Jam', port: 47322, txt: {} };
  let services = [];
  device.discovery.browseServices('theory-jam', (list) => (services = list), jest.fn());
  webSocket.send(JSON.stringify({ type: 'advertiseService', id: 1, service }));
  await waitUntil(() => services.length === 1);

  webSocket.terminate();

  await waitUntil(() => services.length !== 1);
  expect(services).toEqual([]);
});

test('closes a socket that was released while it was opening', async () => {
  const socket = await openRecordingSocket(device, 5004);
  let finishOpening;
  jest
    .spyOn(device, 'openSocket')
    .mockReturnValueOnce(new Promise((resolve) => (finishOpening = resolve)));
  webSocket.send(JSON.stringify({ type: 'openSocket', id: 1, port: 5004 }));
  webSocket.send(JSON.stringify({ type: 'release', id: 1 }));
  // Requests are handled in order, so this reply follows the release.
  await sendRequest({ type: 'getLocalAddresses', id: 2 });

  finishOpening(socket);
  await flushPromises();

  expect(device.getOpenPorts()).toEqual([]);
});

test('refuses a seventeenth socket', async () => {
  for (let id = 1; id <= 16; id++) await sendRequest({ type: 'openSocket', id, port: 0 });

  const reply = await sendRequest({ type: 'openSocket', id: 17, port: 0 });

  expect(reply).toMatchObject({ type: 'error', message: expect.stringContaining('at most 16') });
  expect(device.getOpenPorts()).toHaveLength(16);
});

test('leaks no socket when an id is used twice', async () => {
  await sendRequest({ type: 'openSocket', id: 1, port: 5004 });

  const reply = await sendRequest({ type: 'openSocket', id: 1, port: 5005 });

  expect(reply.type).toBe('error');
  expect(device.getOpenPorts()).toEqual([]);
});

test('drops datagrams instead of buffering them for a stalled window', async () => {
  await sendRequest({ type: 'openSocket', id: 1, port: 5004 });
  const sender = await openRecordingSocket(device);
  const data = new Uint8Array(50_000);
  webSocket.pause();

  for (let count = 0; count < 1000; count++) {
    sender.sendDatagram(data, { address: ADDRESS, port: 5004 });
  }
  sender.sendDatagram(Uint8Array.of(1), { address: ADDRESS, port: sender.port });
  await sender.waitForPayloads(1);

  const [client] = server.clients;
  expect(client.bufferedAmount).toBeLessThan(2 ** 21);
  webSocket.terminate();
});

test.each([
  ['text that is not JSON', '{'],
  ['an unknown type', '{"type":"connect","id":2}'],
  ['a port out of range', '{"type":"openSocket","id":2,"port":65536}'],
  ['an unknown service type', '{"type":"browseServices","id":2,"serviceType":"http"}'],
  ['a binary frame without a header', Uint8Array.of(0, 0, 0)],
  ['a binary frame that ends inside its address', Uint8Array.of(0, 0, 0, 1, 0, 1, 9, 49)],
])('disconnects a window that sends %s', async (_name, message) => {
  await sendRequest({ type: 'openSocket', id: 1, port: 5004 });

  webSocket.send(message);

  const [closeCode] = await once(webSocket, 'close');
  expect(closeCode).toBe(1008);
  expect(device.getOpenPorts()).toEqual([]);
});
