import * as v from 'valibot';
import { createIntegerSchema } from '../../base/integer-schema';
import { MAX_MIDI_VALUE, PARTS } from '../../midi/events';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../../settings/settings-schema';
import { chordSpecificationSchema } from '../../theory/chord-schema';
import { tonalitySchema } from '../../theory/tonality-schema';
import {
  MAX_ACTIVE_NOTE_COUNT,
  MAX_GUEST_COUNT,
  MAX_NAME_CODE_UNITS,
  MAX_NOTE_DURATION_MS,
  MAX_SCHEDULED_NOTE_COUNT,
} from './protocol-constants';

export const NOTE_ON_SEQUENCE_MODULUS = 2 ** 16;
/** Above any epoch time in milliseconds, and low enough to keep sub-millisecond precision. */
const MAX_TIME_MS = 1e13;

function createRangeSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum));
}

const midiValueSchema = createIntegerSchema(0, MAX_MIDI_VALUE);
const timeSchema = createRangeSchema(-MAX_TIME_MS, MAX_TIME_MS);
const peerIdSchema = v.pipe(v.string(), v.minLength(1), v.maxLength(64));
const nameSchema = v.pipe(v.string(), v.maxLength(MAX_NAME_CODE_UNITS), v.regex(/^\P{Cc}*$/u));

// Notes are tuples because every guest packet carries all of them.
const noteItems = [
  createIntegerSchema(0, NOTE_ON_SEQUENCE_MODULUS - 1),
  midiValueSchema,
  createIntegerSchema(1, MAX_MIDI_VALUE),
  createIntegerSchema(0, PARTS.length - 1),
] as const;
const activeNoteSchema = v.tuple([...noteItems]);
const scheduledNoteSchema = v.tuple([
  ...noteItems,
  timeSchema,
  createRangeSchema(0, MAX_NOTE_DURATION_MS),
]);

const guestStateSchema = v.object({
  preset: v.optional(midiValueSchema),
  modulation: v.optional(midiValueSchema),
  activeNotes: v.optional(v.pipe(v.array(activeNoteSchema), v.maxLength(MAX_ACTIVE_NOTE_COUNT))),
  scheduledNotes: v.optional(
    v.pipe(v.array(scheduledNoteSchema), v.maxLength(MAX_SCHEDULED_NOTE_COUNT)),
  ),
});

const sharedStateSchema = v.object({
  ...tonalitySchema.entries,
  tempo: createIntegerSchema(MIN_TEMPO_BPM, MAX_TEMPO_BPM),
  timeline: v.object({
    originMs: timeSchema,
    tempoBpm: createRangeSchema(MIN_TEMPO_BPM, MAX_TEMPO_BPM),
  }),
  chord: v.nullable(chordSpecificationSchema),
});

const clockEchoSchema = v.object({ sentAtMs: timeSchema, receivedAtMs: timeSchema });
const kickReasonSchema = v.picklist(['full', 'removed', 'locked', 'timeout']);

const headerSchema = v.object({
  v: v.literal(1),
  from: peerIdSchema,
  ch: v.optional(createIntegerSchema(0, 15)),
  n: v.optional(midiValueSchema),
  vel: v.optional(midiValueSchema),
  ts: v.optional(createRangeSchema(0, MAX_TIME_MS)),
  seq: v.optional(createIntegerSchema(0, Number.MAX_SAFE_INTEGER)),
  recipientId: v.optional(peerIdSchema),
});

const performanceEntries = {
  ...headerSchema.entries,
  ...guestStateSchema.entries,
  n: midiValueSchema,
  vel: midiValueSchema,
};

export const jamMessageSchema = v.variant('t', [
  v.object({ t: v.literal('note'), ...performanceEntries, part: v.optional(v.picklist(PARTS)) }),
  v.object({ t: v.literal('cc'), ...performanceEntries }),
  v.object({
    t: v.literal('hello'),
    ...headerSchema.entries,
    ...guestStateSchema.entries,
    name: v.optional(nameSchema),
    echo: v.optional(clockEchoSchema),
    guestCount: v.optional(createIntegerSchema(0, MAX_GUEST_COUNT)),
    isMuted: v.optional(v.boolean()),
    sharedState: v.optional(sharedStateSchema),
  }),
  v.object({ t: v.literal('bye'), ...headerSchema.entries }),
  v.object({ t: v.literal('kick'), ...headerSchema.entries, reason: v.optional(kickReasonSchema) }),
]);

export type JamMessage = v.InferOutput<typeof jamMessageSchema>;
export type HelloMessage = Extract<JamMessage, { t: 'hello' }>;
export type GuestMessage = Extract<JamMessage, { t: 'hello' | 'note' | 'cc' }>;
export type MessageHeader = v.InferOutput<typeof headerSchema>;
export type KickReason = v.InferOutput<typeof kickReasonSchema>;

/** What every packet of a guest repeats, so that any one packet repairs all earlier losses. */
export type GuestState = v.InferOutput<typeof guestStateSchema>;
/** What guests follow. `timeline.originMs` is on the host's clock. */
export type SharedState = v.InferOutput<typeof sharedStateSchema>;
/** The `ts` of the last packet received from the peer, and its arrival on the sender's clock. */
export type ClockEcho = v.InferOutput<typeof clockEchoSchema>;

export type ActiveNoteEntry = [
  noteOnSequence: number,
  note: number,
  velocity: number,
  partIndex: number,
];
/** `startTimeMs` is on the host's clock. */
export type ScheduledNoteEntry = [...ActiveNoteEntry, startTimeMs: number, durationMs: number];
