import { getCellIndex, getModulation, getNextCellIndex } from './strip-geometry';

test.each([
  [-30, 0],
  [0, 0],
  [49.9, 0],
  [50, 1],
  [750, 14],
  [900, 14],
])('x = %d on a 750 pt strip of 15 cells is cell %d', (offsetX, expectedIndex) => {
  expect(getCellIndex(offsetX, 750, 15)).toBe(expectedIndex);
});

test.each([
  [53, 0, 0],
  [55, 0, 1],
  [47, 1, 1],
  [45, 1, 0],
  [400, 0, 8],
])(
  'a finger at x = %d that was on cell %d is on cell %d',
  (offsetX, previousIndex, expectedIndex) => {
    expect(getNextCellIndex(offsetX, 750, 15, previousIndex)).toBe(expectedIndex);
  },
);

test.each([
  [-20, 127],
  [10, 127],
  [55, 95],
  [190, 0],
  [260, 0],
])('y = %d on a 200 pt strip is modulation %d', (offsetY, expectedValue) => {
  expect(getModulation(offsetY, 200)).toBe(expectedValue);
});
