import type { CancelTimer, Clock } from '../../timing/clock';

const REPEAT_DELAYS_MS = [16, 33, 66];

/** Sends the current state again shortly after a change, in case its packet was lost. */
export interface Repeater {
  /** Replaces the repeats of any earlier change. */
  scheduleRepeats: () => void;
  cancelRepeats: () => void;
}

export function createRepeater(clock: Clock, sendState: () => void): Repeater {
  let cancelTimers: CancelTimer[] = [];

  function cancelRepeats(): void {
    cancelTimers.forEach((cancelTimer) => cancelTimer());
  }

  return {
    scheduleRepeats() {
      cancelRepeats();
      cancelTimers = REPEAT_DELAYS_MS.map((delayMs) => clock.startTimeout(sendState, delayMs));
    },
    cancelRepeats,
  };
}
