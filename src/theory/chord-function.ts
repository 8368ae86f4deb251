import { getElement } from '../base/get-element';
import { getDiatonicQuality, isQualityInKey } from './chord-qualities';
import { buildChord, formatNumeral, type Chord, type ChordSpecification } from './chords';
import { DEGREES, getParentTonality, getScaleTones, type Degree, type ScaleId } from './scales';

interface ChordFunction {
  /** "Tonic". */
  functionName: string;
  /** Follows the name after a colon: "sounds like home". */
  functionText: string;
}

export interface ChordDescription extends ChordFunction {
  /** "root position" or "1st inversion", by the bass that sounds. */
  inversionText: string;
}

const INVERSION_TEXTS = ['root position', '1st inversion', '2nd inversion', '3rd inversion'];

const DEGREE_FUNCTIONS: Record<Degree, ChordFunction> = {
  1: { functionName: 'Tonic', functionText: 'sounds like home' },
  2: { functionName: 'Supertonic', functionText: 'leads you onward' },
  3: { functionName: 'Mediant', functionText: 'stays close to home' },
  4: { functionName: 'Subdominant', functionText: 'steps away from home' },
  5: { functionName: 'Dominant', functionText: 'wants to go home' },
  6: { functionName: 'Submediant', functionText: 'a second home' },
  7: { functionName: 'Subtonic', functionText: 'steps up to home' },
};
const LEADING_TONE: ChordFunction = {
  functionName: 'Leading tone',
  functionText: 'pulls hard to home',
};

/** `bassInversion` is 0..3. */
export function formatInversion(bassInversion: number): string {
  return getElement(INVERSION_TEXTS, bassInversion);
}

export function describeChord({ specification, bassInversion }: Chord): ChordDescription {
  const { scale, degree, quality } = specification;
  const chordFunction = isQualityInKey(scale, degree, quality)
    ? getDiatonicFunction(specification)
    : getChromaticFunction(specification);
  return { inversionText: formatInversion(bassInversion), ...chordFunction };
}

function getDiatonicFunction({ scale, degree, quality }: ChordSpecification): ChordFunction {
  const degreeFunction = getDegreeFunction(scale, degree);
  if (degreeFunction === LEADING_TONE) return LEADING_TONE;
  if (quality === 'sus4') return { ...degreeFunction, functionText: 'floats, waiting to land' };
  if (quality === 'diminished') return { ...degreeFunction, functionText: 'tense, wants to move' };
  if (degree === 1 && quality === 'dominant7') {
    return { ...degreeFunction, functionText: 'a bluesy home' };
  }
  if (degree === 5 && (quality === 'minor' || quality === 'minor7')) {
    return { functionName: 'Minor dominant', functionText: 'drifts gently home' };
  }
  return degreeFunction;
}

function getChromaticFunction(specification: ChordSpecification): ChordFunction {
  const { scale, degree, quality } = specification;
  const degreeFunction = getDegreeFunction(scale, degree);
  const hasDominantQuality = quality === 'major' || quality === 'dominant7';

  if (degree === 5 && hasDominantQuality) return degreeFunction;
  if (degree === 1 && quality === 'major') {
    return { functionName: 'Major tonic', functionText: 'a brighter home' };
  }
  if (degree === 1 && quality === 'dominant7' && scale === 'blues') {
    return { ...degreeFunction, functionText: 'a bluesy home' };
  }
  if (degree === 4 && quality === 'dominant7') {
    return { ...degreeFunction, functionText: 'a bluesy step away' };
  }

  const parallelScale = findParallelScale(specification);
  if (parallelScale !== undefined) {
    const keyName = parallelScale === 'major' ? 'major' : 'minor';
    return { functionName: 'Borrowed chord', functionText: `from the ${keyName} key` };
  }

  const resolution = hasDominantQuality ? findResolution(specification) : undefined;
  if (resolution !== undefined) {
    return {
      functionName: 'Secondary dominant',
      functionText: `pulls to ${formatNumeral(resolution)}`,
    };
  }
  return { functionName: 'Outside the key', functionText: 'adds a surprise' };
}

function getDegreeFunction(scale: ScaleId, degree: Degree): ChordFunction {
  return getRootStep(scale, degree) === 11 ? LEADING_TONE : DEGREE_FUNCTIONS[degree];
}

/** Returns the major or minor scale on the same tonic that contains the chord. */
function findParallelScale({ scale, degree, quality }: ChordSpecification): ScaleId | undefined {
  return (['major', 'naturalMinor'] as const).find(
    (parallelScale) =>
      getRootStep(parallelScale, degree) === getRootStep(scale, degree) &&
      isQualityInKey(parallelScale, degree, quality),
  );
}

/** Returns the diatonic major or minor triad a perfect fifth below the chord's root. */
function findResolution(specification: ChordSpecification): Chord | undefined {
  const { scale } = specification;
  const step = (getRootStep(scale, specification.degree) + 5) % 12;
  const degree = DEGREES.find((candidate) => getRootStep(scale, candidate) === step);
  if (degree === undefined) return undefined;
  const quality = getDiatonicQuality(scale, degree);
  return quality === 'diminished' ? undefined : buildChord({ ...specification, degree, quality });
}

function getRootStep(scale: ScaleId, degree: Degree): number {
  return getElement(getScaleTones(getParentTonality({ key: 0, scale })), degree - 1).semitones;
}
