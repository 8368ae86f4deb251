/** Upper estimates for Figtree Bold, in ems. */
const CHARACTER_WIDTHS: readonly [RegExp, number][] = [
  [/[ iIjlt,.:()]/, 0.32],
  [/[mwMW]/, 0.88],
  [/[A-Z]/, 0.72],
  [/[♭♯/fr]/, 0.45],
];
const DEFAULT_CHARACTER_WIDTH = 0.58;

/**
 * Returns the largest font size up to `maxFontSize` at which `text` fits `width` on one line.
 * `adjustsFontSizeToFit` does nothing on the desktop, and measuring would cost a second render.
 */
export function fitFontSize(text: string, width: number, maxFontSize: number): number {
  const widthInEms = [...text].reduce((sum, character) => sum + getCharacterWidth(character), 0);
  return Math.min(maxFontSize, width / widthInEms);
}

function getCharacterWidth(character: string): number {
  return (
    CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH
  );
}
