import { clampNumber } from '../../base/clamp-number';
import { MIN_TOUCH_TARGET, spacing } from '../../ui/tokens';
import type { PlayLayout } from '../play/layout/play-layout';
import {
  createRectAllocator,
  expandRect,
  getBottom,
  getCenter,
  type Rect,
} from '../play/layout/rect';
import type { TourPhase } from './use-tour-phase';

export interface TourCardLayout {
  card: Rect;
  /** Whether the buttons are beside the text rather than beneath it. */
  isWide: boolean;
  text: Rect;
  secondaryButton: Rect;
  primaryButton: Rect;
}

const MAX_CARD_WIDTH = 660;
const MIN_WIDE_CARD_WIDTH = 500;
const CARD_PADDING = 16;
const BUTTON_WIDTH = 86;

/** Returns the areas that stay bright and playable. */
export function getLitRects(phase: TourPhase, { strip, pads, topBar }: PlayLayout): Rect[] {
  const padRects = pads.pads.map(({ pad }) => pad);
  switch (phase) {
    case 'slide':
    case 'modulation':
      return [strip];
    case 'chord':
      return padRects;
    case 'arpeggio':
    case 'arpeggioOn':
      return [topBar.arpeggiator, ...padRects];
    case 'record':
    case 'recording':
      return [topBar.record, strip];
    case 'playback':
      return [topBar.recordings];
  }
}

/** Puts the card over whichever of the pads and the strip the phase does not use. */
export function layOutTourCard(
  phase: TourPhase,
  { content, strip, pads }: PlayLayout,
  fontScale: number,
): TourCardLayout {
  const width = Math.min(content.width, MAX_CARD_WIDTH);
  const isWide = width >= MIN_WIDE_CARD_WIDTH;
  const textHeight = Math.round((isWide ? 78 : 80) * fontScale);
  const height = isWide
    ? textHeight + 2 * spacing.medium
    : textHeight + spacing.medium + MIN_TOUCH_TARGET + 2 * CARD_PADDING;

  const arePadsLit = phase === 'chord' || phase === 'arpeggio' || phase === 'arpeggioOn';
  const preferredY = arePadsLit
    ? strip.y + spacing.large
    : Math.min(getCenter(pads.bounds).y - height / 2, strip.y - spacing.medium - height);
  const card = {
    x: getCenter(content).x - width / 2,
    y: clampNumber(preferredY, content.y, getBottom(content) - height),
    width,
    height,
  };

  const inner = expandRect(card, -CARD_PADDING, isWide ? -spacing.medium : -CARD_PADDING);
  const buttonY = isWide
    ? getCenter(card).y - MIN_TOUCH_TARGET / 2
    : getBottom(inner) - MIN_TOUCH_TARGET;
  const buttons = createRectAllocator(
    { ...inner, y: buttonY, height: MIN_TOUCH_TARGET },
    spacing.small,
  );
  const primaryButton = buttons.takeRight(BUTTON_WIDTH);
  const secondaryButton = buttons.takeRight(BUTTON_WIDTH);
  const text = {
    ...inner,
    width: isWide ? buttons.getRemainder().width : inner.width,
    height: textHeight,
  };

  return { card, isWide, text, secondaryButton, primaryButton };
}
