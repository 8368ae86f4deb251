import type { AppState } from '../../src/base/app-state';
import { createEmitter } from '../../src/base/emitter';
import type { ExportedFile } from '../../src/base/file-exporter';
import type { Platform } from '../../src/services/platform';
import { createFakeAudioPlatform } from './fake-audio-platform';
import { createFakeClock, type FakeClock } from './fake-clock';
import { openMemoryDatabase } from './memory-database';
import { createMemoryNetwork } from './memory-network';
import { createSeededRandom } from './seeded-random';

export type FakePlatformOverrides = Partial<Omit<Platform, 'clock' | 'audio'>> & {
  clock?: FakeClock;
};

let uuidCount = 0;
/** Shared, so that two fake devices never get the same peer id. */
const sharedRandom = createSeededRandom(2);

/** A phone in virtual time, with a real SQLite database in memory. */
export async function createFakePlatform({
  clock = createFakeClock(1000),
  ...overrides
}: FakePlatformOverrides = {}) {
  const appStates = createEmitter<AppState>();
  const database = await openMemoryDatabase();
  const audio = createFakeAudioPlatform(clock);
  const memoryNetwork = createMemoryNetwork(clock);
  const networkDevice = memoryNetwork.addDevice('192.168.1.10');
  const exportedFiles: ExportedFile[] = [];
  const counters = { hapticTickCount: 0, wakeLockCount: 0 };

  const platform: Platform = {
    clock,
    random: createSeededRandom(1),
    createUuid: () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`,
    getRandomBytes: (length) => Uint8Array.from({ length }, () => sharedRandom() * 256),
    audio,
    network: networkDevice,
    openDatabase: async () => database,
    exportFile: async (file) => void exportedFiles.push(file),
    subscribeToAppState: appStates.subscribe,
    acquireWakeLock() {
      counters.wakeLockCount += 1;
      return () => void (counters.wakeLockCount -= 1);
    },
    playHapticTick: () => void (counters.hapticTickCount += 1),
    keyboard: null,
    pointerEventFamily: 'touch',
    edgeGestureWidth: 0,
    canHostJam: false,
    ...overrides,
  };

  return {
    platform,
    clock,
    audio,
    database,
    memoryNetwork,
    networkDevice,
    exportedFiles,
    counters,
    setAppState: appStates.emit,
  };
}
