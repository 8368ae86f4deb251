import type { Clock } from '../../src/timing/clock';

interface Timer {
  dueTimeMs: number;
  intervalMs: number | null;
  callback: () => void;
}

export interface FakeClock extends Clock {
  /** Advances virtual time and runs each timer when it is due. */
  advanceByMs: (durationMs: number) => void;
  /** Advances virtual time without running a timer, as when JavaScript is blocked. */
  blockForMs: (durationMs: number) => void;
  getTimerCount: () => number;
}

const EPOCH_AT_ORIGIN_MS = Date.UTC(2027, 0, 10, 12);

export function createFakeClock(initialTimeMs = 0): FakeClock {
  const timers = new Set<Timer>();
  let timeMs = initialTimeMs;

  function addTimer(callback: () => void, delayMs: number, intervalMs: number | null) {
    const timer = { dueTimeMs: timeMs + Math.max(delayMs, 0), intervalMs, callback };
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  function findNextTimer(endTimeMs: number) {
    let nextTimer: Timer | undefined;
    for (const timer of timers) {
      if (timer.dueTimeMs > endTimeMs) continue;
      if (!nextTimer || timer.dueTimeMs < nextTimer.dueTimeMs) nextTimer = timer;
    }
    return nextTimer;
  }

  return {
    getTimeMs: () => timeMs,
    getEpochMs: () => EPOCH_AT_ORIGIN_MS + Math.round(timeMs),
    startTimeout: (callback, delayMs) => addTimer(callback, delayMs, null),
    startInterval: (callback, intervalMs) => addTimer(callback, intervalMs, intervalMs),
    advanceByMs(durationMs) {
      const endTimeMs = timeMs + durationMs;
      for (let timer = findNextTimer(endTimeMs); timer; timer = findNextTimer(endTimeMs)) {
        timeMs = Math.max(timeMs, timer.dueTimeMs);
        if (timer.intervalMs === null) timers.delete(timer);
        else timer.dueTimeMs = timeMs + timer.intervalMs;
        timer.callback();
      }
      timeMs = endTimeMs;
    },
    blockForMs(durationMs) {
      timeMs += durationMs;
    },
    getTimerCount: () => timers.size,
  };
}
