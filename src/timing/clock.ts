export type CancelTimer = () => void;

export interface Clock {
  /** Monotonic time from an arbitrary origin. */
  getTimeMs: () => number;
  /** Wall-clock time since 1970, for dates shown to the user. */
  getEpochMs: () => number;
  startTimeout: (callback: () => void, delayMs: number) => CancelTimer;
  startInterval: (callback: () => void, intervalMs: number) => CancelTimer;
}

/** Uses only globals that Hermes, browsers and Node all provide. */
export function createSystemClock(): Clock {
  return {
    getTimeMs: () => performance.now(),
    getEpochMs: () => Date.now(),
    startTimeout(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
    startInterval(callback, intervalMs) {
      const timer = setInterval(callback, intervalMs);
      return () => clearInterval(timer);
    },
  };
}
