const CENTS_PER_OCTAVE = 1200;
const A4_NOTE = 69;
const A4_FREQUENCY_HZ = 440;

export function convertCentsToRatio(cents: number): number {
  return 2 ** (cents / CENTS_PER_OCTAVE);
}

export function convertRatioToCents(ratio: number): number {
  return CENTS_PER_OCTAVE * Math.log2(ratio);
}

/** `absoluteCents` is 100 × a MIDI note. */
export function convertCentsToHz(absoluteCents: number): number {
  return A4_FREQUENCY_HZ * convertCentsToRatio(absoluteCents - A4_NOTE * 100);
}

export function convertDbToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}
