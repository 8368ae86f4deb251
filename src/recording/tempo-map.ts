import { getElement } from '../base/get-element';
import { changeTempo, getBeatAtTime, getTimeAtBeat, type BeatTimeline } from '../timing/beat-grid';
import { getChangeAtTime } from './find-index-at-time';

/** The beat timeline that applies from `timeMs`, with `originMs` measured from time zero. */
export interface TempoChange extends BeatTimeline {
  timeMs: number;
}

export function appendTempoChange(tempoMap: TempoChange[], timeMs: number, tempoBpm: number): void {
  const previousTimeline = tempoMap.at(-1) ?? { originMs: 0, tempoBpm };
  tempoMap.push({ timeMs, ...changeTempo(previousTimeline, tempoBpm, timeMs) });
}

export function convertTimeToBeat(tempoMap: readonly TempoChange[], timeMs: number): number {
  return getBeatAtTime(getChangeAtTime(tempoMap, timeMs), timeMs);
}

export function convertBeatToTime(tempoMap: readonly TempoChange[], beat: number): number {
  const change = tempoMap.findLast((entry) => getBeatAtTime(entry, entry.timeMs) <= beat);
  return getTimeAtBeat(change ?? getElement(tempoMap, 0), beat);
}
