import { KEYS, TONALITIES } from '../../test/fakes/chord-fixtures';
import { findScaleTone, getParentTonality, getScaleTones, getTonicName } from './scales';

const spellScale = (tonality) =>
  getScaleTones(tonality)
    .map((tone) => tone.name)
    .join(' ');

test.each([
  ['major', 'C Db D Eb E F F# G Ab A Bb B'],
  ['pentatonicMajor', 'C Db D Eb E F F# G Ab A Bb B'],
  ['mixolydian', 'C Db D Eb E F F# G Ab A Bb B'],
  ['naturalMinor', 'C C# D Eb E F F# G G# A Bb B'],
  ['pentatonicMinor', 'C C# D Eb E F F# G G# A Bb B'],
  ['blues', 'C C# D Eb E F F# G G# A Bb B'],
  ['dorian', 'C C# D Eb E F F# G Ab A Bb B'],
])('spells the tonics of %s as %s', (scale, expected) => {
  expect(KEYS.map((key) => getTonicName({ key, scale })).join(' ')).toBe(expected);
});

test.each([
  ['major', [0, 2, 4, 5, 7, 9, 11], '1234567'],
  ['naturalMinor', [0, 2, 3, 5, 7, 8, 10], '1234567'],
  ['dorian', [0, 2, 3, 5, 7, 9, 10], '1234567'],
  ['mixolydian', [0, 2, 4, 5, 7, 9, 10], '1234567'],
  ['pentatonicMajor', [0, 2, 4, 7, 9], '12356'],
  ['pentatonicMinor', [0, 3, 5, 7, 10], '13457'],
  ['blues', [0, 3, 5, 6, 7, 10], '134557'],
])('gives %s the steps %j and the degrees %s in every key', (scale, steps, degrees) => {
  for (const key of KEYS) {
    const tones = getScaleTones({ key, scale });
    expect(tones.map((tone) => tone.semitones)).toEqual(steps);
    expect(tones.map((tone) => tone.degree).join('')).toBe(degrees);
  }
});

test('uses each letter once in every seven-note scale', () => {
  const letterSets = TONALITIES.map(getParentTonality).map((tonality) =>
    getScaleTones(tonality)
      .map((tone) => tone.name[0])
      .sort()
      .join(''),
  );

  expect(new Set(letterSets)).toEqual(new Set(['ABCDEFG']));
});

test('needs no double accidental in any scale', () => {
  expect(TONALITIES.map(spellScale).filter((names) => /##|bb/.test(names))).toEqual([]);
});

test.each([
  [6, 'major', 'F# G# A# B C# D# E#'],
  [3, 'naturalMinor', 'Eb F Gb Ab Bb Cb Db'],
  [8, 'dorian', 'Ab Bb Cb Db Eb F Gb'],
  [1, 'mixolydian', 'Db Eb F Gb Ab Bb Cb'],
  [0, 'blues', 'C Eb F Gb G Bb'],
])('spells key %i %s as %s', (key, scale, expected) => {
  expect(spellScale({ key, scale })).toBe(expected);
});

test('writes the blue note as a flat fifth, except in E flat, F and B flat', () => {
  const blueNotes = KEYS.map(
    (key) => getScaleTones({ key, scale: 'blues' }).find((tone) => tone.isBlueNote).name,
  );

  expect(blueNotes.join(' ')).toBe('Gb G Ab A Bb B C Db D Eb E F');
});

test.each([
  ['pentatonicMajor', 'major'],
  ['pentatonicMinor', 'naturalMinor'],
  ['blues', 'naturalMinor'],
  ['dorian', 'dorian'],
])('gives %s the parent scale %s', (scale, expected) => {
  expect(getParentTonality({ key: 2, scale })).toEqual({ key: 2, scale: expected });
});

test('finds the scale tone of a note below the tonic', () => {
  expect(findScaleTone({ key: 11, scale: 'major' }, 1)).toMatchObject({ name: 'C#', degree: 2 });
});

test('finds no scale tone for a note outside the scale', () => {
  expect(findScaleTone({ key: 0, scale: 'pentatonicMajor' }, 65)).toBeUndefined();
});
