import { KEYS } from '../../test/fakes/chord-fixtures';
import { describeKeySignature, getSignatureSharpCount } from './key-signature';

test.each([
  ['major', [0, -5, 2, -3, 4, -1, 6, 1, -4, 3, -2, 5]],
  ['blues', [-3, 4, -1, -6, 1, -4, 3, -2, 5, 0, -5, 2]],
  ['dorian', [-2, 5, 0, -5, 2, -3, 4, -1, -6, 1, -4, 3]],
  ['mixolydian', [-1, -6, 1, -4, 3, -2, 5, 0, -5, 2, -3, 4]],
])('counts the sharps of %s in keys 0 to 11 as %j', (scale, expected) => {
  expect(KEYS.map((key) => getSignatureSharpCount({ key, scale }))).toEqual(expected);
});

test.each([
  [0, 'no sharps or flats'],
  [7, '1 sharp'],
  [3, '3 flats'],
])('describes the signature of major key %i as "%s"', (key, expected) => {
  expect(describeKeySignature({ key, scale: 'major' })).toBe(expected);
});
