import { createConnectedFixture } from './sender-fixture';

function listNoteOnTimestamps(computer) {
  return computer.packets
    .filter(({ commands }) => commands[0]?.startsWith('on'))
    .map(({ timestamp }) => timestamp);
}

test('stamps arpeggio steps with their intended times while JavaScript is blocked', async () => {
  const { clock, computer, player } = await createConnectedFixture();
  [60, 64, 67, 72].forEach((note, index) => player.scheduleNote(note, 62.5 * (index + 1), 56));

  clock.blockForMs(400);
  clock.advanceByMs(100);

  // The session's clock, at 10 kHz, started 97 ms before the steps were scheduled.
  expect(listNoteOnTimestamps(computer)).toEqual([1595, 2220, 2845, 3470]);
});

test('never decreases the timestamp, even for a step that is already past', async () => {
  const { clock, computer, player } = await createConnectedFixture();

  player.pressNote(60);
  player.scheduleNote(62, -50, 100);
  clock.advanceByMs(1);

  expect(listNoteOnTimestamps(computer)).toEqual([970, 970]);
});

test('keeps time and stays connected across the wrap of the timestamp', async () => {
  const { clock, sender, computer, player } = await createConnectedFixture();
  clock.blockForMs(2 ** 32 / 10 - 97 - 150);

  [60, 62].forEach((note, index) => player.scheduleNote(note, 100 * (index + 1), 90));
  clock.advanceByMs(60_000);

  expect(listNoteOnTimestamps(computer)).toEqual([2 ** 32 - 500, 500]);
  expect(sender.state.connection).toMatchObject({ status: 'connected', latencyMs: 1 });
});

test('numbers packets consecutively, with a recent checkpoint, across the sequence wrap', async () => {
  const { clock, computer, player } = await createConnectedFixture();

  for (let index = 0; index < 2 ** 15 + 1; index += 1) {
    player.pressNote(60)();
    clock.advanceByMs(1);
  }

  const { packets } = computer;
  const steps = packets
    .slice(1)
    .map((packet, index) => packet.sequenceNumber - packets[index].sequenceNumber);
  expect(new Set(steps)).toEqual(new Set([1, -65_535]));
  expect((packets.at(-1).sequenceNumber - packets.at(-1).checkpoint) & 0xffff).toBe(32_767);
});
