import {
  computePlayLayout,
  fitPanelsBesideSheet,
  type PlayLayout,
  type PlayLayoutOptions,
} from './play-layout';
import { getBottom, getRight, type Rect } from './rect';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const DEVICES = [
  { width: 320, height: 568, insets: { ...NO_INSETS, top: 20 } },
  { width: 568, height: 320, insets: NO_INSETS },
  { width: 360, height: 800, insets: { ...NO_INSETS, top: 24, bottom: 48 }, edgeGestureWidth: 24 },
  { width: 800, height: 360, insets: { ...NO_INSETS, top: 24, right: 48 }, edgeGestureWidth: 24 },
  { width: 390, height: 844, insets: { ...NO_INSETS, top: 47, bottom: 34 } },
  { width: 844, height: 390, insets: { top: 0, right: 47, bottom: 21, left: 47 } },
  { width: 667, height: 375, insets: NO_INSETS },
  { width: 820, height: 1180, insets: { ...NO_INSETS, top: 24, bottom: 20 } },
  { width: 1180, height: 820, insets: NO_INSETS, hasKeyboard: true },
  { width: 1366, height: 1024, insets: { ...NO_INSETS, top: 24, bottom: 20 } },
];

function computeLayout(options: (typeof DEVICES)[number] & Partial<PlayLayoutOptions>) {
  return computePlayLayout({
    edgeGestureWidth: 0,
    hasKeyboard: false,
    hasAccompanimentBar: false,
    isTheoryPanelOpen: false,
    ...options,
  });
}

function getRects({ topBar, pads, strip, theoryPanel, accompanimentBar }: PlayLayout): Rect[] {
  const padRects = pads.pads.flatMap(({ pad, qualityButton }) => [pad, qualityButton]);
  return [
    ...Object.values(topBar),
    ...padRects,
    pads.inversion,
    pads.voicing,
    strip,
    theoryPanel,
    accompanimentBar,
  ].filter((rect) => rect !== null);
}

const overlapsRect = (first: Rect, second: Rect) =>
  first.x < getRight(second) &&
  second.x < getRight(first) &&
  first.y < getBottom(second) &&
  second.y < getBottom(first);

describe.each(DEVICES)('$width × $height', (device) => {
  const fullLayout = computeLayout({
    ...device,
    hasAccompanimentBar: true,
    isTheoryPanelOpen: true,
  });

  test('everything is inside the safe area', () => {
    const { width, height, insets } = device;
    const isOutside = (rect: Rect) =>
      rect.x < insets.left ||
      rect.y < insets.top ||
      getRight(rect) > width - insets.right + 0.01 ||
      getBottom(rect) > height - insets.bottom + 0.01;

    expect(getRects(fullLayout).filter(isOutside)).toEqual([]);
  });

  test('nothing overlaps', () => {
    const rects = getRects(fullLayout);

    expect(
      rects.filter((rect) => rects.some((other) => other !== rect && overlapsRect(rect, other))),
    ).toEqual([]);
  });

  test('every pad and top-bar button is at least 44 pt each way', () => {
    const { topBar, pads } = fullLayout;
    const rects = [
      ...Object.values(topBar).filter((rect) => rect !== null),
      ...pads.pads.map(({ pad }) => pad),
    ];

    expect(rects.filter(({ width, height }) => width < 44 || height < 44)).toEqual([]);
  });

  test('the strip has at least 40% of the height', () => {
    const { strip, content } = computeLayout(device);

    expect(strip.height / content.height).toBeGreaterThanOrEqual(0.4);
  });

  test('the strip is clear of the back-gesture zones', () => {
    expect(computeLayout({ ...device, edgeGestureWidth: 24 }).strip.x).toBeGreaterThanOrEqual(24);
  });
});

describe.each([
  { width: 640, height: 320, insets: { ...NO_INSETS, top: 24, bottom: 24 } },
  { width: 360, height: 396, insets: { ...NO_INSETS, top: 32 } },
  { width: 396, height: 360, insets: { ...NO_INSETS, top: 24, bottom: 24 } },
])('in a short window of $width × $height', (device) => {
  const layout = computeLayout({ ...device, hasAccompanimentBar: true, isTheoryPanelOpen: true });

  test('everything has a positive size', () => {
    expect(getRects(layout).filter(({ width, height }) => width <= 0 || height <= 0)).toEqual([]);
  });

  test('the strip stays playable', () => {
    expect(layout.strip.height).toBeGreaterThanOrEqual(56);
  });
});

test('the theory panel replaces the accompaniment bar where only one of them fits', () => {
  const { theoryPanel, accompanimentBar } = computeLayout({
    width: 568,
    height: 320,
    insets: NO_INSETS,
    hasAccompanimentBar: true,
    isTheoryPanelOpen: true,
  });

  expect(theoryPanel?.height).toBeGreaterThanOrEqual(80);
  expect(accompanimentBar).toBeNull();
});

describe('beside a sheet', () => {
  const layout = computeLayout({
    width: 667,
    height: 375,
    insets: NO_INSETS,
    hasAccompanimentBar: true,
    isTheoryPanelOpen: true,
  });

  test('the readout and the panels end before a side sheet', () => {
    const { topBar, accompanimentBar, theoryPanel } = fitPanelsBesideSheet(layout, 327);

    const rects = [topBar.readout, accompanimentBar, theoryPanel];
    expect(rects.map((rect) => rect && getRight(rect))).toEqual([319, 319, 319]);
  });

  test('a full-screen sheet changes nothing', () => {
    expect(fitPanelsBesideSheet(layout, 0)).toBe(layout);
  });
});
