import { selectCells, TONALITIES } from '../../test/fakes/chord-fixtures';
import { describeStripNotes } from './describe-notes';
import { getStripCells } from './strip-cells';

const C_MAJOR = { key: 0, scale: 'major' };
const C_BLUES = { key: 0, scale: 'blues' };
const E_FLAT_BLUES = { key: 3, scale: 'blues' };
const E_FLAT_MINOR = { key: 3, scale: 'naturalMinor' };

const describeNotes = (tonality, notes) =>
  describeStripNotes(selectCells(tonality, notes), tonality);

test('names the key when nothing is held', () => {
  expect(describeNotes(E_FLAT_BLUES, []).title).toBe('E♭ Blues');
});

test.each([
  [C_MAJOR, [69], 'A', 'Degree 6'],
  [C_MAJOR, [69, 69], 'A', 'Degree 6'],
  [C_MAJOR, [72], 'C', 'Degree 1, the home note'],
  [E_FLAT_MINOR, [71], 'C♭', 'Degree ♭6'],
  [E_FLAT_BLUES, [69], 'A', 'Degree ♭5, the blue note'],
])('in %j names the note %j as %s, "%s"', (tonality, notes, title, detail) => {
  expect(describeNotes(tonality, notes)).toEqual({ title, detail });
});

test.each([
  [C_MAJOR, [64, 60], 'Major 3rd', 'C to E, 4 semitones'],
  [C_MAJOR, [64, 65], 'Minor 2nd', 'E to F, 1 semitone'],
  [C_MAJOR, [65, 71], 'Augmented 4th', 'F to B, 6 semitones'],
  [C_MAJOR, [71, 77], 'Diminished 5th', 'B to F, 6 semitones'],
  [C_MAJOR, [60, 72], 'Octave', 'C to C, 12 semitones'],
  [C_MAJOR, [60, 76], 'Major 10th', 'C to E, 16 semitones'],
  [C_MAJOR, [60, 72, 84], 'Two octaves', 'C to C, 24 semitones'],
  [C_MAJOR, [60, 67, 72], 'Perfect 5th', 'C to G, 7 semitones'],
  [C_BLUES, [66, 67], 'Semitone', 'G♭ to G, 1 semitone'],
  [E_FLAT_MINOR, [70, 71], 'Minor 2nd', 'B♭ to C♭, 1 semitone'],
])('in %j names the interval %j as %s, "%s"', (tonality, notes, title, detail) => {
  expect(describeNotes(tonality, notes)).toEqual({ title, detail });
});

test.each([
  [[60, 64, 67], 'C', 'C major, root position'],
  [[72, 64, 67, 76], 'C/E', 'C major, 1st inversion'],
  [[65, 67, 71, 74], 'G7/F', 'G seventh, 3rd inversion'],
  [[60, 64, 67, 69], 'C6', 'C sixth, root position'],
  [[64, 67, 69, 72], 'Am7/E', 'A minor seventh, 2nd inversion'],
  [[60, 62, 67], 'Csus2', 'C suspended second, root position'],
  [[71, 74, 77, 81], 'Bm7♭5', 'B half-diminished, root position'],
  [[62, 72, 76, 79], 'Cadd9/D', 'C added ninth, D in the bass'],
  [[67, 71, 77], 'G7(no5)', 'G seventh, root position'],
  [[60, 62, 64], '3 notes', 'No common chord name'],
])('names the chord %j as %s, "%s"', (notes, title, detail) => {
  expect(describeNotes(C_MAJOR, notes)).toEqual({ title, detail });
});

test('has a name for every pair of cells in every scale', () => {
  const titles = TONALITIES.flatMap((tonality) => {
    const cells = getStripCells({ ...tonality, octave: 4, stripOctaveCount: 2 });
    return cells.flatMap((lower, index) =>
      cells.slice(index + 1).map((upper) => describeStripNotes([lower, upper], tonality).title),
    );
  });
  const namePattern =
    /^(Semitone|Octave|Two octaves|(Perfect|Major|Minor|Augmented|Diminished) (2nd|3rd|octave|\d+th))$/;

  expect(titles.filter((title) => !namePattern.test(title))).toEqual([]);
});
