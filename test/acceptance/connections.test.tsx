import { act, screen } from '@testing-library/react-native';
import { pressCell } from '../connections/connection-fixture';
import { renderConnections } from '../connections/render-connections';
import { PORTRAIT_PHONE } from '../screens/render-app';

const MARIMBA = 12;
const NYLON_GUITAR = 24;
/** E4, MIDI note 64, in C Major. */
const E_CELL_INDEX = 2;

async function denyJoinPermission() {
  const app = await renderConnections({ windowSize: PORTRAIT_PHONE, platform: {} });
  app.networkDevice.setAccessAnswer('denied');
  await app.chooseMode('join');
  return app;
}

test('acceptance check 9: denying the permission shows the message and the mode is Off', async () => {
  const { networkDevice } = await denyJoinPermission();

  expect(screen.getByText('Local network access is off.')).toBeOnTheScreen();
  expect(screen.getByText('Everything else still works.')).toBeOnTheScreen();
  expect(screen.getByTestId('connection-mode-off')).toBeChecked();
  expect(networkDevice.getOpenPorts()).toEqual([]);
});

test('acceptance check 9: playing and recording still work after the denial', async () => {
  const app = await denyJoinPermission();
  await app.pressControl('close-button');

  await app.tapView('record-button');
  await app.tapView('strip-cell-0');
  await app.advanceByMs();
  await app.tapView('record-button');
  await app.advanceByMs();
  await app.tapView('recordings-button');

  expect(app.getStartedNotes()).toEqual([60]);
  expect(screen.getByTestId('recording-row')).toHaveTextContent(/Sketch 1.*1 note/);
});

test('acceptance check 10: the host sounds note 64 on the guest’s channel with its preset', async () => {
  const app = await renderConnections();
  await app.chooseMode('host');
  await app.addGuest({ instrumentPreset: MARIMBA });
  const secondGuest = await app.addGuest({ instrumentPreset: NYLON_GUITAR });
  const sendEvent = jest.spyOn(app.services.soundEngine, 'sendEvent');

  await act(async () => void pressCell(secondGuest.services, E_CELL_INDEX));
  await app.advanceByMs();

  expect(screen.getAllByTestId('guest-row')).toHaveLength(2);
  expect(app.audio.getSoundingNotes()).toMatchObject([{ note: 64, program: NYLON_GUITAR }]);
  expect(sendEvent).toHaveBeenCalledWith(expect.objectContaining({ note: 64, channel: 2 }));
});

test('acceptance check 10: a finger on a guest’s strip sounds on the host alone', async () => {
  const settings = { tourCompleted: true, instrumentPreset: NYLON_GUITAR };
  const app = await renderConnections({ windowSize: PORTRAIT_PHONE, platform: {}, settings });
  const host = await app.addHost();
  await app.addGuest({ instrumentPreset: MARIMBA }, host.address);
  await app.chooseMode('join');
  await app.pressControl('host-row');
  await app.pressControl('close-button');

  await app.pressFinger(`strip-cell-${E_CELL_INDEX}`);
  await app.advanceByMs();

  expect(host.audio.getSoundingNotes()).toMatchObject([{ note: 64, program: NYLON_GUITAR }]);
  expect(app.getStartedNotes()).toEqual([]);
});
