import { flushPromises } from '../../test/fakes/flush-promises';
import { createRecordingFixture, type RecordingFixture } from '../../test/fakes/recording-fixture';

async function recordUntilCrash(): Promise<RecordingFixture> {
  const app = await createRecordingFixture();
  app.recorder.toggleRecording();
  app.playNotes([60], 400);
  app.holdNote(64);
  for (let step = 0; step < 26; step += 1) {
    app.clock.advanceByMs(100);
    await flushPromises();
  }
  return app;
}

test('restores an interrupted recording and closes its open note at the last write', async () => {
  const app = await (await recordUntilCrash()).relaunchApp();

  expect(await app.readNotes()).toEqual([
    [60, 0, 400],
    [64, 400, 3000],
  ]);
});

test('closes an open note at the last stored event after a crash between two batches', async () => {
  const crashedApp = await recordUntilCrash();
  await crashedApp.database.executeQuery('UPDATE recordings SET durationMs = 0');

  const app = await crashedApp.relaunchApp();

  expect((await app.readNotes()).at(-1)).toEqual([64, 400, 400]);
});

test('says that the recording was restored', async () => {
  const app = await (await recordUntilCrash()).relaunchApp();

  expect(app.getMessages()).toEqual(['Restored your interrupted recording as “Sketch 1”.']);
});

test('restores a recording only once', async () => {
  const firstLaunch = await (await recordUntilCrash()).relaunchApp();

  const secondLaunch = await firstLaunch.relaunchApp();

  expect(secondLaunch.getNames()).toEqual(['Sketch 1']);
  expect(secondLaunch.getMessages()).toEqual([]);
});

test('writes a note to the database within a second', async () => {
  const app = await createRecordingFixture();
  app.recorder.toggleRecording();
  app.playNotes([60], 1);

  app.clock.advanceByMs(999);
  await flushPromises();

  expect((await app.relaunchApp()).getLatestRecording().noteCount).toBe(1);
});

test('leaves a recording that cannot be read in the database, and says so', async () => {
  const crashedApp = await recordUntilCrash();
  await crashedApp.database.executeQuery(`UPDATE recordedEvents SET detail = '{' WHERE seq = 1`);

  const app = await crashedApp.relaunchApp();

  expect(app.getMessages()).toEqual(['Couldn’t restore an interrupted recording.']);
  expect(await app.database.executeQuery('SELECT name FROM recordings')).toEqual([{ name: null }]);
});
