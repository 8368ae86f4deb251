import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { parseDisplayName, type DisplayNameResult } from '../../base/display-name';
import { MAX_NAME_CODE_UNITS } from './protocol-constants';

const MAX_NAME_GRAPHEME_COUNT = 30;

/** Validates a session name or a device name that the user typed. */
export function parseJamName(input: string): DisplayNameResult {
  return parseDisplayName(input, MAX_NAME_GRAPHEME_COUNT);
}

/** Removes control characters and lone surrogates, and keeps the graphemes that fit a packet. */
export function sanitizeName(name: string): string {
  let sanitizedName = '';
  for (const grapheme of splitGraphemes(name.replace(/[\p{Cc}\p{Cs}]/gu, '').trim())) {
    if (sanitizedName.length + grapheme.length > MAX_NAME_CODE_UNITS) break;
    sanitizedName += grapheme;
  }
  return sanitizedName;
}
