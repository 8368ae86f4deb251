import { getStripCells } from './strip-cells';

test.each([
  [0, 'major', 2, [60, 62, 64, 65, 67, 69, 71, 72, 74, 76, 77, 79, 81, 83, 84]],
  [9, 'pentatonicMinor', 2, [69, 72, 74, 76, 79, 81, 84, 86, 88, 91, 93]],
  [0, 'blues', 2, [60, 63, 65, 66, 67, 70, 72, 75, 77, 78, 79, 82, 84]],
  [2, 'dorian', 1, [62, 64, 65, 67, 69, 71, 72, 74]],
])(
  'runs from tonic to tonic in key %i %s over %i octaves',
  (key, scale, stripOctaveCount, expected) => {
    const cells = getStripCells({ key, scale, octave: 4, stripOctaveCount });

    expect(cells.map((cell) => cell.note)).toEqual(expected);
  },
);

test.each([
  [1, 24],
  [6, 84],
])('starts C in octave %i on note %i', (octave, expected) => {
  expect(getStripCells({ key: 0, scale: 'major', octave, stripOctaveCount: 2 })[0].note).toBe(
    expected,
  );
});
