import { act, screen } from '@testing-library/react-native';
import { PORTRAIT_PHONE, setWindowSize } from '../../../test/screens/render-app';
import { getLitCellIndices, renderPlay } from '../../../test/screens/render-play';

type App = Awaited<ReturnType<typeof renderPlay>>;

const DISRUPTIONS: [string, (app: App) => void, (app: App) => void][] = [
  ['a call', (app) => app.audio.interruptOutput(), (app) => app.audio.endInterruption()],
  ['unplugged headphones', (app) => app.audio.changeRoute(), () => {}],
  ['lost focus', (app) => app.setAppState('inactive'), (app) => app.setAppState('active')],
  ['backgrounding', (app) => app.setAppState('background'), (app) => app.setAppState('active')],
  ['a rotation', () => setWindowSize(PORTRAIT_PHONE), () => {}],
];

describe.each(DISRUPTIONS)('after %s', (_, startDisruption, endDisruption) => {
  async function renderDisruptedApp() {
    const app = await renderPlay();
    await app.tapView('chord-latch-button');
    await app.tapView('chord-pad-1');
    await app.pressFinger('strip-cell-8');
    await app.advanceByMs(100);
    await act(async () => startDisruption(app));
    await app.advanceByMs(1000);
    await act(async () => endDisruption(app));
    await app.advanceByMs(100);
    return app;
  }

  test('no held or latched note is stuck', async () => {
    const app = await renderDisruptedApp();

    expect([app.getSoundingNotes(), getLitCellIndices()]).toEqual([[], []]);
  });

  test('the next touch sounds', async () => {
    const app = await renderDisruptedApp();

    await app.pressFinger('strip-cell-1');
    await app.advanceByMs(50);

    expect(app.getSoundingNotes()).toEqual([62]);
  });
});

test('the metronome clicks on every beat', async () => {
  const app = await renderPlay();

  await app.tapView('metronome-button');
  await app.advanceByMs(1200);

  const startTimesMs = app.audio.getClicks().map((click) => click.startTimeMs);
  expect(startTimesMs.map((timeMs) => Math.round(timeMs - startTimesMs[0]))).toEqual([
    0, 500, 1000,
  ]);
});

test('the metronome is silent in the background', async () => {
  const app = await renderPlay();
  await app.tapView('metronome-button');
  await app.advanceByMs(200);

  await act(async () => app.setAppState('background'));
  await app.advanceByMs(2000);

  expect(app.audio.getClicks()).toHaveLength(1);
});

test('a touch sounds while its instrument is still loading', async () => {
  const app = await renderPlay();
  app.audio.setBankDelayMs(5000);
  await act(async () => app.services.settings.updateSettings({ instrumentPreset: 40 }));

  await app.pressFinger('strip-cell-0');

  expect(app.getSoundingNotes()).toEqual([60]);
});

describe('a database that cannot open', () => {
  const platform = { openDatabase: () => Promise.reject(new Error('SQLITE_NOTADB')) };

  test('gives a message', async () => {
    await renderPlay({ platform });

    expect(screen.getByText(/couldn’t be opened/)).toBeOnTheScreen();
  });

  test('leaves the instrument playable', async () => {
    const app = await renderPlay({ platform });

    await app.pressFinger('strip-cell-0');

    expect(app.getSoundingNotes()).toEqual([60]);
  });
});

test('the screen stays awake while Play is shown', async () => {
  const app = await renderPlay();

  expect(app.counters.wakeLockCount).toBe(1);
});
