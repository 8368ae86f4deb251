import type { Subscribe } from '../base/emitter';
import type { NoteOutput } from '../midi/note-output';
import type { LatencyMode } from '../settings/settings-schema';

export interface MetronomeClick {
  /** From `createNoteId`, so that `cancelNote` cancels a click too. */
  noteId: number;
  startTimeMs: number;
  isAccented: boolean;
  /** 0..1. */
  volume: number;
}

export interface SoundEngineState {
  /** The programs whose samples are being read. */
  loadingPrograms: number[];
  /** The sound bank could not be read, so notes play as sine tones. */
  hasBankFailed: boolean;
}

export interface SoundEngine extends NoteOutput {
  /** A valtio proxy. */
  state: Readonly<SoundEngineState>;
  /**
   * Loads `programs` and keeps them in memory until `channel` retains others. It resolves when
   * they are loaded or have failed. A note whose program is not loaded still sounds.
   */
  retainPrograms: (channel: number, programs: readonly number[]) => Promise<void>;
  scheduleClick: (click: MetronomeClick) => void;
  /** Scales the mix by 1/√`playerCount`. */
  setPlayerCount: (playerCount: number) => void;
  setLatencyMode: (latencyMode: LatencyMode) => void;
  /** Starts the output: at launch, and on return to the foreground. */
  resumeOutput: () => void;
  /** Silences and stops the output, on entering the background. */
  suspendOutput: () => void;
  /** Notifies when every note is silenced by a call, a route change or a latency change. */
  subscribeToInterruptions: Subscribe<void>;
}
