import { getSheetWidth } from './sheet-layout';

test.each([
  { width: 390, height: 844, right: 0, expectedWidth: 390 },
  { width: 568, height: 320, right: 0, expectedWidth: 568 },
  { width: 667, height: 375, right: 0, expectedWidth: 340 },
  { width: 844, height: 390, right: 47, expectedWidth: 401 },
  { width: 1180, height: 820, right: 0, expectedWidth: 400 },
])(
  'covers $expectedWidth pt of a $width × $height window',
  ({ right, expectedWidth, ...windowSize }) => {
    expect(getSheetWidth(windowSize, { right })).toBe(expectedWidth);
  },
);
