import { Interval } from 'tonal';
import { getElement } from '../base/get-element';
import { formatInversion } from './chord-function';
import { CHORD_QUALITIES, type ChordQuality } from './chord-qualities';
import { formatNoteName, type SpelledNote } from './note-names';

export interface DetectedChord {
  /** "Am7/E". */
  slashSymbol: string;
  /** "A minor seventh". */
  description: string;
  /** "2nd inversion", or "D in the bass" for a ninth. */
  bassText: string;
}

type ChordType = Pick<ChordQuality, 'description' | 'intervals' | 'symbolSuffix'>;

function defineChordType(symbolSuffix: string, description: string, intervals: string): ChordType {
  return { symbolSuffix, description, intervals: intervals.split(' ') };
}

/**
 * Most common first: where no root is in the bass, the first match names the chord. tonal's own
 * detection also offers names such as "Em#5" for C/E, which would mislead a beginner.
 */
const CHORD_TYPES: readonly ChordType[] = [
  ...Object.values(CHORD_QUALITIES),
  defineChordType('m7♭5', 'half-diminished', '1P 3m 5d 7m'),
  defineChordType('sus2', 'suspended second', '1P 2M 5P'),
  defineChordType('6', 'sixth', '1P 3M 5P 6M'),
  defineChordType('m6', 'minor sixth', '1P 3m 5P 6M'),
  defineChordType('7sus4', 'suspended seventh', '1P 4P 5P 7m'),
  defineChordType('add9', 'added ninth', '1P 3M 5P 9M'),
  defineChordType('m(add9)', 'minor added ninth', '1P 3m 5P 9M'),
  defineChordType('9', 'ninth', '1P 3M 5P 7m 9M'),
  defineChordType('maj9', 'major ninth', '1P 3M 5P 7M 9M'),
  defineChordType('m9', 'minor ninth', '1P 3m 5P 7m 9M'),
  defineChordType('6add9', 'six-nine', '1P 3M 5P 6M 9M'),
  defineChordType('7(no5)', 'seventh', '1P 3M 7m'),
  defineChordType('maj7(no5)', 'major seventh', '1P 3M 7M'),
  defineChordType('m7(no5)', 'minor seventh', '1P 3m 7m'),
];

/** A suspended fourth stands for the third. */
const INVERSIONS_BY_BASS_INTERVAL: Record<number, number> = { 1: 0, 3: 1, 4: 1, 5: 2, 7: 3 };

/** Names the chord of `notes`, which are distinct pitch classes from the bass up. */
export function detectChord(notes: readonly SpelledNote[]): DetectedChord | undefined {
  const bass = getElement(notes, 0);
  const matches = CHORD_TYPES.filter((type) => type.intervals.length === notes.length).flatMap(
    (type) => {
      const steps = type.intervals.map((interval) => Interval.get(interval).chroma);
      return notes
        .filter((root) => notes.every((note) => steps.includes(getSemitonesAboveRoot(root, note))))
        .map((root) => ({
          type,
          root,
          bassIndex: steps.indexOf(getSemitonesAboveRoot(root, bass)),
        }));
    },
  );
  const match = matches.find(({ root }) => root === bass) ?? matches[0];
  if (match === undefined) return undefined;

  const { type, root, bassIndex } = match;
  const rootName = formatNoteName(root.name);
  const bassName = formatNoteName(bass.name);
  const inversion =
    INVERSIONS_BY_BASS_INTERVAL[Interval.num(getElement(type.intervals, bassIndex))];
  return {
    slashSymbol: rootName + type.symbolSuffix + (root === bass ? '' : `/${bassName}`),
    description: `${rootName} ${type.description}`,
    bassText: inversion === undefined ? `${bassName} in the bass` : formatInversion(inversion),
  };
}

/** Returns the semitones, 0..11, from `root` up to the pitch class of `tone`. */
function getSemitonesAboveRoot(root: SpelledNote, tone: SpelledNote): number {
  return (((tone.note - root.note) % 12) + 12) % 12;
}
