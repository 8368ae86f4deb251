import {
  createRecordingFixture,
  type RecordingFixture,
} from '../../../test/fakes/recording-fixture';
import { PLAYBACK_CHANNEL } from '../../midi/events';

async function startPlaying(perform: (app: RecordingFixture) => void) {
  const app = await createRecordingFixture();
  await app.recordSketch(() => perform(app));
  await app.playLatestRecording();
  return app;
}

/** The notes played so far, as [note, milliseconds after the first]. */
function getOnsets({ playback }: RecordingFixture) {
  const noteOns = playback.getNoteOns();
  return noteOns.map(({ note, timeMs }) => [note, Math.round(timeMs - noteOns[0].timeMs)]);
}

describe('playback', () => {
  test('keeps the recorded timing while JavaScript is blocked', async () => {
    const app = await startPlaying((app) => app.playNotes([60, 62, 64], 300));
    app.clock.advanceByMs(200);

    app.clock.blockForMs(400);
    app.clock.advanceByMs(1000);

    expect(getOnsets(app)).toEqual([
      [60, 0],
      [62, 300],
      [64, 600],
    ]);
  });

  function playTwoSounds(app: RecordingFixture) {
    app.holdNote(60, { program: 12 })();
    app.holdNote(62, { program: 40 })();
  }

  test('loads the recording’s own sounds', async () => {
    const app = await startPlaying(playTwoSounds);

    expect(app.retainedPrograms.get(PLAYBACK_CHANNEL)).toEqual([40, 12]);
  });

  test('plays the recording’s own sounds, on the playback channel', async () => {
    const app = await startPlaying(playTwoSounds);

    app.clock.advanceByMs(60);

    expect(app.playback.getNoteOns()).toMatchObject([
      { program: 12, channel: PLAYBACK_CHANNEL },
      { program: 40, channel: PLAYBACK_CHANNEL },
    ]);
  });

  test('replays modulation and ends with it at 0', async () => {
    const app = await startPlaying((app) => {
      app.setModulation(30);
      app.playNotes([60]);
      app.setModulation(127);
      app.playNotes([62]);
    });

    app.clock.advanceByMs(2000);

    expect(app.playback.getModulationValues()).toEqual([30, 127, 0]);
  });

  test('returns to the start, paused, at the end', async () => {
    const app = await startPlaying((app) => app.playNotes([60]));

    app.clock.advanceByMs(1000);

    expect([app.player.state.status, app.player.getPositionMs()]).toEqual(['paused', 0]);
  });

  test('is not recorded again', async () => {
    const app = await startPlaying((app) => app.playNotes([60, 62]));

    await app.recordSketch(() => app.clock.advanceByMs(2000));

    expect(app.getMessages().at(-1)).toBe('Nothing recorded.');
  });

  describe.each([
    ['a pause', (app) => app.player.pausePlayback()],
    ['closing', (app) => app.player.closeRecording()],
    ['the background', (app) => app.setAppState('background')],
    ['an audio interruption', (app) => app.interruptAudio()],
  ])('after %s', (_name, stopPlayback) => {
    let app;

    beforeEach(async () => {
      app = await startPlaying(({ playNotes }) => playNotes([60, 62, 64], 300));
      app.clock.advanceByMs(200);
      stopPlayback(app);
    });

    test('ends the sounding note at once', () => {
      expect(app.playback.getSoundingNotes()).toEqual([]);
    });

    test('starts no further note', () => {
      app.clock.advanceByMs(2000);

      expect(app.playback.getPlayedNotes()).toEqual([60]);
    });
  });

  test('stops when its recording is deleted', async () => {
    const app = await startPlaying((app) => app.playNotes([60]));
    app.clock.advanceByMs(200);

    await app.library.deleteRecording(app.getLatestRecording().id);

    expect(app.playback.getSoundingNotes()).toEqual([]);
  });

  test('seeks into a note and plays on from there', async () => {
    const app = await startPlaying((app) => app.playNotes([60, 62, 64, 65], 1000));

    app.player.seekTo(2400);
    app.clock.advanceByMs(3000);

    expect(getOnsets(app)).toEqual([
      [64, 0],
      [65, 600],
    ]);
  });

  test('resumes from a position sought while paused', async () => {
    const app = await startPlaying((app) => app.playNotes([60, 62, 64], 1000));
    app.player.pausePlayback();
    app.player.seekTo(2000);

    app.player.resumePlayback();
    app.clock.advanceByMs(3000);

    expect(app.playback.getPlayedNotes()).toEqual([64]);
  });

  test('plays only the later of two recordings opened at once', async () => {
    const app = await createRecordingFixture();
    await app.recordSketch(() => app.playNotes([60]));
    await app.recordSketch(() => app.playNotes([72]));

    await Promise.all(
      app.library.state.recordings.map(({ id }) =>
        app.player.openRecording(id, app.library.loadSequence(id)),
      ),
    );
    app.clock.advanceByMs(1000);

    expect(app.playback.getPlayedNotes()).toEqual([60]);
  });

  test('does not report the failure of a recording that was closed while it loaded', async () => {
    const app = await createRecordingFixture();
    const opening = app.player.openRecording('deleted', app.library.loadSequence('deleted'));

    app.player.closeRecording();
    await opening;

    expect(app.getMessages()).toEqual([]);
  });

  test('reports a recording that cannot be read', async () => {
    const app = await createRecordingFixture();
    await app.recordSketch(() => app.playNotes([60]));
    app.disk.isUnreadable = true;

    await app.playLatestRecording();

    expect(app.player.state.status).toBe('closed');
    expect(app.getMessages()).toContain('Couldn’t open the recording.');
  });
});

