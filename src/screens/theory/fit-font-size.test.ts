import { fitFontSize } from './fit-font-size';

test('the font size is positive even where there is no room', () => {
  expect(fitFontSize('C', 100, -2)).toBeGreaterThan(0);
});
