import * as fc from 'fast-check';
import { parseMidi } from 'midi-file';
import {
  createRecordingFixture,
  type RecordingFixture,
} from '../../../test/fakes/recording-fixture';
import type { TrackLayout } from './encode-sequence';

async function parseExport(app: RecordingFixture, layout?: TrackLayout) {
  const { header, tracks } = parseMidi((await app.exportLatestRecording(layout)).data);
  return {
    header,
    tracks: tracks.map((track) => {
      let tick = 0;
      return track.map((event) => ({ ...event, tick: (tick += event.deltaTime) }));
    }),
  };
}

async function exportPerformance(perform: (app: RecordingFixture) => void, layout?: TrackLayout) {
  const app = await createRecordingFixture();
  await app.recordSketch(() => perform(app));
  return parseExport(app, layout);
}

function selectEvents(track, ...types: string[]) {
  return track.filter(({ type }) => types.includes(type));
}

/** "+60@0" is a note-on at tick 0, and "-60@480" a note-off. */
function formatNotes(track): string {
  return selectEvents(track, 'noteOn', 'noteOff')
    .map(({ type, noteNumber, tick }) => `${type === 'noteOn' ? '+' : '-'}${noteNumber}@${tick}`)
    .join(' ');
}

test('writes type 0 at 480 ticks with its name, signatures, tempo and program', async () => {
  const { header, tracks } = await exportPerformance((app) => app.playNotes([60]));

  expect(header).toEqual({ format: 0, numTracks: 1, ticksPerBeat: 480 });
  expect(tracks[0]).toMatchObject([
    { type: 'trackName', text: 'Sketch 1' },
    { type: 'timeSignature', numerator: 4, denominator: 4 },
    { type: 'setTempo', microsecondsPerBeat: 500_000 },
    { type: 'keySignature', key: 0, scale: 0 },
    { type: 'programChange', programNumber: 0 },
    { type: 'noteOn', tick: 0, noteNumber: 60, velocity: 100 },
    { type: 'noteOff', tick: 480, noteNumber: 60 },
    { type: 'endOfTrack', tick: 1920 },
  ]);
});

test('writes the name as UTF-8', async () => {
  const app = await createRecordingFixture();
  await app.recordSketch(() => app.playNotes([60]));
  await app.library.renameRecording(app.getLatestRecording().id, 'Étude ♭7 🎹');

  const { tracks } = await parseExport(app);

  expect(Buffer.from(tracks[0][0].text, 'latin1').toString('utf8')).toBe('Étude ♭7 🎹');
});

test.each([
  [3, 'major', -3, 0],
  [6, 'naturalMinor', 3, 1],
  [2, 'dorian', 0, 1],
  [7, 'mixolydian', 0, 0],
  [0, 'blues', -3, 1],
])('gives key %i %s a signature of %i sharps', async (key, scale, sharpCount, minorFlag) => {
  const { tracks } = await exportPerformance((app) => {
    app.settings.updateSettings({ key, scale });
    app.playNotes([60]);
  });

  expect(selectEvents(tracks[0], 'keySignature')).toMatchObject([
    { key: sharpCount, scale: minorFlag },
  ]);
});

test('marks each chord with its symbol in ASCII', async () => {
  const { tracks } = await exportPerformance((app) => {
    app.playChord([63, 67, 70], 2000, { key: 3 });
    app.playChord([74, 77, 82], 2000, { key: 3, degree: 5, inversion: 1 });
  });

  expect(selectEvents(tracks[0], 'marker')).toMatchObject([
    { tick: 0, text: 'Eb' },
    { tick: 1920, text: 'Bb/D' },
  ]);
});

test('follows changes of tempo and sound', async () => {
  const { tracks } = await exportPerformance((app) => {
    app.playNotes([60], 500);
    app.settings.updateSettings({ tempo: 60, instrumentPreset: 12 });
    app.playNotes([62], 1000);
  });

  expect(tracks[0].slice(6, -1)).toMatchObject([
    { tick: 480, type: 'setTempo', microsecondsPerBeat: 1_000_000 },
    { tick: 480, type: 'noteOff' },
    { tick: 480, type: 'programChange', programNumber: 12 },
    { tick: 480, type: 'noteOn' },
    { tick: 960, type: 'noteOff' },
  ]);
});

