import { createRecordingFixture } from '../../test/fakes/recording-fixture';
import { parseThumbnail } from './thumbnail';

test('gives each note its relative start, end and scale degree', async () => {
  const app = await createRecordingFixture();
  app.settings.updateSettings({ scale: 'blues' });

  await app.recordSketch(() => {
    app.playNotes([63, 66]);
    app.playChord([62, 64], 1000);
  });

  expect(parseThumbnail(app.getLatestRecording().thumbnail)).toEqual([
    { start: 0, end: 0.25, note: 63, part: 'strip', degree: 3, isBlueNote: false },
    { start: 0.25, end: 0.5, note: 66, part: 'strip', degree: 5, isBlueNote: true },
    { start: 0.5, end: 1, note: 62, part: 'chord', degree: 2, isBlueNote: false },
    { start: 0.5, end: 1, note: 64, part: 'chord', degree: null, isBlueNote: false },
  ]);
});

test('samples a long recording from its start to its end', async () => {
  const app = await createRecordingFixture();

  await app.recordSketch(() => app.playNotes(Array(1000).fill(60), 10));

  const notes = parseThumbnail(app.getLatestRecording().thumbnail);
  expect([notes.length, notes[0].start, notes.at(-1)?.end]).toEqual([28, 0, 1]);
});
