import { parseDisplayName } from './display-name';

test('trims the name and keeps the rest as typed', () => {
  expect(parseDisplayName('  Étude  ♭7 🎹 ', 60)).toEqual({ isValid: true, name: 'Étude  ♭7 🎹' });
});

test.each(['👨‍👩‍👧‍👦', 'e\u0301', 'कि'])('counts %s as one character', (grapheme) => {
  const results = [3, 4].map((count) => parseDisplayName(grapheme.repeat(count), 3).isValid);

  expect(results).toEqual([true, false]);
});

test.each([
  [' \u3000 ', /only spaces/],
  ['x'.repeat(1_000_000), /60 characters or fewer/],
  ['a\u0000b', /hidden codes/],
])('rejects invalid name %# with the reason', (input, expectedMessage) => {
  expect(parseDisplayName(input, 60)).toEqual({
    isValid: false,
    message: expect.stringMatching(expectedMessage),
  });
});
