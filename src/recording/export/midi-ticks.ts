import type { MidiEvent } from 'midi-file';
import { convertTimeToBeat, type TempoChange } from '../tempo-map';

export const TICKS_PER_BEAT = 480;

/** A MIDI event at an absolute tick. The file writer sets its `deltaTime`. */
export interface TickedEvent {
  tick: number;
  event: MidiEvent;
}

/** Rounds the absolute position, so that rounding errors never accumulate. */
export function convertTimeToTick(tempoMap: readonly TempoChange[], timeMs: number): number {
  return Math.round(convertTimeToBeat(tempoMap, timeMs) * TICKS_PER_BEAT);
}

/** Merges two streams that are in tick order. At one tick, `first` precedes `second`. */
export function* mergeByTick(
  first: Iterable<TickedEvent>,
  second: Iterable<TickedEvent>,
): Generator<TickedEvent> {
  const firstIterator = first[Symbol.iterator]();
  let next = firstIterator.next();
  for (const tickedEvent of second) {
    while (!next.done && next.value.tick <= tickedEvent.tick) {
      yield next.value;
      next = firstIterator.next();
    }
    yield tickedEvent;
  }
  while (!next.done) {
    yield next.value;
    next = firstIterator.next();
  }
}
