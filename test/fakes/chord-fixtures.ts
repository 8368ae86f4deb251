import { CHORD_QUALITY_IDS } from '../../src/theory/chord-qualities';
import { buildChord, type ChordSpecification } from '../../src/theory/chords';
import { DEGREES, SCALE_IDS, type Tonality } from '../../src/theory/scales';
import { getStripCells } from '../../src/theory/strip-cells';
import { VOICINGS } from '../../src/theory/voicing';

export const KEYS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];
export const TONALITIES = SCALE_IDS.flatMap((scale) => KEYS.map((key) => ({ key, scale })));

/** Chord I of C Major in octave 4, except for `overrides`. */
export function createSpecification(
  overrides: Partial<ChordSpecification> = {},
): ChordSpecification {
  return {
    key: 0,
    scale: 'major',
    degree: 1,
    quality: 'major',
    octave: 4,
    inversion: 0,
    voicing: 'close',
    ...overrides,
  };
}

export function createChord(overrides: Partial<ChordSpecification> = {}) {
  return buildChord(createSpecification(overrides));
}

/** Every pad, quality, inversion and voicing: 588 chords. */
export function createAllChords(tonality: Tonality, octave: number) {
  return DEGREES.flatMap((degree) =>
    CHORD_QUALITY_IDS.flatMap((quality) =>
      [0, 1, 2, 3].flatMap((inversion) =>
        VOICINGS.map((voicing) =>
          buildChord({ ...tonality, degree, quality, octave, inversion, voicing }),
        ),
      ),
    ),
  );
}

/** The cells of a two-octave strip in octave 4 that play `notes`. */
export function selectCells(tonality: Tonality, notes: readonly number[]) {
  const cells = getStripCells({ ...tonality, octave: 4, stripOctaveCount: 2 });
  return notes.map((note) => {
    const cell = cells.find((candidate) => candidate.note === note);
    if (cell === undefined) throw new RangeError(`note ${note} is not on the strip`);
    return cell;
  });
}
