import type { Subscribe } from '../base/emitter';
import type { LatencyMode } from '../settings/settings-schema';
import type { AudioGraph } from './audio-graph';
import type { SoundBankReader } from './sound-bank-reader';

/** `routeChanged`: the sound moved to another device, as when headphones are unplugged. */
export type OutputEvent = 'interruptionBegan' | 'interruptionEnded' | 'routeChanged';

export interface AudioPlatform {
  /** Returns a new context, which may be suspended. The previous one is closed first. */
  createGraph: (latencyMode: LatencyMode) => AudioGraph;
  soundBank: SoundBankReader;
  subscribeToOutputEvents: Subscribe<OutputEvent>;
  /** How many voices may sound at once. A note has 1..3 voices. */
  maxVoiceCount: number;
}
