import type { Part } from '../midi/events';
import type { ChordSpecification } from '../theory/chords';
import type { Tonality } from '../theory/scales';
import type { Clock } from '../timing/clock';
import type { Timed } from './find-index-at-time';
import { processInSlices } from './process-in-slices';
import type { RecordedEvent } from './recording';
import { appendTempoChange, type TempoChange } from './tempo-map';

export interface SequenceNote {
  timeMs: number;
  endTimeMs: number;
  part: Part;
  note: number;
  velocity: number;
  program: number;
}

export interface SequenceChord {
  timeMs: number;
  endTimeMs: number;
  chord: ChordSpecification;
}

export interface ValueChange<Value> {
  timeMs: number;
  value: Value;
}

/** A recording arranged for playback, drawing and export. Every list is in time order. */
export interface Sequence {
  /** The end of the last note. */
  durationMs: number;
  notes: SequenceNote[];
  chords: SequenceChord[];
  modulations: ValueChange<number>[];
  programs: ValueChange<number>[];
  tonalities: ValueChange<Tonality>[];
  tempoMap: TempoChange[];
}

/** `events` must hold an `off` for every `on`. Of two notes of one part and pitch, the older ends first. */
export async function buildSequence(
  clock: Clock,
  events: readonly RecordedEvent[],
): Promise<Sequence> {
  const sequence: Sequence = {
    durationMs: 0,
    notes: [],
    chords: [],
    modulations: [],
    programs: [],
    tonalities: [],
    tempoMap: [],
  };
  const openNotes: SequenceNote[] = [];
  let program = 0;

  function closeNote(part: Part, note: number, timeMs: number): void {
    const openNote = openNotes.find((entry) => entry.note === note && entry.part === part);
    if (!openNote) return;
    openNotes.splice(openNotes.indexOf(openNote), 1);
    openNote.endTimeMs = timeMs;
    sequence.durationMs = timeMs;
  }

  function closeChord(timeMs: number): void {
    const lastChord = sequence.chords.at(-1);
    if (lastChord) lastChord.endTimeMs = Math.min(lastChord.endTimeMs, timeMs);
  }

  await processInSlices(clock, events, (event) => {
    const { timeMs } = event;
    switch (event.type) {
      case 'on': {
        const { part, note, velocity } = event;
        const openNote = { timeMs, endTimeMs: timeMs, part, note, velocity, program };
        openNotes.push(openNote);
        sequence.notes.push(openNote);
        break;
      }
      case 'off':
        closeNote(event.part, event.note, timeMs);
        break;
      case 'cc':
        sequence.modulations.push({ timeMs, value: event.value });
        break;
      case 'program':
        program = event.value;
        sequence.programs.push({ timeMs, value: program });
        break;
      case 'tempo':
        appendTempoChange(sequence.tempoMap, timeMs, event.value);
        break;
      case 'key':
        sequence.tonalities.push({ timeMs, value: event.tonality });
        break;
      case 'chord':
        closeChord(timeMs);
        if (event.chord) sequence.chords.push({ timeMs, endTimeMs: Infinity, chord: event.chord });
        break;
    }
  });
  closeChord(sequence.durationMs);
  removeTrailingChanges(sequence);
  return sequence;
}

/** A change made after the last note must not reach the rest of a loop's last bar, or a file. */
function removeTrailingChanges(sequence: Sequence): void {
  const isBeforeEnd = ({ timeMs }: Timed): boolean => timeMs === 0 || timeMs < sequence.durationMs;
  sequence.tempoMap = sequence.tempoMap.filter(isBeforeEnd);
  sequence.tonalities = sequence.tonalities.filter(isBeforeEnd);
  sequence.chords = sequence.chords.filter(isBeforeEnd);
}
