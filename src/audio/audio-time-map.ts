import type { Clock } from '../timing/clock';
import { getFrameTime, type GraphContext } from './audio-graph';

/** Audio time advances a buffer at a time, so a smaller difference is measurement noise. */
const DRIFT_TOLERANCE_SECONDS = 0.075;
/** A start time this recent is the caller's "now", a moment ago. */
export const MAX_CALL_DELAY_MS = 10;

/** Maps monotonic time to audio time. */
export interface AudioTimeMap {
  /**
   * Returns the audio time of `startTimeMs`, which is the present if that has passed. Until
   * `pendingUntilMs` the offset stays fixed, so that a pattern is spaced in audio time alone.
   */
  mapStartTime: (noteId: number, startTimeMs: number, pendingUntilMs: number) => number;
  /** Lets a cancelled note stop fixing the offset. */
  removeNote: (noteId: number) => void;
  /** Measures the offset again at the next call, as is needed after audio time has stood still. */
  resetOffset: () => void;
}

export function createAudioTimeMap(
  context: Pick<GraphContext, 'currentTime' | 'sampleRate'>,
  clock: Clock,
): AudioTimeMap {
  const pendingUntilMsByNoteId = new Map<number, number>();
  /** Audio time minus monotonic time. */
  let offsetSeconds = 0;

  function isAnyNotePending(timeMs: number): boolean {
    for (const [noteId, pendingUntilMs] of pendingUntilMsByNoteId) {
      if (pendingUntilMs >= timeMs) return true;
      pendingUntilMsByNoteId.delete(noteId);
    }
    return false;
  }

  return {
    mapStartTime(noteId, startTimeMs, pendingUntilMs) {
      const { currentTime, sampleRate } = context;
      const timeMs = clock.getTimeMs();
      const driftSeconds = currentTime - timeMs / 1000 - offsetSeconds;
      if (!isAnyNotePending(timeMs) || Math.abs(driftSeconds) > DRIFT_TOLERANCE_SECONDS) {
        // A pattern that starts now is measured from its first note, so its first gap is exact.
        const isStartingNow = startTimeMs <= timeMs && timeMs - startTimeMs <= MAX_CALL_DELAY_MS;
        offsetSeconds = currentTime - (isStartingNow ? startTimeMs : timeMs) / 1000;
      }
      pendingUntilMsByNoteId.set(noteId, pendingUntilMs);

      const mappedTime = Math.max(startTimeMs / 1000 + offsetSeconds, currentTime);
      const startTime = startTimeMs <= timeMs ? currentTime : mappedTime;
      return getFrameTime(Math.round(startTime * sampleRate), sampleRate);
    },
    removeNote: (noteId) => void pendingUntilMsByNoteId.delete(noteId),
    resetOffset: () => pendingUntilMsByNoteId.clear(),
  };
}
