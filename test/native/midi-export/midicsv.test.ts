import { execFileSync } from 'node:child_process';
import type { RecordingFixture } from '../../fakes/recording-fixture';
import { exportSketch } from './export-sketch';

function readRecords(filePath: string): string[] {
  const options = { encoding: 'latin1', maxBuffer: 2 ** 26 } as const;
  return execFileSync('midicsv', [filePath], options).trim().split('\n');
}

function playInFSharpMinor(app: RecordingFixture) {
  app.settings.updateSettings({ key: 6, scale: 'naturalMinor', tempo: 100, instrumentPreset: 12 });
  app.setModulation(64);
  const releaseChord = app.holdChord([66, 69], { key: 6, scale: 'naturalMinor', quality: 'minor' });
  app.playNotes([73], 600);
  app.setModulation(0);
  app.clock.advanceByMs(600);
  releaseChord();
}

test('acceptance check 7: midicsv finds the five notes of Sketch 1, one on each beat', async () => {
  const filePath = await exportSketch((app) => app.playNotes([60, 62, 64, 65, 67]));

  expect(readRecords(filePath).filter((record) => record.includes('Note_on_c'))).toEqual([
    '1, 0, Note_on_c, 0, 60, 100',
    '1, 480, Note_on_c, 0, 62, 100',
    '1, 960, Note_on_c, 0, 64, 100',
    '1, 1440, Note_on_c, 0, 65, 100',
    '1, 1920, Note_on_c, 0, 67, 100',
  ]);
});

test('midicsv reads a whole type 0 file', async () => {
  expect(readRecords(await exportSketch(playInFSharpMinor))).toEqual([
    '0, 0, Header, 0, 1, 480',
    '1, 0, Start_track',
    '1, 0, Title_t, "Sketch"',
    '1, 0, Time_signature, 4, 2, 24, 8',
    '1, 0, Tempo, 600000',
    '1, 0, Key_signature, 3, "minor"',
    '1, 0, Marker_t, "F#m"',
    '1, 0, Control_c, 0, 1, 64',
    '1, 0, Program_c, 0, 12',
    '1, 0, Note_on_c, 0, 66, 100',
    '1, 0, Note_on_c, 0, 69, 100',
    '1, 0, Note_on_c, 0, 73, 100',
    '1, 480, Control_c, 0, 1, 0',
    '1, 480, Note_off_c, 0, 73, 0',
    '1, 960, Note_off_c, 0, 66, 0',
    '1, 960, Note_off_c, 0, 69, 0',
    '1, 1920, End_track',
    '0, 0, End_of_file',
  ]);
});

test('midicsv reads a whole type 1 file', async () => {
  expect(readRecords(await exportSketch(playInFSharpMinor, { layout: 'separateTracks' }))).toEqual([
    '0, 0, Header, 1, 3, 480',
    '1, 0, Start_track',
    '1, 0, Title_t, "Sketch"',
    '1, 0, Time_signature, 4, 2, 24, 8',
    '1, 0, Tempo, 600000',
    '1, 0, Key_signature, 3, "minor"',
    '1, 0, Marker_t, "F#m"',
    '1, 1920, End_track',
    '2, 0, Start_track',
    '2, 0, Title_t, "Melody"',
    '2, 0, Control_c, 0, 1, 64',
    '2, 0, Program_c, 0, 12',
    '2, 0, Note_on_c, 0, 73, 100',
    '2, 480, Control_c, 0, 1, 0',
    '2, 480, Note_off_c, 0, 73, 0',
    '2, 1920, End_track',
    '3, 0, Start_track',
    '3, 0, Title_t, "Chords"',
    '3, 0, Program_c, 1, 12',
    '3, 0, Note_on_c, 1, 66, 100',
    '3, 0, Note_on_c, 1, 69, 100',
    '3, 960, Note_off_c, 1, 66, 0',
    '3, 960, Note_off_c, 1, 69, 0',
    '3, 1920, End_track',
    '0, 0, End_of_file',
  ]);
});

test('midicsv reads every note of a file that was encoded in many batches', async () => {
  const filePath = await exportSketch((app) => app.playNotes(Array(5000).fill(60), 250));

  const noteOns = readRecords(filePath).filter((record) => record.includes('Note_on_c'));
  expect([noteOns.length, noteOns.at(-1)]).toEqual([5000, '1, 1199760, Note_on_c, 0, 60, 100']);
});

test.each(['a/b:c?', '..', 'CON', 'Étude ♭7 🎹', "'); DROP TABLE", '🎹'.repeat(60)])(
  'a recording named %s is written to disk, and midicsv reads its name',
  async (name) => {
    const filePath = await exportSketch((app) => app.playNotes([60]), { name });

    // midicsv prints the bytes that are not Latin-1 characters in octal.
    const title = /"(.*)"/
      .exec(readRecords(filePath)[2])?.[1]
      .replace(/\\(\d{3})/g, (_escape, digits) => String.fromCharCode(parseInt(digits, 8)));
    expect(Buffer.from(title ?? '', 'latin1').toString('utf8')).toBe(name);
  },
);
