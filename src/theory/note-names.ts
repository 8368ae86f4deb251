import { Note } from 'tonal';
import { getScaleName, getTonicName, type Tonality } from './scales';

export interface SpelledNote {
  /** MIDI note. */
  note: number;
  /** Spelled pitch class in ASCII. */
  name: string;
}

/** "Bb" becomes "B♭", and "F##" becomes "F♯♯". */
export function formatNoteName(name: string): string {
  return name.slice(0, 1) + name.slice(1).replaceAll('b', '♭').replaceAll('#', '♯');
}

/** Replaces ♭ and ♯ with words for a screen reader: "B♭m" becomes "B flat m". */
export function formatSpokenText(text: string): string {
  return text
    .replaceAll('♭', ' flat ')
    .replaceAll('♯', ' sharp ')
    .replace(/ +/g, ' ')
    .replaceAll(' ,', ',')
    .trim();
}

/** Returns the octave number of the MIDI `note` spelled as `name`: 71 spelled "Cb" is in octave 5. */
export function getSpelledOctave(note: number, name: string): number {
  return Math.floor((note - Note.get(name).alt) / 12) - 1;
}

/** "E♭ Major". */
export function formatTonality(tonality: Tonality): string {
  return `${formatNoteName(getTonicName(tonality))} ${getScaleName(tonality.scale)}`;
}
