import { PARTS, type Part } from '../midi/events';
import { findScaleTone, getParentTonality, type Degree } from '../theory/scales';
import type { Clock } from '../timing/clock';
import { getChangeAtTime } from './find-index-at-time';
import { processInSlices } from './process-in-slices';
import type { Sequence, SequenceNote } from './sequence';

export interface ThumbnailNote {
  /** 0..1 of the recording's duration, as is `end`. */
  start: number;
  end: number;
  note: number;
  part: Part;
  /** `null` for a chord note outside the key. */
  degree: Degree | null;
  isBlueNote: boolean;
}

type StoredNote = [
  start: number,
  end: number,
  note: number,
  partIndex: number,
  degree: Degree | null,
  isBlueNote: 0 | 1,
];

const TIME_STEP_COUNT = 1000;
const MAX_NOTE_COUNT = 240;
/** A recording with more notes is sampled in this many columns. */
const COLUMN_COUNT = 28;
const MAX_NOTES_PER_COLUMN: Record<Part, number> = { strip: 1, chord: 4 };

/** Returns a piano roll of at most `MAX_NOTE_COUNT` notes as text, whatever the recording's size. */
export async function createThumbnail(clock: Clock, sequence: Sequence): Promise<string> {
  const notes =
    sequence.notes.length <= MAX_NOTE_COUNT ? sequence.notes : await sampleNotes(clock, sequence);
  const stepDurationMs = Math.max(sequence.durationMs, 1) / TIME_STEP_COUNT;
  const storedNotes: StoredNote[] = [];

  await processInSlices(clock, notes, ({ timeMs, endTimeMs, note, part }) => {
    const tonality = getChangeAtTime(sequence.tonalities, timeMs).value;
    const tone = findScaleTone(tonality, note) ?? findScaleTone(getParentTonality(tonality), note);
    storedNotes.push([
      Math.round(timeMs / stepDurationMs),
      Math.round(endTimeMs / stepDurationMs),
      note,
      PARTS.indexOf(part),
      tone?.degree ?? null,
      tone?.isBlueNote ? 1 : 0,
    ]);
  });
  return JSON.stringify(storedNotes);
}

export function parseThumbnail(thumbnail: string): ThumbnailNote[] {
  const storedNotes: StoredNote[] = JSON.parse(thumbnail);
  return storedNotes.map(([start, end, note, partIndex, degree, isBlueNote]) => ({
    start: start / TIME_STEP_COUNT,
    end: end / TIME_STEP_COUNT,
    note,
    part: PARTS[partIndex] ?? 'strip',
    degree,
    isBlueNote: isBlueNote === 1,
  }));
}

/** Keeps the first distinct pitches that start in each column, widened to fill it. */
async function sampleNotes(clock: Clock, sequence: Sequence): Promise<SequenceNote[]> {
  const columnDurationMs = (sequence.durationMs + 1) / COLUMN_COUNT;
  const sampledNotes: SequenceNote[] = [];
  let columnEndMs = 0;
  let columnPitches: Record<Part, number[]> = { strip: [], chord: [] };

  await processInSlices(clock, sequence.notes, (note) => {
    if (note.timeMs >= columnEndMs) {
      columnEndMs = (Math.floor(note.timeMs / columnDurationMs) + 1) * columnDurationMs;
      columnPitches = { strip: [], chord: [] };
    }
    const pitches = columnPitches[note.part];
    if (pitches.length === MAX_NOTES_PER_COLUMN[note.part] || pitches.includes(note.note)) return;
    pitches.push(note.note);
    sampledNotes.push({
      ...note,
      timeMs: columnEndMs - columnDurationMs,
      endTimeMs: Math.max(note.endTimeMs, columnEndMs),
    });
  });
  return sampledNotes;
}
