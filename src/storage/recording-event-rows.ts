import * as v from 'valibot';
import { MODULATION_CONTROLLER, type Part } from '../midi/events';
import type { RecordedEvent } from '../recording/recording';
import { chordSpecificationSchema } from '../theory/chord-schema';
import { tonalitySchema } from '../theory/tonality-schema';

/** The columns of `recordedEvents` that vary by event. */
export type EventColumns = [
  tMs: number,
  type: RecordedEvent['type'],
  note: number | null,
  value: number | null,
  part: Part | null,
  detail: string | null,
];

const chordSchema = v.nullable(chordSpecificationSchema);

export function encodeEvent(event: RecordedEvent): EventColumns {
  const { timeMs, type } = event;
  switch (type) {
    case 'on':
      return [timeMs, type, event.note, event.velocity, event.part, null];
    case 'off':
      return [timeMs, type, event.note, 0, event.part, null];
    case 'cc':
      return [timeMs, type, MODULATION_CONTROLLER, event.value, 'strip', null];
    case 'program':
    case 'tempo':
      return [timeMs, type, null, event.value, null, null];
    case 'key':
      return [timeMs, type, null, null, null, JSON.stringify(event.tonality)];
    case 'chord':
      return [timeMs, type, null, null, 'chord', JSON.stringify(event.chord)];
  }
}

/** The table's constraints bound the numeric columns, so only `detail` is validated here. */
export function decodeEvent(columns: EventColumns): RecordedEvent {
  const [timeMs, type, note, value, storedPart, detail] = columns;
  const part = storedPart ?? 'strip';
  switch (type) {
    case 'on':
      return { type, timeMs, part, note: Number(note), velocity: Number(value) };
    case 'off':
      return { type, timeMs, part, note: Number(note) };
    case 'cc':
    case 'program':
    case 'tempo':
      return { type, timeMs, value: Number(value) };
    case 'key':
      return { type, timeMs, tonality: v.parse(tonalitySchema, JSON.parse(String(detail))) };
    case 'chord':
      return { type, timeMs, chord: v.parse(chordSchema, JSON.parse(String(detail))) };
    default:
      throw new RangeError(`recordedEvents.type must be a known event type, received ${type}`);
  }
}
