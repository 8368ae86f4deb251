import { clampNumber } from '../base/clamp-number';
import { getElement } from '../base/get-element';
import { applyModulators } from './apply-modulators';
import type { LoopRange } from './audio-graph';
import { convertCentsToHz, convertCentsToRatio, convertDbToGain } from './audio-units';
import { SAMPLE_FULL_SCALE, type Generators, type Preset, type Sample } from './sound-bank-format';
import type { Envelope, Lfo, LowPassFilter, VoiceParameters } from './voice-parameters';

// Units and ranges are those of SoundFont 2.04, section 8.1.3. Where it leaves room, this
// follows FluidSynth, for which the bank was voiced.

const MIN_CUTOFF_CENTS = 1500;
const MAX_CUTOFF_CENTS = 13_500;
/** The resonance of a filter with no peak, which `initialFilterQ` 0 stands for. */
const FLAT_RESONANCE_DB = -3.01;
/** 16 ms: a shorter release clicks. */
const MIN_RELEASE_TIMECENTS = -7200;
const ENVELOPE_SCALING_CENTER_NOTE = 60;

export interface ResolvedVoice extends VoiceParameters {
  sampleIndex: number;
}

function convertTimecentsToSeconds(timecents: number): number {
  return convertCentsToRatio(clampNumber(timecents, -12_000, 8000));
}

function resolveEnvelope(generators: Generators, kind: 'Vol' | 'Mod', note: number): Envelope {
  const noteDistance = ENVELOPE_SCALING_CENTER_NOTE - note;
  const delayTimecents = generators[`delay${kind}Env`];
  return {
    delaySeconds: delayTimecents <= -12_000 ? 0 : convertTimecentsToSeconds(delayTimecents),
    attackSeconds: convertTimecentsToSeconds(generators[`attack${kind}Env`]),
    holdSeconds: convertTimecentsToSeconds(
      generators[`hold${kind}Env`] + noteDistance * generators[`keyNumTo${kind}EnvHold`],
    ),
    decaySeconds: convertTimecentsToSeconds(
      generators[`decay${kind}Env`] + noteDistance * generators[`keyNumTo${kind}EnvDecay`],
    ),
    sustainLevel: clampNumber(1 - generators[`sustain${kind}Env`] / 1000, 0, 1),
    releaseSeconds: convertTimecentsToSeconds(
      Math.max(generators[`release${kind}Env`], MIN_RELEASE_TIMECENTS),
    ),
  };
}

function resolveFramesPerSecond(generators: Generators, sample: Sample, note: number): number {
  const { overridingRootKey, scaleTuning, coarseTune, fineTune } = generators;
  const rootNote = overridingRootKey >= 0 ? overridingRootKey : sample.rootNote;
  const noteCents = scaleTuning * (note - rootNote + sample.pitchCorrectionCents / 100);
  return sample.sampleRate * convertCentsToRatio(noteCents + 100 * coarseTune + fineTune);
}

/** Mode 3 asks for the loop to end on release; here it loops on through the release. */
function resolveLoop(generators: Generators, sample: Sample): LoopRange | null {
  if (generators.sampleModes % 2 === 0) return null;
  const frameCount = sample.byteLength / Int16Array.BYTES_PER_ELEMENT;
  return {
    startFrame: Math.max(sample.loopStartFrame + generators.startloopAddrsOffset, 0),
    endFrame: Math.min(sample.loopEndFrame + generators.endloopAddrsOffset, frameCount),
  };
}

/** Returns `null` for a filter that stays above the audible range, which saves a node. */
function resolveFilter(generators: Generators, resonanceDb: number): LowPassFilter | null {
  const { initialFilterFc, modEnvToFilterFc, modLfoToFilterFc } = generators;
  const lowestCents = initialFilterFc + Math.min(modEnvToFilterFc, 0) - Math.abs(modLfoToFilterFc);
  if (lowestCents >= MAX_CUTOFF_CENTS) return null;
  return {
    cutoffHz: convertCentsToHz(clampNumber(initialFilterFc, MIN_CUTOFF_CENTS, MAX_CUTOFF_CENTS)),
    resonanceDb,
    envelopeCents: modEnvToFilterFc,
  };
}

function resolveLfos(generators: Generators): Lfo[] {
  const getTiming = (kind: 'Mod' | 'Vib'): Pick<Lfo, 'frequencyHz' | 'delaySeconds'> => ({
    frequencyHz: convertCentsToHz(generators[`freq${kind}LFO`]),
    delaySeconds: convertTimecentsToSeconds(generators[`delay${kind}LFO`]),
  });
  const lfos: Lfo[] = [
    { destination: 'pitch', depth: generators.vibLfoToPitch, ...getTiming('Vib') },
    { destination: 'pitch', depth: generators.modLfoToPitch, ...getTiming('Mod') },
    { destination: 'cutoff', depth: generators.modLfoToFilterFc, ...getTiming('Mod') },
    { destination: 'volume', depth: generators.modLfoToVolume / 10, ...getTiming('Mod') },
  ];
  return lfos.filter((lfo) => lfo.depth !== 0);
}

export function resolveVoices(preset: Preset, note: number, velocity: number): ResolvedVoice[] {
  const region = preset.regions.find(
    ({ maxNote, maxVelocity }) => note <= maxNote && velocity <= maxVelocity,
  );

  return (region?.zoneIndexes ?? []).map((zoneIndex) => {
    const zone = getElement(preset.zones, zoneIndex);
    const sample = getElement(preset.samples, zone.sampleIndex);
    const generators = applyModulators(preset, zone, note, velocity);
    const resonanceDb = clampNumber(generators.initialFilterQ / 10, 0, 96) + FLAT_RESONANCE_DB;
    // A resonant filter lowers the whole signal by half the height of its peak.
    const attenuationDb = Math.max(generators.initialAttenuation / 10, 0) + resonanceDb / 2;

    return {
      sampleIndex: zone.sampleIndex,
      framesPerSecond: resolveFramesPerSecond(generators, sample, note),
      startFrame: Math.max(Math.round(generators.startAddrsOffset), 0),
      loop: resolveLoop(generators, sample),
      gain: convertDbToGain(preset.trimDb - attenuationDb) / SAMPLE_FULL_SCALE,
      pan: clampNumber(generators.pan / 500, -1, 1),
      volumeEnvelope: resolveEnvelope(generators, 'Vol', note),
      modulationEnvelope: resolveEnvelope(generators, 'Mod', note),
      pitchEnvelopeCents: generators.modEnvToPitch,
      filter: resolveFilter(generators, resonanceDb),
      lfos: resolveLfos(generators),
    };
  });
}
