import type { NetworkPlatform } from '../../src/network/network-platform';
import { openSqliteDatabase } from '../../src/platform/open-sqlite-database';
import type { Platform } from '../../src/services/platform';
import type { Clock } from '../../src/timing/clock';
import { createDesktopAudioPlatform } from './desktop-audio-platform';
import { downloadFile } from './desktop-file-exporter';
import { subscribeToWindowAppState } from './window-app-state';
import { createWindowKeyboard } from './window-keyboard';
import { acquireWindowWakeLock } from './window-wake-lock';

export function createWindowPlatform(clock: Clock, network: NetworkPlatform): Platform {
  return {
    clock,
    random: Math.random,
    createUuid: () => crypto.randomUUID(),
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    audio: createDesktopAudioPlatform(),
    network,
    openDatabase: openSqliteDatabase,
    exportFile: downloadFile,
    subscribeToAppState: subscribeToWindowAppState,
    acquireWakeLock: acquireWindowWakeLock,
    playHapticTick: null,
    keyboard: createWindowKeyboard(),
    pointerEventFamily: 'pointer',
    edgeGestureWidth: 0,
    canHostJam: true,
  };
}
