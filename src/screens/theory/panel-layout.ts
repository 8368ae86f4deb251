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
  circle: Frame;
  history: Frame;
  historyArrangement: HistoryArrangement;
}

const MIN_ROW_WIDTH = 600;
const MIN_CARDS_WIDTH = 1000;
const MAX_ROW_CONTENT_HEIGHT = 190;

export function getPanelLayout(width: number, height: number): PanelLayout {
  return width >= MIN_ROW_WIDTH ? getRowLayout(width, height) : getColumnLayout(width, height);
}

/** Heading, staff, circle and history from left to right. */
function getRowLayout(width: number, height: number): PanelLayout {
  const hasCards = width >= MIN_CARDS_WIDTH;
  const padding = hasCards ? 26 : 14;
  const minGap = hasCards ? 24 : 12;
  const contentHeight = Math.min(height * 0.91, MAX_ROW_CONTENT_HEIGHT, width / 5.2);
  const historyWidth = hasCards ? Math.min(width * 0.29, 400) : Math.min(width * 0.16, 150);

  const flexibleWidth = width - 2 * padding - 3 * minGap - contentHeight - historyWidth;
  const staffWidth = Math.min(flexibleWidth * 0.42, contentHeight * 1.6);
  const headingWidth = Math.min(flexibleWidth - staffWidth, 400);
  const gap = minGap + (flexibleWidth - staffWidth - headingWidth) / 3;

  const createFrame = (left: number, frameWidth: number): Frame => ({
    left,
    top: (height - contentHeight) / 2,
    width: frameWidth,
    height: contentHeight,
  });
  const heading = createFrame(padding, headingWidth);
  const staff = createFrame(heading.left + heading.width + gap, staffWidth);
  const circle = createFrame(staff.left + staff.width + gap, contentHeight);
  const history = createFrame(circle.left + circle.width + gap, historyWidth);
  return { heading, staff, circle, history, historyArrangement: hasCards ? 'cards' : 'list' };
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
    history: { left: padding, top: historyTop, width: contentWidth, height: historyHeight },
    historyArrangement: 'line',
  };
}
