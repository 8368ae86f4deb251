import {
  LOCAL_CHANNEL,
  MODULATION_CONTROLLER,
  PARTS,
  type NoteAttack,
  type ScheduledNote,
} from '../../midi/events';
import type { NoteOutput } from '../../midi/note-output';
import type { CancelTimer, Clock } from '../../timing/clock';
import {
  NOTE_ON_SEQUENCE_MODULUS,
  type ActiveNoteEntry,
  type GuestState,
  type ScheduledNoteEntry,
} from './jam-message';
import {
  MAX_ACTIVE_NOTE_COUNT,
  MAX_NOTE_DURATION_MS,
  MAX_SCHEDULED_NOTE_COUNT,
} from './protocol-constants';
import { createRepeater } from './repeater';

/** Long enough for a scheduled note and its repeats to arrive before it is due. */
const SCHEDULED_NOTE_LEAD_MS = 80;
const MIN_MODULATION_INTERVAL_MS = 16;

export interface NoteSenderOptions {
  clock: Clock;
  getHostClockOffsetMs: () => number;
  /** Sends a `note` or a `cc` with the current note state. */
  sendChange: (type: 'note' | 'cc', noteOrController: number, value: number) => void;
  /** Sends a `hello` with the current note state. */
  sendHello: () => void;
}

/** Tracks what this device's instrument plays, and decides when it is sent to the host. */
export interface NoteSender extends NoteOutput {
  getNoteState: () => Omit<GuestState, 'preset'>;
  /** Clears every note and the modulation, and cancels every timer. */
  resetNotes: () => void;
}

export function createNoteSender(options: NoteSenderOptions): NoteSender {
  const { clock, getHostClockOffsetMs, sendChange, sendHello } = options;
  const repeater = createRepeater(clock, sendHello);
  // All three are keyed by `noteId`.
  const activeNotes = new Map<number, ActiveNoteEntry>();
  const sentNotes = new Map<number, { entry: ScheduledNoteEntry; endTimeMs: number }>();
  const unsentNoteTimers = new Map<number, CancelTimer>();
  let noteOnSequence = 0;
  let modulation = 0;
  let modulationSentAtMs = -Infinity;

  function createEntry({ note, velocity, part }: NoteAttack): ActiveNoteEntry {
    noteOnSequence = (noteOnSequence + 1) % NOTE_ON_SEQUENCE_MODULUS;
    return [noteOnSequence, note, velocity, PARTS.indexOf(part)];
  }

  function sendScheduledNote(note: ScheduledNote): void {
    const startTimeMs = roundToTenth(note.startTimeMs + getHostClockOffsetMs());
    const durationMs = Math.min(Math.round(note.durationMs), MAX_NOTE_DURATION_MS);
    unsentNoteTimers.delete(note.noteId);
    sentNotes.set(note.noteId, {
      entry: [...createEntry(note), startTimeMs, durationMs],
      endTimeMs: note.startTimeMs + note.durationMs,
    });
    sendHello();
    repeater.scheduleRepeats();
  }

  /** A value that follows another too closely leaves with the next note or repeat. */
  function sendModulation(value: number): void {
    modulation = value;
    if (clock.getTimeMs() - modulationSentAtMs < MIN_MODULATION_INTERVAL_MS) return;
    modulationSentAtMs = clock.getTimeMs();
    sendChange('cc', MODULATION_CONTROLLER, value);
  }

  return {
    sendEvent(event) {
      if (event.type === 'chord' || event.channel !== LOCAL_CHANNEL) return;
      if (event.type === 'modulation') {
        sendModulation(event.value);
      } else if (event.type === 'noteOn') {
        activeNotes.set(event.noteId, createEntry(event));
        sendChange('note', event.note, event.velocity);
      } else if (activeNotes.delete(event.noteId)) {
        sendChange('note', event.note, 0);
      }
      repeater.scheduleRepeats();
    },
    scheduleNote(note) {
      if (note.channel !== LOCAL_CHANNEL) return;
      const delayMs = note.startTimeMs - SCHEDULED_NOTE_LEAD_MS - clock.getTimeMs();
      if (delayMs <= 0) return sendScheduledNote(note);
      const cancelTimer = clock.startTimeout(() => sendScheduledNote(note), delayMs);
      unsentNoteTimers.set(note.noteId, cancelTimer);
    },
    cancelNote(noteId) {
      unsentNoteTimers.get(noteId)?.();
      unsentNoteTimers.delete(noteId);
      if (!sentNotes.delete(noteId)) return;
      sendHello();
      repeater.scheduleRepeats();
    },
    getNoteState() {
      sentNotes.forEach(({ endTimeMs }, noteId) => {
        if (endTimeMs <= clock.getTimeMs()) sentNotes.delete(noteId);
      });
      // Past a limit the earliest notes are kept: one that left a list and returned would re-strike.
      return {
        modulation,
        activeNotes: [...activeNotes.values()].slice(0, MAX_ACTIVE_NOTE_COUNT),
        scheduledNotes: [...sentNotes.values()]
          .slice(0, MAX_SCHEDULED_NOTE_COUNT)
          .map(({ entry }) => entry),
      };
    },
    resetNotes() {
      repeater.cancelRepeats();
      unsentNoteTimers.forEach((cancelTimer) => cancelTimer());
      unsentNoteTimers.clear();
      sentNotes.clear();
      activeNotes.clear();
      modulation = 0;
    },
  };
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
