import type { AudioParameter } from './audio-graph';
import type { Envelope } from './voice-parameters';

// The decay and release are linear in decibels, so they are exponential approaches to zero.
// Amplitudes here are fractions of the voice's peak.

/** The envelope's 96 dB range, as a count of time constants. */
const FULL_RANGE_TIME_CONSTANTS = (96 / 20) * Math.LN10;
/** -60 dB, at which a voice ends. */
const SILENT_AMPLITUDE = 0.001;

export function getTimeConstant(fullRangeSeconds: number): number {
  return fullRangeSeconds / FULL_RANGE_TIME_CONSTANTS;
}

function getSustainAmplitude(envelope: Envelope): number {
  return Math.exp((envelope.sustainLevel - 1) * FULL_RANGE_TIME_CONSTANTS);
}

function getDecayStartSeconds(envelope: Envelope): number {
  return envelope.delaySeconds + envelope.attackSeconds + envelope.holdSeconds;
}

/** Returns how long a fall from `amplitude` takes to become silent. */
export function getFallSeconds(amplitude: number, timeConstant: number): number {
  return timeConstant * Math.log(Math.max(amplitude / SILENT_AMPLITUDE, 1));
}

/** Returns how long a held voice lasts, which is `Infinity` when its sustain is audible. */
export function getHeldSeconds(envelope: Envelope): number {
  if (getSustainAmplitude(envelope) > SILENT_AMPLITUDE) return Infinity;
  return getDecayStartSeconds(envelope) + getFallSeconds(1, getTimeConstant(envelope.decaySeconds));
}

export function getHeldAmplitude(envelope: Envelope, elapsedSeconds: number): number {
  const attackProgress = (elapsedSeconds - envelope.delaySeconds) / envelope.attackSeconds;
  if (attackProgress < 1) return Math.max(attackProgress, 0);

  const decayElapsedSeconds = Math.max(elapsedSeconds - getDecayStartSeconds(envelope), 0);
  const decayAmplitude = Math.exp(-decayElapsedSeconds / getTimeConstant(envelope.decaySeconds));
  return Math.max(decayAmplitude, getSustainAmplitude(envelope));
}

export function scheduleVolumeEnvelope(
  gain: AudioParameter,
  envelope: Envelope,
  peakGain: number,
  startTime: number,
): void {
  const attackTime = startTime + envelope.delaySeconds;
  gain.setValueAtTime(0, attackTime);
  gain.linearRampToValueAtTime(peakGain, attackTime + envelope.attackSeconds);
  if (envelope.sustainLevel === 1) return;

  const decayTime = startTime + getDecayStartSeconds(envelope);
  // If Chromium's audio thread passes a short attack during these calls, the decay can otherwise
  // start from 0, and the note is silent.
  gain.setValueAtTime(peakGain, decayTime);
  gain.setTargetAtTime(0, decayTime, getTimeConstant(envelope.decaySeconds));
  const sustainAmplitude = getSustainAmplitude(envelope);
  if (sustainAmplitude > SILENT_AMPLITUDE) {
    const sustainTime = decayTime + envelope.decaySeconds * (1 - envelope.sustainLevel);
    gain.setValueAtTime(peakGain * sustainAmplitude, sustainTime);
  }
}
