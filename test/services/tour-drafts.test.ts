import { flushPromises } from '../fakes/flush-promises';
import { createServicesFixture, launchServices, type ServicesFixture } from './services-fixture';

function getRecordingNames({ recordings }: ServicesFixture) {
  return recordings.library.state.recordings.map(({ name }) => name);
}

/** Launches for a user who has finished the tour, on a database that opens at `finishOpening`. */
async function relaunchWithSlowDatabase() {
  const { database } = await createServicesFixture();
  let finishOpening = () => {};
  const opening = new Promise<void>((resolve) => (finishOpening = resolve));
  const app = await launchServices({ openDatabase: () => opening.then(() => database) });
  return { app, finishOpening };
}

test('the tour does not appear before the stored settings are read', async () => {
  const { app } = await relaunchWithSlowDatabase();

  expect(app.tour.state.step).toBeNull();
});

test('a recording that ends while the database opens is saved', async () => {
  const { app, finishOpening } = await relaunchWithSlowDatabase();
  app.recordings.recorder.toggleRecording();
  app.playCell(0, 500);
  app.recordings.recorder.toggleRecording();

  finishOpening();
  await flushPromises();

  expect(getRecordingNames(app)).toEqual(['Sketch 1']);
});

test('a recording that starts while the database opens continues', async () => {
  const { app, finishOpening } = await relaunchWithSlowDatabase();
  app.recordings.recorder.toggleRecording();

  finishOpening();
  await flushPromises();

  expect(app.recordings.recorder.state.isRecording).toBe(true);
});

test('a recording is saved when the database opens only at the second attempt', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { database } = await createServicesFixture();
  const app = await launchServices({
    openDatabase: jest
      .fn()
      .mockRejectedValueOnce(new Error('SQLITE_BUSY'))
      .mockResolvedValue(database),
  });
  await flushPromises();
  app.recordings.recorder.toggleRecording();
  app.playCell(0, 500);

  await app.recordings.recorder.stopRecording();

  expect(getRecordingNames(app)).toEqual(['Sketch 1']);
});

test('replaying and skipping the tour in mid-recording keeps the recording', async () => {
  const app = await createServicesFixture();
  app.recordings.recorder.toggleRecording();
  app.playCell(0, 500);

  app.settings.updateSettings({ tourCompleted: false });
  app.tour.finishTour();
  await app.recordings.recorder.stopRecording();

  expect(getRecordingNames(app)).toEqual(['Sketch 1']);
});

test('a tour recording that backgrounding stops is not played back', async () => {
  const app = await createServicesFixture();
  app.settings.updateSettings({ tourCompleted: false });
  app.recordings.recorder.toggleRecording();
  app.playCell(0, 5000);

  app.setAppState('background');
  await flushPromises();

  expect(app.recordings.player.state.status).not.toBe('playing');
});
