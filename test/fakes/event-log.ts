import type { PerformanceEvent } from '../../src/midi/events';
import type { NoteOutput } from '../../src/midi/note-output';
import type { Clock } from '../../src/timing/clock';
import { createScheduler } from '../../src/timing/scheduler';

export const SILENT_OUTPUT: NoteOutput = { sendEvent() {}, scheduleNote() {}, cancelNote() {} };

/** A `NoteOutput` that logs what would sound, each event when it is due on `clock`. */
export function createEventLog(clock: Clock) {
  const output = createScheduler(clock, SILENT_OUTPUT);
  const events: PerformanceEvent[] = [];
  output.subscribe((event) => events.push(event));

  const getNoteOns = () => events.filter((event) => event.type === 'noteOn');
  const getNoteOffs = () => events.filter((event) => event.type === 'noteOff');

  return {
    output,
    events,
    getNoteOns,
    getNoteOffs,
    getPlayedNotes: () => getNoteOns().map((event) => event.note),
    /** The notes that have started and not ended, in the order of their note-ons. */
    getSoundingNotes() {
      const endedNoteIds = new Set(getNoteOffs().map((event) => event.noteId));
      return getNoteOns()
        .filter((event) => !endedNoteIds.has(event.noteId))
        .map((event) => event.note);
    },
    getModulationValues: () =>
      events.filter((event) => event.type === 'modulation').map((event) => event.value),
  };
}
