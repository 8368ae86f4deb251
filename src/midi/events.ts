import type { ChordSpecification } from '../theory/chords';

export const PARTS = ['strip', 'chord'] as const;
export type Part = (typeof PARTS)[number];

export const MAX_MIDI_VALUE = 127;
export const DEFAULT_VELOCITY = 100;
export const MODULATION_CONTROLLER = 1;
export const ALL_NOTES_OFF_CONTROLLER = 123;

/** This device's instrument. Jam guests have channels 1..8. */
export const LOCAL_CHANNEL = 0;
export const PLAYBACK_CHANNEL = 14;
export const PREVIEW_CHANNEL = 15;

export interface NoteIdentity {
  /** From `createNoteId`; pairs a note-on with its note-off. */
  noteId: number;
  channel: number;
  part: Part;
  /** MIDI note, 0..127. */
  note: number;
}

export interface NoteAttack extends NoteIdentity {
  /** 1..127. */
  velocity: number;
  /** General MIDI program, 0..127. */
  program: number;
}

// Every `timeMs` and `startTimeMs` is the intended time on the monotonic clock, with a fraction.

export interface NoteOnEvent extends NoteAttack {
  type: 'noteOn';
  timeMs: number;
}

export interface NoteOffEvent extends NoteIdentity {
  type: 'noteOff';
  timeMs: number;
}

export interface ModulationEvent {
  type: 'modulation';
  timeMs: number;
  channel: number;
  /** 0..127. */
  value: number;
}

/** Names the chord that the `chord` part plays from now on. It makes no sound of its own. */
export interface ChordEvent {
  type: 'chord';
  timeMs: number;
  chord: ChordSpecification | null;
}

export type PerformanceEvent = NoteOnEvent | NoteOffEvent | ModulationEvent | ChordEvent;

/** A note whose start and length are known in advance, such as an arpeggio step. */
export interface ScheduledNote extends NoteAttack {
  startTimeMs: number;
  durationMs: number;
}

let lastNoteId = 0;

export function createNoteId(): number {
  lastNoteId += 1;
  return lastNoteId;
}
