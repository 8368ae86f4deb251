import { getPanelLayout } from './panel-layout';

const SIZES = [
  [1330, 200],
  [1140, 150],
  [740, 150],
  [740, 130],
  [650, 120],
  [540, 110],
  [374, 250],
  [296, 200],
];

function getFrames(width, height) {
  const { heading, staff, circle, history } = getPanelLayout(width, height);
  return [heading, staff, circle, history?.frame].flatMap((frame) => frame ?? []);
}

const isOverlapping = (first, second) =>
  first.left < second.left + second.width &&
  second.left < first.left + first.width &&
  first.top < second.top + second.height &&
  second.top < first.top + first.height;

describe.each([...SIZES, [304, 137]])('at %i × %i', (width, height) => {
  test('every part is inside the panel', () => {
    const outsideFrames = getFrames(width, height).filter(
      (frame) =>
        frame.left < 0 ||
        frame.top < 0 ||
        frame.left + frame.width > width ||
        frame.top + frame.height > height,
    );

    expect(outsideFrames).toEqual([]);
  });

  test('no two parts overlap', () => {
    const frames = getFrames(width, height);

    expect(
      frames.filter((frame, index) =>
        frames.slice(index + 1).some((other) => isOverlapping(frame, other)),
      ),
    ).toEqual([]);
  });
});

test.each(SIZES)('at %i × %i the circle is large enough for its labels', (width, height) => {
  expect(getPanelLayout(width, height).circle?.width).toBeGreaterThanOrEqual(100);
});
