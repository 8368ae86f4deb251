import { Interval } from 'tonal';
import { getElement } from '../base/get-element';
import { detectChord } from './chord-detection';
import { getNoteLabel } from './note-labels';
import { formatNoteName, formatTonality, getSpelledOctave } from './note-names';
import type { Tonality } from './scales';
import type { StripCell } from './strip-cells';

export interface NotesDescription {
  title: string;
  detail: string;
}

const INTERVAL_QUALITY_NAMES: Record<string, string> = {
  P: 'Perfect',
  M: 'Major',
  m: 'Minor',
  A: 'Augmented',
  d: 'Diminished',
};

/** Names what `cells`, in any order, sound together. With no cells it names the key. */
export function describeStripNotes(
  cells: readonly StripCell[],
  tonality: Tonality,
): NotesDescription {
  const sortedCells = [...cells].sort((first, second) => first.note - second.note);
  const bass = sortedCells[0];
  if (bass === undefined) {
    return { title: formatTonality(tonality), detail: 'Slide below, or hold a chord' };
  }

  // The lowest cell of each pitch class: octave doublings change no name.
  const distinctCells = sortedCells.filter(
    (cell) => cell === sortedCells.find((other) => other.semitones === cell.semitones),
  );
  if (distinctCells.length > 2) return describeChordCells(distinctCells);

  const upper = distinctCells[1] ?? getElement(sortedCells, sortedCells.length - 1);
  return upper.note === bass.note ? describeNote(bass, tonality) : describeInterval(bass, upper);
}

function describeNote(cell: StripCell, tonality: Tonality): NotesDescription {
  const degreeText = `Degree ${getNoteLabel(cell, tonality, 'degrees')}`;
  const title = formatNoteName(cell.name);
  if (cell.isBlueNote) return { title, detail: `${degreeText}, the blue note` };
  return { title, detail: cell.degree === 1 ? `${degreeText}, the home note` : degreeText };
}

function describeInterval(lower: StripCell, upper: StripCell): NotesDescription {
  const semitones = upper.note - lower.note;
  const names = `${formatNoteName(lower.name)} to ${formatNoteName(upper.name)}`;
  return {
    title: getIntervalName(lower, upper),
    detail: `${names}, ${semitones} ${semitones === 1 ? 'semitone' : 'semitones'}`,
  };
}

function getIntervalName(lower: StripCell, upper: StripCell): string {
  const semitones = upper.note - lower.note;
  if (semitones % 12 === 0) return semitones === 12 ? 'Octave' : 'Two octaves';

  const { num: size, q: quality } = Interval.get(
    Interval.distance(formatScientificPitch(lower), formatScientificPitch(upper)),
  );
  // The blue note and the fifth share a letter; tonal calls that an augmented unison.
  if (size === 1) return 'Semitone';
  const sizeName = { 2: '2nd', 3: '3rd', 8: 'octave' }[size] ?? `${size}th`;
  return `${INTERVAL_QUALITY_NAMES[quality]} ${sizeName}`;
}

function formatScientificPitch({ note, name }: StripCell): string {
  return name + getSpelledOctave(note, name);
}

function describeChordCells(cells: readonly StripCell[]): NotesDescription {
  const chord = detectChord(cells);
  if (chord === undefined) {
    return { title: `${cells.length} notes`, detail: 'No common chord name' };
  }
  return { title: chord.slashSymbol, detail: `${chord.description}, ${chord.bassText}` };
}
