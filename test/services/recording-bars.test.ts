import { getProgressions } from '../../src/theory/progressions';
import { createServicesFixture } from './services-fixture';

test('a recording that starts during the progression loop keeps the loop’s bars', async () => {
  const app = await createServicesFixture();
  app.instrument.guide.chooseProgression(getProgressions('major')[0]);
  app.instrument.guide.startLoop();
  app.clock.advanceByMs(app.beatGrid.getTimeline().originMs + 1300 - app.clock.getTimeMs());

  app.recordings.recorder.toggleRecording();
  app.clock.advanceByMs(2000);
  await app.recordings.recorder.stopRecording();

  expect([...new Set(await app.readOnsetTimesMs())]).toEqual([1300, 2000, 3000]);
});

test('a jam host’s arpeggio is recorded on the jam’s beat', async () => {
  const app = await createServicesFixture();
  app.settings.updateSettings({ arpOn: true });
  app.connections.host.startHosting();
  app.clock.advanceByMs(90);

  app.recordings.recorder.toggleRecording();
  app.instrument.chordPads.pressPad('finger', 1, 100);
  app.clock.advanceByMs(700);
  await app.recordings.recorder.stopRecording();

  expect(await app.readOnsetTimesMs()).toEqual([90, 250, 500, 750]);
});

test('a recording that starts during a lone arpeggio begins with its current step', async () => {
  const app = await createServicesFixture();
  app.settings.updateSettings({ arpOn: true });
  app.instrument.chordPads.pressPad('finger', 1, 100);
  app.clock.advanceByMs(800);

  app.recordings.recorder.toggleRecording();
  app.clock.advanceByMs(500);
  await app.recordings.recorder.stopRecording();

  expect(await app.readOnsetTimesMs()).toEqual([0, 250, 500]);
});
