import { formatLength, formatNoteCount, formatRecordingDate } from './format-recording';

test.each([
  [80, '0:01'],
  [64_600, '1:05'],
  [1_800_000, '30:00'],
])('shows %i ms as %s', (durationMs, expectedText) => {
  expect(formatLength(durationMs)).toBe(expectedText);
});

test.each([
  [1, '1 note'],
  [52_000, '52,000 notes'],
])('shows %i as %s', (noteCount, expectedText) => {
  expect(formatNoteCount(noteCount)).toBe(expectedText);
});

test.each([
  [new Date(2027, 2, 1, 0, 5), 'Today, 00:05'],
  [new Date(2027, 1, 28, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 8), '8 Jan'],
  [new Date(2026, 2, 1), '1 Mar 2026'],
])('on 1 March 2027, shows %s as %s', (date, expectedText) => {
  expect(formatRecordingDate(date.getTime(), new Date(2027, 2, 1, 9).getTime())).toBe(expectedText);
});
