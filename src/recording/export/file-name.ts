import { countUtf8Bytes, truncateText } from '../../base/truncate-text';

/** File systems allow 255 bytes, and a download or a copy appends " (1)" and a suffix of its own. */
const MAX_STEM_BYTE_COUNT = 200;
/** Reserved on Windows, rejected in a file URI on Android, or able to reorder the extension. */
const UNSAFE_CHARACTERS = /[<>:"/\\|?*%#^[\]\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com[\d¹²³]|lpt[\d¹²³]) *(\.|$)/i;

/** Returns a `.mid` file name for `recordingName` that every file system accepts. */
export function createMidiFileName(recordingName: string): string {
  const safeName = recordingName.replace(UNSAFE_CHARACTERS, '-');
  const stem = truncateText(safeName, MAX_STEM_BYTE_COUNT, countUtf8Bytes)
    // A leading dot hides a file, and Windows drops a trailing dot or space.
    .replace(/^[.\s]+|[.\s]+$/g, '');
  if (stem === '') return 'Recording.mid';
  return WINDOWS_DEVICE_NAME.test(stem) ? `_${stem}.mid` : `${stem}.mid`;
}
