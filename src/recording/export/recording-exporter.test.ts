import { createRecordingFixture } from '../../../test/fakes/recording-fixture';

async function createAppWithSketch() {
  const app = await createRecordingFixture();
  await app.recordSketch(() => app.playNotes([60]));
  return app;
}

test('ignores a second call while the file is prepared', async () => {
  const app = await createAppWithSketch();

  await Promise.all([app.exportLatestRecording(), app.exportLatestRecording()]);

  expect(app.exportedFiles).toHaveLength(1);
});

test('reports a recording that cannot be read', async () => {
  const app = await createAppWithSketch();
  app.disk.isUnreadable = true;

  await app.exportLatestRecording();

  expect(app.getMessages().at(-1)).toBe('Couldn’t export the recording.');
});

test('exports again after a failure', async () => {
  const app = await createAppWithSketch();
  app.disk.isUnreadable = true;
  await app.exportLatestRecording();
  app.disk.isUnreadable = false;

  await app.exportLatestRecording();

  expect(app.exportedFiles).toMatchObject([{ fileName: 'Sketch 1.mid' }]);
});
