import type { Clock } from './clock';

interface ThrottleOptions {
  /** The token bucket's size: how many calls in a row run at once. */
  burstCount: number;
  /** The time in which one token returns. */
  intervalMs: number;
}

/**
 * Returns a function that runs `callback` at once while a token is left. Calls made without one are
 * merged into a single run when the next token returns.
 */
export function createThrottle(
  clock: Clock,
  { burstCount, intervalMs }: ThrottleOptions,
  callback: () => void,
): () => void {
  let tokenCount = burstCount;
  let refillTimeMs = clock.getTimeMs();
  let isRunPending = false;

  function runCallback(): void {
    isRunPending = false;
    callback();
  }

  return () => {
    if (isRunPending) return;
    const timeMs = clock.getTimeMs();
    tokenCount = Math.min(tokenCount + (timeMs - refillTimeMs) / intervalMs, burstCount) - 1;
    refillTimeMs = timeMs;
    isRunPending = true;
    if (tokenCount >= 0) runCallback();
    else clock.startTimeout(runCallback, -tokenCount * intervalMs);
  };
}
