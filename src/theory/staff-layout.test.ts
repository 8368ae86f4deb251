import { createChord, selectCells } from '../../test/fakes/chord-fixtures';
import { layOutStaff } from './staff-layout';

const C_MAJOR = { key: 0, scale: 'major' };
const STAFF_WIDTH = 16;

function layOutChord(overrides) {
  const { tones, specification } = createChord(overrides);
  return layOutStaff(tones, specification, STAFF_WIDTH);
}

const layOutCells = (tonality, notes) =>
  layOutStaff(selectCells(tonality, notes), tonality, STAFF_WIDTH);

/** Each note's position, counted from the bottom line, after its accidental: "sharp 2". */
const listNotes = ({ noteheads }) =>
  noteheads.map(({ accidental, position }) =>
    accidental ? `${accidental.sign} ${position}` : position,
  );

const listOffsets = ({ noteheads }) => noteheads.map(({ x }) => Math.sign(x - noteheads[0].x));

test.each([
  ['C/E', { inversion: 1 }, 'treble', 0, [0, 2, 5]],
  ['E♯dim', { key: 6, degree: 7, quality: 'diminished', octave: 3 }, 'treble', 0, [0, 2, 4]],
  ['C♭', { key: 3, scale: 'naturalMinor', degree: 6 }, 'treble', 0, [5, 7, 9]],
  [
    'E♯maj7',
    { key: 6, degree: 7, quality: 'major7', octave: 3 },
    'treble',
    0,
    [0, 'doubleSharp 2', 'sharp 4', 'doubleSharp 6'],
  ],
  [
    'C♭dim',
    { key: 3, scale: 'naturalMinor', degree: 6, quality: 'diminished' },
    'treble',
    0,
    [5, 'doubleFlat 7', 'doubleFlat 9'],
  ],
  ['G', { scale: 'naturalMinor', degree: 5 }, 'treble', 0, [2, 'natural 4', 6]],
  ['Gsus4', { degree: 5, quality: 'sus4' }, 'treble', 0, [2, 5, 6]],
  ['C', { octave: 3 }, 'bass', 0, [3, 5, 7]],
  ['C', { voicing: 'spread' }, 'treble', -1, [-2, 7, 9]],
  ['C', { octave: 1 }, 'bass', -1, [-4, -2, 0]],
  ['C', { octave: 1, voicing: 'spread' }, 'bass', -2, [-4, 5, 7]],
  ['C', { octave: 6 }, 'treble', 1, [5, 7, 9]],
  [
    'A♯dim',
    { key: 11, degree: 7, quality: 'diminished', octave: 6, inversion: 3 },
    'treble',
    3,
    [10, 12, 14],
  ],
])(
  'writes %s (%j) in the %s clef shifted %i octaves as %j',
  (name, overrides, sign, octaveShift, notes) => {
    const layout = layOutChord(overrides);

    expect([createChord(overrides).slashSymbol, layout.clef, listNotes(layout)]).toEqual([
      name,
      { sign, octaveShift },
      notes,
    ]);
  },
);

test.each([
  [{ key: 6 }, 'sharp', [8, 5, 9, 6, 3, 7]],
  [{ key: 3, scale: 'blues' }, 'flat', [4, 7, 3, 6, 2, 5]],
  [{ key: 2, octave: 2 }, 'sharp', [6, 3]],
  [{ key: 0, scale: 'dorian', octave: 2 }, 'flat', [2, 5]],
])('writes the key signature of %j as %s at %j', (overrides, sign, positions) => {
  expect(layOutChord(overrides).keySignature).toMatchObject(
    positions.map((position) => ({ sign, position })),
  );
});

test('shows the treble clef when nothing sounds', () => {
  expect(layOutStaff([], C_MAJOR, STAFF_WIDTH)).toMatchObject({
    clef: { sign: 'treble', octaveShift: 0 },
    noteheads: [],
    width: STAFF_WIDTH,
  });
});

test.each([
  [0, [66], ['flat 2']],
  [3, [69], ['natural 3']],
  [0, [66, 79], ['flat 2', 'natural 9']],
  [3, [68, 69], ['flat 3', 'natural 3']],
])('writes the blue note in key %i, notes %j, as %j', (key, notes, expected) => {
  expect(listNotes(layOutCells({ key, scale: 'blues' }, notes))).toEqual(expected);
});

test('puts the natural of G between the noteheads of G flat and G', () => {
  const [lower, upper] = layOutCells({ key: 0, scale: 'blues' }, [66, 67]).noteheads;

  expect(upper.accidental.x).toBeGreaterThan(lower.x + 1.3);
});

test('writes a note held by two fingers once', () => {
  expect(listNotes(layOutCells(C_MAJOR, [64, 64]))).toEqual([0]);
});

test('moves the upper note of a second to the right', () => {
  expect(listOffsets(layOutChord({ quality: 'sus4' }))).toEqual([0, 0, 1]);
});

test('alternates the sides of consecutive seconds', () => {
  expect(listOffsets(layOutCells(C_MAJOR, [64, 65, 67, 69]))).toEqual([0, 1, 0, 1]);
});

test.each([
  [[62, 79], []],
  [[60], [-2]],
  [
    [60, 83],
    [-2, 10],
  ],
  [[84], [10, 12]],
])('gives the notes %j ledger lines at %j', (notes, expected) => {
  expect(layOutCells(C_MAJOR, notes).ledgerLines.map((line) => line.position)).toEqual(expected);
});

test('extends a ledger line under both notes of a second', () => {
  const { ledgerLines, noteheads } = layOutCells(C_MAJOR, [81, 83]);

  expect(ledgerLines[0].x + ledgerLines[0].width).toBeGreaterThan(noteheads[1].x + 1.3);
});

test('orders accidentals leftwards as highest, lowest, middle', () => {
  const { noteheads } = layOutChord({ degree: 7, quality: 'major7' });
  const accidentals = noteheads.flatMap((notehead) => notehead.accidental ?? []);

  expect(
    accidentals.sort((first, second) => second.x - first.x).map(({ position }) => position),
  ).toEqual([10, 6, 8]);
});

test('aligns accidentals that are an octave apart', () => {
  const [lower, upper] = layOutCells({ key: 0, scale: 'blues' }, [66, 78]).noteheads;

  expect(lower.accidental.x).toBe(upper.accidental.x);
});
