import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../../../test/screens/press-control';
import { renderApp } from '../../../../test/screens/render-app';

const MARIMBA = 12;
const FLUTE = 73;

async function openSounds() {
  const app = await renderApp({ initialUrl: '/setup' });
  await pressControl('instrument-button');
  return app;
}

test('Setup shows the picked sound after going back', async () => {
  await openSounds();

  await pressControl(`favorite-sound-${MARIMBA}`);
  await pressControl('back-button');

  expect(screen.getByTestId('instrument-button')).toHaveAccessibleName(
    'Marimba, Mallets and bells',
  );
});

test('picking a sound plays the tonic chord on it', async () => {
  const { audio, advanceByMs } = await openSounds();

  await pressControl(`favorite-sound-${MARIMBA}`);
  await advanceByMs(2000);

  expect(audio.getStartedNotes()).toMatchObject(
    [60, 64, 67, 72].map((note) => ({ note, program: MARIMBA })),
  );
});

test('a preview bypasses the scheduler, which feeds the recorder', async () => {
  const { services, advanceByMs } = await openSounds();

  await pressControl(`favorite-sound-${MARIMBA}`);
  await advanceByMs(2000);

  expect(services.eventHistory.getEvents()).toEqual([]);
});

test('of two sounds picked while loading, only the later is previewed', async () => {
  const { audio, advanceByMs } = await openSounds();
  audio.setBankDelayMs(300);

  await pressControl(`favorite-sound-${MARIMBA}`);
  await pressControl(`favorite-sound-${FLUTE}`);
  for (let elapsedMs = 0; elapsedMs < 2000; elapsedMs += 100) await advanceByMs(100);

  expect(audio.getStartedNotes().map(({ program }) => program)).toEqual([
    FLUTE,
    FLUTE,
    FLUTE,
    FLUTE,
  ]);
});

test('closing the list ends the preview', async () => {
  const { audio, advanceByMs } = await openSounds();
  await pressControl(`favorite-sound-${MARIMBA}`);
  await advanceByMs(50);

  await pressControl('close-button');
  await advanceByMs(2000);

  expect(audio.getStartedNotes().map(({ note }) => note)).toEqual([60]);
});

test('a sound is busy while it loads', async () => {
  const { audio, advanceByMs } = await openSounds();
  audio.setBankDelayMs(300);

  await pressControl(`favorite-sound-${MARIMBA}`);
  expect(screen.getByTestId(`favorite-sound-${MARIMBA}`)).toBeBusy();

  await advanceByMs(300);
  expect(screen.getByTestId(`favorite-sound-${MARIMBA}`)).not.toBeBusy();
});

test('says so when the sound bank fails', async () => {
  const { audio } = await openSounds();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  audio.setBankFailing(true);

  await pressControl(`favorite-sound-${MARIMBA}`);

  expect(screen.getByTestId('bank-failed-notice')).toHaveTextContent(/plain tone/);
});

test('a search result can be picked', async () => {
  const { services } = await openSounds();

  fireEvent.changeText(screen.getByLabelText('Search sounds'), ' BANJO ');
  await pressControl('sound-option-105');

  expect(services.settings.getSettings().instrumentPreset).toBe(105);
});

test('a search with no result offers the whole list again', async () => {
  await openSounds();
  fireEvent.changeText(screen.getByLabelText('Search sounds'), 'kazoo');

  fireEvent.press(screen.getByRole('button', { name: 'Show all sounds' }));

  expect(screen.getByTestId(`favorite-sound-${MARIMBA}`)).toBeOnTheScreen();
});
