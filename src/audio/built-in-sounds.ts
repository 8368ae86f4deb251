import { MAX_MIDI_VALUE } from '../midi/events';
import { convertCentsToHz } from './audio-units';
import type { MetronomeClick } from './sound-engine';
import type { VoiceSound } from './voice-nodes';
import type { Envelope, VoiceParameters } from './voice-parameters';
import {
  CLICK_FRAMES_PER_SECOND,
  CYCLE_FRAME_COUNT,
  CYCLE_LOOP,
  type Waveforms,
} from './waveforms';

const TONE_GAIN = 0.4;
export const CLICK_GAIN = 1.2;
const ACCENT_PITCH_RATIO = 1.4;

const GATE_ENVELOPE: Envelope = {
  delaySeconds: 0,
  attackSeconds: 0.005,
  holdSeconds: 0,
  decaySeconds: 1,
  sustainLevel: 1,
  releaseSeconds: 0.2,
};

const PLAIN_VOICE: Omit<VoiceParameters, 'framesPerSecond' | 'gain'> = {
  startFrame: 0,
  loop: null,
  pan: 0,
  volumeEnvelope: GATE_ENVELOPE,
  modulationEnvelope: GATE_ENVELOPE,
  pitchEnvelopeCents: 0,
  filter: null,
  lfos: [],
};

/** The sine tone of a note whose samples are still loading, or cannot be read. */
export function createToneSound(waveforms: Waveforms, note: number, velocity: number): VoiceSound {
  return {
    ...PLAIN_VOICE,
    buffer: waveforms.sine,
    loop: CYCLE_LOOP,
    framesPerSecond: convertCentsToHz(note * 100) * CYCLE_FRAME_COUNT,
    gain: TONE_GAIN * (velocity / MAX_MIDI_VALUE) ** 2,
  };
}

export function createClickSound(waveforms: Waveforms, click: MetronomeClick): VoiceSound {
  return {
    ...PLAIN_VOICE,
    buffer: waveforms.click,
    framesPerSecond: CLICK_FRAMES_PER_SECOND * (click.isAccented ? ACCENT_PITCH_RATIO : 1),
    gain: CLICK_GAIN * click.volume,
    volumeEnvelope: { ...GATE_ENVELOPE, attackSeconds: 0.0002 },
  };
}
