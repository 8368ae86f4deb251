import { createChord, KEYS } from '../../test/fakes/chord-fixtures';
import { getNoteLabel } from './note-labels';
import { getScaleTones } from './scales';

const labelTones = (tones, tonality, style) =>
  tones.map((tone) => getNoteLabel(tone, tonality, style)).join(' ');

test.each([
  ['major', 'degrees', '1 2 3 4 5 6 7'],
  ['major', 'solfege', 'do re mi fa sol la ti'],
  ['naturalMinor', 'degrees', '1 2 ♭3 4 5 ♭6 ♭7'],
  ['naturalMinor', 'solfege', 'do re me fa sol le te'],
  ['dorian', 'solfege', 'do re me fa sol la te'],
  ['mixolydian', 'degrees', '1 2 3 4 5 6 ♭7'],
  ['pentatonicMajor', 'solfege', 'do re mi sol la'],
  ['pentatonicMinor', 'degrees', '1 ♭3 4 5 ♭7'],
  ['blues', 'degrees', '1 ♭3 4 ♭5 5 ♭7'],
  ['blues', 'solfege', 'do me fa se sol te'],
])('labels %s in %s as "%s" in every key', (scale, style, expected) => {
  const labels = KEYS.map((key) =>
    labelTones(getScaleTones({ key, scale }), { key, scale }, style),
  );

  expect(new Set(labels)).toEqual(new Set([expected]));
});

test.each([
  ['major', 2, 'major', 'letters', 'D F♯ A'],
  ['major', 7, 'major7', 'degrees', '7 ♯2 ♯4 ♯6'],
  ['major', 7, 'major7', 'solfege', 'ti ri fi li'],
  ['major', 6, 'major', 'solfege', 'la di mi'],
  ['naturalMinor', 5, 'major', 'degrees', '5 7 2'],
  ['naturalMinor', 6, 'diminished', 'degrees', '♭6 ♭1 ♭♭3'],
  ['naturalMinor', 6, 'diminished', 'solfege', 'le ti re'],
])(
  'labels the chord of C %s, degree %i, %s in %s as "%s"',
  (scale, degree, quality, style, expected) => {
    const { tones } = createChord({ scale, degree, quality });

    expect(labelTones(tones, { key: 0, scale }, style)).toBe(expected);
  },
);

test('gives an empty label for ear training', () => {
  expect(getNoteLabel({ name: 'C', degree: 1 }, { key: 0, scale: 'major' }, 'none')).toBe('');
});
