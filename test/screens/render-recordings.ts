import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';
import type { RecordedEvent } from '../../src/recording/recording';
import { TONIC_CHORD } from '../fakes/recording-fixture';
import { PORTRAIT_PHONE, renderApp, type RenderedApp } from './render-app';

/** Two bars in E♭ Major at 120 BPM: I, then V, each as one note. */
const EVENTS: RecordedEvent[] = [
  { timeMs: 0, type: 'tempo', value: 120 },
  { timeMs: 0, type: 'key', tonality: { key: 3, scale: 'major' } },
  { timeMs: 0, type: 'program', value: 0 },
  { timeMs: 0, type: 'on', part: 'chord', note: 63, velocity: 100 },
  { timeMs: 0, type: 'chord', chord: { ...TONIC_CHORD, key: 3 } },
  { timeMs: 2000, type: 'off', part: 'chord', note: 63 },
  { timeMs: 2000, type: 'on', part: 'chord', note: 70, velocity: 100 },
  { timeMs: 2000, type: 'chord', chord: { ...TONIC_CHORD, key: 3, degree: 5 } },
  { timeMs: 4000, type: 'off', part: 'chord', note: 70 },
];

export async function saveSketch({ services, platform }: RenderedApp) {
  const take = {
    id: platform.createUuid(),
    createdAtEpochMs: platform.clock.getEpochMs(),
    events: EVENTS,
    storedEventCount: 0,
  };
  await act(() => services.recordings.library.saveTake(take));
}

/** Opens Recordings once `prepareApp` has run. By default, it holds "Sketch 1". */
export async function renderRecordings(prepareApp: (app: RenderedApp) => unknown = saveSketch) {
  const app = await renderApp({ windowSize: PORTRAIT_PHONE });
  await prepareApp(app);
  await act(async () => router.push('/recordings'));
  return app;
}
