import { Note } from 'tonal';
import { getElement } from '../base/get-element';
import { formatNoteName } from './note-names';
import { MAJOR_SCALE_STEPS, type DegreeTone, type Tonality } from './scales';

export const NOTE_LABEL_STYLES = ['letters', 'degrees', 'solfege', 'none'] as const;
export type NoteLabelStyle = (typeof NOTE_LABEL_STYLES)[number];

/** Movable do, indexed by semitones above the tonic. */
const LOWERED_SYLLABLES = 'do ra re me mi fa se sol le la te ti'.split(' ');
const RAISED_SYLLABLES = 'do di re ri mi fa fi sol si la li ti'.split(' ');

/** Returns the minor third of C as "E♭", "♭3", "me" or, for 'none', the empty string. */
export function getNoteLabel(tone: DegreeTone, tonality: Tonality, style: NoteLabelStyle): string {
  switch (style) {
    case 'letters':
      return formatNoteName(tone.name);
    case 'degrees': {
      const alteration = getAlteration(tone, tonality);
      return (alteration > 0 ? '♯' : '♭').repeat(Math.abs(alteration)) + tone.degree;
    }
    case 'solfege': {
      const syllables = getAlteration(tone, tonality) > 0 ? RAISED_SYLLABLES : LOWERED_SYLLABLES;
      return getElement(syllables, getSemitonesAboveTonic(tone, tonality));
    }
    case 'none':
      return '';
  }
}

function getSemitonesAboveTonic(tone: DegreeTone, { key }: Tonality): number {
  return (Note.get(tone.name).chroma - key + 12) % 12;
}

/** Returns the semitones, -6..5, from the same degree of the major scale to `tone`. */
function getAlteration(tone: DegreeTone, tonality: Tonality): number {
  const majorStep = getElement(MAJOR_SCALE_STEPS, tone.degree - 1);
  return ((getSemitonesAboveTonic(tone, tonality) - majorStep + 18) % 12) - 6;
}
