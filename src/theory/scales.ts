import { Interval, Note } from 'tonal';
import { getElement } from '../base/get-element';

export const SCALE_IDS = [
  'major',
  'naturalMinor',
  'dorian',
  'mixolydian',
  'pentatonicMajor',
  'pentatonicMinor',
  'blues',
] as const;
export type ScaleId = (typeof SCALE_IDS)[number];

export const DEGREES = [1, 2, 3, 4, 5, 6, 7] as const;
export type Degree = (typeof DEGREES)[number];

/** Semitones above the tonic for each degree: the reference for the flats in ♭3 and ♭VII. */
export const MAJOR_SCALE_STEPS = [0, 2, 4, 5, 7, 9, 11] as const;

export interface Tonality {
  /** Pitch class of the tonic: 0 (C) to 11 (B). */
  key: number;
  scale: ScaleId;
}

export interface ScaleTone {
  /** Spelled pitch class in ASCII ("F#", "Bb"); `formatNoteName` gives the displayed form. */
  name: string;
  /** Distance above the tonic, 0..11. */
  semitones: number;
  degree: Degree;
  isBlueNote: boolean;
}

/** A chord tone or a scale tone. */
export interface DegreeTone {
  name: string;
  degree: Degree;
  isBlueNote?: boolean;
}

interface ScaleDefinition {
  name: string;
  /** Intervals above the tonic in tonal's notation, space-separated. */
  intervals: string;
  /** The spelling with the smaller key signature for each key, space-separated. */
  tonics: string;
  /** The seven-note scale that supplies the chord pads and the key signature. */
  parentScale: ScaleId;
}

const MAJOR_TONICS = 'C Db D Eb E F F# G Ab A Bb B';
const MINOR_TONICS = 'C C# D Eb E F F# G G# A Bb B';
const DORIAN_TONICS = 'C C# D Eb E F F# G Ab A Bb B';

const SCALES: Record<ScaleId, ScaleDefinition> = {
  major: {
    name: 'Major',
    intervals: '1P 2M 3M 4P 5P 6M 7M',
    tonics: MAJOR_TONICS,
    parentScale: 'major',
  },
  naturalMinor: {
    name: 'Natural Minor',
    intervals: '1P 2M 3m 4P 5P 6m 7m',
    tonics: MINOR_TONICS,
    parentScale: 'naturalMinor',
  },
  dorian: {
    name: 'Dorian',
    intervals: '1P 2M 3m 4P 5P 6M 7m',
    tonics: DORIAN_TONICS,
    parentScale: 'dorian',
  },
  mixolydian: {
    name: 'Mixolydian',
    intervals: '1P 2M 3M 4P 5P 6M 7m',
    tonics: MAJOR_TONICS,
    parentScale: 'mixolydian',
  },
  pentatonicMajor: {
    name: 'Pentatonic Major',
    intervals: '1P 2M 3M 5P 6M',
    tonics: MAJOR_TONICS,
    parentScale: 'major',
  },
  pentatonicMinor: {
    name: 'Pentatonic Minor',
    intervals: '1P 3m 4P 5P 7m',
    tonics: MINOR_TONICS,
    parentScale: 'naturalMinor',
  },
  blues: {
    name: 'Blues',
    intervals: '1P 3m 4P 5d 5P 7m',
    tonics: MINOR_TONICS,
    parentScale: 'naturalMinor',
  },
};

const BLUE_NOTE_INTERVAL = '5d';

export function getScaleName(scale: ScaleId): string {
  return SCALES[scale].name;
}

export function getTonicName({ key, scale }: Tonality): string {
  return getElement(SCALES[scale].tonics.split(' '), key);
}

export function getParentTonality({ key, scale }: Tonality): Tonality {
  return { key, scale: SCALES[scale].parentScale };
}

export function getScaleTones(tonality: Tonality): ScaleTone[] {
  const tonicName = getTonicName(tonality);
  return SCALES[tonality.scale].intervals.split(' ').map((interval) => {
    const isBlueNote = interval === BLUE_NOTE_INTERVAL;
    const name = Note.transpose(tonicName, interval);
    return {
      // The flat fifth of E♭, B♭ and F would be B𝄫, F♭ and C♭; players write A, E and B.
      name: isBlueNote ? Note.simplify(name) : name,
      semitones: Interval.semitones(interval),
      degree: getElement(DEGREES, Interval.num(interval) - 1),
      isBlueNote,
    };
  });
}

/** Returns the scale tone with the pitch class of the MIDI `note`, if the scale has one. */
export function findScaleTone(tonality: Tonality, note: number): ScaleTone | undefined {
  const semitones = (note - tonality.key + 12) % 12;
  return getScaleTones(tonality).find((tone) => tone.semitones === semitones);
}

/** Returns the MIDI note of the tonic in `octave`, where C4 is 60. */
export function getTonicNote(key: number, octave: number): number {
  return 12 * (octave + 1) + key;
}
