import { clampNumber } from '../../base/clamp-number';

/** In points from the panel's top left corner. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Large cards in a row, a narrow list, or one line of numerals. */
export type HistoryArrangement = 'cards' | 'list' | 'line';

export interface PanelLayout {
  heading: Frame;
  staff: Frame;
  /** `null` in a panel too small for it, as is `history`. */
  circle: Frame | null;
  history: { frame: Frame; arrangement: HistoryArrangement } | null;
}

const MIN_ROW_ASPECT_RATIO = 2.6;
const MIN_ROW_WIDTH = 480;
const MIN_COLUMN_HEIGHT = 200;
const MIN_LIST_WIDTH = 600;
const MIN_CARDS_WIDTH = 1000;
const MAX_ROW_CONTENT_HEIGHT = 190;

export function getPanelLayout(width: number, height: number): PanelLayout {
  if (width < MIN_ROW_WIDTH && height < MIN_COLUMN_HEIGHT) return getCompactLayout(width, height);
  const isRow = width / height >= MIN_ROW_ASPECT_RATIO;
  return isRow ? getRowLayout(width, height) : getColumnLayout(width, height);
}

/** Only the heading and the staff, side by side. */
function getCompactLayout(width: number, height: number): PanelLayout {
  const padding = 12;
  const contentWidth = width - 2 * padding;
  const row = { top: height * 0.05, height: height * 0.9 };
  const staffWidth = contentWidth * 0.38;
  return {
    heading: { ...row, left: padding, width: contentWidth - staffWidth - padding / 2 },
    staff: { ...row, left: width - padding - staffWidth, width: staffWidth },
    circle: null,
    history: null,
  };
}

/** Heading, staff, circle and history from left to right. */
function getRowLayout(width: number, height: number): PanelLayout {
  const hasHistory = width >= MIN_LIST_WIDTH;
  const hasCards = width >= MIN_CARDS_WIDTH;
  const padding = hasCards ? 26 : 14;
  const minGap = hasCards ? 24 : 12;
  const gapCount = hasHistory ? 3 : 2;
  const contentHeight = Math.min(height * 0.91, width / (gapCount + 2), MAX_ROW_CONTENT_HEIGHT);
  const historyWidth = hasCards ? Math.min(width * 0.29, 400) : width * 0.16;

  const fixedWidth = 2 * padding + contentHeight + (hasHistory ? historyWidth : 0);
  const flexibleWidth = width - fixedWidth - gapCount * minGap;
  const staffWidth = Math.min(flexibleWidth * 0.42, contentHeight * 1.6);
  const headingWidth = Math.min(flexibleWidth - staffWidth, 400);
  const gap = (width - fixedWidth - staffWidth - headingWidth) / gapCount;

  const createFrame = (left: number, frameWidth: number): Frame => ({
    left,
    top: (height - contentHeight) / 2,
    width: frameWidth,
    height: contentHeight,
  });
  const heading = createFrame(padding, headingWidth);
  const staff = createFrame(heading.left + heading.width + gap, staffWidth);
  const circle = createFrame(staff.left + staff.width + gap, contentHeight);
  const frame = createFrame(circle.left + circle.width + gap, historyWidth);
  const arrangement = hasCards ? 'cards' : 'list';
  return { heading, staff, circle, history: hasHistory ? { frame, arrangement } : null };
}

/** The heading above the staff and the circle, with the history beneath them. */
function getColumnLayout(width: number, height: number): PanelLayout {
  const padding = width < 340 ? 12 : 16;
  const verticalPadding = clampNumber(height * 0.035, 6, 14);
  const contentWidth = width - 2 * padding;
  const headingHeight = clampNumber(height * 0.29, 56, 96);
  const historyHeight = clampNumber(height * 0.11, 22, 32);

  const figureTop = verticalPadding + headingHeight;
  const historyTop = height - verticalPadding - 2 - historyHeight;
  const figureHeight = historyTop - figureTop - 4;
  const circleSize = Math.min(figureHeight, contentWidth * 0.44);
  return {
    heading: { left: padding, top: verticalPadding, width: contentWidth, height: headingHeight },
    staff: {
      left: padding,
      top: figureTop,
      width: contentWidth - circleSize - padding,
      height: figureHeight,
    },
    circle: {
      left: width - padding - circleSize,
      top: figureTop + (figureHeight - circleSize) / 2,
      width: circleSize,
      height: circleSize,
    },
    history: {
      frame: { left: padding, top: historyTop, width: contentWidth, height: historyHeight },
      arrangement: 'line',
    },
  };
}
