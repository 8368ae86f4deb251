/** A break after a nearly full line of an 80-column file, unless a blank line or a bullet follows. */
const WRAPPED_LINE_PATTERN = /(?<=^.{50,82})\n[ \t]*(?=[\w"(])/gm;
const INDENTATION_PATTERN = /^[ \t]+/gm;

/** Removes fixed-width wrapping and indentation, which look ragged on a narrow screen. */
export function reflowText(text: string): string {
  return text.replace(WRAPPED_LINE_PATTERN, ' ').replace(INDENTATION_PATTERN, '');
}
