import { createFakeAudioPlatform } from '../../test/fakes/fake-audio-platform';
import { createFakeClock } from '../../test/fakes/fake-clock';
import { createNoteId } from '../midi/events';
import { createSoundEngine } from './create-sound-engine';

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

function createFixture() {
  const clock = createFakeClock(1000);
  const platform = createFakeAudioPlatform(clock);
  const notifications = [];
  const notifier = { showNotification: (notification) => notifications.push(notification) };
  const engine = createSoundEngine({ platform, clock, notifier, latencyMode: 'low' });
  const createAttack = (note, overrides) => ({
    ...{ noteId: createNoteId(), channel: 0, part: 'strip', note, velocity: 100, program: 0 },
    ...overrides,
  });

  return {
    ...{ clock, platform, engine, notifications },
    /** Returns the function that releases the note. */
    holdNote(note, overrides = {}) {
      const attack = createAttack(note, overrides);
      engine.sendEvent({ type: 'noteOn', timeMs: clock.getTimeMs(), ...attack });
      return () => engine.sendEvent({ type: 'noteOff', timeMs: clock.getTimeMs(), ...attack });
    },
    scheduleNote(note, startTimeMs) {
      const attack = createAttack(note, { part: 'chord' });
      engine.scheduleNote({ ...attack, startTimeMs, durationMs: 200 });
      return attack.noteId;
    },
    scheduleClick: (startTimeMs, isAccented = false) =>
      engine.scheduleClick({ noteId: createNoteId(), startTimeMs, isAccented, volume: 0.7 }),
    modulate: (channel, value) =>
      engine.sendEvent({ type: 'modulation', timeMs: clock.getTimeMs(), channel, value }),
    async advanceByMs(durationMs) {
      clock.advanceByMs(durationMs);
      await flushPromises();
    },
    getSoundingPitches: () => platform.getSoundingNotes().map(({ note }) => note),
    getStartedPitches: () => platform.getStartedNotes().map(({ note }) => note),
  };
}

async function createRunningFixture() {
  const fixture = createFixture();
  fixture.engine.resumeOutput();
  await fixture.engine.retainPrograms(0, [0, 40]);
  return fixture;
}

describe('live notes', () => {
  test('a note starts at once, with its own program and velocity', async () => {
    const { platform, holdNote } = await createRunningFixture();

    holdNote(64, { program: 40, velocity: 77 });

    expect(platform.getSoundingNotes()).toEqual([
      { note: 64, program: 40, velocity: 77, modulation: 0, startTimeMs: 1000, endTimeMs: null },
    ]);
  });

  test('a note-off ends only the note with its noteId', async () => {
    const { clock, platform, holdNote } = await createRunningFixture();
    const releaseFirstNote = holdNote(60);
    holdNote(60);

    clock.advanceByMs(300);
    releaseFirstNote();

    expect(platform.getStartedNotes().map(({ endTimeMs }) => endTimeMs)).toEqual([1300, null]);
  });

  test('modulation reaches only the strip notes of its channel', async () => {
    const { platform, holdNote, modulate } = await createRunningFixture();
    holdNote(60);
    holdNote(62, { part: 'chord' });
    holdNote(64, { channel: 1 });

    modulate(0, 90);

    expect(platform.getSoundingNotes().map(({ modulation }) => modulation)).toEqual([90, null, 0]);
  });

  test('the quietest note gives way at the voice limit', async () => {
    const { platform, holdNote, getSoundingPitches } = await createRunningFixture();
    holdNote(60);
    holdNote(61, { velocity: 20 });

    for (let count = 2; count <= platform.maxVoiceCount; count++) holdNote(72);

    expect(getSoundingPitches()).toEqual([60, ...Array(platform.maxVoiceCount - 1).fill(72)]);
  });

  test('no timer runs once every note has died away', async () => {
    const { clock, holdNote } = await createRunningFixture();

    holdNote(60)();
    clock.advanceByMs(1000);

    expect(clock.getTimerCount()).toBe(0);
  });
});

describe('scheduled notes', () => {
  test('a note starts and ends at its times', async () => {
    const { clock, platform, scheduleNote } = await createRunningFixture();

    scheduleNote(60, 1250);
    clock.advanceByMs(1000);

    expect(platform.getStartedNotes()).toMatchObject([{ startTimeMs: 1250, endTimeMs: 1450 }]);
  });

  test.each([5, 300])('a note cancelled %d ms before its start never sounds', async (leadMs) => {
    const { clock, engine, scheduleNote, getStartedPitches } = await createRunningFixture();

    engine.cancelNote(scheduleNote(60, 1000 + leadMs));
    clock.advanceByMs(1000);

    expect(getStartedPitches()).toEqual([]);
  });

  test('a note cancelled after its start is released then', async () => {
    const { clock, platform, engine, scheduleNote } = await createRunningFixture();
    const noteId = scheduleNote(60, 1000);

    clock.advanceByMs(80);
    engine.cancelNote(noteId);

    expect(platform.getStartedNotes()).toMatchObject([{ startTimeMs: 1000, endTimeMs: 1080 }]);
  });

  test('clicks keep their accent and volume', async () => {
    const { clock, platform, scheduleClick } = await createRunningFixture();

    scheduleClick(1060, true);
    scheduleClick(1560);
    clock.advanceByMs(1000);

    expect(platform.getClicks()).toEqual([
      { startTimeMs: 1060, isAccented: true, volume: 0.7 },
      { startTimeMs: 1560, isAccented: false, volume: 0.7 },
    ]);
  });
});

