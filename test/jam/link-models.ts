import type { RandomSource } from '../../src/base/random';
import type { Clock } from '../../src/timing/clock';
import { createLossyLink, type LinkModel } from '../fakes/memory-network';

const LINK_OPTIONS = { duplicateRatio: 0.05, minDelayMs: 2, maxDelayMs: 40 };
const BURST_DURATION_MS = 100;

/** Loses 20% of datagrams and duplicates 5%. Delays of 2 to 40 ms reorder the rest. */
export function createIndependentLossLink(random: RandomSource): LinkModel {
  return createLossyLink(random, { lossRatio: 0.2, ...LINK_OPTIONS });
}

/** As `createIndependentLossLink`, but each link loses everything in 20% of 100 ms periods. */
export function createBurstLossLink(random: RandomSource, clock: Clock): LinkModel {
  const losslessLink = createLossyLink(random, { lossRatio: 0, ...LINK_OPTIONS });
  const periods = new Map<string, { index: number; isLost: boolean }>();
  return (transmission) => {
    const linkName = `${transmission.source.address} ${transmission.destination.address}`;
    const index = Math.floor(clock.getTimeMs() / BURST_DURATION_MS);
    if (periods.get(linkName)?.index !== index) {
      periods.set(linkName, { index, isLost: random() < 0.2 });
    }
    return periods.get(linkName)?.isLost ? [] : losslessLink(transmission);
  };
}
