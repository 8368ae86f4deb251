import { Note } from 'tonal';
import { getSpelledOctave, type SpelledNote } from './note-names';

export interface Clef {
  sign: 'treble' | 'bass';
  /** The notes sound this many octaves above where they are written; negative is below. */
  octaveShift: number;
}

/** A staff position counts lines and spaces upwards from 0, the bottom line. */
export const TOP_LINE_POSITION = 8;

/** Letter steps above C0 of the bottom line: E4 and G2. */
const BOTTOM_LINE_STEPS = { treble: 30, bass: 18 };

/** Two ledger lines and the space beyond them. */
const MAX_READABLE_OVERHANG = 5;

const TREBLE_CLEF: Clef = { sign: 'treble', octaveShift: 0 };

/** Most familiar first. */
const CLEFS: readonly Clef[] = [
  TREBLE_CLEF,
  { sign: 'bass', octaveShift: 0 },
  { sign: 'treble', octaveShift: -1 },
  { sign: 'treble', octaveShift: 1 },
  { sign: 'bass', octaveShift: -1 },
  { sign: 'treble', octaveShift: 2 },
  { sign: 'bass', octaveShift: -2 },
  { sign: 'treble', octaveShift: 3 },
];

export function getStaffPosition({ note, name }: SpelledNote, clef: Clef): number {
  const writtenOctave = getSpelledOctave(note, name) - clef.octaveShift;
  return 7 * writtenOctave + Note.get(name).step - BOTTOM_LINE_STEPS[clef.sign];
}

/**
 * Returns the most familiar clef that needs at most two ledger lines for `notes` or, where they
 * span too much for that, the clef that needs the fewest.
 */
export function chooseClef(notes: readonly SpelledNote[]): Clef {
  let bestClef = TREBLE_CLEF;
  let bestOverhang = Infinity;
  for (const clef of CLEFS) {
    const positions = notes.map((note) => getStaffPosition(note, clef));
    const overhang = Math.max(-Math.min(...positions), Math.max(...positions) - TOP_LINE_POSITION);
    if (overhang <= MAX_READABLE_OVERHANG) return clef;
    if (overhang < bestOverhang) {
      bestClef = clef;
      bestOverhang = overhang;
    }
  }
  return bestClef;
}
