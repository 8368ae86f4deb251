/** Apple's protocol counts time at 10 kHz. */
export const TICKS_PER_MS = 10;

/** Clock synchronisation and RTP packets of one session must share `originMs`. */
export function getTimestamp(timeMs: number, originMs: number): number {
  return Math.max(Math.round((timeMs - originMs) * TICKS_PER_MS), 0);
}
