import { proxy } from 'valtio/vanilla';
import { createEmitter } from '../base/emitter';
import { LOCAL_CHANNEL, PLAYBACK_CHANNEL, PREVIEW_CHANNEL } from '../midi/events';
import type { Notifier } from '../notifications/notifier';
import type { LatencyMode } from '../settings/settings-schema';
import type { Clock } from '../timing/clock';
import type { AudioGraph } from './audio-graph';
import { createAudioOutput } from './audio-output';
import type { AudioPlatform, OutputEvent } from './audio-platform';
import { createPresetCache } from './preset-cache';
import { createSampler, type Sampler } from './sampler';
import type { SoundEngine, SoundEngineState } from './sound-engine';
import { createWaitingNotes, type WaitingNotes } from './waiting-notes';

/** The channels that this device's user starts. The others belong to jam guests. */
const OWN_CHANNELS = [LOCAL_CHANNEL, PLAYBACK_CHANNEL, PREVIEW_CHANNEL];

export interface SoundEngineDependencies {
  platform: AudioPlatform;
  clock: Clock;
  notifier: Notifier;
  latencyMode: LatencyMode;
}

export function createSoundEngine(dependencies: SoundEngineDependencies): SoundEngine {
  const { platform, clock, notifier } = dependencies;
  const state = proxy<SoundEngineState>({ loadingPrograms: [], hasBankFailed: false });
  const interruptions = createEmitter();
  const waitingNotes = createWaitingNotes(clock);
  const modulationByChannel = new Map<number, number>();
  let { latencyMode } = dependencies;
  let sampler: Sampler | null = null;
  let playerCount = 1;
  let isInBackground = false;
  let isInterrupted = false;
  let hasReportedOutputError = false;

  const presets = createPresetCache({
    reader: platform.soundBank,
    state,
    reportFailure(cause) {
      notifier.showNotification({
        kind: 'error',
        message: 'The instrument sounds couldn’t be loaded.',
        detail: 'You can keep playing with a simple tone.',
        cause,
      });
    },
  });

  function handleOutputRunning(graph: AudioGraph): void {
    sampler ??= createSampler({ graph, clock, presets, maxVoiceCount: platform.maxVoiceCount });
    isInterrupted = false;
    hasReportedOutputError = false;
    sampler.resetClockOffset();
    sampler.setPlayerCount(playerCount);
    for (const [channel, value] of modulationByChannel) sampler.setModulation(channel, value);
    waitingNotes.flushTo(sampler);
  }

  function reportOutputError(cause: unknown): void {
    if (hasReportedOutputError) return;
    hasReportedOutputError = true;
    notifier.showNotification({
      kind: 'error',
      message: 'The sound couldn’t start.',
      detail: 'End any call, then play a note to try again.',
      cause,
    });
  }

  const output = createAudioOutput({
    platform,
    clock,
    latencyMode,
    onGraphCreated: presets.setGraph,
    onRunning: handleOutputRunning,
    onError: reportOutputError,
  });

  const getRunningSampler = (): Sampler | null => (output.isRunning() ? sampler : null);

  /** Only a note played now on this device ends an interruption; a click or a guest's does not. */
  function getNoteTarget(endsInterruption: boolean): Sampler | WaitingNotes | null {
    if (isInBackground) return null;
    if (endsInterruption || !isInterrupted) output.resumeContext();
    return getRunningSampler() ?? waitingNotes;
  }

  function silenceNotes(): void {
    waitingNotes.discardNotes();
    sampler?.abortAll();
  }

  function handleOutputEvent(event: OutputEvent): void {
    if (event !== 'interruptionEnded') {
      silenceNotes();
      interruptions.emit();
    }
    if (event === 'interruptionBegan') {
      isInterrupted = true;
      output.suspendContext();
    }
    if (event === 'interruptionEnded') isInterrupted = false;
    if (!isInterrupted && !isInBackground) output.resumeContext();
  }

  platform.subscribeToOutputEvents(handleOutputEvent);

  return {
    state,
    sendEvent(event) {
      if (event.type === 'noteOn') {
        getNoteTarget(OWN_CHANNELS.includes(event.channel))?.startNote(event);
      } else if (event.type === 'noteOff') {
        sampler?.releaseNote(event.noteId);
        waitingNotes.releaseNote(event.noteId);
      } else if (event.type === 'modulation') {
        modulationByChannel.set(event.channel, event.value);
        getRunningSampler()?.setModulation(event.channel, event.value);
      }
    },
    scheduleNote(note) {
      const isDue = note.startTimeMs <= clock.getTimeMs();
      getNoteTarget(isDue && OWN_CHANNELS.includes(note.channel))?.scheduleNote(note);
    },
    scheduleClick: (click) => getNoteTarget(false)?.scheduleClick(click),
    cancelNote(noteId) {
      sampler?.cancelNote(noteId);
      waitingNotes.cancelNote(noteId);
    },
    retainPrograms: presets.retainPrograms,
    setPlayerCount(nextPlayerCount) {
      playerCount = nextPlayerCount;
      getRunningSampler()?.setPlayerCount(playerCount);
    },
    setLatencyMode(nextLatencyMode) {
      if (nextLatencyMode === latencyMode) return;
      latencyMode = nextLatencyMode;
      interruptions.emit();
      sampler?.dispose();
      sampler = null;
      output.replaceContext(latencyMode);
    },
    resumeOutput() {
      isInBackground = false;
      // iOS does not always report the end of an interruption.
      isInterrupted = false;
      output.resumeContext();
    },
    suspendOutput() {
      isInBackground = true;
      silenceNotes();
      output.suspendContext();
    },
    subscribeToInterruptions: interruptions.subscribe,
  };
}
