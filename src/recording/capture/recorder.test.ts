import { flushPromises } from '../../../test/fakes/flush-promises';
import { createRecordingFixture } from '../../../test/fakes/recording-fixture';

describe('what is recorded', () => {
  test('saves five notes as Sketch 1', async () => {
    const app = await createRecordingFixture();

    await app.recordSketch(() => app.playNotes([60, 62, 64, 65, 67]));

    expect(app.library.state.recordings).toMatchObject([
      { name: 'Sketch 1', noteCount: 5, durationMs: 2500, tempo: 120, instrumentPreset: 0 },
    ]);
  });

  test('discards a recording without a note and leaves no row', async () => {
    const app = await createRecordingFixture();

    await app.recordSketch(() => {
      app.setModulation(90);
      app.clock.advanceByMs(5000);
    });

    expect(app.getMessages()).toEqual(['Nothing recorded.']);
    expect(await app.database.executeQuery('SELECT * FROM recordings')).toEqual([]);
  });

  test('includes a chord that is held when Rec is tapped, with no orphan note-off', async () => {
    const app = await createRecordingFixture();
    const releaseChord = app.holdChord([60, 64]);
    app.clock.advanceByMs(9000);

    await app.recordSketch(() => {
      app.clock.advanceByMs(700);
      releaseChord();
    });

    const events = (await app.readEvents()).map(({ type, timeMs }) => `${type}@${timeMs}`);
    expect(events.join(' ')).toBe(
      'tempo@0 key@0 chord@0 program@0 on@0 on@0 off@700 off@700 chord@700',
    );
  });

  test('closes a note that is held when recording stops', async () => {
    const app = await createRecordingFixture();

    await app.recordSketch(() => {
      app.holdNote(60);
      app.clock.advanceByMs(800);
    });

    expect(await app.readNotes()).toEqual([[60, 0, 800]]);
  });

  test('keeps the modulation that was sent before the first note', async () => {
    const app = await createRecordingFixture();

    await app.recordSketch(() => {
      app.setModulation(90);
      app.playNotes([60]);
    });

    expect(await app.readEvents()).toContainEqual({ type: 'cc', timeMs: 0, value: 90 });
  });

  test('keeps arpeggio steps at their intended times when JavaScript is blocked', async () => {
    const app = await createRecordingFixture();

    await app.recordSketch(() => {
      app.scheduleStep(60, app.clock.getTimeMs(), 225);
      app.scheduleStep(64, app.clock.getTimeMs() + 250, 225);
      app.clock.blockForMs(480);
    });

    expect(await app.readNotes()).toEqual([
      [60, 0, 225],
      [64, 250, 475],
    ]);
  });

  test('leaves out the notes of jam guests', async () => {
    const app = await createRecordingFixture();

    await app.recordSketch(() => app.holdNote(60, { channel: 3 })());

    expect(app.getMessages()).toEqual(['Nothing recorded.']);
  });

  test('records changes of tempo, key and sound', async () => {
    const app = await createRecordingFixture();

    await app.recordSketch(() => {
      app.playNotes([60]);
      app.settings.updateSettings({ tempo: 200, key: 3, instrumentPreset: 12 });
      app.playNotes([63]);
    });

    expect((await app.readEvents()).slice(5, 8)).toEqual([
      { type: 'tempo', timeMs: 500, value: 200 },
      { type: 'key', timeMs: 500, tonality: { key: 3, scale: 'major' } },
      { type: 'program', timeMs: 500, value: 12 },
    ]);
  });
});

describe('time zero', () => {
  test('is the first note without the metronome', async () => {
    const app = await createRecordingFixture();

    await app.recordSketch(() => {
      app.clock.advanceByMs(3210);
      app.playNotes([60]);
    });

    expect(await app.readNotes()).toEqual([[60, 0, 500]]);
  });

  test.each([
    ['on the second beat', 2500, 500],
    ['on the bar line', 4000, 0],
    ['less than a 32nd early', 3950, 0],
    ['more than a 32nd early', 3930, 1930],
  ])('is a bar line of the metronome for a note %s', async (_name, delayMs, expectedTimeMs) => {
    const app = await createRecordingFixture();
    app.settings.updateSettings({ metronomeOn: true });
    app.beatGrid.acquireGrid(0);

    await app.recordSketch(() => {
      app.clock.advanceByMs(delayMs);
      app.playNotes([60]);
    });

    expect((await app.readNotes())[0][1]).toBe(expectedTimeMs);
  });

  test('is the start of the arpeggio step that sounds when Rec is tapped', async () => {
    const app = await createRecordingFixture();
    app.settings.updateSettings({ arpOn: true });
    app.scheduleStep(60, app.clock.getTimeMs(), 225);
    app.scheduleStep(64, app.clock.getTimeMs() + 250, 225);
    app.clock.advanceByMs(100);

    await app.recordSketch(() => app.clock.advanceByMs(500));

    expect((await app.readNotes()).map(([, timeMs]) => timeMs)).toEqual([0, 250]);
  });
});

describe('stopping', () => {
  test('counts whole seconds from the tap on Rec', async () => {
    const app = await createRecordingFixture();
    app.recorder.toggleRecording();

    app.clock.advanceByMs(12_900);

    expect(app.recorder.state).toEqual({ isRecording: true, elapsedSeconds: 12 });
  });

  async function recordPastLimit() {
    const app = await createRecordingFixture();
    app.recorder.toggleRecording();
    app.holdNote(60);
    app.clock.advanceByMs(31 * 60_000);
    await flushPromises();
    return app;
  }

  test('stops and saves at 30 minutes', async () => {
    const app = await recordPastLimit();

    expect(await app.readNotes()).toEqual([[60, 0, 30 * 60_000]]);
  });

  test('reports that the 30-minute limit stopped it', async () => {
    const app = await recordPastLimit();

    expect(app.getMessages().at(-1)).toBe(
      'Recording stopped at the 30-minute limit. Saved “Sketch 1”.',
    );
  });

  test('stops and saves when the app enters the background', async () => {
    const app = await createRecordingFixture();
    app.recorder.toggleRecording();
    app.playNotes([60]);

    app.setAppState('background');
    await flushPromises();

    expect(app.getNames()).toEqual(['Sketch 1']);
  });

  test('goes on when the window only loses focus', async () => {
    const app = await createRecordingFixture();
    app.recorder.toggleRecording();

    app.setAppState('inactive');

    expect(app.recorder.state.isRecording).toBe(true);
  });

  test('keeps a recording apart from one that starts while it is being saved', async () => {
    const app = await createRecordingFixture();
    app.recorder.toggleRecording();
    app.playNotes([60, 62, 64]);
    app.recorder.toggleRecording();

    await app.recordSketch(() => app.playNotes([72]));
    await flushPromises();

    expect(app.library.state.recordings.map(({ noteCount }) => noteCount)).toEqual([1, 3]);
  });
});
