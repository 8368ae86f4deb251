import { PLAYBACK_CHANNEL, PREVIEW_CHANNEL } from '../../src/midi/events';
import { createConnectedFixture, createSenderFixture, PHONE } from './sender-fixture';

function listNoteOnTimestamps(computer) {
  return computer.packets
    .filter(({ commands }) => commands[0]?.startsWith('on'))
    .map(({ timestamp }) => timestamp);
}

test('opens with All Notes Off, the program and the modulation', async () => {
  const { clock, settings, computer, player } = await createSenderFixture();
  settings.updateSettings({ instrumentPreset: 24 });
  player.setModulation(50);

  computer.sendInvitation(PHONE);
  clock.advanceByMs(100);

  expect(computer.takeCommands()).toEqual(['cc 123 0', 'cc 123 0', 'program 24', 'cc 1 50']);
});

test('sends notes and modulation without waiting for a timer', async () => {
  const { network, player } = await createConnectedFixture();
  const commandSections = [];
  network.setLinkModel(({ data }) => {
    commandSections.push([...data.subarray(12, 16)]);
    return [1];
  });

  player.setModulation(90);
  player.pressNote(64, { velocity: 77 })();

  expect(commandSections).toEqual([
    [0x43, 0xb0, 1, 90],
    [0x43, 0x90, 64, 77],
    [0x43, 0x80, 64, 64],
  ]);
});

test('sends a program change only when the sound changes', async () => {
  const { clock, settings, computer } = await createConnectedFixture();

  settings.updateSettings({ instrumentPreset: 40 });
  settings.updateSettings({ tempo: 90 });
  clock.advanceByMs(1);

  expect(computer.takeCommands()).toEqual(['program 40']);
});

test('alternates on and off when two owners hold one pitch', async () => {
  const { clock, computer, player } = await createConnectedFixture();

  const releaseChordNote = player.pressNote(64);
  player.pressNote(64, { velocity: 80 })();
  clock.advanceByMs(1);
  expect(computer.takeCommands()).toEqual(['on 64 100', 'off 64', 'on 64 80']);

  releaseChordNote();
  clock.advanceByMs(1);
  expect(computer.takeCommands()).toEqual(['off 64']);
});

test('ignores the release of a note that was held before the session', async () => {
  const { clock, computer, player } = await createSenderFixture();
  const releaseEarlyNote = player.pressNote(60);
  computer.sendInvitation(PHONE);
  clock.advanceByMs(100);
  computer.takeCommands();

  player.pressNote(60);
  releaseEarlyNote();
  clock.advanceByMs(1);

  expect(computer.takeCommands()).toEqual(['on 60 100']);
});

test.each([PLAYBACK_CHANNEL, PREVIEW_CHANNEL])('does not send channel %i', async (channel) => {
  const { clock, computer, player } = await createConnectedFixture();

  player.pressNote(60, { channel })();
  clock.advanceByMs(1);

  expect(computer.takeCommands()).toEqual([]);
});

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
