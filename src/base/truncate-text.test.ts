import { countUtf8Bytes, truncateText } from './truncate-text';

test.each([
  ['abc', 3, 'abc'],
  ['abcd', 3, 'abc'],
  ['a🎹b', 4, 'a'],
  ['ae\u0301', 3, 'a'],
])('truncates %p to %i bytes at a grapheme boundary', (text, maxByteCount, expectedText) => {
  expect(truncateText(text, maxByteCount, countUtf8Bytes)).toBe(expectedText);
});
