import {
  createEngineFixture,
  createRunningEngineFixture,
} from '../../test/fakes/audio-engine-fixture';
import { flushPromises } from '../../test/fakes/flush-promises';
import { createNoteId } from '../midi/events';

describe('while the output is starting', () => {
  function createStartingFixture() {
    const fixture = createEngineFixture();
    fixture.platform.setStartDelayMs(200);
    fixture.engine.resumeOutput();
    return fixture;
  }

  test('a held note starts when it runs, with its modulation', async () => {
    const { platform, holdNote, setModulation, advanceByMs } = createStartingFixture();

    setModulation(0, 127);
    holdNote(60);
    await advanceByMs(200);

    expect(platform.getSoundingNotes()).toMatchObject([{ startTimeMs: 1200, modulation: 127 }]);
  });

  test('a note released before it runs sounds for 120 ms', async () => {
    const { platform, holdNote, advanceByMs } = createStartingFixture();

    holdNote(60)();
    await advanceByMs(200);

    expect(platform.getStartedNotes()).toMatchObject([{ startTimeMs: 1200, endTimeMs: 1320 }]);
  });

  test('a click that is late by then is skipped, so that every gap is a whole beat', async () => {
    const { platform, scheduleClick, advanceByMs } = createStartingFixture();

    [1060, 1310, 1560].forEach((startTimeMs) => scheduleClick(startTimeMs));
    await advanceByMs(200);
    await advanceByMs(1000);

    expect(platform.getClicks().map(({ startTimeMs }) => startTimeMs)).toEqual([1310, 1560]);
  });
});

describe.each([
  ['a call', ({ platform }) => platform.interruptOutput()],
  ['a route change', ({ platform }) => platform.changeRoute()],
  ['a latency change', ({ engine }) => engine.setLatencyMode('normal')],
  [
    'backgrounding',
    ({ engine }) => {
      engine.suspendOutput();
      engine.resumeOutput();
    },
  ],
])('after %s', (_name, stopOutput) => {
  test('no held or scheduled note remains, and the next touch sounds', async () => {
    const fixture = await createRunningEngineFixture();
    fixture.holdNote(60);
    fixture.scheduleNote(64, 1400);
    await fixture.advanceByMs(100);

    stopOutput(fixture);
    fixture.holdNote(67);
    await fixture.advanceByMs(0);
    await fixture.advanceByMs(350);

    expect(fixture.platform.getSoundingNotes()).toMatchObject([{ note: 67, program: 0 }]);
  });
});

describe('the output', () => {
  test.each(['interruptOutput', 'changeRoute'])('%s emits one interruption', async (methodName) => {
    const { platform, engine } = await createRunningEngineFixture();
    const listener = jest.fn();
    engine.subscribeToInterruptions(listener);

    platform[methodName]();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('the end of an interruption emits nothing', async () => {
    const { platform, engine } = await createRunningEngineFixture();
    platform.interruptOutput();
    const listener = jest.fn();
    engine.subscribeToInterruptions(listener);

    platform.endInterruption();

    expect(listener).not.toHaveBeenCalled();
  });

  test('the metronome stays silent during a call and is on time after it', async () => {
    const { platform, scheduleClick, advanceByMs } = await createRunningEngineFixture();
    scheduleClick(1400);
    platform.interruptOutput();

    scheduleClick(1900);
    await advanceByMs(1000);
    scheduleClick(2400);
    platform.endInterruption();
    await advanceByMs(1000);

    expect(platform.getClicks().map(({ startTimeMs }) => startTimeMs)).toEqual([2400]);
  });

  test('a jam guest’s notes do not resume it during a call', async () => {
    const { platform, clock, engine, holdNote, advanceByMs } = await createRunningEngineFixture();
    const guestNote = { noteId: createNoteId(), channel: 1, part: 'chord', note: 64, program: 0 };
    platform.interruptOutput();

    holdNote(60, { channel: 1 });
    const startTimeMs = clock.getTimeMs();
    engine.scheduleNote({ ...guestNote, velocity: 100, startTimeMs, durationMs: 200 });
    await advanceByMs(100);

    expect(platform.isOutputRunning()).toBe(false);
  });

  test('a note released while Android reopens its stream ends', async () => {
    const { platform, holdNote, advanceByMs, getSoundingPitches } =
      await createRunningEngineFixture();
    const releaseNote = holdNote(60);
    await advanceByMs(100);

    platform.reopenStream(200);
    releaseNote();
    await advanceByMs(300);

    expect(getSoundingPitches()).toEqual([]);
  });

  test('a note pressed while Android reopens its stream sounds once it is open', async () => {
    const { platform, holdNote, advanceByMs, getSoundingPitches } =
      await createRunningEngineFixture();
    platform.reopenStream(200);

    holdNote(60);
    await advanceByMs(0);
    await advanceByMs(300);

    expect(getSoundingPitches()).toEqual([60]);
  });

  test('a note in the background never starts', async () => {
    const { engine, holdNote, getStartedPitches } = await createRunningEngineFixture();
    engine.suspendOutput();

    holdNote(60);
    engine.resumeOutput();

    expect(getStartedPitches()).toEqual([]);
  });

  test('a latency change opens a context in the new mode', async () => {
    const { platform, engine } = await createRunningEngineFixture();

    engine.setLatencyMode('normal');
    await flushPromises();

    expect([platform.getLatencyMode(), platform.isOutputRunning()]).toEqual(['normal', true]);
  });
});
