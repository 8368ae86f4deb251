import type { RandomSource } from '../../base/random';
import type { Clock } from '../../timing/clock';
import type { PortPair } from './port-pair';
import type { PerformanceSource } from './performance-source';

/** What a session needs from the sender that owns it. */
export interface SessionContext {
  clock: Clock;
  random: RandomSource;
  sendDatagram: PortPair['sendDatagram'];
  performanceSource: PerformanceSource;
  getLocalName: () => string;
}

export function createRandomUint32(random: RandomSource): number {
  return Math.floor(random() * 2 ** 32);
}
