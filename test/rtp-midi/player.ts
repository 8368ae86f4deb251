import { createNoteId, LOCAL_CHANNEL, type NoteIdentity } from '../../src/midi/events';
import type { Clock } from '../../src/timing/clock';
import type { Scheduler } from '../../src/timing/scheduler';

/** Sends events to `scheduler` as the instrument does. */
export function createPlayer(clock: Clock, scheduler: Scheduler) {
  function createIdentity(note: number, channel = LOCAL_CHANNEL): NoteIdentity {
    return { noteId: createNoteId(), channel, part: 'strip', note };
  }

  return {
    /** Returns the function that releases the note. */
    pressNote(note: number, { velocity = 100, channel = LOCAL_CHANNEL } = {}) {
      const identity = createIdentity(note, channel);
      const timeMs = clock.getTimeMs();
      scheduler.sendEvent({ type: 'noteOn', timeMs, velocity, program: 0, ...identity });
      return () => scheduler.sendEvent({ type: 'noteOff', timeMs: clock.getTimeMs(), ...identity });
    },
    scheduleNote(note: number, delayMs: number, durationMs: number) {
      const startTimeMs = clock.getTimeMs() + delayMs;
      const attack = { ...createIdentity(note), velocity: 100, program: 0 };
      scheduler.scheduleNote({ ...attack, startTimeMs, durationMs });
    },
    setModulation(value: number) {
      const timeMs = clock.getTimeMs();
      scheduler.sendEvent({ type: 'modulation', timeMs, channel: LOCAL_CHANNEL, value });
    },
  };
}
