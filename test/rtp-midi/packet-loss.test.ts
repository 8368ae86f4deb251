import { createLossyLink } from '../fakes/memory-network';
import { createSeededRandom } from '../fakes/seeded-random';
import { createConnectedFixture } from './sender-fixture';

test.each([1, 2, 4])(
  'ends a note within 300 ms when the last %i packets are lost',
  async (count) => {
    const { clock, computer, player, dropNextPhonePackets } = await createConnectedFixture();
    const releaseNote = player.pressNote(60);
    clock.advanceByMs(1);

    dropNextPhonePackets(count);
    releaseNote();
    clock.advanceByMs(300);

    expect(computer.takeCommands()).toEqual(['on 60 100']);
    expect(computer.getSoundingNotes()).toEqual([]);
  },
);

test('ends a note that was released during a 4 s outage', async () => {
  const { clock, phone, computer, player } = await createConnectedFixture();
  const releaseNote = player.pressNote(60);
  clock.advanceByMs(1);

  phone.setOnline(false);
  releaseNote();
  clock.advanceByMs(4000);
  phone.setOnline(true);
  clock.advanceByMs(1001);

  expect(computer.getSoundingNotes()).toEqual([]);
});

test.each([
  ['plays a lost note-on that is 15 ms old', 1, [60]],
  ['skips a lost note-on that is 225 ms old', 4, []],
])('%s', async (_, dropCount, expectedNotes) => {
  const { clock, computer, player, dropNextPhonePackets } = await createConnectedFixture();

  dropNextPhonePackets(dropCount);
  player.pressNote(60);
  clock.advanceByMs(300);

  expect(computer.getSoundingNotes()).toEqual(expectedNotes);
});

test('repairs a lost program change', async () => {
  const { clock, settings, computer, dropNextPhonePackets } = await createConnectedFixture();

  dropNextPhonePackets(1);
  settings.updateSettings({ instrumentPreset: 73 });
  clock.advanceByMs(20);

  expect(computer.channel.program).toBe(73);
});

test('repairs a lost modulation value', async () => {
  const { clock, computer, player, dropNextPhonePackets } = await createConnectedFixture();

  dropNextPhonePackets(1);
  player.setModulation(127);
  clock.advanceByMs(20);

  expect(computer.channel.modulation).toBe(127);
});

test.each([1, 2, 3])('leaves no stuck note in 2,000 at 20%% loss, seed %i', async (seed) => {
  const { clock, network, sender, computer, player } = await createConnectedFixture({
    seed,
    computer: { ignoresAllNotesOff: true },
  });
  const random = createSeededRandom(seed);
  network.setLinkModel(
    createLossyLink(random, {
      lossRatio: 0.2,
      duplicateRatio: 0.05,
      minDelayMs: 1,
      maxDelayMs: 30,
    }),
  );
  const stuckNotes = [];

  for (let phraseIndex = 0; phraseIndex < 100; phraseIndex += 1) {
    for (let noteIndex = 0; noteIndex < 20; noteIndex += 1) {
      player.scheduleNote(48 + Math.floor(random() * 24), random() * 1000, 1 + random() * 500);
    }
    clock.advanceByMs(3000);
    stuckNotes.push(...computer.getSoundingNotes());
  }

  expect(stuckNotes).toEqual([]);
  expect(computer.takeCommands().length).toBeGreaterThan(2000);
  expect(sender.state.connection.status).toBe('connected');
});
