import { getProgramName } from '../../../midi/general-midi';
import { searchSounds } from './search-sounds';

function findNames(query) {
  return searchSounds(query).flatMap((family) => family.programs.map(getProgramName));
}

test.each(['', '   '])('lists all 128 sounds for %j', (query) => {
  expect(findNames(query)).toHaveLength(128);
});

test.each([
  ['MARIMBA', 'Marimba'],
  ['  nylon   guitar ', 'Nylon Guitar'],
  ['guitar nylon', 'Nylon Guitar'],
  ['musicbox', 'Music Box'],
  ['honky tonk', 'Honky-Tonk Piano'],
  ['célesta', 'Celesta'],
  ['agogo', 'Agogô'],
  ['ｏｂｏｅ', 'Oboe'],
])('%j finds %s', (query, expectedName) => {
  expect(findNames(query)).toEqual([expectedName]);
});

test('finds a whole family by its name', () => {
  expect(searchSounds('mallets')).toEqual([
    { name: 'Mallets and bells', programs: [8, 9, 10, 11, 12, 13, 14, 15] },
  ]);
});

test.each(['kazoo', 'ピアノ', '🎹'])('finds nothing for %j', (query) => {
  expect(searchSounds(query)).toEqual([]);
});
