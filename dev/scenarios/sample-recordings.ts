import { getElement } from '../../src/base/get-element';
import type { RecordedEvent, Take } from '../../src/recording/recording';
import { createRecordingLibrary } from '../../src/recording/recording-library';
import type { Platform } from '../../src/services/platform';
import type { Database } from '../../src/storage/database';
import { createRecordingRepository } from '../../src/storage/recording-repository';
import { createStorage } from '../../src/storage/storage';
import { buildChord } from '../../src/theory/chords';
import { MAJOR_SCALE_STEPS } from '../../src/theory/scales';
import { createSeededRandom } from '../../test/fakes/seeded-random';
import { waitUntil, type Simulation } from './scenario';

const BAR_DURATION_MS = 2000;
const STEP_DURATION_MS = 250;
const RECORDING_INTERVAL_MS = 9 * 60 * 60_000;
const TONALITY = { key: 0, scale: 'major' } as const;
const PROGRESSION = [
  { degree: 1, quality: 'major' },
  { degree: 5, quality: 'major' },
  { degree: 6, quality: 'minor' },
  { degree: 4, quality: 'major' },
] as const;

function createNote(
  part: 'strip' | 'chord',
  note: number,
  timeMs: number,
  durationMs: number,
): RecordedEvent[] {
  return [
    { type: 'on', timeMs, part, note, velocity: 100 },
    { type: 'off', timeMs: timeMs + durationMs * 0.9, part, note },
  ];
}

/** Returns four to eight bars of chords under a random melody. */
function createEvents(seed: number): RecordedEvent[] {
  const random = createSeededRandom(seed);
  const events: RecordedEvent[] = [
    { type: 'tempo', timeMs: 0, value: 120 },
    { type: 'key', timeMs: 0, tonality: TONALITY },
    { type: 'program', timeMs: 0, value: 0 },
  ];
  for (let barIndex = 0; barIndex < 4 + (seed % 5); barIndex += 1) {
    const timeMs = barIndex * BAR_DURATION_MS;
    const pad = getElement(PROGRESSION, barIndex % PROGRESSION.length);
    const chord = { ...TONALITY, ...pad, octave: 3, inversion: 0, voicing: 'close' } as const;
    events.push({ type: 'chord', timeMs, chord });
    for (const { note } of buildChord(chord).tones) {
      events.push(...createNote('chord', note, timeMs, BAR_DURATION_MS));
    }
    for (let offsetMs = 0; offsetMs < BAR_DURATION_MS; offsetMs += STEP_DURATION_MS) {
      // An index beyond the scale is a rest.
      const step = MAJOR_SCALE_STEPS[Math.floor(random() * 10)];
      if (step === undefined) continue;
      events.push(...createNote('strip', 72 + step, timeMs + offsetMs, STEP_DURATION_MS));
    }
  }
  return events.sort((first, second) => first.timeMs - second.timeMs);
}

/** A higher `index` gives an older take with another melody. */
export function createSampleTake(platform: Platform, index: number): Take {
  return {
    id: platform.createUuid(),
    createdAtEpochMs: platform.clock.getEpochMs() - index * RECORDING_INTERVAL_MS,
    events: createEvents(index + 1),
    storedEventCount: 0,
  };
}

/** Opens the platform's database with `recordingCount` recordings, the newest ones named `names`. */
export async function openSampleDatabase(
  platform: Platform,
  recordingCount: number,
  names: string[] = [],
): Promise<Database> {
  const database = await platform.openDatabase();
  const library = createRecordingLibrary({
    clock: platform.clock,
    notifier: { showNotification() {} },
    repository: createRecordingRepository(createStorage(async () => database)),
  });
  for (let index = recordingCount - 1; index >= 0; index -= 1) {
    const take = createSampleTake(platform, index);
    await library.saveTake(take);
    const name = names[index];
    if (name) await library.renameRecording(take.id, name);
  }
  return database;
}

export function waitForLibrary({ services }: Simulation): Promise<void> {
  return waitUntil(() => services.recordings.library.state.status === 'ready');
}
