import type { Clock } from '../../timing/clock';
import type { MessageHeader } from './jam-message';

/** Returns a function that builds each next header of the sender `peerId`. */
export function createHeaderFactory(
  peerId: string,
  clock: Clock,
): (channel: number) => MessageHeader {
  let sequence = 0;
  return (channel) => {
    sequence = (sequence + 1) >>> 0;
    const ts = Math.round(clock.getTimeMs());
    return { v: 1, from: peerId, ch: channel, n: 0, vel: 0, ts, seq: sequence };
  };
}

/** Compares modulo 2³², so the order survives a wrap. A packet without `seq` is never stale. */
export function isSequenceStale(
  sequence: number | undefined,
  lastSequence: number | undefined,
): boolean {
  if (sequence === undefined || lastSequence === undefined) return false;
  return ((sequence - lastSequence) | 0) <= 0;
}