describe('looping', () => {
  test.each([
    ['a short note', [300], 2000],
    ['exactly one bar', [1000, 1000], 2000],
    ['a release just after the bar line', [1000, 1200], 2000],
    ['a note held well into the next bar', [1000, 2000], 4000],
    ['a note that starts on the bar line', [2000, 100], 4000],
  ])('repeats %s on whole bars', async (_name, durationsMs, expectedPeriodMs) => {
    const app = await startPlaying((app) =>
      durationsMs.forEach((durationMs, index) => app.playNotes([60 + index], durationMs)),
    );

    app.player.setLooping(true);
    app.clock.advanceByMs(2.5 * expectedPeriodMs);

    const firstNoteTimes = getOnsets(app).flatMap(([note, timeMs]) =>
      note === 60 ? [timeMs] : [],
    );
    expect(firstNoteTimes).toEqual([0, expectedPeriodMs, 2 * expectedPeriodMs]);
  });

  test('ignores a tempo change made after the last note', async () => {
    const app = await createRecordingFixture();
    await app.recordSketch(() => {
      app.playNotes([60], 1000);
      app.settings.updateSettings({ tempo: 40 });
    });
    await app.playLatestRecording();

    app.player.setLooping(true);

    expect(app.player.state.lengthMs).toBe(2000);
  });

  test('counts bars through a tempo change', async () => {
    const app = await startPlaying((app) => {
      app.playNotes([60], 1000);
      app.settings.updateSettings({ tempo: 60 });
      app.playNotes([62], 1000);
    });

    app.player.setLooping(true);

    expect(app.player.state.lengthMs).toBe(3000);
  });

  test('pausing ends a note that rings on from the previous pass', async () => {
    const app = await startPlaying((app) => app.playNotes([60], 2400));
    app.player.setLooping(true);
    app.clock.advanceByMs(2200);

    app.player.pausePlayback();

    expect(app.playback.getSoundingNotes()).toEqual([]);
  });

  test('does not start another pass when it is turned off just before the end', async () => {
    const app = await startPlaying((app) => app.playNotes([60, 62], 1000));
    app.player.setLooping(true);
    app.clock.advanceByMs(1900);

    app.player.setLooping(false);
    app.clock.advanceByMs(3000);

    expect(app.playback.getPlayedNotes()).toEqual([60, 62]);
  });
});
