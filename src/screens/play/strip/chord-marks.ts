import type { Chord, ChordTone } from '../../../theory/chords';
import type { StripCell } from '../../../theory/strip-cells';

/** A sounding chord note shows its role; the same pitch class in another octave shows a ring. */
export interface CellMark {
  chordRole: string | null;
  isChordPitchClass: boolean;
}

/** A chord note that has no cell. */
export interface BorderMark {
  tone: ChordTone;
  /** The border to the left of this cell: 0 is the strip's left edge, `cells.length` its right. */
  borderIndex: number;
  /** Counts the earlier marks on the same border. */
  stackIndex: number;
}

export function getCellMark(cell: StripCell, chord: Chord | null): CellMark {
  const tones = chord?.tones ?? [];
  return {
    chordRole: tones.find((tone) => tone.note === cell.note)?.role ?? null,
    isChordPitchClass: tones.some((tone) => tone.note % 12 === cell.note % 12),
  };
}

export function getBorderMarks(cells: readonly StripCell[], chord: Chord | null): BorderMark[] {
  const marks: BorderMark[] = [];
  for (const tone of chord?.tones ?? []) {
    if (cells.some((cell) => cell.note === tone.note)) continue;
    const borderIndex = cells.filter((cell) => cell.note < tone.note).length;
    const stackIndex = marks.filter((mark) => mark.borderIndex === borderIndex).length;
    marks.push({ tone, borderIndex, stackIndex });
  }
  return marks;
}
