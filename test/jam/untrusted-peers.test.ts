import * as fc from 'fast-check';
import { createJam, HOST_ADDRESS, parseDatagram } from './jam-fixture';

const FULL_LENGTH_ID = 'a'.repeat(32);

async function createJamWithRawClient() {
  const jam = await createJam();
  const traffic = jam.captureTraffic();
  await jam.advanceByMs(100);
  jam.setLinkModel(() => [1]);
  const hostHello = traffic.find(({ source }) => source.address === HOST_ADDRESS.address)!;
  return {
    ...jam,
    client: await jam.addRawClient(),
    guestAddress: hostHello.destination,
    hostPeerId: parseDatagram(hostHello).from,
    guestPeerId: parseDatagram(hostHello).recipientId,
  };
}

describe('a non-member', () => {
  test('makes no sound and gets no reply without a hello', async () => {
    const { host, client, advanceByMs } = await createJamWithRawClient();

    client.sendMessage({ t: 'note', ch: 1, n: 64, vel: 96 });
    client.sendMessage({ t: 'cc', ch: 1, n: 1, vel: 96 });
    await advanceByMs(200);

    expect(host.sound.events).toEqual([]);
    expect(client.receivedMessages).toEqual([]);
  });

  test('makes no sound with the notes of a refused hello', async () => {
    const { host, client, advanceByMs } = await createJamWithRawClient();
    host.jam.setLocked(true);

    client.sendMessage({ t: 'hello', activeNotes: [[1, 64, 96, 0]] });
    await advanceByMs(200);

    expect(host.sound.events).toEqual([]);
  });

  test('cannot take over, play as or end a guest with a guessable id', async () => {
    const { host, client, addRawClient, advanceByMs } = await createJamWithRawClient();
    client.sendMessage({ t: 'hello', from: 'g3' });
    const imitator = await addRawClient();

    for (const t of ['hello', 'note', 'bye']) imitator.sendMessage({ t, from: 'g3', n: 1, vel: 9 });
    client.sendMessage({ t: 'note', from: 'g3', n: 64, vel: 96 });
    await advanceByMs(200);

    expect(host.sound.getSoundingNotes()).toEqual([64]);
    expect(imitator.receivedMessages).toEqual([]);
  });

  test('cannot play as or end a guest from the guest’s own address', async () => {
    const { host, guest, client, advanceByMs } = await createJamWithRawClient();
    client.network.setAddress(guest.address);

    for (const t of ['note', 'bye']) client.sendMessage({ t, from: FULL_LENGTH_ID, n: 1, vel: 9 });
    await advanceByMs(2);

    expect(host.sound.events).toEqual([]);
    expect(host.jam.state.guests).toHaveLength(1);
  });

  test('cannot kick or steer a guest from the host’s own address', async () => {
    const { guest, client, guestAddress, hostPeerId, advanceByMs } = await createJamWithRawClient();
    client.network.setAddress(HOST_ADDRESS.address);
    const socket = await client.network.openSocket(47322, { onDatagram() {}, onError() {} });
    const sessionBefore = { ...guest.jam.state.session };

    for (const t of ['hello', 'kick', 'bye']) {
      for (const recipientId of [undefined, FULL_LENGTH_ID]) {
        const message = { v: 1, t, from: hostPeerId, recipientId, name: 'Imitator', ch: 5 };
        socket.sendDatagram(new TextEncoder().encode(JSON.stringify(message)), guestAddress);
      }
    }
    await advanceByMs(2);

    expect(guest.jam.state).toMatchObject({ status: 'joined', session: sessionBefore });
  });

  test('cannot kick a guest from another address, even with the guest’s id', async () => {
    const { guest, client, guestAddress, guestPeerId, advanceByMs } =
      await createJamWithRawClient();

    for (const t of ['kick', 'bye'])
      client.sendMessage({ t, recipientId: guestPeerId }, guestAddress);
    await advanceByMs(10);

    expect(guest.jam.state.status).toBe('joined');
  });

  test('gets a bounded number of replies to a flood of hellos', async () => {
    const { host, client, advanceByMs } = await createJamWithRawClient();
    host.jam.setLocked(true);

    for (let index = 0; index < 900; index += 1) {
      client.sendMessage({ t: 'hello', from: `g${index}` });
      await advanceByMs(1);
    }

    expect(client.receivedMessages.length).toBeLessThanOrEqual(2 * 20 * 3);
  });
});

describe('a guest’s id', () => {
  test('is not sent to another guest', async () => {
    const { client, guestPeerId, advanceByMs } = await createJamWithRawClient();

    client.sendMessage({ t: 'hello' });
    await advanceByMs(1000);

    expect(client.receivedMessages).not.toEqual([]);
    expect(JSON.stringify(client.receivedMessages)).not.toContain(guestPeerId);
  });

  test('is different for another host', async () => {
    const { guest, client, guestPeerId, advanceByMs } = await createJamWithRawClient();

    guest.jam.joinAddress(`10.0.0.3:${client.socket.port}`);
    await advanceByMs(10);

    expect(client.receivedMessages[0].from).toMatch(/^[0-9a-f]{32}$/);
    expect(client.receivedMessages[0].from).not.toBe(guestPeerId);
  });
});

