import { splitGraphemes } from 'unicode-segmenter/grapheme';

const textEncoder = new TextEncoder();

export function countUtf8Bytes(text: string): number {
  return textEncoder.encode(text).length;
}

/** Returns the leading graphemes of `text` whose lengths add up to at most `maxLength`. */
export function truncateText(
  text: string,
  maxLength: number,
  measureLength: (grapheme: string) => number,
): string {
  let prefix = '';
  let length = 0;
  for (const grapheme of splitGraphemes(text)) {
    length += measureLength(grapheme);
    if (length > maxLength) break;
    prefix += grapheme;
  }
  return prefix;
}
