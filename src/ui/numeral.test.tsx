import { fitNumeralFontSize } from './numeral';

test('a numeral that fits keeps the maximum font size', () => {
  expect(fitNumeralFontSize({ base: 'V', suffix: '' }, 40, 18)).toBe(18);
});

test('a numeral that is too wide gets a smaller font size', () => {
  expect(fitNumeralFontSize({ base: '♭VII', suffix: 'maj7' }, 40, 18)).toBeLessThan(18);
});

test('the font size is positive even where there is no room', () => {
  expect(fitNumeralFontSize({ base: 'V', suffix: '' }, -2, 18)).toBeGreaterThan(0);
});
