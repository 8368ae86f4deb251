import { clampNumber } from '../../../base/clamp-number';
import { getElement } from '../../../base/get-element';
import { CHORD_QUALITY_IDS } from '../../../theory/chord-qualities';
import { spacing } from '../../../ui/tokens';
import type { PlayLayout } from './play-layout';
import {
  expandRect,
  getBottom,
  getCenter,
  getRight,
  splitIntoColumns,
  splitIntoRows,
  type Rect,
} from './rect';

interface QualitySelectorLayout {
  panelRect: Rect;
  optionRects: Rect[];
  resetRect: Rect;
}

const OPTION_WIDTH = 112;
const OPTION_HEIGHT = 52;
const PADDING = spacing.medium;
const GAP = spacing.small;
/** The seven qualities and Reset. */
const OPTION_COUNT = CHORD_QUALITY_IDS.length + 1;

export function layOutQualitySelector(
  { formFactor, content, pads }: PlayLayout,
  pad: Rect,
): QualitySelectorLayout {
  const columnCount = formFactor === 'portrait' ? 3 : 4;
  const rowCount = Math.ceil(OPTION_COUNT / columnCount);
  const width =
    formFactor === 'portrait'
      ? content.width
      : Math.min(columnCount * (OPTION_WIDTH + GAP) - GAP + 2 * PADDING, content.width);
  const height = rowCount * (OPTION_HEIGHT + GAP) - GAP + 2 * PADDING;
  const x = clampNumber(getCenter(pad).x - width / 2, content.x, getRight(content) - width);
  const y = Math.min(getBottom(pads.bounds) + GAP, getBottom(content) - height);
  const panelRect = { x, y, width, height };
  const optionRects = splitIntoRows(expandRect(panelRect, -PADDING), rowCount, GAP).flatMap((row) =>
    splitIntoColumns(row, columnCount, GAP),
  );
  // Reset takes the rest of the last row.
  const resetCell = getElement(optionRects, OPTION_COUNT - 1);
  const resetRect = { ...resetCell, width: getRight(panelRect) - PADDING - resetCell.x };
  return { panelRect, optionRects, resetRect };
}
