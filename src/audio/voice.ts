import { convertCentsToRatio } from './audio-units';
import { MAX_VIBRATO_CENTS, type Bus } from './mixer';
import { releaseModulationEnvelope, scheduleModulationEnvelope } from './modulation-envelope';
import { connectVoiceNodes, type VoiceResources, type VoiceSound } from './voice-nodes';
import {
  getFallSeconds,
  getHeldAmplitude,
  getHeldSeconds,
  getTimeConstant,
  scheduleVolumeEnvelope,
} from './volume-envelope';

/** A note-on and note-off within one output buffer have the same audio time, yet must be heard. */
export const MIN_HELD_SECONDS = 0.03;
const FADE_TIME_CONSTANT = 0.005;

/** One sounding sample. Times are audio times in seconds. */
export interface Voice {
  readonly startTime: number;
  /** `Infinity` while a sustained voice is held. */
  readonly endTime: number;
  /** `Infinity` until `release` or `fadeOut`. */
  readonly releaseTime: number;
  /** Returns the envelope's gain. An attack counts as its peak, which it is about to reach. */
  getGain: (time: number) => number;
  release: (time: number) => void;
  /** Ends the voice within 35 ms of `time`, without a click. */
  fadeOut: (time: number) => void;
  /** Ends the voice at once. It changes no connection, so the context may be suspended. */
  abort: () => void;
  /** Disconnects a voice that has ended or is aborted. */
  dispose: () => void;
}

/** Returns an upper bound on how long the sample's frames last. */
function getSampleSeconds(sound: VoiceSound): number {
  if (sound.loop) return Infinity;
  const lowestCents = Math.min(sound.pitchEnvelopeCents, 0) - MAX_VIBRATO_CENTS;
  const framesPerSecond = sound.framesPerSecond * convertCentsToRatio(lowestCents);
  return sound.volumeEnvelope.delaySeconds + sound.buffer.length / framesPerSecond;
}

export function startVoice(
  resources: VoiceResources,
  sound: VoiceSound,
  bus: Bus,
  startTime: number,
): Voice {
  const { volumeEnvelope, modulationEnvelope } = sound;
  const nodes = connectVoiceNodes(resources, sound, bus, startTime);
  const { source, amplifier, envelopeRoutes } = nodes;
  const releaseTimeConstant = getTimeConstant(volumeEnvelope.releaseSeconds);
  const attackEndSeconds = volumeEnvelope.delaySeconds + volumeEnvelope.attackSeconds;
  const heldEndTime = startTime + Math.min(getHeldSeconds(volumeEnvelope), getSampleSeconds(sound));

  function getAmplitude(time: number): number {
    const heldSeconds = Math.min(time, voice.releaseTime) - startTime;
    const releasedSeconds = Math.max(time - voice.releaseTime, 0);
    const heldAmplitude = getHeldAmplitude(volumeEnvelope, heldSeconds);
    return heldAmplitude * Math.exp(-releasedSeconds / releaseTimeConstant);
  }

  function fallToSilence(time: number, amplitude: number, timeConstant: number): void {
    amplifier.gain.cancelAndHoldAtTime(time);
    amplifier.gain.setTargetAtTime(0, time, timeConstant);
    voice.releaseTime = Math.min(voice.releaseTime, time);
    voice.endTime = Math.min(heldEndTime, time + getFallSeconds(amplitude, timeConstant));
    source.stop(voice.endTime);
  }

  const voice = {
    startTime,
    endTime: heldEndTime,
    releaseTime: Infinity,
    getGain(time: number): number {
      const isAttacking = time < Math.min(startTime + attackEndSeconds, voice.releaseTime);
      return sound.gain * (isAttacking ? 1 : getAmplitude(time));
    },
    release(requestedTime: number): void {
      const time = Math.max(requestedTime, startTime + MIN_HELD_SECONDS);
      if (time >= Math.min(voice.releaseTime, voice.endTime)) return;
      fallToSilence(time, getAmplitude(time), releaseTimeConstant);
      for (const route of envelopeRoutes) {
        releaseModulationEnvelope(route, modulationEnvelope, startTime, time);
      }
    },
    fadeOut(time: number): void {
      if (time < voice.endTime) fallToSilence(time, 1, FADE_TIME_CONSTANT);
    },
    abort(): void {
      voice.endTime = 0;
      source.stop(0);
    },
    dispose(): void {
      nodes.disconnect();
      // A source that is stopped before its start time has not yet been rendered to its end.
      const isUnfinished = voice.endTime <= startTime + volumeEnvelope.delaySeconds;
      if (isUnfinished) resources.mixer.retireSource(source);
    },
  };

  scheduleVolumeEnvelope(amplifier.gain, volumeEnvelope, sound.gain, startTime);
  for (const route of envelopeRoutes) {
    scheduleModulationEnvelope(route, modulationEnvelope, startTime);
  }
  // Last, because a phone applies each call at once, and could play the attack at gain 0.
  nodes.startSource();
  if (voice.endTime !== Infinity) source.stop(voice.endTime);
  return voice;
}
