import { getElement } from '../../base/get-element';
import {
  ALL_NOTES_OFF_CONTROLLER,
  createNoteId,
  MODULATION_CONTROLLER,
  PARTS,
  type NoteAttack,
} from '../../midi/events';
import type { NoteOutput } from '../../midi/note-output';
import type { Clock } from '../../timing/clock';
import type { ActiveNoteEntry, GuestMessage, ScheduledNoteEntry } from './jam-message';
import { MAX_ACTIVE_NOTE_COUNT, MAX_NOTE_DURATION_MS } from './protocol-constants';
import { createRateLimiter } from './rate-limiter';

const ALL_SOUND_OFF_CONTROLLER = 120;
/** Bounds the voices that one guest can make the sampler build. */
const NOTE_ON_RATE_LIMIT = { maxCount: 60, windowMs: 200 };
/** A start time further ahead comes from a wrong clock offset, so the note plays on arrival. */
const MAX_SCHEDULE_AHEAD_MS = 1000;

type NoteEntry = ActiveNoteEntry | ScheduledNoteEntry;

interface TrackedNote {
  attack: NoteAttack;
  isScheduled: boolean;
  /** `false` once the output has nothing left to end: the guest was muted. */
  isAudible: boolean;
  confirmedAtMs: number;
}

export interface GuestChannelOptions {
  channel: number;
  output: NoteOutput;
  clock: Clock;
  /** Called after a note has started or ended. */
  onActivity: (noteCount: number) => void;
}

/** Plays one guest's messages on the channel that the host assigned. */
export interface GuestChannel {
  applyMessage: (message: GuestMessage, program: number) => void;
  setMuted: (isMuted: boolean) => void;
  /** Ends each note that no packet has confirmed for `MAX_NOTE_DURATION_MS`. */
  releaseExpiredNotes: () => void;
  /** Ends every note and sets the modulation to 0. */
  resetChannel: () => void;
}

export function createGuestChannel(options: GuestChannelOptions): GuestChannel {
  const { channel, output, clock, onActivity } = options;
  /** By `noteOnSequence`, or by pitch for a guest that sends no `activeNotes`. */
  const trackedNotes = new Map<number, TrackedNote>();
  const noteOnLimiter = createRateLimiter(clock, NOTE_ON_RATE_LIMIT);
  let modulation = 0;
  let isMuted = false;

  function setModulation(value: number): void {
    if (value === modulation) return;
    modulation = value;
    output.sendEvent({ type: 'modulation', timeMs: clock.getTimeMs(), channel, value });
  }

  function startNote(entry: NoteEntry, program: number): void {
    if (!noteOnLimiter.tryAcquire()) return;
    const [key, note, velocity, partIndex] = entry;
    const part = getElement(PARTS, partIndex);
    const attack = { noteId: createNoteId(), channel, part, note, velocity, program };
    const timeMs = clock.getTimeMs();
    const isScheduled = entry.length === 6;
    trackedNotes.set(key, { attack, isScheduled, isAudible: !isMuted, confirmedAtMs: timeMs });

    if (!isMuted && isScheduled) {
      const [, , , , requestedTimeMs, durationMs] = entry;
      const isInRange =
        requestedTimeMs > timeMs && requestedTimeMs <= timeMs + MAX_SCHEDULE_AHEAD_MS;
      const startTimeMs = isInRange ? requestedTimeMs : timeMs;
      output.scheduleNote({ ...attack, startTimeMs, durationMs });
    } else if (!isMuted) {
      output.sendEvent({ type: 'noteOn', timeMs, ...attack });
    }
    onActivity(trackedNotes.size);
  }

  function silenceNote(trackedNote: TrackedNote): void {
    if (!trackedNote.isAudible) return;
    trackedNote.isAudible = false;
    const { noteId, part, note } = trackedNote.attack;
    const timeMs = clock.getTimeMs();
    if (trackedNote.isScheduled) output.cancelNote(noteId);
    else output.sendEvent({ type: 'noteOff', timeMs, noteId, channel, part, note });
  }

  function endNotes(shouldEnd: (trackedNote: TrackedNote, key: number) => boolean): void {
    trackedNotes.forEach((trackedNote, key) => {
      if (!shouldEnd(trackedNote, key)) return;
      silenceNote(trackedNote);
      trackedNotes.delete(key);
      onActivity(trackedNotes.size);
    });
  }

  function reconcileNotes(entries: NoteEntry[], program: number): void {
    endNotes((_, key) => !entries.some(([noteOnSequence]) => noteOnSequence === key));
    for (const entry of entries) {
      const trackedNote = trackedNotes.get(entry[0]);
      if (trackedNote) trackedNote.confirmedAtMs = clock.getTimeMs();
      else startNote(entry, program);
    }
  }

  function applyPlainEvent(message: GuestMessage, program: number): void {
    if (message.t === 'note') {
      const { n: note, vel: velocity, part = 'strip' } = message;
      endNotes((_, key) => key === note);
      if (velocity === 0 || trackedNotes.size >= MAX_ACTIVE_NOTE_COUNT) return;
      startNote([note, note, velocity, PARTS.indexOf(part)], program);
    } else if (message.t === 'cc') {
      const { n: controller, vel: value } = message;
      if (controller === MODULATION_CONTROLLER) setModulation(value);
      if ([ALL_SOUND_OFF_CONTROLLER, ALL_NOTES_OFF_CONTROLLER].includes(controller)) {
        endNotes(() => true);
      }
    }
  }

  return {
    applyMessage(message, program) {
      const { activeNotes, scheduledNotes = [] } = message;
      setModulation(message.modulation ?? modulation);
      if (activeNotes) reconcileNotes([...activeNotes, ...scheduledNotes], program);
      else applyPlainEvent(message, program);
    },
    setMuted(isNowMuted) {
      isMuted = isNowMuted;
      if (isMuted) trackedNotes.forEach(silenceNote);
    },
    releaseExpiredNotes() {
      endNotes(({ confirmedAtMs }) => clock.getTimeMs() - confirmedAtMs >= MAX_NOTE_DURATION_MS);
    },
    resetChannel() {
      endNotes(() => true);
      setModulation(0);
    },
  };
}
