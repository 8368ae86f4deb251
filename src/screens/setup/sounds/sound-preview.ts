import type { SoundEngine } from '../../../audio/sound-engine';
import { createNoteId, DEFAULT_VELOCITY, PREVIEW_CHANNEL } from '../../../midi/events';
import type { Settings } from '../../../settings/settings-schema';
import { getScaleTones, getTonicNote } from '../../../theory/scales';
import type { Clock } from '../../../timing/clock';

export interface SoundPreview {
  /** Loads the settings' instrument and plays the tonic chord on it, note by note. */
  playPreview: (settings: Settings) => Promise<void>;
  /** Silences the preview and frees its samples. */
  stopPreview: () => Promise<void>;
}

const STEP_DURATION_MS = 150;
const LAST_NOTE_DURATION_MS = 700;
const TRIAD_DEGREES = [1, 3, 5];

/** It plays straight to `soundEngine`, so a preview is never recorded or sent to a peer. */
export function createSoundPreview(soundEngine: SoundEngine, clock: Clock): SoundPreview {
  let noteIds: number[] = [];
  let latestRequestId = 0;

  function cancelPreview(): void {
    latestRequestId += 1;
    noteIds.forEach((noteId) => soundEngine.cancelNote(noteId));
    noteIds = [];
  }

  return {
    async playPreview(settings) {
      cancelPreview();
      const requestId = latestRequestId;
      const program = settings.instrumentPreset;
      await soundEngine.retainPrograms(PREVIEW_CHANNEL, [program]);
      if (requestId !== latestRequestId) return;

      const startTimeMs = clock.getTimeMs();
      getPreviewNotes(settings).forEach((note, index, notes) => {
        const noteId = createNoteId();
        noteIds.push(noteId);
        soundEngine.scheduleNote({
          noteId,
          channel: PREVIEW_CHANNEL,
          part: 'strip',
          note,
          velocity: DEFAULT_VELOCITY,
          program,
          startTimeMs: startTimeMs + index * STEP_DURATION_MS,
          durationMs: index === notes.length - 1 ? LAST_NOTE_DURATION_MS : STEP_DURATION_MS,
        });
      });
    },
    stopPreview() {
      cancelPreview();
      return soundEngine.retainPrograms(PREVIEW_CHANNEL, []);
    },
  };
}

function getPreviewNotes(settings: Settings): number[] {
  const tonicNote = getTonicNote(settings.key, settings.octave);
  const triadNotes = getScaleTones(settings)
    .filter((tone) => TRIAD_DEGREES.includes(tone.degree) && !tone.isBlueNote)
    .map((tone) => tonicNote + tone.semitones);
  return [...triadNotes, tonicNote + 12];
}
