import type { AudioPlatform } from '../audio/audio-platform';
import type { AppState } from '../base/app-state';
import type { Subscribe } from '../base/emitter';
import type { FileExporter } from '../base/file-exporter';
import type { RandomSource } from '../base/random';
import type { RandomBytesSource } from '../network/jam/peer-identity';
import type { NetworkPlatform } from '../network/network-platform';
import type { Database } from '../storage/database';
import type { Clock } from '../timing/clock';
import type { Keyboard } from './keyboard';

/** Everything that differs between the phone, the desktop and a test. Each entry builds one. */
export interface Platform {
  clock: Clock;
  random: RandomSource;
  /** From a cryptographic source. */
  createUuid: () => string;
  getRandomBytes: RandomBytesSource;
  audio: AudioPlatform;
  network: NetworkPlatform;
  openDatabase: () => Promise<Database>;
  exportFile: FileExporter;
  subscribeToAppState: Subscribe<AppState>;
  /** Keeps the display on until the returned function is called. */
  acquireWakeLock: () => () => void;
  /** `null` on a device without a vibration motor. */
  playHapticTick: (() => void) | null;
  /** `null` on a device without a hardware keyboard. */
  keyboard: Keyboard | null;
  /** Which of React Native's event families reports fingers, the mouse and pens here. */
  pointerEventFamily: 'touch' | 'pointer';
  /** The width in points of the system's back-gesture zone at each side of the screen. */
  edgeGestureWidth: number;
  canHostJam: boolean;
}
