import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/screens/press-control';
import { renderApp } from '../../../test/screens/render-app';

const openSetup = () => renderApp({ initialUrl: '/setup' });

async function adjustSlider(testID: string, actionName: string) {
  await act(async () =>
    fireEvent(screen.getByTestId(testID), 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

test.each([
  ['key-option-3', { key: 3 }],
  ['scale-option-blues', { scale: 'blues' }],
  ['octave-option-2', { octave: 2 }],
  ['metronome-switch', { metronomeOn: true }],
  ['arp-pattern-option-upDown', { arpPattern: 'upDown' }],
  ['arp-rate-option-1/8T', { arpRate: '1/8T' }],
  ['note-labels-option-solfege', { noteLabels: 'solfege' }],
  ['smooth-chords-switch', { smoothChordsOn: true }],
  ['one-octave-switch', { stripOctaveCount: 1 }],
])('%s applies %j and shows as chosen', async (testID, expectedSettings) => {
  const { services } = await openSetup();

  await pressControl(testID);

  expect(services.settings.getSettings()).toMatchObject(expectedSettings);
  expect(screen.getByTestId(testID)).toBeChecked();
});

test('spells the keys for the chosen scale', async () => {
  await openSetup();
  expect(screen.getByTestId('key-option-1')).toHaveAccessibleName('D flat');

  await pressControl('scale-option-naturalMinor');

  expect(screen.getByTestId('key-option-1')).toHaveAccessibleName('C sharp');
});

test.each([
  ['tempo-up', '121'],
  ['tempo-down', '119'],
])('%s changes the tempo to %s', async (testID, expectedTempo) => {
  await openSetup();

  await pressControl(testID);

  expect(screen.getByTestId('tempo-value')).toHaveTextContent(expectedTempo);
});

test.each([
  [40, 'tempo-down'],
  [240, 'tempo-up'],
])('at %i BPM, %s is disabled', async (tempo, testID) => {
  await renderApp({ initialUrl: '/setup', settings: { tourCompleted: true, tempo } });

  expect(screen.getByTestId(testID)).toBeDisabled();
});

test('two taps 750 ms apart set 80 BPM', async () => {
  const { services, advanceByMs } = await openSetup();

  await pressControl('tap-tempo-button');
  await advanceByMs(750);
  await pressControl('tap-tempo-button');

  expect(services.settings.getSettings().tempo).toBe(80);
});

test('a screen reader adjusts the metronome volume', async () => {
  const { services } = await openSetup();

  await adjustSlider('metronome-volume-slider', 'decrement');

  expect(services.settings.getSettings().metronomeVolume).toBe(0.6);
});

describe('while the key, scale and tempo are overridden', () => {
  async function openOverriddenSetup(source: 'jam' | 'playAlong') {
    const app = await openSetup();
    await act(async () =>
      app.services.settings.setOverride(source, { key: 3, scale: 'dorian', tempo: 96 }),
    );
    return app;
  }

  test.each([
    ['jam', /The jam’s host sets the key/],
    ['playAlong', /Playing along with a recording/],
  ] as const)('%s gives its reason', async (source, expectedReason) => {
    await openOverriddenSetup(source);

    expect(screen.getByTestId('override-notice')).toHaveTextContent(expectedReason);
  });

  test('the controls leave the user’s own values unchanged', async () => {
    const { services } = await openOverriddenSetup('jam');

    await pressControl('key-option-7');
    await pressControl('scale-option-blues');
    await pressControl('tempo-up');
    await adjustSlider('tempo-slider', 'increment');
    await act(async () => services.settings.setOverride('jam', null));

    expect(services.settings.getSettings()).toMatchObject({ key: 0, scale: 'major', tempo: 120 });
  });

  test('the octave can still be changed', async () => {
    const { services } = await openOverriddenSetup('jam');

    await pressControl('octave-option-5');

    expect(services.settings.getSettings().octave).toBe(5);
  });
});
