import type { RandomSource } from '../base/random';
import type { NoteOutput } from '../midi/note-output';
import type { SettingsStore } from '../settings/settings-store';
import type { BeatGrid } from '../timing/beat-grid';
import type { Clock } from '../timing/clock';

/** Names the finger, key or screen-reader action that holds a cell or a pad. */
export type InputId = string;

/** What the parts of the instrument share. */
export interface InstrumentContext {
  clock: Clock;
  random: RandomSource;
  output: NoteOutput;
  settings: SettingsStore;
  beatGrid: BeatGrid;
}
