import { formatNoteName, formatSpokenText, formatTonality, getSpelledOctave } from './note-names';

test.each([
  ['B', 'B'],
  ['Bb', 'B♭'],
  ['Bbb', 'B♭♭'],
  ['F##', 'F♯♯'],
])('displays %s as %s', (name, expected) => {
  expect(formatNoteName(name)).toBe(expected);
});

test.each([
  ['E♭, degree 1', 'E flat, degree 1'],
  ['F♯ minor', 'F sharp minor'],
  ['♭VII', 'flat VII'],
])('speaks "%s" as "%s"', (text, expected) => {
  expect(formatSpokenText(text)).toBe(expected);
});

test.each([
  [71, 'B', 4],
  [71, 'Cb', 5],
  [60, 'B#', 3],
  [65, 'E#', 4],
])('puts note %i spelled %s in octave %i', (note, name, expected) => {
  expect(getSpelledOctave(note, name)).toBe(expected);
});

test('names a tonality by its spelled tonic and its scale', () => {
  expect(formatTonality({ key: 8, scale: 'naturalMinor' })).toBe('G♯ Natural Minor');
});
