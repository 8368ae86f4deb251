export const PROGRAM_COUNT = 128;

/** The magnitude of a full-scale int16 frame. */
export const SAMPLE_FULL_SCALE = 32_768;

/** The default sound has a small file of its own, so that launch does not open the large one. */
export type SoundBankFile = 'piano' | 'instruments';

export interface ByteRange {
  file: SoundBankFile;
  byteOffset: number;
  byteLength: number;
}

/** The SoundFont 2.04 generators that the sampler implements (section 8.1), with their defaults. */
export const DEFAULT_GENERATORS = {
  startAddrsOffset: 0,
  startAddrsCoarseOffset: 0,
  startloopAddrsOffset: 0,
  startloopAddrsCoarseOffset: 0,
  endloopAddrsOffset: 0,
  endloopAddrsCoarseOffset: 0,
  sampleModes: 0,
  overridingRootKey: -1,
  scaleTuning: 100,
  coarseTune: 0,
  fineTune: 0,
  initialAttenuation: 0,
  pan: 0,
  initialFilterFc: 13_500,
  initialFilterQ: 0,
  delayVolEnv: -12_000,
  attackVolEnv: -12_000,
  holdVolEnv: -12_000,
  decayVolEnv: -12_000,
  sustainVolEnv: 0,
  releaseVolEnv: -12_000,
  keyNumToVolEnvHold: 0,
  keyNumToVolEnvDecay: 0,
  delayModEnv: -12_000,
  attackModEnv: -12_000,
  holdModEnv: -12_000,
  decayModEnv: -12_000,
  sustainModEnv: 0,
  releaseModEnv: -12_000,
  keyNumToModEnvHold: 0,
  keyNumToModEnvDecay: 0,
  modEnvToPitch: 0,
  modEnvToFilterFc: 0,
  delayModLFO: -12_000,
  freqModLFO: 0,
  modLfoToPitch: 0,
  modLfoToFilterFc: 0,
  modLfoToVolume: 0,
  delayVibLFO: -12_000,
  freqVibLFO: 0,
  vibLfoToPitch: 0,
};

export type Generators = typeof DEFAULT_GENERATORS;

/** Adds `amount` × a curve of the note or its velocity to a generator. */
export interface Modulator {
  source: 'note' | 'velocity';
  curve: 'linear' | 'concave' | 'convex';
  isDescending: boolean;
  isBipolar: boolean;
  destination: keyof Generators;
  amount: number;
}

/** Its bytes are mono, little-endian int16 frames. */
export interface Sample extends ByteRange {
  sampleRate: number;
  rootNote: number;
  pitchCorrectionCents: number;
  loopStartFrame: number;
  loopEndFrame: number;
}

/** An instrument zone merged with its preset zone. It makes one voice. */
export interface Zone {
  sampleIndex: number;
  /** Only the generators that differ from `DEFAULT_GENERATORS`. */
  generators: Partial<Generators>;
  modulatorIndexes: number[];
}

export interface Region {
  maxNote: number;
  maxVelocity: number;
  zoneIndexes: number[];
}

/** Stored as UTF-8 JSON. Its indexes refer to its own arrays. */
export interface Preset {
  /** Evens out loudness between presets. */
  trimDb: number;
  /** Sorted by `maxNote`, then `maxVelocity`; the first that covers a note applies. */
  regions: Region[];
  zones: Zone[];
  modulators: Modulator[];
  samples: Sample[];
}
