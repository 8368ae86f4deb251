import { clampNumber } from '../base/clamp-number';

interface WindowSize {
  width: number;
  height: number;
}

export const SHEET_TRANSITION_MS = 200;

const MIN_WIDE_WINDOW_WIDTH = 600;
const MIN_TALL_WINDOW_HEIGHT = 480;
const MIN_PANEL_WIDTH = 340;
const MAX_PANEL_WIDTH = 400;
const PANEL_WIDTH_FRACTION = 0.42;

/** Whether a sheet is a panel beside Play. Otherwise it covers the window. */
export function isWideWindow({ width }: WindowSize): boolean {
  return width >= MIN_WIDE_WINDOW_WIDTH;
}

/** Whether the window is as low as a landscape phone's, which needs compact headers and rows. */
export function isShortWindow({ height }: WindowSize): boolean {
  return height < MIN_TALL_WINDOW_HEIGHT;
}

/** Returns the width that an open sheet covers, from the right edge of the window. */
export function getSheetWidth(windowSize: WindowSize, insets: { right: number }): number {
  if (!isWideWindow(windowSize)) return windowSize.width;
  const panelWidth = Math.round(windowSize.width * PANEL_WIDTH_FRACTION);
  return clampNumber(panelWidth, MIN_PANEL_WIDTH, MAX_PANEL_WIDTH) + insets.right;
}
