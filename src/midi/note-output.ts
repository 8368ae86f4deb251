import type { PerformanceEvent, ScheduledNote } from './events';

export interface NoteOutput {
  /** Applies a live event at once. A note-off with an unknown `noteId` is ignored. */
  sendEvent: (event: PerformanceEvent) => void;
  /** A `startTimeMs` that is not in the future starts the note at once. */
  scheduleNote: (note: ScheduledNote) => void;
  /** A scheduled note that has not started never sounds, and one that has is released now. */
  cancelNote: (noteId: number) => void;
}
