import type { NetworkPlatform } from '../../src/network/network-platform';
import type { Clock } from '../../src/timing/clock';
import { openRecordingSocket } from './socket-recorder';

export interface SocketContractFixture {
  network: NetworkPlatform;
  /** The clock that `network` was given. */
  clock: Clock;
  /** An IPv4 address at which `network` reaches its own sockets. */
  address: string;
  destroy?: () => Promise<void>;
}

/** What every implementation of `NetworkPlatform.openSocket` must do. */
export function testDatagramSocketContract(createFixture: () => Promise<SocketContractFixture>) {
  type RecordingSocket = Awaited<ReturnType<typeof openRecordingSocket>>;
  let fixture: SocketContractFixture;
  let openSockets: RecordingSocket[];
  let sender: RecordingSocket;
  let receiver: RecordingSocket;

  async function openSocket(port = 0) {
    const socket = await openRecordingSocket(fixture.network, port);
    openSockets.push(socket);
    return socket;
  }

  const getAddress = ({ port }: RecordingSocket) => ({ address: fixture.address, port });

  beforeEach(async () => {
    fixture = await createFixture();
    openSockets = [];
    sender = await openSocket();
    receiver = await openSocket();
  });

  afterEach(async () => {
    openSockets.forEach((socket) => socket.closeSocket());
    await fixture.destroy?.();
  });

  test.each([0, 1, 1400])('delivers a datagram of %i bytes unchanged', async (byteCount) => {
    const bytes = Array.from({ length: byteCount }, (_, index) => index % 256);

    sender.sendDatagram(Uint8Array.from(bytes), getAddress(receiver));

    expect(await receiver.waitForPayloads(1)).toEqual([bytes]);
  });

  test('sends only the bytes of a view into a larger buffer', async () => {
    sender.sendDatagram(Uint8Array.of(1, 2, 3, 4).subarray(1, 3), getAddress(receiver));

    expect(await receiver.waitForPayloads(1)).toEqual([[2, 3]]);
  });

  test("reports the sender's port and dotted IPv4 address", async () => {
    sender.sendDatagram(Uint8Array.of(1), getAddress(receiver));

    await receiver.waitForPayloads(1);
    expect(receiver.datagrams[0].remote).toEqual(getAddress(sender));
  });

  test("stamps a datagram on the app's clock", async () => {
    const sentAtMs = fixture.clock.getTimeMs();

    sender.sendDatagram(Uint8Array.of(1), getAddress(receiver));

    await receiver.waitForPayloads(1);
    expect(receiver.datagrams[0].receivedAtMs).toBeGreaterThanOrEqual(sentAtMs);
    expect(receiver.datagrams[0].receivedAtMs).toBeLessThanOrEqual(fixture.clock.getTimeMs());
  });

  test('rejects a port that is in use', async () => {
    await expect(openSocket(receiver.port)).rejects.toThrow('EADDRINUSE');
  });

  test('frees the port at once on close', async () => {
    receiver.sendDatagram(Uint8Array.of(1), getAddress(sender));
    receiver.closeSocket();

    expect((await openSocket(receiver.port)).port).toBe(receiver.port);
  });

  test('delivers what was sent just before closing', async () => {
    [1, 2, 3].forEach((byte) => sender.sendDatagram(Uint8Array.of(byte), getAddress(receiver)));
    sender.closeSocket();

    expect((await receiver.waitForPayloads(3)).sort()).toEqual([[1], [2], [3]]);
  });

  test('calls no handler after closing', async () => {
    sender.sendDatagram(Uint8Array.of(1), getAddress(receiver));
    receiver.closeSocket();

    sender.sendDatagram(Uint8Array.of(2), getAddress(sender));
    await sender.waitForPayloads(1);
    expect([...receiver.datagrams, ...receiver.errors]).toEqual([]);
  });

  test('a closed socket cannot close or send from the next socket on its port', async () => {
    sender.closeSocket();
    const nextSender = await openSocket(sender.port);

    sender.sendDatagram(Uint8Array.of(1), getAddress(receiver));
    sender.closeSocket();
    nextSender.sendDatagram(Uint8Array.of(2), getAddress(receiver));

    expect(await receiver.waitForPayloads(1)).toEqual([[2]]);
  });

  test.each([
    ['an empty address', { address: '' }],
    ['an address that is not numeric', { address: 'not an address' }],
    ['an overlong address', { address: '1'.repeat(300) }],
    ['port 0', { port: 0 }],
    ['a port above 65535', { port: 70_000 }],
    ['a port that is not a number', { port: NaN }],
  ])('loses a datagram to %s and stays usable', async (_name, override) => {
    sender.sendDatagram(Uint8Array.of(1), { ...getAddress(receiver), ...override });
    sender.sendDatagram(Uint8Array.of(2), getAddress(receiver));

    expect(await receiver.waitForPayloads(1)).toEqual([[2]]);
    expect(sender.errors).toEqual([]);
  });
}
