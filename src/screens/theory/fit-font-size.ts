import { MIN_FONT_SIZE } from '../../ui/tokens';

/** Character widths of Figtree Bold, rounded up so that a whole label fits. */
const CHARACTER_WIDTHS_EM: readonly [RegExp, number][] = [
  [/[ iIjlt,.:]/, 0.32],
  [/[mwMW]/, 0.88],
  [/[A-Z]/, 0.76],
  [/[♭/fr()]/, 0.45],
];
const DEFAULT_CHARACTER_WIDTH_EM = 0.6;

/**
 * Returns the largest font size up to `maxFontSize` at which `text` fits `width` on one line.
 * `adjustsFontSizeToFit` does nothing on the desktop, and measuring would cost a second render.
 */
export function fitFontSize(text: string, width: number, maxFontSize: number): number {
  const widthEm = [...text].reduce((sum, character) => sum + getCharacterWidth(character), 0);
  return Math.max(Math.min(maxFontSize, width / widthEm), MIN_FONT_SIZE);
}

function getCharacterWidth(character: string): number {
  return (
    CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ??
    DEFAULT_CHARACTER_WIDTH_EM
  );
}
