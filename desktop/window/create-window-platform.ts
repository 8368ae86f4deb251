import type { NetworkPlatform } from '../../src/network/network-platform';
import { openSqliteDatabase } from '../../src/platform/open-sqlite-database';
import { PENDING_ADAPTER } from '../../src/services/pending-adapters';
import type { Platform } from '../../src/services/platform';
import type { Clock } from '../../src/timing/clock';
import { subscribeToWindowAppState } from './window-app-state';
import { createWindowKeyboard } from './window-keyboard';
import { acquireWindowWakeLock } from './window-wake-lock';

export function createWindowPlatform(clock: Clock, network: NetworkPlatform): Platform {
  return {
    clock,
    random: Math.random,
    createUuid: () => crypto.randomUUID(),
    audio: PENDING_ADAPTER,
    network,
    openDatabase: openSqliteDatabase,
    exportFile: PENDING_ADAPTER,
    subscribeToAppState: subscribeToWindowAppState,
    acquireWakeLock: acquireWindowWakeLock,
    playHapticTick: null,
    keyboard: createWindowKeyboard(),
    pointerEventFamily: 'pointer',
    canHostJam: true,
  };
}
