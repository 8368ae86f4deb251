import * as fc from 'fast-check';
import * as v from 'valibot';
import { createChord, createSpecification, KEYS } from '../../test/fakes/chord-fixtures';
import { CHORD_QUALITY_IDS } from './chord-qualities';
import { chordSpecificationSchema } from './chord-schema';
import { DEGREES, SCALE_IDS } from './scales';
import { chooseSmoothChord } from './smooth-voicing';
import { VOICINGS } from './voicing';

const POP_STEPS = [
  { degree: 1, quality: 'major' },
  { degree: 5, quality: 'major' },
  { degree: 6, quality: 'minor' },
  { degree: 4, quality: 'major' },
];

const getNotes = (chord) => chord.tones.map((tone) => tone.note);
const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
const getMeanPitch = (chord) => sumValues(getNotes(chord)) / chord.tones.length;
const repeatSteps = (steps, cycleCount) => Array(cycleCount).fill(steps).flat();

function chooseSmoothChords(steps, settings = {}) {
  let previous = null;
  return steps.map((step) => {
    previous = chooseSmoothChord(createSpecification({ ...settings, ...step }), previous);
    return previous;
  });
}

function measureMovement(chords) {
  const noteLists = chords.map(getNotes);
  return sumValues(
    noteLists
      .slice(1)
      .flatMap((notes, index) =>
        notes.map((note, voice) => Math.abs(note - noteLists[index][voice])),
      ),
  );
}

test('plays the first chord as the player set it', () => {
  const settings = { degree: 5, inversion: 2, voicing: 'open' };

  expect(chooseSmoothChord(createSpecification(settings), null)).toEqual(createChord(settings));
});

test('voices I–V–vi–IV in C with the nearest inversions, named by their bass', () => {
  expect(
    chooseSmoothChords(POP_STEPS).map((chord) => [chord.slashSymbol, getNotes(chord)]),
  ).toEqual([
    ['C', [60, 64, 67]],
    ['G/B', [59, 62, 67]],
    ['Am/C', [60, 64, 69]],
    ['F/C', [60, 65, 69]],
  ]);
});

test('moves between a triad and a seventh by step', () => {
  const steps = [{ degree: 1 }, { degree: 5, quality: 'dominant7' }, { degree: 1 }];

  expect(chooseSmoothChords(steps).map(getNotes)).toEqual([
    [60, 64, 67],
    [59, 62, 65, 67],
    [60, 64, 67],
  ]);
});

test('leaves a repeated chord where it is', () => {
  const [, first, second] = chooseSmoothChords([{ degree: 1 }, { degree: 5 }, { degree: 5 }]);

  expect(getNotes(second)).toEqual(getNotes(first));
});

// Spread voicing keeps the root in the bass, which alone moves 18 semitones in this cycle.
test.each(['close', 'open'])(
  'moves I–V–vi–IV at most 14 semitones a cycle in %s voicing',
  (voicing) => {
    const movements = KEYS.flatMap((key) =>
      [1, 4, 6].flatMap((octave) =>
        [0, 1, 2, 3].map((inversion) =>
          measureMovement(
            chooseSmoothChords([...POP_STEPS, POP_STEPS[0]], { key, octave, inversion, voicing }),
          ),
        ),
      ),
    );

    expect(Math.max(...movements)).toBeLessThanOrEqual(14);
  },
);

test.each(KEYS)('repeats the first cycle of I–V–vi–IV for 100 cycles in key %i', (key) => {
  const noteLists = chooseSmoothChords(repeatSteps(POP_STEPS, 100), { key }).map(getNotes);

  expect(noteLists).toEqual(repeatSteps(noteLists.slice(0, 4), 100));
});

test.each([
  ['rising', DEGREES],
  ['falling', [...DEGREES].reverse()],
])('keeps 100 cycles of %s steps between G3 and G5', (_direction, degrees) => {
  const steps = repeatSteps(
    degrees.map((degree) => ({ degree })),
    100,
  );
  const notes = chooseSmoothChords(steps).slice(1).flatMap(getNotes);

  expect(notes.filter((note) => note < 55 || note > 79)).toEqual([]);
});

describe('in any sequence of chords', () => {
  const settingsArbitrary = fc.record({
    key: fc.constantFrom(...KEYS),
    scale: fc.constantFrom(...SCALE_IDS),
    octave: fc.constantFrom(1, 4, 6),
    inversion: fc.integer({ min: 0, max: 3 }),
    voicing: fc.constantFrom(...VOICINGS),
  });
  const stepsArbitrary = fc.array(
    fc.record({
      degree: fc.constantFrom(...DEGREES),
      quality: fc.constantFrom(...CHORD_QUALITY_IDS),
    }),
    { minLength: 20, maxLength: 40 },
  );

  const sequenceArbitrary = fc.record({ settings: settingsArbitrary, steps: stepsArbitrary });
  const propertyOptions = { seed: 1, numRuns: 200 };

  test('every note is in the MIDI range', () => {
    fc.assert(
      fc.property(sequenceArbitrary, ({ settings, steps }) => {
        const notes = chooseSmoothChords(steps, settings).flatMap(getNotes);

        expect(notes.filter((note) => note < 0 || note > 127)).toEqual([]);
      }),
      propertyOptions,
    );
  });

  test('every specification satisfies the chord schema', () => {
    fc.assert(
      fc.property(sequenceArbitrary, ({ settings, steps }) => {
        const invalidChords = chooseSmoothChords(steps, settings).filter(
          (chord) => !v.is(chordSpecificationSchema, chord.specification),
        );

        expect(invalidChords).toEqual([]);
      }),
      propertyOptions,
    );
  });

  test('every mean pitch is within 16 semitones of the unsmoothed chord’s', () => {
    fc.assert(
      fc.property(sequenceArbitrary, ({ settings, steps }) => {
        const distances = chooseSmoothChords(steps, settings).map((chord, index) =>
          Math.abs(
            getMeanPitch(chord) - getMeanPitch(createChord({ ...settings, ...steps[index] })),
          ),
        );

        expect(Math.max(...distances)).toBeLessThan(16);
      }),
      propertyOptions,
    );
  });
});
