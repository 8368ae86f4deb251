import { clampNumber } from '../../base/clamp-number';
import { getElement } from '../../base/get-element';
import { MIN_TOUCH_TARGET, spacing } from '../../ui/tokens';
import type { PlayLayout } from '../play/layout/play-layout';
import {
  createRectAllocator,
  expandRect,
  getBottom,
  getCenter,
  type Point,
  type Rect,
} from '../play/layout/rect';
import type { TourPhase } from './use-tour-phase';

export interface TourCardLayout {
  card: Rect;
  text: Rect;
  secondaryButton: Rect;
  primaryButton: Rect;
}

/** A hint travels from `start` to `end`; where they are equal it pulses in place. */
export interface HintPath {
  start: Point;
  end: Point;
}

const MAX_CARD_WIDTH = 660;
/** A card at least this wide has its buttons beside its text, and a narrower one beneath it. */
const MIN_WIDE_CARD_WIDTH = 500;
const CARD_PADDING = 16;
const BUTTON_WIDTH = 80;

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

export function getHintPath(
  phase: TourPhase,
  { strip, pads, topBar }: PlayLayout,
): HintPath | null {
  const getStripPoint = (xRatio: number, yRatio: number): Point => ({
    x: strip.x + strip.width * xRatio,
    y: strip.y + strip.height * yRatio,
  });
  const pulseAt = (rect: Rect): HintPath => ({ start: getCenter(rect), end: getCenter(rect) });
  switch (phase) {
    case 'slide':
      return { start: getStripPoint(0.15, 0.45), end: getStripPoint(0.85, 0.45) };
    case 'modulation':
      return { start: getStripPoint(0.5, 0.8), end: getStripPoint(0.5, 0.12) };
    case 'chord':
    case 'arpeggioOn':
      return pulseAt(getElement(pads.pads, 0).pad);
    case 'arpeggio':
      return pulseAt(topBar.arpeggiator);
    case 'record':
      return pulseAt(topBar.record);
    case 'playback':
      return pulseAt(topBar.recordings);
    case 'recording':
      return null;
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
  const textHeight = Math.round((isWide ? 72 : 88) * fontScale);
  const height = isWide
    ? textHeight + 2 * spacing.medium
    : textHeight + MIN_TOUCH_TARGET + 2 * CARD_PADDING;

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

  return { card, text, secondaryButton, primaryButton };
}
