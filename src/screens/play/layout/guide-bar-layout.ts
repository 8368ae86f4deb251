import { MIN_TOUCH_TARGET, spacing } from '../../../ui/tokens';
import { createRectAllocator, type Rect } from './rect';

interface GuideBarLayout {
  closeRect: Rect;
  loopRect: Rect;
  hasLoopLabel: boolean;
  stepsRect: Rect;
  /** How many steps are shown at once: a whole number of phrases. */
  chipCapacity: number;
  chipWidth: number;
  hasRoomForName: boolean;
}

export const CHIP_GAP = 4;
const MIN_CHIP_WIDTH = 32;
const MAX_CHIP_WIDTH = 52;
const STEPS_PER_PHRASE = 4;
const MIN_PHRASE_WIDTH = STEPS_PER_PHRASE * (MIN_CHIP_WIDTH + CHIP_GAP);
const LABELLED_LOOP_BUTTON_WIDTH = 134;
/** A narrower bar needs the width of the loop button's label to show one phrase. */
const MIN_LABELLED_BAR_WIDTH = 344;
const NAME_WIDTH = 150;

export function layOutGuideBar(rect: Rect, stepCount: number): GuideBarLayout {
  const bar = createRectAllocator(rect, spacing.small);
  const hasLoopLabel = rect.width >= MIN_LABELLED_BAR_WIDTH;
  const closeRect = bar.takeRight(MIN_TOUCH_TARGET);
  const loopRect = bar.takeRight(hasLoopLabel ? LABELLED_LOOP_BUTTON_WIDTH : MIN_TOUCH_TARGET);
  const stepsRect = bar.getRemainder();

  // Each chip is counted with one gap, and the last chip has none.
  const chipsWidth = stepsRect.width - 2 * spacing.small + CHIP_GAP;
  const phraseCount = Math.max(Math.floor(chipsWidth / MIN_PHRASE_WIDTH), 1);
  const chipCapacity = Math.min(phraseCount * STEPS_PER_PHRASE, stepCount);
  const chipWidth = Math.min(chipsWidth / chipCapacity - CHIP_GAP, MAX_CHIP_WIDTH);
  const hasRoomForName = chipsWidth - chipCapacity * (chipWidth + CHIP_GAP) >= NAME_WIDTH;

  return { closeRect, loopRect, hasLoopLabel, stepsRect, chipCapacity, chipWidth, hasRoomForName };
}
