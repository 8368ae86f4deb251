import { flushPromises } from '../../../test/fakes/flush-promises';
import { createRecordingFixture } from '../../../test/fakes/recording-fixture';

test('saves what was played without Rec', async () => {
  const app = await createRecordingFixture();
  app.playNotes([60, 64]);
  app.clock.advanceByMs(20_000);

  await app.recentPerformance.keepRecentPerformance();

  expect(await app.readNotes()).toEqual([
    [60, 0, 500],
    [64, 500, 1000],
  ]);
});

test('keeps only the last two minutes, and cuts a note that began before them', async () => {
  const app = await createRecordingFixture();
  app.playNotes([60, 62, 64], 70_000);

  await app.recentPerformance.keepRecentPerformance();

  expect(await app.readNotes()).toEqual([
    [62, 0, 50_000],
    [64, 50_000, 120_000],
  ]);
});

test('uses the tempo that applied when the notes were played', async () => {
  const app = await createRecordingFixture();
  app.settings.updateSettings({ tempo: 90 });
  app.clock.advanceByMs(200_000);
  app.playNotes([60]);
  app.settings.updateSettings({ tempo: 150 });

  await app.recentPerformance.keepRecentPerformance();

  expect(app.getLatestRecording().tempo).toBe(90);
});

test('writes nothing until the user asks', async () => {
  const app = await createRecordingFixture();

  app.playNotes([60, 62], 3000);
  await flushPromises();

  expect(await app.database.executeQuery('SELECT * FROM recordedEvents')).toEqual([]);
});

test('does not save the same playing twice', async () => {
  const app = await createRecordingFixture();
  app.playNotes([60]);
  await app.recentPerformance.keepRecentPerformance();

  await app.recentPerformance.keepRecentPerformance();

  expect(app.getMessages()).toEqual([
    'Saved “Sketch 1”.',
    'Nothing played in the last two minutes.',
  ]);
});

test.each([
  [true, 119_000],
  [false, 126_000],
])('hasNotes is %s %i ms after the last note', async (expected, delayMs) => {
  const app = await createRecordingFixture();
  app.playNotes([60]);

  app.clock.advanceByMs(delayMs);

  expect(app.recentPerformance.state.hasNotes).toBe(expected);
});

test('leaves no timer running once the notes have expired', async () => {
  const app = await createRecordingFixture();
  app.playNotes([60]);

  app.clock.advanceByMs(126_000);

  expect(app.clock.getTimerCount()).toBe(0);
});
