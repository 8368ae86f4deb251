import { proxy, ref } from 'valtio/vanilla';
import {
  buildChord,
  isSameSpecification,
  type Chord,
  type ChordSpecification,
} from '../theory/chords';

/** A jam host's chord takes precedence over a play-along's. */
export type AccompanimentSource = 'jam' | 'playAlong';

/** The chord that someone else plays. It lights the strip while no local chord sounds. */
export interface Accompaniment {
  /** A valtio proxy. */
  state: Readonly<{ chord: Chord | null }>;
  setChord: (source: AccompanimentSource, chord: ChordSpecification | null) => void;
}

export function createAccompaniment(): Accompaniment {
  const state = proxy<{ chord: Chord | null }>({ chord: null });
  const chords: Record<AccompanimentSource, ChordSpecification | null> = {
    jam: null,
    playAlong: null,
  };

  return {
    state,
    setChord(source, chord) {
      chords[source] = chord;
      const specification = chords.jam ?? chords.playAlong;
      if (!specification) {
        state.chord = null;
      } else if (!state.chord || !isSameSpecification(specification, state.chord.specification)) {
        state.chord = ref(buildChord(specification));
      }
    },
  };
}
