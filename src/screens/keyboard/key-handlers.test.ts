import { createFakePlatform } from '../../../test/fakes/fake-platform';
import { createServices } from '../../services/create-services';
import type { KeyPress } from '../../services/keyboard';
import { HIGH_STRIP_KEY_CODES, LOW_STRIP_KEY_CODES } from './key-bindings';
import { createKeyHandlers } from './key-handlers';

async function createKeyboardFixture() {
  const { platform, audio } = await createFakePlatform();
  const services = createServices(platform);
  await services.settingsRestored;
  const showShortcuts = jest.fn();
  const handlers = createKeyHandlers(services, showShortcuts);
  return {
    ...services,
    showShortcuts,
    pressKey: (code: string, options: Partial<KeyPress> = {}) =>
      handlers.onKeyDown({
        code,
        character: '',
        isShiftDown: false,
        isCommandDown: false,
        isRepeat: false,
        isInDialog: false,
        ...options,
      }),
    getStartedNotes: () => audio.getStartedNotes().map(({ note }) => note),
  };
}

test.each([
  ['KeyA', [60]],
  ['KeyL', [74]],
  ['KeyQ', [72]],
  ['KeyI', [84]],
  ['KeyV', [65, 69, 72]],
  ['KeyM', [71, 74, 77]],
])('%s plays %p', async (code, expectedNotes) => {
  const { pressKey, getStartedNotes } = await createKeyboardFixture();

  pressKey(code);

  expect(getStartedNotes()).toEqual(expectedNotes);
});

test.each([...LOW_STRIP_KEY_CODES, ...HIGH_STRIP_KEY_CODES])(
  'the listed strip key %s plays a note',
  async (code) => {
    const { pressKey, getStartedNotes } = await createKeyboardFixture();

    pressKey(code);

    expect(getStartedNotes()).toHaveLength(1);
  },
);

test('a key beyond the end of a one-octave strip plays nothing', async () => {
  const { pressKey, settings, getStartedNotes } = await createKeyboardFixture();
  settings.updateSettings({ stripOctaveCount: 1 });

  pressKey('KeyL');

  expect(getStartedNotes()).toEqual([]);
});

test('the Q row is an octave above the A row in a five-note scale too', async () => {
  const { pressKey, settings, getStartedNotes } = await createKeyboardFixture();
  settings.updateSettings({ scale: 'pentatonicMinor' });

  pressKey('KeyS');
  pressKey('KeyW');

  expect(getStartedNotes()).toEqual([63, 75]);
});

test.each([
  ['ArrowUp', {}, { inversion: 1 }],
  ['ArrowRight', {}, { voicing: 'open' }],
  ['ArrowLeft', {}, { voicing: 'spread' }],
  ['KeyV', { isShiftDown: true }, { voicing: 'open' }],
  ['KeyP', {}, { arpOn: true }],
])('%s with %p sets %p', async (code, options, expectedSettings) => {
  const { pressKey, settings } = await createKeyboardFixture();

  pressKey(code, options);

  expect(settings.getSettings()).toMatchObject(expectedSettings);
});

test('ArrowDown lowers the inversion', async () => {
  const { pressKey, settings } = await createKeyboardFixture();
  settings.updateSettings({ inversion: 2 });

  pressKey('ArrowDown');

  expect(settings.getSettings().inversion).toBe(1);
});

test('Space starts a recording', async () => {
  const { pressKey, recordings } = await createKeyboardFixture();

  pressKey('Space');

  expect(recordings.recorder.state.isRecording).toBe(true);
});

test.each([
  ['?', 'Slash', { character: '?', isShiftDown: true }],
  ['Ctrl+?', 'Slash', { character: '?', isShiftDown: true, isCommandDown: true }],
  ['⌘? as macOS reports it', 'Slash', { character: '/', isShiftDown: true, isCommandDown: true }],
  ['? on AZERTY, which is the key of chord 7', 'KeyM', { character: '?', isShiftDown: true }],
  ['? on QWERTZ', 'Minus', { character: '?', isShiftDown: true }],
  ['F1', 'F1', {}],
])('%s opens the shortcut list and plays nothing', async (_, code, options) => {
  const { pressKey, showShortcuts, getStartedNotes } = await createKeyboardFixture();

  pressKey(code, options);

  expect([showShortcuts.mock.calls.length, getStartedNotes()]).toEqual([1, []]);
});

test('auto-repeat does not strike a note again', async () => {
  const { pressKey, getStartedNotes } = await createKeyboardFixture();

  pressKey('KeyA');
  pressKey('KeyA', { isRepeat: true });

  expect(getStartedNotes()).toEqual([60]);
});

test.each([
  ['⌘C', 'KeyC', { isCommandDown: true }],
  ['Space in a sheet', 'Space', { isInDialog: true }],
  ['an arrow in a sheet', 'ArrowRight', { isInDialog: true }],
])('%s is left to the system or the focused control', async (_, code, options) => {
  const { pressKey } = await createKeyboardFixture();

  expect(pressKey(code, options)).toBe(false);
});
