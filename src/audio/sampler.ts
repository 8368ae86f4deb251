import type { NoteAttack, ScheduledNote } from '../midi/events';
import type { Clock } from '../timing/clock';
import type { AudioGraph } from './audio-graph';
import { createAudioTimeMap, MAX_CALL_DELAY_MS } from './audio-time-map';
import { createClickSound, createToneSound } from './built-in-sounds';
import { createMixer, type Mixer } from './mixer';
import type { PresetCache } from './preset-cache';
import type { MetronomeClick } from './sound-engine';
import { createVoicePool } from './voice-pool';
import { createWaveforms } from './waveforms';

/** A beat at the slowest tempo, so that the clock offset stays fixed from one click to the next. */
const CLICK_PENDING_MS = 1500;

/** Plays notes on one context. Starting a note, and the mixer's methods, need it to be running. */
export interface Sampler extends Pick<Mixer, 'setModulation' | 'setPlayerCount'> {
  startNote: (attack: NoteAttack) => void;
  releaseNote: (noteId: number) => void;
  scheduleNote: (note: ScheduledNote) => void;
  scheduleClick: (click: MetronomeClick) => void;
  cancelNote: (noteId: number) => void;
  /** Silences everything that sounds or is scheduled. */
  abortAll: () => void;
  /** To be called when the context runs again. */
  resetClockOffset: () => void;
  dispose: () => void;
}

export interface SamplerDependencies {
  graph: AudioGraph;
  clock: Clock;
  presets: PresetCache;
  maxVoiceCount: number;
}

export function createSampler({
  graph,
  clock,
  presets,
  maxVoiceCount,
}: SamplerDependencies): Sampler {
  const { context } = graph;
  const waveforms = createWaveforms(graph);
  const mixer = createMixer(graph, waveforms);
  const voicePool = createVoicePool({ graph, mixer, waveforms }, clock, maxVoiceCount);
  const timeMap = createAudioTimeMap(context, clock);
  graph.refillReserves();

  function startNoteAt(attack: NoteAttack, time: number): void {
    const { noteId, channel, part, program, note, velocity } = attack;
    const sounds = presets.getSounds(program, note, velocity) ?? [
      createToneSound(waveforms, note, velocity),
    ];
    const bus = part === 'strip' ? mixer.getModulatedBus(channel) : mixer.unmodulatedBus;
    voicePool.startNote(noteId, sounds, bus, time);
  }

  return {
    startNote: (attack) => startNoteAt(attack, context.currentTime),
    releaseNote: (noteId) => voicePool.releaseNote(noteId, context.currentTime),
    scheduleNote(note) {
      const { noteId, startTimeMs, durationMs } = note;
      const endTimeMs = startTimeMs + durationMs;
      // A late note still ends on time.
      const remainingMs = Math.min(durationMs, endTimeMs - clock.getTimeMs());
      const startTime = timeMap.mapStartTime(noteId, startTimeMs, endTimeMs);
      startNoteAt(note, startTime);
      voicePool.releaseNote(noteId, startTime + remainingMs / 1000);
    },
    scheduleClick(click) {
      const { noteId, startTimeMs } = click;
      // A late click would mark a false beat.
      if (clock.getTimeMs() - startTimeMs > MAX_CALL_DELAY_MS) return;
      const startTime = timeMap.mapStartTime(noteId, startTimeMs, startTimeMs + CLICK_PENDING_MS);
      const sound = createClickSound(waveforms, click);
      voicePool.startNote(noteId, [sound], mixer.unmodulatedBus, startTime);
    },
    cancelNote(noteId) {
      timeMap.removeNote(noteId);
      voicePool.cancelNote(noteId);
    },
    setModulation: mixer.setModulation,
    setPlayerCount: mixer.setPlayerCount,
    abortAll: voicePool.abortAll,
    resetClockOffset: timeMap.resetOffset,
    dispose: voicePool.stopSweeping,
  };
}
