import { createNoteId, LOCAL_CHANNEL, type NoteAttack } from '../../src/midi/events';
import type { Clock } from '../../src/timing/clock';
import type { Scheduler } from '../../src/timing/scheduler';

function createAttack(note: number, overrides?: Partial<NoteAttack>): NoteAttack {
  const defaults = { channel: LOCAL_CHANNEL, part: 'strip', velocity: 100, program: 0 } as const;
  return { ...defaults, noteId: createNoteId(), note, ...overrides };
}

/** Sends events to `scheduler` as the instrument does. */
export function createNotePlayer(clock: Clock, scheduler: Scheduler) {
  return {
    /** Returns the function that releases the note. */
    pressNote(note: number, overrides?: Partial<NoteAttack>) {
      const attack = createAttack(note, overrides);
      scheduler.sendEvent({ type: 'noteOn', timeMs: clock.getTimeMs(), ...attack });
      return () => scheduler.sendEvent({ type: 'noteOff', timeMs: clock.getTimeMs(), ...attack });
    },
    /** Returns the function that cancels the note. */
    scheduleNote(
      note: number,
      delayMs: number,
      durationMs: number,
      overrides?: Partial<NoteAttack>,
    ) {
      const attack = createAttack(note, overrides);
      scheduler.scheduleNote({ ...attack, startTimeMs: clock.getTimeMs() + delayMs, durationMs });
      return () => scheduler.cancelNote(attack.noteId);
    },
    setModulation(value: number) {
      const timeMs = clock.getTimeMs();
      scheduler.sendEvent({ type: 'modulation', timeMs, channel: LOCAL_CHANNEL, value });
    },
  };
}
