import * as v from 'valibot';
import { createSpecification } from '../../test/fakes/chord-fixtures';
import { chordSpecificationSchema } from './chord-schema';

test('accepts the highest chord that smooth changes can choose', () => {
  const specification = createSpecification({ key: 0, octave: 7, inversion: 1 });

  expect(v.parse(chordSpecificationSchema, specification)).toEqual(specification);
});

test.each([
  { key: 12 },
  { key: 0.5 },
  { scale: 'lydian' },
  { degree: 0 },
  { quality: 'augmented' },
  { octave: 8 },
  { inversion: 4 },
  { voicing: undefined },
])('rejects a chord with %j', (overrides) => {
  expect(v.is(chordSpecificationSchema, createSpecification(overrides))).toBe(false);
});
