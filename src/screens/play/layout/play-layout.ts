import type { EdgeInsets } from 'react-native-safe-area-context';
import { clampNumber } from '../../../base/clamp-number';
import { MIN_TOUCH_TARGET, spacing } from '../../../ui/tokens';
import { layOutPads, type PadsLayout } from './pads-layout';
import { createRectAllocator, expandRect, type Rect } from './rect';
import { layOutTopBar, type FormFactor, type TopBarLayout } from './top-bar-layout';

export interface PlayLayoutOptions {
  width: number;
  height: number;
  insets: EdgeInsets;
  /** The width of the system's back-gesture zone at each side of the screen. */
  edgeGestureWidth: number;
  hasKeyboard: boolean;
  hasAccompanimentBar: boolean;
  /** A tablet always shows the panel. */
  isTheoryPanelOpen: boolean;
}

/** Where everything on Play is. Drawing and hit testing both use it. */
export interface PlayLayout {
  formFactor: FormFactor;
  /** The window without its safe-area insets and margins. */
  content: Rect;
  topBar: TopBarLayout;
  accompanimentBar: Rect | null;
  theoryPanel: Rect | null;
  pads: PadsLayout;
  strip: Rect;
}

const GAP = spacing.medium;
const MIN_TABLET_WIDTH = 720;
const MIN_TABLET_HEIGHT = 600;
const MIN_LANDSCAPE_WIDTH = 560;
const MIN_PAD_ROW_HEIGHT = 84;
/** Two rows of pads give way to one below this, as in Android's split screen. */
const MIN_TWO_PAD_ROWS_HEIGHT = 160;
const MIN_STRIP_HEIGHT = 56;
const MIN_THEORY_PANEL_HEIGHT = 80;

export function computePlayLayout(options: PlayLayoutOptions): PlayLayout {
  const layout = layOutRows(options);
  if (!options.isTheoryPanelOpen || layout.theoryPanel) return layout;
  // In a short window the open theory panel replaces the accompaniment bar, if it then fits.
  const layoutWithoutBar = layOutRows({ ...options, hasAccompanimentBar: false });
  return layoutWithoutBar.theoryPanel ? layoutWithoutBar : layout;
}

function layOutRows(options: PlayLayoutOptions): PlayLayout {
  const formFactor = getFormFactor(options);
  const content = getContentRect(options, formFactor);
  const rows = createRectAllocator(content, GAP);

  const topBar = layOutTopBar(rows, formFactor, options.hasKeyboard);
  const tabletPanel =
    formFactor === 'tablet' ? rows.takeTop(clampNumber(content.height * 0.19, 130, 200)) : null;
  const accompanimentBar = options.hasAccompanimentBar ? rows.takeTop(MIN_TOUCH_TARGET) : null;

  const { rowCount, height } = measurePads(formFactor, rows.getRemainder().height, content.height);
  const pads = layOutPads(rows.takeTop(height), rowCount);

  const phonePanelHeight = Math.min(
    formFactor === 'portrait' ? 250 : 130,
    rows.getRemainder().height - MIN_STRIP_HEIGHT - GAP,
  );
  const hasPhonePanel = options.isTheoryPanelOpen && phonePanelHeight >= MIN_THEORY_PANEL_HEIGHT;
  const theoryPanel = tabletPanel ?? (hasPhonePanel ? rows.takeTop(phonePanelHeight) : null);
  const strip = expandRect(
    rows.getRemainder(),
    -Math.max(options.edgeGestureWidth - content.x, 0),
    0,
  );

  return { formFactor, content, topBar, accompanimentBar, theoryPanel, pads, strip };
}

/** Narrows the readout and the full-width panels so that a sheet from `coveredX` cuts no text. */
export function fitPanelsBesideSheet(layout: PlayLayout, coveredX: number): PlayLayout {
  if (coveredX <= layout.content.x) return layout;
  const fitRect = (rect: Rect): Rect => ({
    ...rect,
    width: clampNumber(coveredX - GAP - rect.x, 0, rect.width),
  });
  return {
    ...layout,
    topBar: { ...layout.topBar, readout: fitRect(layout.topBar.readout) },
    accompanimentBar: layout.accompanimentBar && fitRect(layout.accompanimentBar),
    theoryPanel: layout.theoryPanel && fitRect(layout.theoryPanel),
  };
}

export function isTabletSize({ width, height }: { width: number; height: number }): boolean {
  return width >= MIN_TABLET_WIDTH && height >= MIN_TABLET_HEIGHT;
}

function getFormFactor({ width, height }: PlayLayoutOptions): FormFactor {
  if (isTabletSize({ width, height })) return 'tablet';
  return width >= MIN_LANDSCAPE_WIDTH && width > height ? 'landscape' : 'portrait';
}

function getContentRect(options: PlayLayoutOptions, formFactor: FormFactor): Rect {
  const { width, height, insets, edgeGestureWidth } = options;
  const margin = formFactor === 'tablet' ? spacing.large : spacing.medium;
  // In portrait the buttons need the whole width, so only the strip avoids the gesture zone.
  const sideMargin = Math.max(
    margin,
    insets.left,
    insets.right,
    formFactor === 'portrait' ? 0 : edgeGestureWidth,
  );
  const top = insets.top + margin;
  const bottom = Math.max(insets.bottom, margin);
  return { x: sideMargin, y: top, width: width - 2 * sideMargin, height: height - top - bottom };
}

/** The pads take what the strip's half of the screen leaves, and never its minimum height. */
function measurePads(
  formFactor: FormFactor,
  availableHeight: number,
  contentHeight: number,
): { rowCount: 1 | 2; height: number } {
  const maxHeight = availableHeight - MIN_STRIP_HEIGHT - GAP;
  const rowCount = formFactor === 'portrait' && maxHeight >= MIN_TWO_PAD_ROWS_HEIGHT ? 2 : 1;
  const freeHeight = availableHeight - contentHeight / 2 - GAP * rowCount;
  const rowHeight = clampNumber(freeHeight / rowCount, ...getPadRowHeightRange(formFactor));
  const preferredHeight = rowHeight * rowCount + GAP * (rowCount - 1);
  return { rowCount, height: clampNumber(maxHeight, MIN_TOUCH_TARGET, preferredHeight) };
}

function getPadRowHeightRange(formFactor: FormFactor): [number, number] {
  return formFactor === 'tablet' ? [132, 200] : [MIN_PAD_ROW_HEIGHT, 120];
}
