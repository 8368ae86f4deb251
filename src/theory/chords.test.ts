import { createAllChords, createChord, KEYS } from '../../test/fakes/chord-fixtures';
import { CHORD_QUALITY_IDS, getDiatonicQuality, isQualityInKey } from './chord-qualities';
import { formatNumeral } from './chords';
import { DEGREES } from './scales';

const getNotes = (chord) => chord.tones.map((tone) => tone.note);
const createDefaultPads = (key, scale) =>
  DEGREES.map((degree) =>
    createChord({ key, scale, degree, quality: getDiatonicQuality(scale, degree) }),
  );

describe('default pads', () => {
  test.each([
    ['major', 'I ii iii IV V vi vii°'],
    ['naturalMinor', 'i ii° ♭III iv v ♭VI ♭VII'],
    ['dorian', 'i ii ♭III IV v vi° ♭VII'],
    ['mixolydian', 'I ii iii° IV v vi ♭VII'],
    ['pentatonicMajor', 'I ii iii IV V vi vii°'],
    ['pentatonicMinor', 'i ii° ♭III iv v ♭VI ♭VII'],
    ['blues', 'i ii° ♭III iv v ♭VI ♭VII'],
  ])('of %s are %s in every key', (scale, expected) => {
    const numerals = KEYS.map((key) => createDefaultPads(key, scale).map(formatNumeral).join(' '));

    expect(new Set(numerals)).toEqual(new Set([expected]));
  });

  test.each([
    [0, 'major', 'C Dm Em F G Am Bdim'],
    [6, 'major', 'F♯ G♯m A♯m B C♯ D♯m E♯dim'],
    [3, 'blues', 'E♭m Fdim G♭ A♭m B♭m C♭ D♭'],
  ])('of key %i %s are %s', (key, scale, expected) => {
    expect(
      createDefaultPads(key, scale)
        .map((chord) => chord.symbol)
        .join(' '),
    ).toBe(expected);
  });
});

describe('qualities', () => {
  test.each([
    ['major', 'V', 'G', [67, 71, 74]],
    ['minor', 'v', 'Gm', [67, 70, 74]],
    ['dominant7', 'V7', 'G7', [67, 71, 74, 77]],
    ['major7', 'Vmaj7', 'Gmaj7', [67, 71, 74, 78]],
    ['minor7', 'v7', 'Gm7', [67, 70, 74, 77]],
    ['sus4', 'Vsus4', 'Gsus4', [67, 72, 74]],
    ['diminished', 'v°', 'Gdim', [67, 70, 73]],
  ])('%s on degree 5 of C is %s, %s, %j', (quality, numeral, symbol, notes) => {
    const chord = createChord({ degree: 5, quality });

    expect([formatNumeral(chord), chord.symbol, getNotes(chord)]).toEqual([numeral, symbol, notes]);
  });

  test.each([
    ['major', 1, ['major', 'major7', 'sus4']],
    ['major', 4, ['major', 'major7']],
    ['major', 5, ['major', 'dominant7', 'sus4']],
    ['major', 7, ['diminished']],
    ['dorian', 4, ['major', 'dominant7', 'sus4']],
    ['blues', 1, ['minor', 'minor7', 'sus4']],
  ])('in the key of %s on degree %i are %j', (scale, degree, expected) => {
    expect(CHORD_QUALITY_IDS.filter((quality) => isQualityInKey(scale, degree, quality))).toEqual(
      expected,
    );
  });
});

describe('inversions and voicings', () => {
  test.each([
    ['major', 0, 'close', [60, 64, 67], 'C'],
    ['major', 1, 'close', [64, 67, 72], 'C/E'],
    ['major', 2, 'close', [67, 72, 76], 'C/G'],
    ['major', 3, 'close', [72, 76, 79], 'C'],
    ['major7', 3, 'close', [71, 72, 76, 79], 'Cmaj7/B'],
    ['major', 0, 'open', [52, 60, 67], 'C/E'],
    ['major', 1, 'open', [55, 64, 72], 'C/G'],
    ['major7', 0, 'open', [55, 60, 64, 71], 'Cmaj7/G'],
    ['major', 0, 'spread', [48, 64, 67], 'C'],
    ['major', 2, 'spread', [60, 67, 76], 'C'],
    ['sus4', 1, 'close', [65, 67, 72], 'Csus4/F'],
  ])(
    'C %s, inversion %i, %s sounds %j and is named %s',
    (quality, inversion, voicing, notes, name) => {
      const chord = createChord({ quality, inversion, voicing });

      expect([getNotes(chord), chord.slashSymbol]).toEqual([notes, name]);
    },
  );

  test('keep the role and the scale degree with each tone', () => {
    const chord = createChord({ degree: 5, quality: 'dominant7', inversion: 2 });

    expect(chord.tones.map(({ name, role, degree }) => [name, role, degree])).toEqual([
      ['D', '5', 2],
      ['F', '7', 4],
      ['G', 'R', 5],
      ['B', '3', 7],
    ]);
  });

  test('stay within the MIDI range at both ends of the octave setting', () => {
    const chords = [
      ...createAllChords({ key: 0, scale: 'major' }, 1),
      ...createAllChords({ key: 11, scale: 'major' }, 6),
    ];
    const notes = chords.flatMap(getNotes);

    expect([Math.min(...notes), Math.max(...notes)]).toEqual([12, 125]);
  });
});

test.each([
  [{ key: 6, degree: 7, quality: 'major7' }, 'E# G## B# D##'],
  [{ key: 3, scale: 'naturalMinor', degree: 6, quality: 'diminished' }, 'Cb Ebb Gbb'],
  [{ degree: 3, quality: 'major' }, 'E G# B'],
])('spells the chord %j in thirds as %s', (overrides, expected) => {
  expect(
    createChord(overrides)
      .tones.map((tone) => tone.name)
      .join(' '),
  ).toBe(expected);
});
