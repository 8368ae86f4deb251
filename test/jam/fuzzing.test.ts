import * as fc from 'fast-check';
import { createJamWithRawClient, FULL_LENGTH_ID } from './raw-client-fixture';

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

test('fuzzing by a member leaves no stuck note and costs the other guest none', async () => {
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

test('fuzzing by a non-member of a locked jam changes nothing on host or guest', async () => {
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
