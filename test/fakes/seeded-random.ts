import type { RandomSource } from '../../src/base/random';

/** A 32-bit linear congruential generator: the same `seed` gives the same sequence. */
export function createSeededRandom(seed: number): RandomSource {
  let state = Math.imul(seed, 0x9e3779b1) >>> 0;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}
