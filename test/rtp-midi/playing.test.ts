import { PLAYBACK_CHANNEL, PREVIEW_CHANNEL } from '../../src/midi/events';
import { createConnectedFixture, createSenderFixture, PHONE } from './sender-fixture';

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
