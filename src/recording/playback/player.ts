import { proxy, ref } from 'valtio/vanilla';
import type { SoundEngine } from '../../audio/sound-engine';
import { clampNumber } from '../../base/clamp-number';
import { PLAYBACK_CHANNEL } from '../../midi/events';
import type { Notifier } from '../../notifications/notifier';
import type { Clock } from '../../timing/clock';
import { findIndexAtTime } from '../find-index-at-time';
import type { Sequence } from '../sequence';
import { getLoopDurationMs } from './loop-duration';
import { startPlayAlong, type PlayAlong, type PlayAlongDependencies } from './play-along';
import { CLOSED_PLAYER_STATE, type PlayerState } from './player-state';
import { startTransport, type Transport } from './transport';
import { getUpcomingPrograms } from './upcoming-programs';

export interface PlayerDependencies extends PlayAlongDependencies {
  clock: Clock;
  notifier: Notifier;
  /** Playback bypasses the scheduler, so it is neither recorded nor sent to another device. */
  soundEngine: SoundEngine;
}

export interface Player {
  /** A valtio proxy. The moving position is not in it, so playback renders nothing per frame. */
  state: Readonly<PlayerState>;
  getPositionMs: () => number;
  /** Replaces the open recording, and plays it once `sequence` and its sounds are loaded. */
  openRecording: (recordingId: string, sequence: Promise<Sequence>) => Promise<void>;
  /** Also ends Play along. */
  closeRecording: () => void;
  resumePlayback: () => void;
  /** Also ends Play along. */
  pausePlayback: () => void;
  seekTo: (positionMs: number) => void;
  setLooping: (isLooping: boolean) => void;
  /** Loops the open recording from its start. Returns whether Play along began. */
  beginPlayAlong: () => boolean;
}

export function createPlayer(dependencies: PlayerDependencies): Player {
  const { clock, notifier, soundEngine, settings } = dependencies;
  const state = proxy<PlayerState>({ ...CLOSED_PLAYER_STATE });
  let transport: Transport | null = null;
  let playAlong: PlayAlong | null = null;
  /** An `openRecording` call discards its result if this changes while it loads. */
  let closeCount = 0;

  function getPositionMs(): number {
    return transport?.getPositionMs() ?? state.pausedPositionMs;
  }

  function publishPosition(positionMs: number): void {
    state.chordIndex = findIndexAtTime(state.sequence?.chords ?? [], positionMs);
    state.elapsedSeconds = Math.floor(positionMs / 1000);
  }

  function pauseAt(positionMs: number): void {
    transport?.stopTransport();
    transport = null;
    playAlong?.endPlayAlong();
    playAlong = null;
    publishPosition(positionMs);
    Object.assign(state, { status: 'paused', isPlayingAlong: false, pausedPositionMs: positionMs });
  }

  function playFrom(sequence: Sequence, startPositionMs: number): void {
    transport?.stopTransport();
    transport = startTransport({
      clock,
      soundEngine,
      sequence,
      startPositionMs: startPositionMs < state.lengthMs ? startPositionMs : 0,
      isLooping: () => state.isLooping,
      onAdvance(positionMs, originMs) {
        // A jam that the user joins takes over the key and the beat.
        if (playAlong && settings.state.overrideSource === 'jam') return pauseAt(0);
        playAlong?.followPosition(positionMs, originMs);
        publishPosition(positionMs);
      },
      onEnd: () => pauseAt(0),
    });
    state.status = 'playing';
  }

  function closeRecording(): void {
    if (state.status === 'closed') return;
    closeCount += 1;
    pauseAt(0);
    Object.assign(state, CLOSED_PLAYER_STATE);
    void soundEngine.retainPrograms(PLAYBACK_CHANNEL, []);
  }

  function setLooping(isLooping: boolean): void {
    if (!state.sequence) return;
    state.isLooping = isLooping;
    state.lengthMs = isLooping ? getLoopDurationMs(state.sequence) : state.sequence.durationMs;
  }

  return {
    state,
    getPositionMs,
    async openRecording(recordingId, pendingSequence) {
      closeRecording();
      const initialCloseCount = closeCount;
      Object.assign(state, { recordingId, status: 'loading' });
      try {
        const sequence = await pendingSequence;
        if (initialCloseCount !== closeCount) return;
        await soundEngine.retainPrograms(PLAYBACK_CHANNEL, getUpcomingPrograms(sequence, 0));
        if (initialCloseCount !== closeCount) return;
        state.sequence = ref(sequence);
        setLooping(false);
        playFrom(sequence, 0);
      } catch (cause) {
        if (initialCloseCount !== closeCount) return;
        closeRecording();
        notifier.showNotification({
          kind: 'error',
          message: 'Couldn’t open the recording.',
          detail: 'Nothing was changed. Try again.',
          cause,
        });
      }
    },
    closeRecording,
    resumePlayback() {
      if (state.sequence && !transport) playFrom(state.sequence, state.pausedPositionMs);
    },
    pausePlayback() {
      if (state.status === 'loading') closeRecording();
      else if (transport) pauseAt(getPositionMs());
    },
    seekTo(requestedPositionMs) {
      if (!state.sequence) return;
      const positionMs = clampNumber(requestedPositionMs, 0, Math.max(state.lengthMs - 1, 0));
      if (transport) playFrom(state.sequence, positionMs);
      else pauseAt(positionMs);
    },
    setLooping,
    beginPlayAlong() {
      if (!state.sequence) return false;
      if (settings.state.overrideSource === 'jam') {
        notifier.showNotification({
          kind: 'info',
          message: 'The jam sets your key and tempo.',
          detail: 'Leave the jam to play along with a recording.',
        });
        return false;
      }
      setLooping(true);
      playAlong ??= startPlayAlong(dependencies, state.sequence);
      state.isPlayingAlong = true;
      playFrom(state.sequence, 0);
      return true;
    },
  };
}
