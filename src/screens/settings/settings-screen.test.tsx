import { fireEvent, screen } from '@testing-library/react-native';
import soundBankLicense from '../../../generated/sound-bank/license.json';
import { pressControl } from '../../../test/screens/press-control';
import { renderApp } from '../../../test/screens/render-app';

test('Replay tour returns to Play with the tour not completed', async () => {
  const { services, view } = await renderApp({ initialUrl: '/setup' });
  await pressControl('setup-settings-button');

  await pressControl('replay-tour-button');

  expect(view.getPathname()).toBe('/');
  expect(services.settings.getSettings().tourCompleted).toBe(false);
});

test('Normal latency reaches the audio output', async () => {
  const { audio } = await renderApp({ initialUrl: '/settings' });

  await pressControl('latency-option-normal');

  expect(audio.getLatencyMode()).toBe('normal');
});

test('haptics can be turned off', async () => {
  const { services } = await renderApp({ initialUrl: '/settings' });

  await pressControl('haptics-switch');

  expect(services.settings.getSettings().hapticsOn).toBe(false);
});

test('a device without haptics has no haptics switch', async () => {
  await renderApp({ initialUrl: '/settings', platform: { playHapticTick: null } });

  expect(screen.queryByTestId('haptics-switch')).toBeNull();
});

test('About makes the privacy promise', async () => {
  await renderApp({ initialUrl: '/settings' });

  await pressControl('about-button');

  expect(screen.getByText('No data leaves your devices')).toBeOnTheScreen();
});

test('Licences opens with the sound bank’s full text', async () => {
  await renderApp({ initialUrl: '/settings' });

  await pressControl('licenses-button');

  expect(screen.getByTestId('license-text')).toHaveTextContent(soundBankLicense.text);
});

test('a font’s row expands to its licence', async () => {
  await renderApp({ initialUrl: '/licenses' });

  fireEvent.press(screen.getByRole('button', { name: /^Figtree/ }));

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
