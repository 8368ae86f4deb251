import { clampNumber } from '../../../base/clamp-number';
import { getElement } from '../../../base/get-element';
import { spacing } from '../../../ui/tokens';
import { createRectAllocator, splitIntoColumns, splitIntoRows, type Rect } from './rect';

export interface PadLayout {
  pad: Rect;
  qualityButton: Rect;
}

export interface PadsLayout {
  bounds: Rect;
  /** `pads[0]` is degree 1. */
  pads: PadLayout[];
  inversion: Rect;
  voicing: Rect;
}

const GAP = spacing.small;

/** Lays out the seven pads with Inversion and Voicing at the end, in one row or two. */
export function layOutPads(bounds: Rect, rowCount: 1 | 2): PadsLayout {
  const rows = splitIntoRows(bounds, rowCount, spacing.medium);
  const lastRow = createRectAllocator(getElement(rows, rowCount - 1), GAP);
  const controlsWidth =
    rowCount === 1 ? clampNumber(bounds.width * 0.18, 116, 160) : bounds.width * 0.35;
  const controls = splitIntoRows(lastRow.takeRight(controlsWidth), 2, GAP);

  const columns =
    rowCount === 1
      ? splitIntoColumns(lastRow.getRemainder(), 7, GAP)
      : [
          ...splitIntoColumns(getElement(rows, 0), 4, GAP),
          ...splitIntoColumns(lastRow.getRemainder(), 3, GAP),
        ];

  return {
    bounds,
    pads: columns.map(splitPadColumn),
    inversion: getElement(controls, 0),
    voicing: getElement(controls, 1),
  };
}

function splitPadColumn(column: Rect): PadLayout {
  const qualityButtonHeight = clampNumber(column.height * 0.3, 32, 44);
  const parts = createRectAllocator(column, spacing.hairline);
  const pad = parts.takeTop(column.height - qualityButtonHeight - spacing.hairline);
  return { pad, qualityButton: parts.getRemainder() };
}
