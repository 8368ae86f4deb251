import type { AudioPlatform, OutputEvent } from '../../src/audio/audio-platform';
import { createEmitter } from '../../src/base/emitter';
import type { LatencyMode } from '../../src/settings/settings-schema';
import type { Clock } from '../../src/timing/clock';
import {
  createCommandInterpreter,
  type HeardClick,
  type HeardNote,
} from './audio-command-interpreter';
import { createFakeSoundBank, FAKE_SAMPLE_RATE } from './fake-audio-bank';
import { createRecordingAudioGraph } from './recording-audio-graph';

/** What the real sampler plays, derived from its graph commands. Lists are in start order. */
export interface FakeAudioPlatform extends AudioPlatform {
  /** Every note that has started by now. A cancelled one never appears. */
  getStartedNotes: () => HeardNote[];
  /** The notes that have started and are not released. */
  getSoundingNotes: () => HeardNote[];
  /** The notes that are scheduled and have not started. */
  getPendingNotes: () => HeardNote[];
  /** Every metronome click that has sounded by now. */
  getClicks: () => HeardClick[];
  /** Forgets the notes and clicks that have ended. */
  clearHistory: () => void;
  isOutputRunning: () => boolean;
  /** The mode of the newest context. */
  getLatencyMode: () => LatencyMode | null;
  /** Stops the output as a call does. It can be resumed before `endInterruption`. */
  interruptOutput: () => void;
  endInterruption: () => void;
  changeRoute: () => void;
  /** As when headphones are unplugged on Android: no event, and a stall that `resume` cannot end. */
  reopenStream: (durationMs: number) => void;
  /** How long a context takes to start, on the clock. With 0, the default, it starts at once. */
  setStartDelayMs: (delayMs: number) => void;
  setBankFailing: (isFailing: boolean) => void;
  /** With 0, the default, a program still takes microtasks, and its notes are tones until then. */
  setBankDelayMs: (delayMs: number) => void;
}

const FIRST_BLOCK_SECONDS = 128 / FAKE_SAMPLE_RATE;

export function createFakeAudioPlatform(clock: Clock): FakeAudioPlatform {
  const outputEvents = createEmitter<OutputEvent>();
  const soundBank = createFakeSoundBank(clock);
  let latencyMode: LatencyMode | null = null;
  let startDelayMs = 0;
  let state = 'suspended';
  let isReopening = false;
  /** The audio time at `anchorTimeMs`, from which it advances while the context runs. */
  let anchorAudioTime = 0;
  let anchorTimeMs = 0;

  const getCurrentTime = () =>
    anchorAudioTime + (state === 'running' ? (clock.getTimeMs() - anchorTimeMs) / 1000 : 0);

  const interpreter = createCommandInterpreter(
    clock.getTimeMs,
    (audioTime) => clock.getTimeMs() + (audioTime - getCurrentTime()) * 1000,
  );

  function setState(nextState: string) {
    const isStarting = nextState === 'running' && state !== 'running';
    anchorAudioTime = getCurrentTime() + (isStarting ? FIRST_BLOCK_SECONDS : 0);
    anchorTimeMs = clock.getTimeMs();
    state = nextState;
  }

  const hasPassed = (timeMs: number | null) => timeMs !== null && timeMs < clock.getTimeMs() + 0.06;
  const getStartedNotes = () =>
    interpreter.getNotes().filter((note) => hasPassed(note.startTimeMs));

  return {
    soundBank,
    maxVoiceCount: 96,
    subscribeToOutputEvents: outputEvents.subscribe,
    createGraph(nextLatencyMode) {
      latencyMode = nextLatencyMode;
      state = 'suspended';
      anchorAudioTime = 0;
      const device = {
        sampleRate: FAKE_SAMPLE_RATE,
        getCurrentTime,
        getState: () => state,
        async resume() {
          if (startDelayMs > 0) {
            await new Promise<void>((resolve) => clock.startTimeout(resolve, startDelayMs));
          }
          if (!isReopening) setState('running');
        },
        suspend: async () => setState('suspended'),
        async close() {
          interpreter.endAllSources();
          setState('closed');
        },
      };
      return createRecordingAudioGraph(device, interpreter.interpretCommand);
    },
    getStartedNotes,
    getSoundingNotes: () => getStartedNotes().filter((note) => !hasPassed(note.endTimeMs)),
    getPendingNotes: () => interpreter.getNotes().filter((note) => !hasPassed(note.startTimeMs)),
    getClicks: () => interpreter.getClicks().filter((click) => hasPassed(click.startTimeMs)),
    clearHistory: interpreter.forgetEndedSources,
    isOutputRunning: () => state === 'running',
    getLatencyMode: () => latencyMode,
    interruptOutput() {
      setState('suspended');
      outputEvents.emit('interruptionBegan');
    },
    endInterruption: () => outputEvents.emit('interruptionEnded'),
    changeRoute: () => outputEvents.emit('routeChanged'),
    reopenStream(durationMs) {
      isReopening = true;
      setState('suspended');
      clock.startTimeout(() => {
        isReopening = false;
        setState('running');
      }, durationMs);
    },
    setStartDelayMs(delayMs) {
      startDelayMs = delayMs;
    },
    setBankFailing: soundBank.setFailing,
    setBankDelayMs: soundBank.setReadDelayMs,
  };
}
