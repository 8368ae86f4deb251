import { flushPromises } from '../../test/fakes/flush-promises';
import { createRecordingFixture } from '../../test/fakes/recording-fixture';

async function createAppWithDraft() {
  const app = await createRecordingFixture();
  app.draft.setDraftModeEnabled(true);
  await app.recordSketch(async () => {
    app.playNotes([60, 64], 1500);
    await flushPromises();
  });
  return app;
}

test('a draft leaves no row', async () => {
  const app = await createAppWithDraft();

  expect(await app.database.executeQuery('SELECT * FROM recordings')).toEqual([]);
});

test('a draft plays back', async () => {
  const app = await createAppWithDraft();

  await app.draft.playDraft();
  app.clock.advanceByMs(4000);

  expect(app.playback.getPlayedNotes()).toEqual([60, 64]);
});

test('a kept draft is saved as the next sketch', async () => {
  const app = await createAppWithDraft();

  await app.draft.keepDraft();

  expect((await app.relaunchApp()).getNames()).toEqual(['Sketch 1']);
});

test('a discarded draft does not advance the sketch number', async () => {
  const app = await createAppWithDraft();
  app.draft.discardDraft();
  app.draft.setDraftModeEnabled(false);

  await app.recordSketch(() => app.playNotes([60]));

  expect(app.getNames()).toEqual(['Sketch 1']);
});

test('discarding a draft stops its playback', async () => {
  const app = await createAppWithDraft();
  await app.draft.playDraft();
  app.clock.advanceByMs(500);

  app.draft.discardDraft();

  expect(app.playback.getSoundingNotes()).toEqual([]);
});

test('discarding ends a draft that is still being recorded', async () => {
  const app = await createAppWithDraft();
  app.recorder.toggleRecording();

  app.draft.discardDraft();

  expect(app.recorder.state.isRecording).toBe(false);
});

test('a recording that began before draft mode is saved as usual', async () => {
  const app = await createRecordingFixture();

  await app.recordSketch(() => {
    app.playNotes([60]);
    app.draft.setDraftModeEnabled(true);
    app.draft.discardDraft();
  });

  expect(app.getNames()).toEqual(['Sketch 1']);
});
