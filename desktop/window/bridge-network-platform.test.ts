import { createSystemClock } from '../../src/timing/clock';
import { connectWindow, startBridgeServer } from '../../test/contracts/bridge-fixture';
import { testDatagramSocketContract } from '../../test/contracts/datagram-socket-contract';
import { openRecordingSocket, waitUntil } from '../../test/contracts/socket-recorder';
import { createMemoryNetwork } from '../../test/fakes/memory-network';

const ADDRESS = '10.0.0.1';
const SERVICE = {
  type: 'theory-jam',
  name: 'Étude',
  port: 47322,
  txt: { name: 'Zoë 🎹' },
} as const;

let device, server, appWindow, connectionStates;

beforeEach(async () => {
  device = createMemoryNetwork(createSystemClock()).addDevice(ADDRESS);
  server = await startBridgeServer(device);
  appWindow = connectWindow(server.url);
  const states = (connectionStates = []);
  appWindow.subscribeToConnection((isConnected) => states.push(isConnected));
});

afterEach(() => server.stop());

async function stopNodeProcess() {
  await waitUntil(() => connectionStates.at(-1) === true);
  await server.stop();
  await waitUntil(() => connectionStates.at(-1) === false);
}

describe('sockets', () => {
  testDatagramSocketContract(async () => ({ ...appWindow, address: ADDRESS }));
});

test('opens no socket by connecting', async () => {
  await waitUntil(() => connectionStates.length > 0);

  expect(device.getOpenPorts()).toEqual([]);
});

test("lists the Node process's addresses", async () => {
  expect(await appWindow.network.getLocalAddresses()).toEqual([ADDRESS]);
});

test('browses an advertised service until it is withdrawn', async () => {
  const lists = [];
  const stopAdvertising = appWindow.network.discovery.advertiseService(SERVICE, jest.fn());
  appWindow.network.discovery.browseServices('theory-jam', (list) => lists.push(list), jest.fn());
  await waitUntil(() => lists.length > 0);

  stopAdvertising();

  await waitUntil(() => lists.at(-1).length === 0);
  expect(lists[0]).toEqual([
    { name: 'Étude', port: 47322, txt: SERVICE.txt, addresses: [ADDRESS] },
  ]);
});

test('reports a socket that fails in the Node process', async () => {
  const socket = await openRecordingSocket(appWindow.network);

  device.failSockets();

  await waitUntil(() => socket.errors.length > 0);
  expect(socket.errors).toEqual([new Error('ENOTCONN')]);
});

test('fails every socket, advertisement and browser when the Node process stops', async () => {
  const onError = jest.fn();
  appWindow.network.discovery.advertiseService(SERVICE, onError);
  appWindow.network.discovery.browseServices('apple-midi', jest.fn(), onError);
  await appWindow.network.openSocket(0, { onDatagram: jest.fn(), onError });

  await stopNodeProcess();

  expect(onError).toHaveBeenCalledTimes(3);
});

test('rejects a socket while the Node process stays stopped', async () => {
  await stopNodeProcess();

  const opening = openRecordingSocket(appWindow.network);
  appWindow.clock.advanceByMs(1000);

  await expect(opening).rejects.toThrow('is not connected');
});

test('reconnects when the Node process returns', async () => {
  await stopNodeProcess();
  server = await startBridgeServer(device, server.port);

  appWindow.clock.advanceByMs(1000);

  await openRecordingSocket(appWindow.network, 5004);
  expect(connectionStates).toEqual([true, false, true]);
});

test('tells a late subscriber that the Node process has stopped', async () => {
  const listener = jest.fn();
  await stopNodeProcess();

  appWindow.subscribeToConnection(listener);

  expect(listener.mock.calls).toEqual([[false]]);
});
