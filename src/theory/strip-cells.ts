import { getElement } from '../base/get-element';
import { getScaleTones, getTonicNote, type ScaleTone, type Tonality } from './scales';

export interface StripCell extends ScaleTone {
  /** MIDI note. */
  note: number;
}

export interface StripRange extends Tonality {
  octave: number;
  stripOctaveCount: number;
}

/** Returns the cells from left to right. The first and the last are the tonic. */
export function getStripCells(range: StripRange): StripCell[] {
  const tones = getScaleTones(range);
  const tonicNote = getTonicNote(range.key, range.octave);
  return Array.from({ length: range.stripOctaveCount * tones.length + 1 }, (_, cellIndex) => {
    const tone = getElement(tones, cellIndex % tones.length);
    const octaveOffset = Math.floor(cellIndex / tones.length);
    return { ...tone, note: tonicNote + tone.semitones + 12 * octaveOffset };
  });
}
