import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createRecordingFixture, TONIC_CHORD } from '../../test/fakes/recording-fixture';
import { parseThumbnail } from '../recording/thumbnail';
import { createRecordingRepository } from './recording-repository';
import { readChordPadStates, readSettings } from './settings-repository';
import { createStorage } from './storage';

// The app wrote this file at format version 1. It never changes: each later format must open it.
const FORMAT_1_FILE = readFileSync(path.join(__dirname, '../../test/fixtures/format-1.sqlite'));

function openFormat1() {
  return createRecordingFixture(new Uint8Array(FORMAT_1_FILE));
}

test('a format 1 database migrates to the same tables as a new one', async () => {
  const query = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
  const [migratedApp, newApp] = [await openFormat1(), await createRecordingFixture()];

  expect(await migratedApp.database.executeQuery(query)).toEqual(
    await newApp.database.executeQuery(query),
  );
});

test('its recordings are listed, and the interrupted one takes the next number', async () => {
  const { library } = await openFormat1();

  expect(library.state.recordings).toMatchObject([
    { name: 'Sketch 4', durationMs: 1000, tempo: 200, instrumentPreset: 40, noteCount: 1 },
    { name: 'Étude ♭7 🎹', durationMs: 900, tempo: 100, instrumentPreset: 12, noteCount: 5 },
    { name: 'Sketch 1', durationMs: 2500, tempo: 120, instrumentPreset: 0, noteCount: 5 },
  ]);
});

test('its dates and thumbnails are read', async () => {
  const { createdAtEpochMs, thumbnail } = (await openFormat1()).library.state.recordings[2];

  expect(new Date(createdAtEpochMs).toISOString()).toBe('2027-01-10T12:00:05.000Z');
  expect(parseThumbnail(thumbnail).map(({ start, note, degree }) => [start, note, degree])).toEqual(
    [
      [0, 60, 1],
      [0.2, 62, 2],
      [0.4, 64, 3],
      [0.6, 65, 4],
      [0.8, 67, 5],
    ],
  );
});

test('every type of event is read', async () => {
  const { database, library } = await openFormat1();
  const repository = createRecordingRepository(createStorage(async () => database));

  expect(await repository.readEvents(library.state.recordings[1].id)).toEqual([
    { timeMs: 0, type: 'tempo', value: 100 },
    { timeMs: 0, type: 'key', tonality: { key: 3, scale: 'major' } },
    { timeMs: 0, type: 'cc', value: 90 },
    { timeMs: 0, type: 'program', value: 12 },
    { timeMs: 0, type: 'on', part: 'chord', note: 67, velocity: 100 },
    { timeMs: 0, type: 'on', part: 'chord', note: 70, velocity: 100 },
    { timeMs: 0, type: 'on', part: 'chord', note: 75, velocity: 100 },
    { timeMs: 0, type: 'chord', chord: { ...TONIC_CHORD, key: 3, inversion: 1 } },
    { timeMs: 0, type: 'on', part: 'strip', note: 79, velocity: 100 },
    { timeMs: 600, type: 'off', part: 'strip', note: 79 },
    { timeMs: 600, type: 'cc', value: 0 },
    { timeMs: 600, type: 'off', part: 'chord', note: 67 },
    { timeMs: 600, type: 'off', part: 'chord', note: 70 },
    { timeMs: 600, type: 'off', part: 'chord', note: 75 },
    { timeMs: 600, type: 'chord', chord: null },
    { timeMs: 600, type: 'tempo', value: 200 },
    { timeMs: 600, type: 'key', tonality: { key: 6, scale: 'naturalMinor' } },
    { timeMs: 600, type: 'program', value: 40 },
    { timeMs: 600, type: 'on', part: 'strip', note: 66, velocity: 100 },
    { timeMs: 900, type: 'off', part: 'strip', note: 66 },
  ]);
});

test('its settings are read', async () => {
  const { database } = await openFormat1();

  expect(await readSettings(database)).toMatchObject({
    octave: 3,
    key: 6,
    scale: 'naturalMinor',
    instrumentPreset: 40,
    tempo: 200,
    metronomeOn: true,
    metronomeVolume: 0.25,
    arpOn: true,
    arpPattern: 'down',
    arpRate: '1/16',
    voicing: 'open',
    inversion: 2,
    smoothChordsOn: true,
    noteLabels: 'solfege',
    stripOctaveCount: 1,
    tourCompleted: true,
    latencyMode: 'normal',
    hapticsOn: false,
    connectionMode: 'join',
    networkPermissionExplained: true,
    localSoundOn: true,
    deviceName: 'Blue Fox',
    jamSessionName: 'Room 4',
    guestsFollowHost: false,
  });
});

test('its chord qualities are read', async () => {
  const { database } = await openFormat1();

  expect(await readChordPadStates(database)).toEqual([
    { scale: 'major', degree: 5, quality: 'dominant7' },
  ]);
});
