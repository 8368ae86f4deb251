import { screen } from '@testing-library/react-native';
import { APP_ADDRESS, pressCell } from '../../../../test/connections/connection-fixture';
import {
  getIndicatorLabel,
  renderConnections,
} from '../../../../test/connections/render-connections';
import { findRenderedElements } from '../../../../test/screens/find-rendered-elements';

async function renderJam() {
  const app = await renderConnections();
  await app.chooseMode('host');
  const peer = await app.addGuest({ deviceName: 'Blue Fox', instrumentPreset: 24, key: 7 });
  return { ...app, peer };
}

test('shows the address that a guest can type', async () => {
  await renderJam();

  expect(screen.getByText(APP_ADDRESS)).toBeOnTheScreen();
});

test('lists a guest’s name, instrument and latency', async () => {
  const app = await renderJam();

  await app.advanceByMs(1500);

  expect(screen.getByTestId('guest-row')).toHaveTextContent(/Blue Fox.*Nylon Guitar.*1\sms/);
});

test('a new latency does not render the rest of the guest’s row', async () => {
  const app = await renderJam();
  app.memoryNetwork.setLinkModel(() => [20]);

  const elements = await findRenderedElements(() => app.advanceByMs(3000));

  expect(elements.map(({ type }) => type).filter((type) => typeof type === 'string')).toEqual([
    'Text',
  ]);
});

test('Play’s button counts the guests', async () => {
  await renderJam();

  expect(getIndicatorLabel()).toBe('Connections, hosting 1 guest');
});

test.each(['mute-guest-button', 'mute-all-button'])('%s silences the guest', async (testID) => {
  const app = await renderJam();

  await app.pressControl(testID);
  pressCell(app.peer.services, 0);
  await app.advanceByMs();

  expect(screen.getByTestId('mute-guest-button')).toBeChecked();
  expect(app.getStartedNotes()).toEqual([]);
});

test('removes a guest', async () => {
  const app = await renderJam();

  await app.pressLabel('Remove Blue Fox');

  expect(screen.queryByTestId('guest-row')).toBeNull();
  expect(app.peer.guest.state.disconnection?.reason).toBe('removed');
});

test('lets a removed guest join again once it is allowed', async () => {
  const app = await renderJam();
  await app.pressLabel('Remove Blue Fox');

  await app.pressLabel('Allow Blue Fox');
  app.peer.guest.joinAddress(APP_ADDRESS);
  await app.advanceByMs();

  expect(screen.getByTestId('guest-row')).toHaveTextContent(/Blue Fox/);
});

test('refuses a new guest while the jam is locked', async () => {
  const app = await renderJam();

  await app.pressControl('lock-jam-button');
  const latePeer = await app.addGuest();

  expect(latePeer.guest.state.disconnection?.reason).toBe('locked');
});

test('marks a guest whose packets have stopped', async () => {
  const app = await renderJam();

  app.peer.network.setOnline(false);
  await app.advanceByMs(2000);

  expect(screen.getByTestId('guest-row')).toHaveTextContent(/Reconnecting…/);
});

test('gives guests their own key back when they need not follow', async () => {
  const app = await renderJam();
  expect(app.peer.services.settings.getSettings().key).toBe(0);

  await app.pressControl('guests-follow-switch');

  expect(app.peer.services.settings.getSettings().key).toBe(7);
});

test('shows guests a changed session name', async () => {
  const app = await renderJam();

  await app.submitPrompt('session-name', 'Étude ♭7 🎹');

  expect(app.peer.guest.state.session?.hostName).toBe('Étude ♭7 🎹');
});

test('refuses a session name of only spaces, with the reason', async () => {
  const app = await renderJam();

  await app.submitPrompt('session-name', '   ');

  expect(screen.getByText('Type a name. It can’t be empty or only spaces.')).toBeOnTheScreen();
});

test('says so when the device is on no network', async () => {
  const app = await renderConnections();
  app.networkDevice.getLocalAddresses = async () => [];

  await app.chooseMode('host');
  await app.advanceByMs(1000);

  expect(screen.getByTestId('offline-notice')).toBeOnTheScreen();
});
