import type { Part } from '../midi/events';
import type { ChordSpecification } from '../theory/chords';
import type { Tonality } from '../theory/scales';

export const MAX_RECORDING_DURATION_MS = 30 * 60_000;
export const MAX_RECORDING_NAME_LENGTH = 60;

/** `timeMs` is a whole number of milliseconds from time zero, and never decreases in a recording. */
export type RecordedEvent = { timeMs: number } & (
  | { type: 'on'; part: Part; note: number; velocity: number }
  | { type: 'off'; part: Part; note: number }
  | { type: 'cc' | 'program' | 'tempo'; value: number }
  | { type: 'key'; tonality: Tonality }
  | { type: 'chord'; chord: ChordSpecification | null }
);

/** A recording's events in memory, while it is recorded and until it is saved. */
export interface Take {
  id: string;
  createdAtEpochMs: number;
  /** Append-only. A `tempo`, a `key` and a `program` event precede the first note. */
  events: RecordedEvent[];
  /** How many of `events` are known to be in the database. */
  storedEventCount: number;
}

/** What the list needs to draw a recording without reading its events. */
export interface RecordingSummary {
  id: string;
  name: string;
  createdAtEpochMs: number;
  /** From time zero to the end of the last note. */
  durationMs: number;
  /** At time zero, as is `instrumentPreset`. */
  tempo: number;
  instrumentPreset: number;
  noteCount: number;
  /** From `createThumbnail`. */
  thumbnail: string;
}