describe('a flooding guest', () => {
  /** For 2 s: 5,000 packets a second, each with 16 new notes and another preset and name. */
  async function runFlood() {
    const jam = await createJamWithRawClient();
    const { host, guest, client, clock } = jam;
    const retainPrograms = jest.spyOn(host.soundEngine, 'retainPrograms');
    for (let index = 0; index < 10_000; index += 1) {
      const activeNotes = Array.from({ length: 16 }, (_, note) => [
        (index * 16 + note) % 2 ** 16,
        note,
        127,
        0,
      ]);
      client.sendMessage({ t: 'hello', activeNotes, preset: index % 128, name: `n${index}` });
      if (index % 100 === 0) guest.pressNote(72)();
      clock.advanceByMs(0.2);
    }
    await jam.advanceByMs(10);
    const countNoteOns = (channel: number) =>
      host.sound.getNoteOns().filter((event) => event.channel === channel).length;
    return { ...jam, countNoteOns, loadCount: retainPrograms.mock.calls.length };
  }

  let flood: Awaited<ReturnType<typeof runFlood>>;
  beforeAll(async () => {
    flood = await runFlood();
  });

  test('costs the other guest no note', () => {
    expect(flood.countNoteOns(1)).toBe(100);
  });

  test('starts at most 300 notes a second', () => {
    expect(flood.countNoteOns(2)).toBeGreaterThan(0);
    expect(flood.countNoteOns(2)).toBeLessThanOrEqual(660);
  });

  test('loads at most 8 presets a second', () => {
    expect(flood.loadCount).toBeLessThanOrEqual(20);
  });

  test('holds at most 16 notes with plain note-ons', async () => {
    const { host, client, advanceByMs } = await createJamWithRawClient();
    client.sendMessage({ t: 'hello' });

    for (let note = 0; note < 50; note += 1) client.sendMessage({ t: 'note', n: note, vel: 96 });
    await advanceByMs(10);

    expect(host.sound.getSoundingNotes()).toHaveLength(16);
  });
});

describe('seeded fuzzing', () => {
  const anyNumber = fc.oneof(fc.nat(130), fc.nat(2), fc.double(), fc.maxSafeInteger());
  const midiValue = fc.nat(127);
  const noteItems = [fc.nat(8), midiValue, fc.integer({ min: 1, max: 127 }), fc.nat(1)] as const;
  const validFields = fc.record(
    {
      t: fc.constantFrom('hello', 'hello', 'note', 'note', 'cc', 'bye', 'kick'),
      n: midiValue,
      vel: midiValue,
      seq: fc.nat(),
      ts: fc.nat(),
      preset: midiValue,
      modulation: midiValue,
      name: fc.string({ unit: 'grapheme' }),
      echo: fc.record({ sentAtMs: fc.integer(), receivedAtMs: fc.integer() }),
      activeNotes: fc.array(fc.tuple(...noteItems)),
      scheduledNotes: fc.array(fc.tuple(...noteItems, fc.integer(), fc.nat(30_000))),
    },
    { requiredKeys: ['t'] },
  );
  const corruptFields = fc.dictionary(
    fc.constantFrom('v', 't', 'ch', 'n', 'seq', 'ts', 'name', 'echo', 'activeNotes', 'sharedState'),
    fc.oneof(anyNumber, fc.jsonValue({ maxDepth: 2 })),
    { maxKeys: 1 },
  );
  const messages = fc.sample(
    fc.tuple(validFields, corruptFields).map(([valid, corrupt]) => ({ ...valid, ...corrupt })),
    { seed: 5, numRuns: 3000 },
  );

  test('by a member leaves no stuck note and costs the other guest none', async () => {
    const { host, guest, client, clock, advanceByMs } = await createJamWithRawClient();

    messages.forEach((message, index) => {
      client.sendMessage({ ...message, from: FULL_LENGTH_ID });
      if (index % 10 === 0) guest.pressNote(72)();
      clock.advanceByMs(10);
    });
    await advanceByMs(10_100);

    const channels = host.sound.getNoteOns().map(({ channel }) => channel);
    expect(channels.filter((channel) => channel === 1)).toHaveLength(300);
    expect(new Set(channels)).toEqual(new Set([1, 2]));
    expect(host.sound.getSoundingNotes()).toEqual([]);
  });

  test('by a non-member of a locked jam changes nothing on host or guest', async () => {
    const { host, guest, client, clock, guestAddress } = await createJamWithRawClient();
    host.jam.setLocked(true);

    for (const message of messages) {
      client.sendMessage(message);
      client.sendMessage({ ...message, recipientId: FULL_LENGTH_ID }, guestAddress);
      clock.advanceByMs(10);
    }

    expect(host.sound.events).toEqual([]);
    expect(host.jam.state.guests).toMatchObject([{ name: 'Player 1', isReachable: true }]);
    expect(guest.jam.state).toMatchObject({ status: 'joined', session: { hostName: 'Room 4' } });
  });
});
