import { parseDisplayName, type DisplayNameResult } from '../../base/display-name';
import { truncateText } from '../../base/truncate-text';
import { MAX_NAME_CODE_UNITS } from './protocol-constants';

const MAX_NAME_GRAPHEME_COUNT = 30;

/** Validates a session name or a device name that the user typed. */
export function parseJamName(input: string): DisplayNameResult {
  return parseDisplayName(input, MAX_NAME_GRAPHEME_COUNT);
}

/** Removes control characters and lone surrogates, and keeps the graphemes that fit a packet. */
export function sanitizeName(name: string): string {
  const printableName = name.replace(/[\p{Cc}\p{Cs}]/gu, '').trim();
  return truncateText(printableName, MAX_NAME_CODE_UNITS, (grapheme) => grapheme.length);
}
