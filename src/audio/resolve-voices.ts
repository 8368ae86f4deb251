import { clampNumber } from '../base/clamp-number';
import { getElement } from '../base/get-element';
import { applyModulators } from './apply-modulators';
import type { LoopRange } from './audio-graph';
import { convertCentsToHz, convertCentsToRatio, convertDbToGain } from './audio-units';
import type { Generators, Preset, Sample } from './sound-bank-format';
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
const COARSE_OFFSET_FRAME_COUNT = 32_768;
const LOOP_CONTINUOUSLY = 1;
const LOOP_UNTIL_RELEASE = 3;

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

function getFrameOffset(generators: Generators, point: 'start' | 'startloop' | 'endloop'): number {
  const coarseOffset = COARSE_OFFSET_FRAME_COUNT * generators[`${point}AddrsCoarseOffset`];
  return coarseOffset + Math.round(generators[`${point}AddrsOffset`]);
}

function getFrameCount(sample: Sample): number {
  return sample.byteLength / Int16Array.BYTES_PER_ELEMENT;
}

function resolveLoop(generators: Generators, sample: Sample): LoopRange | null {
  const { sampleModes } = generators;
  if (sampleModes !== LOOP_CONTINUOUSLY && sampleModes !== LOOP_UNTIL_RELEASE) return null;
  const startFrame = sample.loopStartFrame + getFrameOffset(generators, 'startloop');
  const endFrame = sample.loopEndFrame + getFrameOffset(generators, 'endloop');
  return {
    startFrame: Math.max(startFrame, 0),
    endFrame: Math.min(endFrame, getFrameCount(sample)),
  };
}

/**
 * Web Audio cannot leave a loop at a scheduled time, so a sample that loops until release keeps
 * looping, and fades over the time that the frames after its loop would have taken.
 */
function resolveVolumeEnvelope(generators: Generators, sample: Sample, note: number): Envelope {
  const envelope = resolveEnvelope(generators, 'Vol', note);
  if (generators.sampleModes !== LOOP_UNTIL_RELEASE) return envelope;
  const tailFrameCount = getFrameCount(sample) - sample.loopEndFrame;
  const tailSeconds = tailFrameCount / resolveFramesPerSecond(generators, sample, note);
  const minSeconds = convertTimecentsToSeconds(MIN_RELEASE_TIMECENTS);
  const releaseSeconds = clampNumber(tailSeconds, minSeconds, envelope.releaseSeconds);
  return { ...envelope, releaseSeconds };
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
      startFrame: Math.max(getFrameOffset(generators, 'start'), 0),
      loop: resolveLoop(generators, sample),
      gain: convertDbToGain(preset.trimDb - attenuationDb),
      pan: clampNumber(generators.pan / 500, -1, 1),
      volumeEnvelope: resolveVolumeEnvelope(generators, sample, note),
      modulationEnvelope: resolveEnvelope(generators, 'Mod', note),
      pitchEnvelopeCents: generators.modEnvToPitch,
      filter: resolveFilter(generators, resonanceDb),
      lfos: resolveLfos(generators),
    };
  });
}
