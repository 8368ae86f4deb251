import type { ChordQualityStore } from '../settings/chord-quality-store';
import { hasSettingChanged } from '../settings/settings-store';
import { createChordPads, type ChordPads } from './chord-pads';
import { createChordPlayer } from './chord-player';
import type { InputId, InstrumentContext } from './instrument-context';
import { createPadChords, type PadChords } from './pad-chords';
import { createProgressionGuide, type ProgressionGuide } from './progression-guide';
import { createSoundingChord, type SoundingChord } from './sounding-chord';
import { createStrip, type Strip } from './strip';

export interface Instrument {
  strip: Strip;
  padChords: PadChords;
  chordPads: ChordPads;
  soundingChord: SoundingChord;
  guide: ProgressionGuide;
  /** With the chord latch enabled, the input's chord continues to sound. */
  releaseInput: (inputId: InputId) => void;
  /** The system cancelled the input. Nothing is latched, and a latched chord ends. */
  cancelInput: (inputId: InputId) => void;
  /** Ends every held and latched note. A progression loop continues. */
  releaseHeldNotes: () => void;
  /** Ends every note and stops the progression loop. */
  releaseAll: () => void;
}

export function createInstrument(
  context: InstrumentContext,
  chordQualities: ChordQualityStore,
): Instrument {
  const { settings, beatGrid } = context;
  const strip = createStrip(context);
  const padChords = createPadChords(settings, chordQualities);
  const soundingChord = createSoundingChord(context.output);
  const chordPads = createChordPads(settings, padChords, createChordPlayer(context, soundingChord));
  const guide = createProgressionGuide(context, { padChords, chordPads, soundingChord });

  function releaseInput(inputId: InputId): void {
    strip.releaseInput(inputId);
    chordPads.releaseInput(inputId);
  }

  function releaseHeldNotes(): void {
    strip.releaseAll();
    chordPads.releaseAll();
  }

  settings.subscribe((change) => {
    beatGrid.setTempo(change.current.tempo);
    if (hasSettingChanged(change, ['key', 'scale'])) soundingChord.clearRecentChords();
  });

  return {
    strip,
    padChords,
    chordPads,
    soundingChord,
    guide,
    releaseInput,
    cancelInput(inputId) {
      releaseInput(inputId);
      chordPads.releaseLatchedChord();
    },
    releaseHeldNotes,
    releaseAll() {
      releaseHeldNotes();
      guide.stopLoop();
    },
  };
}
