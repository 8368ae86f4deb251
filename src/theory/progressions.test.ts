import { createChord } from '../../test/fakes/chord-fixtures';
import { isQualityInKey } from './chord-qualities';
import { formatNumeral } from './chords';
import { getProgressions } from './progressions';
import { SCALE_IDS } from './scales';

test.each([
  ['major', 'pop', 'I V vi IV'],
  ['major', 'two-five-one', 'ii7 V7 Imaj7 Imaj7'],
  ['pentatonicMinor', 'pop', 'i ♭VI ♭III ♭VII'],
  ['dorian', 'vamp', 'i7 IV7'],
  ['mixolydian', 'rock', 'I ♭VII IV I'],
  ['blues', 'twelve-bar', 'I7 I7 I7 I7 IV7 IV7 I7 I7 V7 IV7 I7 V7'],
])('in %s, "%s" is %s', (scale, id, expected) => {
  const { steps } = getProgressions(scale).find((progression) => progression.id === id);

  expect(steps.map((step) => formatNumeral(createChord({ scale, ...step }))).join(' ')).toBe(
    expected,
  );
});

test.each(SCALE_IDS)('offers %s eight progressions with distinct identifiers', (scale) => {
  expect(new Set(getProgressions(scale).map((progression) => progression.id)).size).toBe(8);
});

test.each(SCALE_IDS)('gives each degree one quality within a progression of %s', (scale) => {
  const conflicts = getProgressions(scale).filter(({ steps }) =>
    steps.some((step) =>
      steps.some((other) => other.degree === step.degree && other.quality !== step.quality),
    ),
  );

  expect(conflicts).toEqual([]);
});

test.each(SCALE_IDS.filter((scale) => scale !== 'blues'))(
  'keeps every chord of %s in the key',
  (scale) => {
    const steps = getProgressions(scale).flatMap((progression) => progression.steps);

    expect(steps.filter(({ degree, quality }) => !isQualityInKey(scale, degree, quality))).toEqual(
      [],
    );
  },
);
