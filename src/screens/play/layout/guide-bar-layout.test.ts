import { layOutGuideBar } from './guide-bar-layout';

test.each([
  { width: 304, stepCount: 4, expectedCount: 4 },
  { width: 344, stepCount: 4, expectedCount: 4 },
  { width: 374, stepCount: 12, expectedCount: 4 },
  { width: 560, stepCount: 12, expectedCount: 8 },
  { width: 750, stepCount: 12, expectedCount: 12 },
])(
  'a $width pt bar shows $expectedCount of $stepCount steps',
  ({ width, stepCount, expectedCount }) => {
    const { chipCapacity } = layOutGuideBar({ x: 0, y: 0, width, height: 44 }, stepCount);

    expect(chipCapacity).toBe(expectedCount);
  },
);
