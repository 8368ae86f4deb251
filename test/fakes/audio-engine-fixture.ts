import { createSoundEngine } from '../../src/audio/create-sound-engine';
import { createNoteId } from '../../src/midi/events';
import { createFakeAudioPlatform } from './fake-audio-platform';
import { createFakeClock } from './fake-clock';
import { flushPromises } from './flush-promises';

export function createEngineFixture() {
  const clock = createFakeClock(1000);
  const platform = createFakeAudioPlatform(clock);
  const notifications = [];
  const notifier = { showNotification: (notification) => notifications.push(notification) };
  const engine = createSoundEngine({ platform, clock, notifier, latencyMode: 'low' });
  const createAttack = (note, overrides) => ({
    noteId: createNoteId(),
    channel: 0,
    part: 'strip',
    note,
    velocity: 100,
    program: 0,
    ...overrides,
  });

  return {
    clock,
    platform,
    engine,
    notifications,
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
    setModulation: (channel, value) =>
      engine.sendEvent({ type: 'modulation', timeMs: clock.getTimeMs(), channel, value }),
    async advanceByMs(durationMs) {
      clock.advanceByMs(durationMs);
      await flushPromises();
    },
    getSoundingPitches: () => platform.getSoundingNotes().map(({ note }) => note),
    getStartedPitches: () => platform.getStartedNotes().map(({ note }) => note),
  };
}

export async function createRunningEngineFixture() {
  const fixture = createEngineFixture();
  fixture.engine.resumeOutput();
  await fixture.engine.retainPrograms(0, [0, 40]);
  return fixture;
}
