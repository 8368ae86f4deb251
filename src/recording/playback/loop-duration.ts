import { BEATS_PER_BAR } from '../../timing/beat-grid';
import type { Sequence } from '../sequence';
import { convertBeatToTime, convertTimeToBeat } from '../tempo-map';

/** A last note released less than a beat after a bar line does not add a bar. */
const LATE_RELEASE_TOLERANCE_BEATS = 1;
/** Times are whole milliseconds, so a note on a bar line can read as slightly before it. */
const ROUNDING_TOLERANCE_MS = 1;

/** Returns the length of the fewest whole bars in which every note starts. */
export function getLoopDurationMs({ notes, tempoMap, durationMs }: Sequence): number {
  const lastStartMs = (notes.at(-1)?.timeMs ?? 0) + ROUNDING_TOLERANCE_MS;
  const lastBeat = Math.max(
    convertTimeToBeat(tempoMap, lastStartMs),
    convertTimeToBeat(tempoMap, durationMs) - LATE_RELEASE_TOLERANCE_BEATS,
  );
  const barCount = Math.floor(lastBeat / BEATS_PER_BAR) + 1;
  return convertBeatToTime(tempoMap, barCount * BEATS_PER_BAR);
}
