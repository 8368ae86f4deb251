import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  getIndicatorLabel,
  renderConnections,
} from '../../../../test/connections/render-connections';
import { getLitCellIndices } from '../../../../test/screens/render-play';
import { getProgressions } from '../../../theory/progressions';

const E_FLAT_DORIAN = { key: 3, scale: 'dorian', tempo: 96 } as const;

async function renderHostList() {
  const app = await renderConnections();
  const peer = await app.addHost(E_FLAT_DORIAN);
  await app.chooseMode('join');
  return { ...app, peer };
}

async function renderJoinedJam() {
  const app = await renderHostList();
  await app.pressControl('host-row');
  return app;
}

test('after 15 s of searching, suggests joining by address or a hotspot', async () => {
  const app = await renderConnections();
  await app.chooseMode('join');
  await app.advanceByMs(14_000);
  expect(screen.getByText('Searching…')).toBeOnTheScreen();

  await app.advanceByMs(1000);

  expect(screen.getByText('No hosts found on this network.')).toBeOnTheScreen();
  expect(screen.getByText(/Join by address, or .* hotspot/)).toBeOnTheScreen();
});

test('joins a listed host', async () => {
  await renderJoinedJam();

  expect(screen.getByTestId('jam-joined')).toHaveTextContent(/Room 4.*1 guest.*1\sms/);
});

test('Play’s button names the joined jam', async () => {
  await renderJoinedJam();

  expect(getIndicatorLabel()).toBe('Connections, in Room 4, 1 guest');
});

test('joins by an address typed with spaces and commas', async () => {
  const app = await renderHostList();

  await app.submitPrompt('join-address', ' 192,168, 1,20 ');

  expect(screen.getByTestId('jam-joined')).toHaveTextContent(/Room 4/);
});

test('shows why an address is invalid, beside the text as typed', async () => {
  const app = await renderHostList();

  await app.submitPrompt('join-address', '192.168.1');

  expect(screen.getByText(/An address is four numbers/)).toBeOnTheScreen();
  expect(screen.getByTestId('join-address-field')).toHaveDisplayValue('192.168.1');
});

test('keeps a typed address that did not answer, for correction', async () => {
  const app = await renderHostList();
  await app.submitPrompt('join-address', '192.168.1.99');
  await app.advanceByMs(10_000);

  await app.pressControl('join-address');

  expect(screen.getByTestId('join-address-field')).toHaveDisplayValue('192.168.1.99');
});

test('returns to the list, with a message, when a listed host never answers', async () => {
  const app = await renderHostList();
  app.peer.network.setOnline(false);
  await app.pressControl('host-row');
  expect(screen.getByTestId('jam-joining')).toBeOnTheScreen();

  await app.advanceByMs(10_000);

  expect(screen.getByTestId('disconnection-notice')).toHaveTextContent(/Room 4 didn’t answer/);
  expect(screen.getByTestId('host-row')).toBeOnTheScreen();
});

test('says that a jam is locked', async () => {
  const app = await renderHostList();
  app.peer.host.setLocked(true);

  await app.pressControl('host-row');

  expect(screen.getByTestId('disconnection-notice')).toHaveTextContent(/Room 4 is locked/);
});

test('says that a jam is full', async () => {
  const app = await renderHostList();
  for (let index = 0; index < 8; index += 1) await app.addGuest({}, app.peer.address);

  await app.pressControl('host-row');

  expect(screen.getByTestId('disconnection-notice')).toHaveTextContent(/Room 4 is full/);
});

test.each([
  { offlineMs: 2000, testID: 'jam-reconnecting' },
  { offlineMs: 10_500, testID: 'jam-lost' },
])('shows $testID after $offlineMs ms without the host', async ({ offlineMs, testID }) => {
  const app = await renderJoinedJam();

  app.peer.network.setOnline(false);
  await app.advanceByMs(offlineMs);

  expect(screen.getByTestId(testID)).toBeOnTheScreen();
});

test.each([2000, 10_500])(
  'Play’s button says that it is reconnecting after %i ms without the host',
  async (offlineMs) => {
    const app = await renderJoinedJam();

    app.peer.network.setOnline(false);
    await app.advanceByMs(offlineMs);

    expect(getIndicatorLabel()).toBe('Connections, reconnecting to Room 4');
  },
);

test('returns to Off when the host leaves', async () => {
  const app = await renderJoinedJam();

  app.peer.selectMode('off');
  await app.advanceByMs();

  expect(screen.getByTestId('connection-mode-off')).toBeChecked();
});

test('says so when the host leaves', async () => {
  const app = await renderJoinedJam();

  app.peer.selectMode('off');
  await app.advanceByMs();

  expect(screen.getByTestId('toast')).toHaveTextContent(/The host ended Room 4/);
});

test('shows the host’s key, scale and tempo', async () => {
  await renderJoinedJam();

  expect(screen.getByTestId('jam-joined')).toHaveTextContent(/E♭\sDorian · 96\sBPM/);
});

test('plays in the host’s key and scale', async () => {
  const app = await renderJoinedJam();

  await app.pressFinger('strip-cell-2');
  await app.advanceByMs();

  expect(app.peer.audio.getSoundingNotes()).toMatchObject([{ note: 66 }]);
});

test('lights the host’s chord on the strip', async () => {
  const app = await renderJoinedJam();

  await act(async () => app.peer.services.instrument.chordPads.pressPad('finger', 4, 100));
  await app.advanceByMs();

  expect(getLitCellIndices()).toEqual([3, 5, 7]);
});

test('lights the chords of a progression that the host’s guide plays', async () => {
  const app = await renderJoinedJam();
  const { guide } = app.peer.services.instrument;

  guide.chooseProgression(getProgressions('dorian')[0]);
  guide.startLoop();
  await app.advanceByMs(1000);

  // The first chord is im7.
  expect(getLitCellIndices()).toEqual([0, 2, 4, 6]);
});

test('gets its own key, scale and tempo back on leaving', async () => {
  const app = await renderJoinedJam();

  await app.pressControl('leave-jam-button');
  await app.pressFinger('strip-cell-2');

  expect(app.getSoundingNotes()).toEqual([64]);
  expect(app.services.settings.getSettings().tempo).toBe(120);
});

test('also sounds here once "Play sound on this device" is on', async () => {
  const app = await renderJoinedJam();

  await app.pressControl('local-sound-switch');
  await app.pressFinger('strip-cell-0');

  expect(app.getSoundingNotes()).toEqual([63]);
});

test('shows the host a changed device name', async () => {
  const app = await renderJoinedJam();

  await app.submitPrompt('device-name', 'Café piano');

  expect(app.peer.host.state.guests).toMatchObject([{ name: 'Café piano' }]);
});

test('keeps a half-typed name when its dialog is dismissed', async () => {
  const app = await renderHostList();
  await app.pressControl('device-name');
  fireEvent.changeText(screen.getByTestId('device-name-field'), 'Caf');
  await app.pressLabel('Cancel');

  await app.pressControl('device-name');

  expect(screen.getByTestId('device-name-field')).toHaveDisplayValue('Caf');
});
