import { formatDuration } from '../../base/format-duration';

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Rounds to whole seconds, and never to 0: a recording has at least one note. */
export function formatLength(durationMs: number): string {
  return formatDuration(Math.max(Math.round(durationMs / 1000), 1));
}

export function formatNoteCount(noteCount: number): string {
  return `${noteCount.toLocaleString('en-US')} ${noteCount === 1 ? 'note' : 'notes'}`;
}

/** "Today, 14:02", "Yesterday", "8 Jan" or "8 Jan 2026", in local time and alike in every region. */
export function formatRecordingDate(epochMs: number, nowEpochMs: number): string {
  const date = new Date(epochMs);
  const today = new Date(nowEpochMs);
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (date.toDateString() === today.toDateString()) {
    return `Today, ${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
  }
  if (date.toDateString() === yesterday.toDateString()) return 'Yesterday';
  const dayAndMonth = `${date.getDate()} ${MONTH_NAMES[date.getMonth()]}`;
  return date.getFullYear() === today.getFullYear()
    ? dayAndMonth
    : `${dayAndMonth} ${date.getFullYear()}`;
}
