import { Interval } from 'tonal';
import { getElement } from '../base/get-element';
import { getParentTonality, getScaleTones, type Degree, type ScaleId } from './scales';

export const CHORD_QUALITY_IDS = [
  'major',
  'minor',
  'dominant7',
  'major7',
  'minor7',
  'sus4',
  'diminished',
] as const;
export type ChordQualityId = (typeof CHORD_QUALITY_IDS)[number];

export interface ChordQuality {
  /** Shown in the quality selector. */
  label: string;
  /** Follows the root in a sentence: "C major seventh". */
  description: string;
  /** Intervals above the root in tonal's notation. */
  intervals: readonly string[];
  symbolSuffix: string;
  numeralSuffix: string;
  isNumeralLowerCase: boolean;
}

export const CHORD_QUALITIES: Record<ChordQualityId, ChordQuality> = {
  major: {
    label: 'Major',
    description: 'major',
    intervals: ['1P', '3M', '5P'],
    symbolSuffix: '',
    numeralSuffix: '',
    isNumeralLowerCase: false,
  },
  minor: {
    label: 'Minor',
    description: 'minor',
    intervals: ['1P', '3m', '5P'],
    symbolSuffix: 'm',
    numeralSuffix: '',
    isNumeralLowerCase: true,
  },
  dominant7: {
    label: '7th',
    description: 'seventh',
    intervals: ['1P', '3M', '5P', '7m'],
    symbolSuffix: '7',
    numeralSuffix: '7',
    isNumeralLowerCase: false,
  },
  major7: {
    label: 'Maj7',
    description: 'major seventh',
    intervals: ['1P', '3M', '5P', '7M'],
    symbolSuffix: 'maj7',
    numeralSuffix: 'maj7',
    isNumeralLowerCase: false,
  },
  minor7: {
    label: 'm7',
    description: 'minor seventh',
    intervals: ['1P', '3m', '5P', '7m'],
    symbolSuffix: 'm7',
    numeralSuffix: '7',
    isNumeralLowerCase: true,
  },
  sus4: {
    label: 'sus4',
    description: 'suspended',
    intervals: ['1P', '4P', '5P'],
    symbolSuffix: 'sus4',
    numeralSuffix: 'sus4',
    isNumeralLowerCase: false,
  },
  diminished: {
    label: 'dim',
    description: 'diminished',
    intervals: ['1P', '3m', '5d'],
    symbolSuffix: 'dim',
    numeralSuffix: '°',
    isNumeralLowerCase: true,
  },
};

const TRIAD_QUALITY_IDS: readonly ChordQualityId[] = ['major', 'minor', 'diminished'];

/** Returns whether every note of the chord is in the parent scale. The key makes no difference. */
export function isQualityInKey(scale: ScaleId, degree: Degree, quality: ChordQualityId): boolean {
  const steps = getScaleTones(getParentTonality({ key: 0, scale })).map((tone) => tone.semitones);
  const rootStep = getElement(steps, degree - 1);
  return CHORD_QUALITIES[quality].intervals.every((interval) =>
    steps.includes((rootStep + Interval.semitones(interval)) % 12),
  );
}

export function getDiatonicQuality(scale: ScaleId, degree: Degree): ChordQualityId {
  const inKeyTriads = TRIAD_QUALITY_IDS.filter((quality) => isQualityInKey(scale, degree, quality));
  return getElement(inKeyTriads, 0);
}
