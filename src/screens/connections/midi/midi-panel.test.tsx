import { screen } from '@testing-library/react-native';
import { APP_ADDRESS } from '../../../../test/connections/connection-fixture';
import {
  getIndicatorLabel,
  renderConnections,
} from '../../../../test/connections/render-connections';

async function renderComputerList(answer: 'OK' | 'NO' | 'none' = 'OK') {
  const app = await renderConnections({
    settings: { tourCompleted: true, deviceName: 'Blue Fox' },
  });
  const computer = await app.addComputer({ answer });
  await app.chooseMode('midi');
  return { ...app, computer };
}

async function renderHeldChord() {
  const app = await renderComputerList();
  await app.pressControl('computer-row');
  await app.pressFinger('chord-pad-1');
  await app.advanceByMs();
  return app;
}

test('plays a listed computer', async () => {
  const app = await renderHeldChord();

  expect(app.computer.getSoundingNotes()).toEqual([60, 64, 67]);
});

test('also sounds on this device by default', async () => {
  const app = await renderHeldChord();

  expect(app.getSoundingNotes()).toEqual([60, 64, 67]);
});

test('shows the name and latency of a computer that invited this device', async () => {
  const app = await renderComputerList();

  app.computer.sendInvitation({ address: APP_ADDRESS, port: 5004 });
  await app.advanceByMs();

  expect(screen.getByTestId('midi-connected')).toHaveTextContent(/Studio.*Connected.*1\sms/);
});

test('Play’s button names the connected computer', async () => {
  const app = await renderComputerList();

  await app.pressControl('computer-row');

  expect(getIndicatorLabel()).toBe('Connections, sending MIDI to Studio');
});

test('connects to a typed address', async () => {
  const app = await renderComputerList();

  await app.submitPrompt('midi-address', app.computer.address);

  expect(screen.getByTestId('midi-connected')).toHaveTextContent(/Studio/);
});

test.each(['midi-disconnect-button', 'connection-mode-off', 'connection-mode-join'])(
  '%s leaves no note sounding on the computer',
  async (testID) => {
    const app = await renderHeldChord();

    await app.pressControl(testID);

    expect(app.computer.getSoundingNotes()).toEqual([]);
    expect(app.computer.hasSession()).toBe(false);
  },
);

test('sounds only on the computer once "Play sound on this device" is off', async () => {
  const app = await renderComputerList();
  await app.pressControl('computer-row');

  await app.pressControl('local-sound-switch');
  await app.pressFinger('strip-cell-0');
  await app.advanceByMs();

  expect(app.computer.getSoundingNotes()).toEqual([60]);
  expect(app.getStartedNotes()).toEqual([]);
});

test.each([
  { answer: 'NO', waitMs: 0, testID: 'midi-refused' },
  { answer: 'none', waitMs: 0, testID: 'midi-connecting' },
  { answer: 'none', waitMs: 13_000, testID: 'midi-unanswered' },
] as const)('shows $testID $waitMs ms after the answer $answer', async (row) => {
  const app = await renderComputerList(row.answer);

  await app.pressControl('computer-row');
  await app.advanceByMs(row.waitMs);

  expect(screen.getByTestId(row.testID)).toHaveTextContent(/Studio/);
});

test('connects on "Try again" to a computer that has come back', async () => {
  const app = await renderComputerList();
  app.computer.network.setOnline(false);
  await app.pressControl('computer-row');
  await app.advanceByMs(13_000);
  app.computer.network.setOnline(true);

  await app.pressControl('midi-retry-button');

  expect(screen.getByTestId('midi-connected')).toBeOnTheScreen();
});

test.each([
  ['mac', /Audio MIDI Setup/],
  ['windows', /rtpMIDI/],
  ['linux', /rtpmidid/],
])('has set-up steps for %s that name this device', async (system, programPattern) => {
  const app = await renderComputerList();

  await app.pressControl(`setup-steps-${system}`);

  expect(screen.getByText(programPattern)).toBeOnTheScreen();
  expect(screen.getByText(/“Blue Fox”/)).toBeOnTheScreen();
});
