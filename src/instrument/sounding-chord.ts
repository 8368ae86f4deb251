import { proxy, ref } from 'valtio/vanilla';
import type { NoteOutput } from '../midi/note-output';
import type { Chord } from '../theory/chords';

const RECENT_CHORD_COUNT = 4;

export interface SoundingChordState {
  chord: Chord | null;
  /** Oldest first. A repeated or re-voiced chord replaces its previous entry. */
  recentChords: readonly Chord[];
}

/** Tells the outputs and the screen which chord the `chord` part is playing. */
export interface SoundingChord {
  /** A valtio proxy. */
  state: Readonly<SoundingChordState>;
  publishChord: (chord: Chord | null, timeMs: number) => void;
  clearRecentChords: () => void;
}

export function createSoundingChord(output: NoteOutput): SoundingChord {
  const state = proxy<SoundingChordState>({ chord: null, recentChords: ref([]) });

  return {
    state,
    publishChord(chord, timeMs) {
      if (chord === state.chord) return;
      output.sendEvent({ type: 'chord', timeMs, chord: chord?.specification ?? null });
      state.chord = chord && ref(chord);
      if (!chord) return;
      const isRepeated = state.recentChords.at(-1)?.symbol === chord.symbol;
      const earlierChords = isRepeated ? state.recentChords.slice(0, -1) : state.recentChords;
      state.recentChords = ref([...earlierChords, chord].slice(-RECENT_CHORD_COUNT));
    },
    clearRecentChords() {
      state.recentChords = ref([]);
    },
  };
}
