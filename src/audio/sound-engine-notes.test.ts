import { createRunningEngineFixture } from '../../test/fakes/audio-engine-fixture';

describe('live notes', () => {
  test('a note starts at once, with its own program and velocity', async () => {
    const { platform, holdNote } = await createRunningEngineFixture();

    holdNote(64, { program: 40, velocity: 77 });

    expect(platform.getSoundingNotes()).toEqual([
      { note: 64, program: 40, velocity: 77, modulation: 0, startTimeMs: 1000, endTimeMs: null },
    ]);
  });

  test('a note-off ends only the note with its noteId', async () => {
    const { clock, platform, holdNote } = await createRunningEngineFixture();
    const releaseFirstNote = holdNote(60);
    holdNote(60);

    clock.advanceByMs(300);
    releaseFirstNote();

    expect(platform.getStartedNotes().map(({ endTimeMs }) => endTimeMs)).toEqual([1300, null]);
  });

  test('modulation reaches only the strip notes of its channel', async () => {
    const { platform, holdNote, setModulation } = await createRunningEngineFixture();
    holdNote(60);
    holdNote(62, { part: 'chord' });
    holdNote(64, { channel: 1 });

    setModulation(0, 90);

    expect(platform.getSoundingNotes().map(({ modulation }) => modulation)).toEqual([90, null, 0]);
  });

  test('the quietest note is stolen at the voice limit', async () => {
    const { platform, holdNote, getSoundingPitches } = await createRunningEngineFixture();
    holdNote(60);
    holdNote(61, { velocity: 20 });

    for (let count = 2; count <= platform.maxVoiceCount; count++) holdNote(72);

    expect(getSoundingPitches()).toEqual([60, ...Array(platform.maxVoiceCount - 1).fill(72)]);
  });

  test('no timer runs once every release has ended', async () => {
    const { clock, holdNote } = await createRunningEngineFixture();

    holdNote(60)();
    clock.advanceByMs(1000);

    expect(clock.getTimerCount()).toBe(0);
  });
});

describe('scheduled notes', () => {
  test('a note starts and ends at its times', async () => {
    const { clock, platform, scheduleNote } = await createRunningEngineFixture();

    scheduleNote(60, 1250);
    clock.advanceByMs(1000);

    expect(platform.getStartedNotes()).toMatchObject([{ startTimeMs: 1250, endTimeMs: 1450 }]);
  });

  test.each([5, 300])('a note cancelled %d ms before its start never sounds', async (leadMs) => {
    const { clock, engine, scheduleNote, getStartedPitches } = await createRunningEngineFixture();

    engine.cancelNote(scheduleNote(60, 1000 + leadMs));
    clock.advanceByMs(1000);

    expect(getStartedPitches()).toEqual([]);
  });

  test('a note cancelled after its start is released then', async () => {
    const { clock, platform, engine, scheduleNote } = await createRunningEngineFixture();
    const noteId = scheduleNote(60, 1000);

    clock.advanceByMs(80);
    engine.cancelNote(noteId);

    expect(platform.getStartedNotes()).toMatchObject([{ startTimeMs: 1000, endTimeMs: 1080 }]);
  });

  test('clicks keep their accent and volume', async () => {
    const { clock, platform, scheduleClick } = await createRunningEngineFixture();

    scheduleClick(1060, true);
    scheduleClick(1560);
    clock.advanceByMs(1000);

    expect(platform.getClicks()).toEqual([
      { startTimeMs: 1060, isAccented: true, volume: 0.7 },
      { startTimeMs: 1560, isAccented: false, volume: 0.7 },
    ]);
  });
});
