import { createNoteId, PLAYBACK_CHANNEL } from '../../midi/events';
import type { NoteOutput } from '../../midi/note-output';
import { LOOK_AHEAD_MS, REFILL_INTERVAL_MS } from '../../timing/look-ahead';
import { findIndexAtTime } from '../find-index-at-time';
import type { SequenceNote } from '../sequence';

/** The phone's audio command queue overflows if a whole look-ahead is scheduled in one turn. */
const MAX_NOTES_PER_REFILL = 6;
/** A note this close to its start is scheduled even past `MAX_NOTES_PER_REFILL`. */
const URGENT_HORIZON_MS = 2 * REFILL_INTERVAL_MS;

/** Schedules one pass through a recording's notes, a look-ahead at a time. */
export interface NoteFeeder {
  /** The monotonic time of the recording's time zero in this pass. */
  originMs: number;
  /** Schedules what starts within the look-ahead of `timeMs`. */
  refillNotes: (timeMs: number) => void;
  cancelNotes: () => void;
}

/** Notes that are sounding at `startPositionMs` start there. */
export function createNoteFeeder(
  output: NoteOutput,
  notes: readonly SequenceNote[],
  originMs: number,
  startPositionMs: number,
): NoteFeeder {
  const startedNoteCount = findIndexAtTime(notes, startPositionMs) + 1;
  const initialNotes = notes
    .slice(0, startedNoteCount)
    .filter((note) => note.endTimeMs > startPositionMs || note.timeMs === startPositionMs);
  const endTimesByNoteId = new Map<number, number>();
  let nextIndex = startedNoteCount;

  function scheduleNote(sequenceNote: SequenceNote, timeMs: number): void {
    const { part, note, velocity, program } = sequenceNote;
    const endTimeMs = originMs + Math.max(sequenceNote.endTimeMs, sequenceNote.timeMs + 1);
    const startTimeMs = Math.max(originMs + Math.max(sequenceNote.timeMs, startPositionMs), timeMs);
    // JavaScript was blocked for longer than the look-ahead, and the note is over.
    if (endTimeMs <= startTimeMs) return;
    const noteId = createNoteId();
    endTimesByNoteId.set(noteId, endTimeMs);
    output.scheduleNote({
      noteId,
      channel: PLAYBACK_CHANNEL,
      part,
      note,
      velocity,
      program,
      startTimeMs,
      durationMs: endTimeMs - startTimeMs,
    });
  }

  return {
    originMs,
    refillNotes(timeMs) {
      const positionMs = timeMs - originMs;
      if (startPositionMs > positionMs + LOOK_AHEAD_MS) return;
      endTimesByNoteId.forEach((endTimeMs, noteId) => {
        if (endTimeMs <= timeMs) endTimesByNoteId.delete(noteId);
      });

      let noteCount = initialNotes.length;
      initialNotes.splice(0).forEach((note) => scheduleNote(note, timeMs));
      for (let note = notes[nextIndex]; note; note = notes[nextIndex]) {
        const horizonMs = noteCount < MAX_NOTES_PER_REFILL ? LOOK_AHEAD_MS : URGENT_HORIZON_MS;
        if (note.timeMs > positionMs + horizonMs) break;
        scheduleNote(note, timeMs);
        nextIndex += 1;
        noteCount += 1;
      }
    },
    cancelNotes() {
      endTimesByNoteId.forEach((_endTimeMs, noteId) => output.cancelNote(noteId));
      endTimesByNoteId.clear();
    },
  };
}
