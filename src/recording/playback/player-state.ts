import type { Sequence } from '../sequence';

export interface PlayerState {
  status: 'closed' | 'loading' | 'playing' | 'paused';
  recordingId: string | null;
  /** `null` until the recording has loaded. */
  sequence: Sequence | null;
  isLooping: boolean;
  isPlayingAlong: boolean;
  /** The recording's duration or, while looping, that of its whole bars. */
  lengthMs: number;
  /** Where playback resumes. While playing, `getPositionMs` gives the position. */
  pausedPositionMs: number;
  /** The position in whole seconds. */
  elapsedSeconds: number;
  /** The latest of `sequence.chords` to have started, or -1. */
  chordIndex: number;
}

export const CLOSED_PLAYER_STATE: Readonly<PlayerState> = {
  status: 'closed',
  recordingId: null,
  sequence: null,
  isLooping: false,
  isPlayingAlong: false,
  lengthMs: 0,
  pausedPositionMs: 0,
  elapsedSeconds: 0,
  chordIndex: -1,
};
