import { getProgressions } from '../../src/theory/progressions';
import { flushPromises } from '../fakes/flush-promises';
import { createServicesFixture } from './services-fixture';

async function openOneNoteRecording() {
  const app = await createServicesFixture();
  const { recorder, library, player } = app.recordings;
  recorder.toggleRecording();
  app.playCell(0, 500);
  await recorder.stopRecording();
  const { id } = library.state.recordings[0];
  await player.openRecording(id, library.loadSequence(id));
  return app;
}

test('Play along replaces the progression guide', async () => {
  const { instrument, recordings } = await openOneNoteRecording();
  instrument.guide.chooseProgression(getProgressions('major')[0]);
  instrument.guide.startLoop();

  recordings.player.beginPlayAlong();
  await flushPromises();

  expect(instrument.guide.state).toMatchObject({ progression: null, isLooping: false });
});

test('the progression guide replaces Play along', async () => {
  const { instrument, recordings, chooseProgression } = await openOneNoteRecording();
  recordings.player.beginPlayAlong();
  await flushPromises();

  chooseProgression(getProgressions('major')[0]);
  await flushPromises();

  expect([recordings.player.state.isPlayingAlong, instrument.guide.state.progression]).toEqual([
    false,
    getProgressions('major')[0],
  ]);
});

test('a running metronome moves its accent to the loop’s bar line', async () => {
  const { settings, clock, audio, recordings } = await openOneNoteRecording();
  settings.updateSettings({ metronomeOn: true });
  clock.advanceByMs(730);

  recordings.player.beginPlayAlong();
  clock.advanceByMs(2300);

  const lastAccent = audio.getClicks().findLast(({ isAccented }) => isAccented);
  expect(lastAccent?.startTimeMs).toBeCloseTo(audio.getStartedNotes().at(-1)?.startTimeMs ?? 0, 0);
});
