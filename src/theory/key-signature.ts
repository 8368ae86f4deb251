import { Note } from 'tonal';
import { getParentTonality, getScaleTones, type Tonality } from './scales';

/** Flats are added in the reverse order. */
const SHARP_ORDER = 'FCGDAEB';

/** Returns the number of sharps in the parent scale's key signature, or minus its flats. */
export function getSignatureSharpCount(tonality: Tonality): number {
  const tones = getScaleTones(getParentTonality(tonality));
  return tones.reduce((sum, tone) => sum + Note.get(tone.name).alt, 0);
}

/** Returns what a signature of `sharpCount` does to `letter`: 1 (sharp), 0 or -1 (flat). */
export function getSignatureAlteration(sharpCount: number, letter: string): number {
  const sharpIndex = SHARP_ORDER.indexOf(letter);
  if (sharpIndex < sharpCount) return 1;
  return sharpIndex >= SHARP_ORDER.length + sharpCount ? -1 : 0;
}

/** "no sharps or flats", "1 sharp" or "3 flats". */
export function describeKeySignature(tonality: Tonality): string {
  const sharpCount = getSignatureSharpCount(tonality);
  if (sharpCount === 0) return 'no sharps or flats';
  const count = Math.abs(sharpCount);
  return `${count} ${sharpCount > 0 ? 'sharp' : 'flat'}${count === 1 ? '' : 's'}`;
}
