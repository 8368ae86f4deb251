import type { NoteAttack, ScheduledNote } from '../midi/events';
import type { Clock } from '../timing/clock';
import type { Sampler } from './sampler';
import type { MetronomeClick } from './sound-engine';

/** A note that was released before the output started still sounds if it starts this soon. */
const MAX_TAP_DELAY_MS = 500;
const TAP_DURATION_MS = 120;

/** What was played while the output was not running. */
export interface WaitingNotes extends Pick<
  Sampler,
  'startNote' | 'releaseNote' | 'scheduleNote' | 'scheduleClick' | 'cancelNote'
> {
  /** Hands `sampler` all that is still current, and empties the queue. */
  flushTo: (sampler: Sampler) => void;
  discardNotes: () => void;
}

interface TimedEntry {
  expiryTimeMs: number;
  play: (sampler: Sampler) => void;
}

export function createWaitingNotes(clock: Clock): WaitingNotes {
  const heldNotes = new Map<number, NoteAttack>();
  const timedEntries = new Map<number, TimedEntry>();
  /** Only the last: all the notes of a slide would sound as one cluster. */
  let lastTapNoteId = 0;

  function deleteExpiredEntries(): void {
    const timeMs = clock.getTimeMs();
    timedEntries.forEach(({ expiryTimeMs }, noteId) => {
      if (expiryTimeMs < timeMs) timedEntries.delete(noteId);
    });
  }

  function addEntry(noteId: number, expiryTimeMs: number, play: TimedEntry['play']): void {
    deleteExpiredEntries();
    timedEntries.set(noteId, { expiryTimeMs, play });
  }

  function discardNotes(): void {
    heldNotes.clear();
    timedEntries.clear();
  }

  return {
    startNote: (attack) => void heldNotes.set(attack.noteId, attack),
    releaseNote(noteId) {
      const attack = heldNotes.get(noteId);
      if (!attack) return;
      heldNotes.delete(noteId);
      timedEntries.delete(lastTapNoteId);
      lastTapNoteId = noteId;
      addEntry(noteId, clock.getTimeMs() + MAX_TAP_DELAY_MS, (sampler) => {
        const startTimeMs = clock.getTimeMs();
        sampler.scheduleNote({ ...attack, startTimeMs, durationMs: TAP_DURATION_MS });
      });
    },
    scheduleNote: (note: ScheduledNote) =>
      addEntry(note.noteId, note.startTimeMs + note.durationMs, (sampler) =>
        sampler.scheduleNote(note),
      ),
    scheduleClick: (click: MetronomeClick) =>
      addEntry(click.noteId, click.startTimeMs, (sampler) => sampler.scheduleClick(click)),
    cancelNote(noteId) {
      heldNotes.delete(noteId);
      timedEntries.delete(noteId);
    },
    flushTo(sampler) {
      // A note that is still held makes the earlier tap part of a slide that has moved on.
      if (heldNotes.size > 0) timedEntries.delete(lastTapNoteId);
      deleteExpiredEntries();
      heldNotes.forEach((attack) => sampler.startNote(attack));
      timedEntries.forEach(({ play }) => play(sampler));
      discardNotes();
    },
    discardNotes,
  };
}
