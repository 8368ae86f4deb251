import type { CancelTimer, Clock } from '../timing/clock';
import type { Bus } from './mixer';
import { startVoice, type Voice } from './voice';
import type { VoiceResources, VoiceSound } from './voice-nodes';

/** Finished voices are found by time, because the phone library's `onEnded` can crash. */
const SWEEP_INTERVAL_MS = 100;
/** Lets the audio thread render a source's last block before it is disconnected. */
const DISPOSAL_DELAY_SECONDS = 0.05;
/** A voice due this soon may start before a command reaches the audio thread. */
const IMMINENT_START_SECONDS = 0.02;

/** The voices of one context, by note. Times are audio times in seconds. */
export interface VoicePool {
  startNote: (noteId: number, sounds: readonly VoiceSound[], bus: Bus, time: number) => void;
  releaseNote: (noteId: number, time: number) => void;
  cancelNote: (noteId: number) => void;
  /** Silences every voice, whether or not the context runs. */
  abortAll: () => void;
  /** For a context that is being closed. */
  stopSweeping: () => void;
}

/** Returns the quietest released voice or, when all are held, the quietest of them. */
function findVoiceToSteal(voices: readonly Voice[], time: number): Voice | undefined {
  const releasedVoices = voices.filter((voice) => voice.releaseTime <= time);
  let quietestVoice: Voice | undefined;
  let lowestGain = Infinity;
  for (const voice of releasedVoices.length > 0 ? releasedVoices : voices) {
    const gain = voice.getGain(time);
    if (gain < lowestGain) {
      quietestVoice = voice;
      lowestGain = gain;
    }
  }
  return quietestVoice;
}

export function createVoicePool(
  resources: VoiceResources,
  clock: Clock,
  maxVoiceCount: number,
): VoicePool {
  const { context } = resources.graph;
  const voicesByNoteId = new Map<number, Voice[]>();
  /** The voices that count towards `maxVoiceCount`, which stolen ones do not. */
  const countedVoices = new Set<Voice>();
  let cancelSweeps: CancelTimer | null = null;

  function stopSweeping(): void {
    cancelSweeps?.();
    cancelSweeps = null;
  }

  function disposeNote(noteId: number, voices: readonly Voice[]): void {
    voicesByNoteId.delete(noteId);
    for (const voice of voices) {
      countedVoices.delete(voice);
      voice.dispose();
    }
  }

  function sweepFinishedNotes(): void {
    // The phone library blocks when its queue of graph changes fills, as it can while suspended.
    if (context.state !== 'running') return;
    const latestEndTime = context.currentTime - DISPOSAL_DELAY_SECONDS;
    voicesByNoteId.forEach((voices, noteId) => {
      if (voices.every((voice) => voice.endTime < latestEndTime)) disposeNote(noteId, voices);
    });
    resources.graph.refillReserves();
    if (voicesByNoteId.size === 0) stopSweeping();
  }

  function stealVoiceIfFull(time: number): void {
    if (countedVoices.size < maxVoiceCount) return;
    const soundingVoices = [...countedVoices].filter(
      (voice) => voice.startTime <= time && time < voice.endTime,
    );
    if (soundingVoices.length < maxVoiceCount) return;
    const voice = findVoiceToSteal(soundingVoices, time);
    if (!voice) return;
    voice.fadeOut(time);
    countedVoices.delete(voice);
  }

  return {
    startNote(noteId, sounds, bus, time) {
      const voices = sounds.map((sound) => startVoice(resources, sound, bus, time));
      // A repeated `noteId` joins the earlier voices, so that one note-off ends them all.
      voicesByNoteId.set(noteId, voicesByNoteId.get(noteId)?.concat(voices) ?? voices);
      for (const voice of voices) {
        stealVoiceIfFull(time);
        countedVoices.add(voice);
      }
      cancelSweeps ??= clock.startInterval(sweepFinishedNotes, SWEEP_INTERVAL_MS);
    },
    releaseNote(noteId, time) {
      voicesByNoteId.get(noteId)?.forEach((voice) => voice.release(time));
    },
    cancelNote(noteId) {
      const voices = voicesByNoteId.get(noteId);
      if (!voices?.[0]) return;
      const { currentTime, sampleRate } = context;
      const secondsUntilStart = voices[0].startTime - currentTime;
      if (secondsUntilStart < 1 / sampleRate) {
        voices.forEach((voice) => voice.release(currentTime));
      } else if (secondsUntilStart <= IMMINENT_START_SECONDS) {
        voices.forEach((voice) => voice.fadeOut(currentTime));
      } else {
        voices.forEach((voice) => voice.abort());
        if (context.state === 'running') disposeNote(noteId, voices);
      }
    },
    abortAll() {
      voicesByNoteId.forEach((voices) => voices.forEach((voice) => voice.abort()));
    },
    stopSweeping,
  };
}
