import type { LoopRange } from './audio-graph';

export interface Envelope {
  delaySeconds: number;
  attackSeconds: number;
  holdSeconds: number;
  /** The time of a fall from level 1 to level 0; the decay stops early at `sustainLevel`. */
  decaySeconds: number;
  /** 0..1. For the volume envelope the levels span 96 dB. */
  sustainLevel: number;
  /** The time of a fall from level 1 to level 0. */
  releaseSeconds: number;
}

/** A triangle wave on one parameter. */
export interface Lfo {
  destination: 'pitch' | 'cutoff' | 'volume';
  /** Cents, or decibels for `volume`. */
  depth: number;
  frequencyHz: number;
  delaySeconds: number;
}

export interface LowPassFilter {
  cutoffHz: number;
  resonanceDb: number;
  /** The cutoff's offset at the peak of the modulation envelope. */
  envelopeCents: number;
}

/** Everything that one sample needs to sound as part of one note. */
export interface VoiceParameters {
  /** How many of the sample's frames pass each second, which sets the pitch. */
  framesPerSecond: number;
  startFrame: number;
  loop: LoopRange | null;
  /** Multiplies the sample's frames at the peak of the volume envelope. */
  gain: number;
  /** -1 (left)..1 (right). */
  pan: number;
  volumeEnvelope: Envelope;
  modulationEnvelope: Envelope;
  /** The pitch's offset at the peak of the modulation envelope. */
  pitchEnvelopeCents: number;
  filter: LowPassFilter | null;
  lfos: Lfo[];
}
