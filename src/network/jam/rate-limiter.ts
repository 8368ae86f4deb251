import type { Clock } from '../../timing/clock';

/** Bounds memory when datagrams come from ever-changing source addresses. */
const MAX_KEY_COUNT = 1024;

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

export interface RateLimiter {
  /** Counts one use by `key`, and returns whether it is within the limit of the current window. */
  tryAcquire: (key?: string) => boolean;
}

export function createRateLimiter(clock: Clock, { maxCount, windowMs }: RateLimit): RateLimiter {
  const useCounts = new Map<string, number>();
  let windowEndMs = -Infinity;

  return {
    tryAcquire(key = '') {
      const timeMs = clock.getTimeMs();
      if (timeMs >= windowEndMs || useCounts.size >= MAX_KEY_COUNT) {
        useCounts.clear();
        windowEndMs = timeMs + windowMs;
      }
      const useCount = (useCounts.get(key) ?? 0) + 1;
      useCounts.set(key, useCount);
      return useCount <= maxCount;
    },
  };
}
