import { getElement } from '../base/get-element';

export interface Timed {
  timeMs: number;
}

/** Returns the index of the last of the time-ordered `items` at or before `timeMs`, or -1. */
export function findIndexAtTime(items: readonly Timed[], timeMs: number): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (getElement(items, middleIndex).timeMs <= timeMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex - 1;
}

/** Returns the one of the non-empty `changes` that applies at `timeMs`; the first applies before it. */
export function getChangeAtTime<Change extends Timed>(
  changes: readonly Change[],
  timeMs: number,
): Change {
  return getElement(changes, Math.max(findIndexAtTime(changes, timeMs), 0));
}
