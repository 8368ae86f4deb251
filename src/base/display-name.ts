import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Bounds the work of counting, and the stored size of a name made of combining marks. */
const MAX_CODE_UNITS_PER_GRAPHEME = 32;

export type DisplayNameResult =
  | { isValid: true; name: string }
  /** `message` is shown to the user beside the field. */
  | { isValid: false; message: string };

/** Trims `input` and accepts 1..`maxGraphemeCount` graphemes of any script. */
export function parseDisplayName(input: string, maxGraphemeCount: number): DisplayNameResult {
  const name = input.trim();
  if (name === '') {
    return { isValid: false, message: 'Type a name. It can’t be empty or only spaces.' };
  }
  const isTooLong =
    name.length > maxGraphemeCount * MAX_CODE_UNITS_PER_GRAPHEME ||
    countGraphemes(name) > maxGraphemeCount;
  if (isTooLong) {
    return { isValid: false, message: `Use ${maxGraphemeCount} characters or fewer.` };
  }
  if (/\p{Cc}/u.test(name)) {
    return { isValid: false, message: 'A name can’t have tabs, line breaks or hidden codes.' };
  }
  return { isValid: true, name };
}
