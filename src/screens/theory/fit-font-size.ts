/** Character widths of Figtree Bold in ems, rounded up so that a whole label fits. */
const CHARACTER_WIDTHS: readonly [RegExp, number][] = [
  [/[ iIjlt,.:]/, 0.32],
  [/[mwMW]/, 0.88],
  [/[A-Z]/, 0.76],
  [/[♭/fr()]/, 0.45],
];
const DEFAULT_CHARACTER_WIDTH = 0.6;
/** Android throws for a font size that is not positive. */
const MIN_FONT_SIZE = 1;

/**
 * Returns the largest font size up to `maxFontSize` at which `text` fits `width` on one line.
 * `adjustsFontSizeToFit` does nothing on the desktop, and measuring would cost a second render.
 */
export function fitFontSize(text: string, width: number, maxFontSize: number): number {
  const widthInEms = [...text].reduce((sum, character) => sum + getCharacterWidth(character), 0);
  return Math.max(Math.min(maxFontSize, width / widthInEms), MIN_FONT_SIZE);
}

function getCharacterWidth(character: string): number {
  return (
    CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH
  );
}
