import { createAllChords, TONALITIES } from '../../test/fakes/chord-fixtures';
import { formatNumeral } from './chords';
import { ACCIDENTAL_WIDTHS, NOTEHEAD_WIDTH } from './note-stack';
import { layOutStaff } from './staff-layout';
import { getStripCells } from './strip-cells';

// The decoders read the notation as a musician does, and use neither tonal nor the app's tables.
const LETTERS = 'CDEFGAB';
const NATURAL_STEPS = [0, 2, 4, 5, 7, 9, 11];
const NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];
const ALTERATIONS = { doubleFlat: -2, flat: -1, natural: 0, sharp: 1, doubleSharp: 2 };
const SYMBOL_STEPS = {
  '': [0, 4, 7],
  m: [0, 3, 7],
  7: [0, 4, 7, 10],
  maj7: [0, 4, 7, 11],
  m7: [0, 3, 7, 10],
  sus4: [0, 5, 7],
  dim: [0, 3, 6],
};
/** The treble clef marks G4 on the second line, and the bass clef F3 on the fourth. */
const CLEF_NOTES = {
  treble: { position: 2, letter: 'G', octave: 4 },
  bass: { position: 6, letter: 'F', octave: 3 },
};
/** Staff spaces above and below a sign's position. */
const SIGN_EXTENTS = {
  doubleFlat: [1.81, 0.7],
  flat: [1.81, 0.7],
  natural: [1.3, 1.3],
  sharp: [1.34, 1.34],
  doubleSharp: [0.55, 0.55],
};
const STAFF_WIDTH = 14;

const sortPitchClasses = (notes) =>
  notes.map((note) => (note + 12) % 12).sort((first, second) => first - second);

function decodeNoteName([letter, ...signs]) {
  const alteration = signs.reduce((sum, sign) => sum + (sign === '♯' ? 1 : -1), 0);
  return (NATURAL_STEPS[LETTERS.indexOf(letter)] + alteration + 12) % 12;
}

function decodeSymbol(symbol) {
  const [, root, suffix, bass = root] = /^([A-G][♭♯]*)([^/]*)(?:\/(.+))?$/.exec(symbol);
  const notes = SYMBOL_STEPS[suffix].map((step) => decodeNoteName(root) + step);
  return [decodeNoteName(bass), ...sortPitchClasses(notes)];
}

function decodeNumeral(numeral, key) {
  const [, flat, roman, suffix] = /^(♭?)([IViv]+)(.*)$/.exec(numeral);
  const root = key + NATURAL_STEPS[NUMERALS.indexOf(roman.toUpperCase())] - flat.length;
  const third = roman === roman.toLowerCase() ? 'm' : '';
  return sortPitchClasses(
    SYMBOL_STEPS[suffix === '°' ? 'dim' : third + suffix].map((step) => root + step),
  );
}

function decodePosition(position, { sign, octaveShift }) {
  const clefNote = CLEF_NOTES[sign];
  const letterCount = LETTERS.indexOf(clefNote.letter) + position - clefNote.position;
  const octaveCount = Math.floor(letterCount / 7);
  return {
    letterIndex: letterCount - 7 * octaveCount,
    octave: clefNote.octave + octaveCount + octaveShift,
  };
}

function decodeStaff({ clef, keySignature, noteheads }) {
  return noteheads.map(({ position, accidental }) => {
    const { letterIndex, octave } = decodePosition(position, clef);
    const signatureSign = keySignature.find(
      (sign) => decodePosition(sign.position, clef).letterIndex === letterIndex,
    );
    const alteration = ALTERATIONS[(accidental ?? signatureSign)?.sign ?? 'natural'];
    return 12 * (octave + 1) + NATURAL_STEPS[letterIndex] + alteration;
  });
}

function hasCollision({ keySignature, noteheads, width }) {
  const accidentals = noteheads.flatMap((notehead) => notehead.accidental ?? []);
  const boxes = [
    ...[...keySignature, ...accidentals].map(({ sign, x, position }) => ({
      left: x,
      right: x + ACCIDENTAL_WIDTHS[sign],
      top: position / 2 + SIGN_EXTENTS[sign][0],
      bottom: position / 2 - SIGN_EXTENTS[sign][1],
    })),
    // The corners of a notehead's box are empty, so the two notes of a second may share 0.1 space.
    ...noteheads.map(({ x, position }) => ({
      left: x,
      right: x + NOTEHEAD_WIDTH - 0.11,
      top: position / 2 + 0.5,
      bottom: position / 2 - 0.5,
    })),
  ];
  return boxes.some(
    (box, index) =>
      box.right > width ||
      boxes
        .slice(index + 1)
        .some(
          (other) =>
            box.left < other.right &&
            other.left < box.right &&
            box.bottom < other.top &&
            other.bottom < box.top,
        ),
  );
}

const getNotes = (tones) => tones.map((tone) => tone.note);
const isEqual = (first, second) => first.join() === second.join();

function isEngravedCorrectly(tones, tonality) {
  const layout = layOutStaff(tones, tonality, STAFF_WIDTH);
  const decodedNotes = decodeStaff(layout).sort((first, second) => first - second);
  return isEqual(decodedNotes, getNotes(tones)) && !hasCollision(layout);
}

function isNamedCorrectly(chord) {
  const notes = getNotes(chord.tones);
  const pitchClasses = sortPitchClasses(notes);
  return (
    isEqual(decodeSymbol(chord.slashSymbol), [notes[0] % 12, ...pitchClasses]) &&
    isEqual(decodeNumeral(formatNumeral(chord), chord.specification.key), pitchClasses)
  );
}

// The octave changes only the clef, so the tonalities take octaves 1 to 6 in turn.
describe.each(
  TONALITIES.map((tonality, index) => [tonality, 1 + ((index + Math.floor(index / 12)) % 6)]),
)('in %j, octave %i', (tonality, octave) => {
  const chords = createAllChords(tonality, octave);

  test('the symbol and the numeral of every chord decode to its notes', () => {
    expect(chords.filter((chord) => !isNamedCorrectly(chord))).toEqual([]);
  });

  test('the staff of every chord decodes to its notes, with no collision', () => {
    expect(chords.filter((chord) => !isEngravedCorrectly(chord.tones, tonality))).toEqual([]);
  });

  test('the staff of every run of up to ten strip cells decodes to its notes, with no collision', () => {
    const cells = getStripCells({ ...tonality, octave, stripOctaveCount: 2 });
    const runs = cells.flatMap((_, index) =>
      [1, 2, 3, 10].map((count) => cells.slice(index, index + count)),
    );

    expect(runs.filter((run) => !isEngravedCorrectly(run, tonality))).toEqual([]);
  });
});
