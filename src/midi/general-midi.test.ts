import { getProgramFamily, getProgramName, PROGRAM_FAMILIES } from './general-midi';

test.each([
  [0, 'Grand Piano', 'Pianos'],
  [12, 'Marimba', 'Mallets and bells'],
  [24, 'Nylon Guitar', 'Guitars'],
  [40, 'Violin', 'Strings and timpani'],
  [73, 'Flute', 'Flutes and pipes'],
  [89, 'Warm Pad', 'Synth pads'],
  [127, 'Gunshot', 'Sound effects'],
])('program %i is %s, in %s', (program, expectedName, expectedFamily) => {
  expect([getProgramName(program), getProgramFamily(program).name]).toEqual([
    expectedName,
    expectedFamily,
  ]);
});

test('the families hold 128 programs with distinct names', () => {
  const names = PROGRAM_FAMILIES.flatMap((family) => family.programs.map(getProgramName));

  expect(new Set(names).size).toBe(128);
});