test('writes modulation before its note, and returns it to 0', async () => {
  const { tracks } = await exportPerformance((app) => {
    app.setModulation(90);
    app.playNotes([60]);
  });

  expect(selectEvents(tracks[0], 'controller', 'noteOn')).toMatchObject([
    { tick: 0, controllerType: 1, value: 90 },
    { tick: 0, type: 'noteOn' },
    { tick: 480, controllerType: 1, value: 0 },
  ]);
});

test('alternates ons and offs when E4 is tapped over chord I', async () => {
  const { tracks } = await exportPerformance((app) => {
    const releaseChord = app.holdChord([64]);
    app.clock.advanceByMs(500);
    app.playNotes([64]);
    app.clock.advanceByMs(500);
    releaseChord();
  });

  expect(formatNotes(tracks[0])).toBe('+64@0 -64@480 +64@480 -64@1440');
});

test('gives a note of no length one tick', async () => {
  const { tracks } = await exportPerformance((app) => app.playNotes([60, 62], 0));

  expect(formatNotes(tracks[0])).toBe('+60@0 +62@0 -60@1 -62@1');
});

test('puts melody and chords on their own tracks and channels in type 1', async () => {
  const { header, tracks } = await exportPerformance((app) => {
    app.holdChord([64]);
    app.playNotes([64, 67]);
  }, 'separateTracks');

  expect(header.format).toBe(1);
  expect(tracks.map((track) => [track[0].text, formatNotes(track)])).toEqual([
    ['Sketch 1', ''],
    ['Melody', '+64@0 -64@480 +67@480 -67@960'],
    ['Chords', '+64@0 -64@960'],
  ]);
  expect(tracks.slice(1).map((track) => selectEvents(track, 'noteOn')[0].channel)).toEqual([0, 1]);
});

test('keeps 30 minutes of triplets at 97 BPM within 1 tick of the grid', async () => {
  const stepDurationMs = 60_000 / 97 / 3;
  const stepCount = 30 * 97 * 3 - 1;

  const { tracks } = await exportPerformance((app) => {
    app.settings.updateSettings({ tempo: 97 });
    const startTimeMs = app.clock.getTimeMs();
    for (let step = 0; step < stepCount; step += 1) {
      app.scheduleStep(60, startTimeMs + step * stepDurationMs, 0.9 * stepDurationMs);
      app.clock.advanceByMs(stepDurationMs);
    }
  });

  const errors = selectEvents(tracks[0], 'noteOn').map(({ tick }, step) => tick - 160 * step);
  expect(errors).toHaveLength(stepCount);
  expect(errors.filter((error) => Math.abs(error) > 1)).toEqual([]);
});

test('any performance exports as alternating, non-empty notes that end by a bar line', async () => {
  const action = fc.record({
    finger: fc.integer({ min: 0, max: 3 }),
    note: fc.constantFrom(60, 64),
    delayMs: fc.constantFrom(0, 0.4, 1, 500, 2000),
    tempo: fc.constantFrom(40, 120, 120, 240),
  });
  const property = fc.asyncProperty(fc.array(action, { minLength: 1 }), async (actions) => {
    const { tracks } = await exportPerformance((app) => {
      const releases: (() => void)[] = [];
      for (const { finger, note, delayMs, tempo } of actions) {
        app.settings.updateSettings({ tempo });
        releases[finger]?.();
        releases[finger] = app.holdNote(note, { part: finger % 2 ? 'chord' : 'strip' });
        app.clock.advanceByMs(delayMs);
      }
    });

    for (const pitch of [60, 64]) {
      const events = tracks[0].filter(({ noteNumber }) => noteNumber === pitch);
      for (let index = 0; index < events.length; index += 2) {
        expect([events[index].type, events[index + 1].type]).toEqual(['noteOn', 'noteOff']);
        expect(events[index + 1].tick).toBeGreaterThan(events[index].tick);
      }
    }
    expect(selectEvents(tracks[0], 'endOfTrack').map(({ tick }) => tick % 1920)).toEqual([0]);
  });

  await fc.assert(property, { seed: 3, numRuns: 100 });
});
