import { findIndexAtTime } from '../find-index-at-time';
import type { Sequence } from '../sequence';

/** Bounds the samples in memory for a recording that visits many sounds. */
const RETAINED_CHANGE_COUNT = 4;

/** Returns the program at `positionMs`, the next few, and the first, to which a loop returns. */
export function getUpcomingPrograms({ programs }: Sequence, positionMs: number): number[] {
  const index = Math.max(findIndexAtTime(programs, positionMs), 0);
  const changes = [
    ...programs.slice(index, index + RETAINED_CHANGE_COUNT),
    ...programs.slice(0, 1),
  ];
  return [...new Set(changes.map((change) => change.value))];
}
