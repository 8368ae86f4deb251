import { Interval, Note } from 'tonal';
import { getElement } from '../base/get-element';
import { CHORD_QUALITIES, type ChordQuality, type ChordQualityId } from './chord-qualities';
import { formatNoteName } from './note-names';
import {
  DEGREES,
  getParentTonality,
  getScaleTones,
  getTonicNote,
  MAJOR_SCALE_STEPS,
  type Degree,
  type ScaleTone,
  type Tonality,
} from './scales';
import { arrangeTones, type Voicing } from './voicing';

export const MAX_CHORD_OCTAVE = 7;

/** Everything that determines a chord's notes and name. Recordings and jam packets carry it. */
export interface ChordSpecification extends Tonality {
  degree: Degree;
  quality: ChordQualityId;
  /** 0..7: smooth chord changes can move a chord one octave beyond the setting's range. */
  octave: number;
  /** 0..3. */
  inversion: number;
  voicing: Voicing;
}

export interface ChordTone {
  /** MIDI note. */
  note: number;
  /** Spelled pitch class in ASCII. */
  name: string;
  /** "R" for the root, otherwise the interval number above it: "3", "4", "5" or "7". */
  role: string;
  /** The scale degree with the same letter, which gives the tone its colour. */
  degree: Degree;
}

export interface Chord {
  specification: ChordSpecification;
  /** From the bass up. */
  tones: readonly ChordTone[];
  /** "♭VII7" is `{ base: '♭VII', suffix: '7' }`. */
  numeral: { base: string; suffix: string };
  /** Without the bass: "Cmaj7". */
  symbol: string;
  /** With the bass where that is not the root: "Cmaj7/E". */
  slashSymbol: string;
  /** "C major seventh". */
  description: string;
  /** The inversion that sounds after voicing: 0 with the root in the bass, 1 with the third, … */
  bassInversion: number;
}

const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];

export function buildChord(specification: ChordSpecification): Chord {
  const { key, octave, degree, inversion, voicing } = specification;
  const quality = CHORD_QUALITIES[specification.quality];
  const root = getElement(getScaleTones(getParentTonality(specification)), degree - 1);
  const rootNote = getTonicNote(key, octave) + root.semitones;

  const rootPositionTones = quality.intervals.map((interval): ChordTone => {
    const intervalNumber = Interval.num(interval);
    return {
      note: rootNote + Interval.semitones(interval),
      name: Note.transpose(root.name, interval),
      role: intervalNumber === 1 ? 'R' : String(intervalNumber),
      degree: getElement(DEGREES, (degree + intervalNumber - 2) % DEGREES.length),
    };
  });
  const tones = arrangeTones(rootPositionTones, inversion, voicing);
  const bass = getElement(tones, 0);
  const symbol = formatNoteName(root.name) + quality.symbolSuffix;

  return {
    specification,
    tones,
    numeral: getNumeral(root, quality),
    symbol,
    slashSymbol: bass.role === 'R' ? symbol : `${symbol}/${formatNoteName(bass.name)}`,
    description: `${formatNoteName(root.name)} ${quality.description}`,
    bassInversion: rootPositionTones.findIndex((tone) => tone.role === bass.role),
  };
}

export function isSameSpecification(
  first: ChordSpecification,
  second: ChordSpecification,
): boolean {
  return (
    first.key === second.key &&
    first.scale === second.scale &&
    first.degree === second.degree &&
    first.quality === second.quality &&
    first.octave === second.octave &&
    first.inversion === second.inversion &&
    first.voicing === second.voicing
  );
}

export function formatNumeral({ numeral }: Pick<Chord, 'numeral'>): string {
  return numeral.base + numeral.suffix;
}

function getNumeral(root: ScaleTone, quality: ChordQuality): Chord['numeral'] {
  const numeral = getElement(ROMAN_NUMERALS, root.degree - 1);
  const accidental = root.semitones < getElement(MAJOR_SCALE_STEPS, root.degree - 1) ? '♭' : '';
  return {
    base: accidental + (quality.isNumeralLowerCase ? numeral.toLowerCase() : numeral),
    suffix: quality.numeralSuffix,
  };
}
