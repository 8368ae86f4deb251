import { createRecordingFixture } from '../../../test/fakes/recording-fixture';
import { getBeatAtTime } from '../../timing/beat-grid';

const USER_SETTINGS = { key: 7, scale: 'blues', tempo: 150 } as const;
const RECORDED_SETTINGS = { key: 3, scale: 'major', tempo: 100 } as const;
const BAR_DURATION_MS = 2400;

async function startPlayingAlong() {
  const app = await createRecordingFixture();
  app.settings.updateSettings(RECORDED_SETTINGS);
  await app.recordSketch(() => {
    app.playChord([63, 67, 70], 1200, { key: 3, degree: 1 });
    app.playChord([70, 74, 77], 1200, { key: 3, degree: 5 });
  });
  app.settings.updateSettings(USER_SETTINGS);
  await app.playLatestRecording();
  app.player.beginPlayAlong();
  return app;
}

test('takes the recording’s key, scale and tempo', async () => {
  const app = await startPlayingAlong();

  expect(app.settings.getSettings()).toMatchObject(RECORDED_SETTINGS);
});

test('ignores a change of key and tempo made after the last note', async () => {
  const app = await createRecordingFixture();
  app.settings.updateSettings(RECORDED_SETTINGS);
  await app.recordSketch(() => {
    app.playNotes([63], 1200);
    app.settings.updateSettings(USER_SETTINGS);
  });
  await app.playLatestRecording();

  app.player.beginPlayAlong();
  app.clock.advanceByMs(1500);

  expect(app.settings.getSettings()).toMatchObject(RECORDED_SETTINGS);
});

test('lights each chord in turn, also after the loop repeats', async () => {
  const app = await startPlayingAlong();
  app.clock.advanceByMs(600);

  const symbols = [0, 1, 2].map(() => {
    const symbol = app.accompaniment.state.chord?.symbol;
    app.clock.advanceByMs(1200);
    return symbol;
  });

  expect(symbols).toEqual(['E♭', 'B♭', 'E♭']);
});

test('puts the loop’s bars on the beat grid', async () => {
  const app = await startPlayingAlong();

  app.clock.advanceByMs(2.2 * BAR_DURATION_MS);

  const beats = app.playback
    .getNoteOns()
    .filter(({ note }) => note === 63)
    .map(({ timeMs }) => getBeatAtTime(app.beatGrid.getTimeline(), timeMs));
  expect(beats).toEqual([0, 4, 8]);
});

test('starts a recording made over the loop on one of its bar lines', async () => {
  const app = await startPlayingAlong();
  app.clock.advanceByMs(app.beatGrid.getTimeline().originMs - app.clock.getTimeMs());

  await app.recordSketch(() => {
    app.clock.advanceByMs(BAR_DURATION_MS + 600);
    app.playNotes([75]);
  });

  expect(await app.readNotes()).toEqual([[75, 600, 1100]]);
});

describe('stopping', () => {
  let app;

  beforeEach(async () => {
    app = await startPlayingAlong();
    app.clock.advanceByMs(600);
    app.player.closeRecording();
  });

  test('restores the user’s key, scale and tempo', () => {
    expect(app.settings.getSettings()).toMatchObject(USER_SETTINGS);
  });

  test('clears the chord on the strip', () => {
    expect(app.accompaniment.state.chord).toBeNull();
  });

  test('releases the beat grid', () => {
    expect(app.beatGrid.isActive()).toBe(false);
  });
});

test('ends when a jam takes over the key and tempo', async () => {
  const app = await startPlayingAlong();

  app.settings.setOverride('jam', USER_SETTINGS);
  app.clock.advanceByMs(100);

  expect(app.player.state).toMatchObject({ status: 'paused', isPlayingAlong: false });
});

test('is refused, with the reason, while following a jam', async () => {
  const app = await startPlayingAlong();
  app.player.pausePlayback();
  app.settings.setOverride('jam', USER_SETTINGS);

  expect(app.player.beginPlayAlong()).toBe(false);
  expect(app.getMessages()).toContain('The jam sets your key and tempo.');
});
