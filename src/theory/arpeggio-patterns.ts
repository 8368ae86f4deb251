import type { RandomSource } from '../base/random';

export const ARPEGGIO_PATTERNS = ['up', 'down', 'upDown', 'random'] as const;
export type ArpeggioPattern = (typeof ARPEGGIO_PATTERNS)[number];

export const ARPEGGIO_RATES = ['1/4', '1/8', '1/16', '1/8T'] as const;
export type ArpeggioRate = (typeof ARPEGGIO_RATES)[number];

export const STEPS_PER_BEAT: Record<ArpeggioRate, number> = {
  '1/4': 1,
  '1/8': 2,
  '1/16': 4,
  '1/8T': 3,
};

export interface PatternPosition {
  stepIndex: number;
  /** At least 2. */
  toneCount: number;
  previousToneIndex: number | null;
}

/** Returns the index, counted from the bass, of the chord tone that the step plays. */
export function getPatternToneIndex(
  pattern: ArpeggioPattern,
  { stepIndex, toneCount, previousToneIndex }: PatternPosition,
  random: RandomSource,
): number {
  switch (pattern) {
    case 'up':
      return stepIndex % toneCount;
    case 'down':
      return toneCount - 1 - (stepIndex % toneCount);
    case 'upDown': {
      const cycleLength = 2 * (toneCount - 1);
      const cycleIndex = stepIndex % cycleLength;
      return cycleIndex < toneCount ? cycleIndex : cycleLength - cycleIndex;
    }
    case 'random':
      if (previousToneIndex === null) return Math.floor(random() * toneCount);
      return (previousToneIndex + 1 + Math.floor(random() * (toneCount - 1))) % toneCount;
  }
}
