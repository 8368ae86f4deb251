import * as v from 'valibot';
import { createIntegerSchema } from '../base/integer-schema';
import { ARPEGGIO_PATTERNS, ARPEGGIO_RATES } from '../theory/arpeggio-patterns';
import { NOTE_LABEL_STYLES } from '../theory/note-labels';
import { tonalitySchema } from '../theory/tonality-schema';
import { MAX_INVERSION, VOICINGS } from '../theory/voicing';

export const MIN_TEMPO_BPM = 40;
export const MAX_TEMPO_BPM = 240;
export const MIN_OCTAVE = 1;
export const MAX_OCTAVE = 6;

export const CONNECTION_MODES = ['off', 'midi', 'join', 'host'] as const;
const LATENCY_MODES = ['low', 'normal'] as const;

/** SQLite stores a boolean as 0 or 1. */
const booleanSchema = v.union([
  v.boolean(),
  v.pipe(
    v.picklist([0, 1]),
    v.transform((value) => value === 1),
  ),
]);

/** Each key is a column of the `settings` table. A missing or invalid value becomes its default. */
const settingsSchema = v.object({
  octave: v.fallback(createIntegerSchema(MIN_OCTAVE, MAX_OCTAVE), 4),
  key: v.fallback(tonalitySchema.entries.key, 0),
  scale: v.fallback(tonalitySchema.entries.scale, 'major'),
  instrumentPreset: v.fallback(createIntegerSchema(0, 127), 0),
  tempo: v.fallback(createIntegerSchema(MIN_TEMPO_BPM, MAX_TEMPO_BPM), 120),
  metronomeOn: v.fallback(booleanSchema, false),
  metronomeVolume: v.fallback(v.pipe(v.number(), v.minValue(0), v.maxValue(1)), 0.7),
  arpOn: v.fallback(booleanSchema, false),
  arpPattern: v.fallback(v.picklist(ARPEGGIO_PATTERNS), 'up'),
  arpRate: v.fallback(v.picklist(ARPEGGIO_RATES), '1/8'),
  voicing: v.fallback(v.picklist(VOICINGS), 'close'),
  inversion: v.fallback(createIntegerSchema(0, MAX_INVERSION), 0),
  smoothChordsOn: v.fallback(booleanSchema, false),
  noteLabels: v.fallback(v.picklist(NOTE_LABEL_STYLES), 'letters'),
  stripOctaveCount: v.fallback(v.picklist([1, 2]), 2),
  tourCompleted: v.fallback(booleanSchema, false),
  latencyMode: v.fallback(v.picklist(LATENCY_MODES), 'low'),
  hapticsOn: v.fallback(booleanSchema, true),
  /** The mode last chosen. The app launches with connections off and offers this one to resume. */
  connectionMode: v.fallback(v.picklist(CONNECTION_MODES), 'off'),
  networkPermissionExplained: v.fallback(booleanSchema, false),
  /** "Play sound on this device". `null` leaves the choice to the connection mode. */
  localSoundOn: v.fallback(v.nullable(booleanSchema), null),
  /** Empty until the first connection generates one, as is `jamSessionName`. */
  deviceName: v.fallback(v.string(), ''),
  jamSessionName: v.fallback(v.string(), ''),
  guestsFollowHost: v.fallback(booleanSchema, true),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type ConnectionMode = Settings['connectionMode'];
export type LatencyMode = Settings['latencyMode'];

export function parseSettings(storedValues: object): Settings {
  return v.parse(settingsSchema, storedValues);
}

export const DEFAULT_SETTINGS: Readonly<Settings> = parseSettings({});
