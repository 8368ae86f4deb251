import { clampNumber } from '../../base/clamp-number';
import { getElement } from '../../base/get-element';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../../settings/settings-schema';

/** Longer than one beat at the minimum tempo. */
const TAP_TIMEOUT_MS = 2000;
const MAX_TAP_COUNT = 6;

export interface TapTempo {
  /** Returns the mean tempo of the latest taps in BPM, or `null` for the first tap of a series. */
  addTap: (timeMs: number) => number | null;
}

export function createTapTempo(): TapTempo {
  let tapTimesMs: number[] = [];
  return {
    addTap(timeMs) {
      const isNewSeries = timeMs - (tapTimesMs.at(-1) ?? -Infinity) > TAP_TIMEOUT_MS;
      tapTimesMs = isNewSeries ? [timeMs] : [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT);
      if (isNewSeries) return null;

      const meanIntervalMs = (timeMs - getElement(tapTimesMs, 0)) / (tapTimesMs.length - 1);
      return clampNumber(Math.round(60_000 / meanIntervalMs), MIN_TEMPO_BPM, MAX_TEMPO_BPM);
    },
  };
}