describe('while the output is starting', () => {
  function createStartingFixture() {
    const fixture = createFixture();
    fixture.platform.setStartDelayMs(200);
    fixture.engine.resumeOutput();
    return fixture;
  }

  test('a held note starts when it runs, with its modulation', async () => {
    const { platform, holdNote, modulate, advanceByMs } = createStartingFixture();

    modulate(0, 127);
    holdNote(60);
    await advanceByMs(200);

    expect(platform.getSoundingNotes()).toMatchObject([{ startTimeMs: 1200, modulation: 127 }]);
  });

  test('a tap that is over by then is still heard, and ends', async () => {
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

describe('the sound bank', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => jest.restoreAllMocks());

  test('a note is a tone while its program loads, and sampled afterwards', async () => {
    const { platform, holdNote, advanceByMs } = await createRunningFixture();
    platform.setBankDelayMs(300);

    holdNote(60, { program: 73 });
    await advanceByMs(300);
    holdNote(62, { program: 73 });

    expect(platform.getStartedNotes()).toMatchObject([
      { note: 60, program: null },
      { note: 62, program: 73 },
    ]);
  });

  test('the state lists a program while it loads', async () => {
    const { platform, engine, advanceByMs } = await createRunningFixture();
    platform.setBankDelayMs(300);

    void engine.retainPrograms(1, [73]);
    expect(engine.state.loadingPrograms).toEqual([73]);
    await advanceByMs(300);

    expect(engine.state.loadingPrograms).toEqual([]);
  });

  test('a failed bank gives tones and one error notification', async () => {
    const { platform, engine, notifications, holdNote } = createFixture();
    platform.setBankFailing(true);

    await engine.retainPrograms(0, [0, 1]);
    await engine.retainPrograms(0, [0]);
    holdNote(69);

    expect(platform.getSoundingNotes()).toMatchObject([{ note: 69, program: null }]);
    expect(notifications).toMatchObject([{ kind: 'error' }]);
    expect(engine.state.hasBankFailed).toBe(true);
  });

  test('retaining a failed program reads it again', async () => {
    const { platform, engine } = createFixture();
    platform.setBankFailing(true);
    await engine.retainPrograms(0, [0]);

    platform.setBankFailing(false);
    await engine.retainPrograms(0, [0]);

    expect(engine.state.hasBankFailed).toBe(false);
  });
});

describe.each([
  ['a call', ({ platform }) => platform.interruptOutput()],
  ['a route change', ({ platform }) => platform.changeRoute()],
  ['a latency change', ({ engine }) => engine.setLatencyMode('normal')],
  ['the background', ({ engine }) => [engine.suspendOutput(), engine.resumeOutput()]],
])('after %s', (_name, disturbOutput) => {
  test('no held or scheduled note remains, and the next touch sounds', async () => {
    const fixture = await createRunningFixture();
    fixture.holdNote(60);
    fixture.scheduleNote(64, 1400);
    await fixture.advanceByMs(100);

    disturbOutput(fixture);
    fixture.holdNote(67);
    await fixture.advanceByMs(0);
    await fixture.advanceByMs(350);

    expect(fixture.platform.getSoundingNotes()).toMatchObject([{ note: 67, program: 0 }]);
  });
});

describe('the output', () => {
  test('an interruption and a route change are both announced', async () => {
    const { platform, engine } = await createRunningFixture();
    const listener = jest.fn();
    engine.subscribeToInterruptions(listener);

    platform.interruptOutput();
    platform.endInterruption();
    platform.changeRoute();

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('the metronome stays silent during a call and is on time after it', async () => {
    const { platform, scheduleClick, advanceByMs } = await createRunningFixture();
    scheduleClick(1400);
    platform.interruptOutput();

    scheduleClick(1900);
    await advanceByMs(1000);
    scheduleClick(2400);
    platform.endInterruption();
    await advanceByMs(1000);

    expect(platform.getClicks().map(({ startTimeMs }) => startTimeMs)).toEqual([2400]);
  });

  test('a jam guest’s notes do not take the output back from a call', async () => {
    const { platform, clock, engine, holdNote, advanceByMs } = await createRunningFixture();
    const guestNote = { noteId: createNoteId(), channel: 1, part: 'chord', note: 64, program: 0 };
    platform.interruptOutput();

    holdNote(60, { channel: 1 });
    const startTimeMs = clock.getTimeMs();
    engine.scheduleNote({ ...guestNote, velocity: 100, startTimeMs, durationMs: 200 });
    await advanceByMs(100);

    expect(platform.isOutputRunning()).toBe(false);
  });

  test('a note released while Android reopens its stream does not stick', async () => {
    const { platform, holdNote, advanceByMs, getSoundingPitches } = await createRunningFixture();
    const releaseNote = holdNote(60);
    await advanceByMs(100);

    platform.reopenStream(200);
    releaseNote();
    await advanceByMs(300);

    expect(getSoundingPitches()).toEqual([]);
  });

  test('a note pressed while Android reopens its stream sounds once it is open', async () => {
    const { platform, holdNote, advanceByMs, getSoundingPitches } = await createRunningFixture();
    platform.reopenStream(200);

    holdNote(60);
    await advanceByMs(0);
    await advanceByMs(300);

    expect(getSoundingPitches()).toEqual([60]);
  });

  test('a note in the background is never heard', async () => {
    const { engine, holdNote, getStartedPitches } = await createRunningFixture();
    engine.suspendOutput();

    holdNote(60);
    engine.resumeOutput();

    expect(getStartedPitches()).toEqual([]);
  });

  test('a latency change opens a context in the new mode', async () => {
    const { platform, engine } = await createRunningFixture();

    engine.setLatencyMode('normal');
    await flushPromises();

    expect([platform.getLatencyMode(), platform.isOutputRunning()]).toEqual(['normal', true]);
  });
});
