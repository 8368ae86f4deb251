import { getDiatonicQuality, type ChordQualityId } from './chord-qualities';
import type { Degree, ScaleId } from './scales';

/** One bar. */
export interface ProgressionStep {
  degree: Degree;
  quality: ChordQualityId;
}

export interface Progression {
  /** Stable, and unique within a scale. */
  id: string;
  name: string;
  steps: readonly ProgressionStep[];
}

/** A bare degree takes the scale's diatonic triad. */
type StepDefinition = Degree | readonly [Degree, ChordQualityId];

interface ProgressionDefinition {
  id: string;
  name: string;
  steps: readonly StepDefinition[];
}

const TWELVE_BAR_DEGREES: readonly Degree[] = [1, 1, 1, 1, 4, 4, 1, 1, 5, 4, 1, 5];
const QUICK_CHANGE_DEGREES: readonly Degree[] = [1, 4, 1, 1, 4, 4, 1, 1, 5, 4, 1, 5];
const EIGHT_BAR_DEGREES: readonly Degree[] = [1, 5, 4, 4, 1, 5, 1, 5];

function applyQuality(degrees: readonly Degree[], quality: ChordQualityId): StepDefinition[] {
  return degrees.map((degree) => [degree, quality]);
}

// Outside Blues every chord stays in the key, so no strip note clashes with it.
const MAJOR_PROGRESSIONS: readonly ProgressionDefinition[] = [
  { id: 'pop', name: 'Pop anthem', steps: [1, 5, 6, 4] },
  { id: 'three-chords', name: 'Three-chord song', steps: [1, 4, 5, 1] },
  { id: 'doo-wop', name: 'Fifties doo-wop', steps: [1, 6, 4, 5] },
  { id: 'ballad', name: 'Sad ballad', steps: [6, 4, 1, 5] },
  {
    id: 'two-five-one',
    name: 'Jazz two-five-one',
    steps: [
      [2, 'minor7'],
      [5, 'dominant7'],
      [1, 'major7'],
      [1, 'major7'],
    ],
  },
  {
    id: 'royal-road',
    name: 'Royal road',
    steps: [[4, 'major7'], [5, 'dominant7'], [3, 'minor7'], 6],
  },
  { id: 'canon', name: 'Pachelbel’s Canon', steps: [1, 5, 6, 3, 4, 1, 4, 5] },
  { id: 'twelve-bar', name: 'Twelve-bar blues', steps: TWELVE_BAR_DEGREES },
];

const MINOR_PROGRESSIONS: readonly ProgressionDefinition[] = [
  { id: 'pop', name: 'Epic pop', steps: [1, 6, 3, 7] },
  { id: 'three-chords', name: 'Three-chord song', steps: [1, 4, 5, 1] },
  { id: 'rock', name: 'Rock ballad', steps: [1, 7, 6, 7] },
  { id: 'descent', name: 'Walking down', steps: [1, 7, 6, 5] },
  { id: 'ascent', name: 'Hero’s climb', steps: [6, 7, 1, 1] },
  { id: 'dance', name: 'Dance floor', steps: [1, 3, 7, 6] },
  { id: 'circle', name: 'Circle of fifths', steps: [1, 4, 7, 3, 6, 2, 5, 1] },
  { id: 'twelve-bar', name: 'Minor twelve-bar blues', steps: TWELVE_BAR_DEGREES },
];

const DORIAN_PROGRESSIONS: readonly ProgressionDefinition[] = [
  {
    id: 'vamp',
    name: 'Latin rock groove',
    steps: [
      [1, 'minor7'],
      [4, 'dominant7'],
    ],
  },
  { id: 'pop', name: 'Moody pop', steps: [1, 3, 7, 4] },
  { id: 'shanty', name: 'Sea shanty', steps: [1, 1, 7, 7, 1, 1, 7, 1] },
  { id: 'folk', name: 'Old folk song', steps: [1, 3, 4, 1] },
  { id: 'rock', name: 'Road song', steps: [1, 7, 4, 4] },
  {
    id: 'soul',
    name: 'Soul steps',
    steps: [
      [1, 'minor7'],
      [2, 'minor7'],
      [3, 'major7'],
      [2, 'minor7'],
    ],
  },
  { id: 'three-chords', name: 'Three-chord song', steps: [1, 4, 5, 1] },
  { id: 'twelve-bar', name: 'Dorian twelve-bar blues', steps: TWELVE_BAR_DEGREES },
];

const MIXOLYDIAN_PROGRESSIONS: readonly ProgressionDefinition[] = [
  { id: 'rock', name: 'Classic rock', steps: [1, 7, 4, 1] },
  { id: 'vamp', name: 'Two-chord jam', steps: [1, 7] },
  { id: 'pop', name: 'Dreamy pop', steps: [1, 5, 7, 4] },
  { id: 'garage', name: 'Garage band', steps: [1, 4, 5, 4] },
  { id: 'anthem', name: 'Stadium anthem', steps: [1, 4, 7, 4] },
  { id: 'reel', name: 'Celtic reel', steps: [1, 1, 7, 7, 1, 1, 7, 1] },
  {
    id: 'funk',
    name: 'Funk groove',
    steps: [
      [5, 'minor7'],
      [1, 'dominant7'],
    ],
  },
  { id: 'twelve-bar', name: 'Mixolydian twelve-bar blues', steps: TWELVE_BAR_DEGREES },
];

const BLUES_PROGRESSIONS: readonly ProgressionDefinition[] = [
  {
    id: 'twelve-bar',
    name: 'Twelve-bar blues',
    steps: applyQuality(TWELVE_BAR_DEGREES, 'dominant7'),
  },
  {
    id: 'quick-change',
    name: 'Quick-change blues',
    steps: applyQuality(QUICK_CHANGE_DEGREES, 'dominant7'),
  },
  { id: 'eight-bar', name: 'Eight-bar blues', steps: applyQuality(EIGHT_BAR_DEGREES, 'dominant7') },
  { id: 'minor-blues', name: 'Minor blues', steps: applyQuality(TWELVE_BAR_DEGREES, 'minor7') },
  {
    id: 'slow-blues',
    name: 'Late-night blues',
    steps: [
      ...applyQuality([1, 1, 1, 1, 4, 4, 1, 1], 'minor7'),
      [6, 'major7'],
      [5, 'dominant7'],
      [1, 'minor7'],
      [1, 'minor7'],
    ],
  },
  { id: 'vamp', name: 'Two-chord groove', steps: applyQuality([1, 4], 'dominant7') },
  { id: 'boogie', name: 'Boogie rock', steps: applyQuality([1, 1, 3, 4], 'major') },
  { id: 'descent', name: 'Walking down', steps: [1, 7, 6, [5, 'dominant7']] },
];

const PROGRESSIONS: Record<ScaleId, readonly ProgressionDefinition[]> = {
  major: MAJOR_PROGRESSIONS,
  naturalMinor: MINOR_PROGRESSIONS,
  dorian: DORIAN_PROGRESSIONS,
  mixolydian: MIXOLYDIAN_PROGRESSIONS,
  pentatonicMajor: MAJOR_PROGRESSIONS,
  pentatonicMinor: MINOR_PROGRESSIONS,
  blues: BLUES_PROGRESSIONS,
};

export function getProgressions(scale: ScaleId): Progression[] {
  return PROGRESSIONS[scale].map(({ id, name, steps }) => ({
    id,
    name,
    steps: steps.map((step) =>
      typeof step === 'number'
        ? { degree: step, quality: getDiatonicQuality(scale, step) }
        : { degree: step[0], quality: step[1] },
    ),
  }));
}
