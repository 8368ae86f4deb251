import { openSampleDatabase, waitForLibrary } from './sample-recordings';
import type { Scenario } from './scenario';

function throwPlatformError(): never {
  throw new Error('Simulated platform error');
}

/** Each replaces a platform function that a screen calls, so the error reaches its error boundary. */
export const ERROR_SCENARIOS: Record<string, Scenario> = {
  // Play acquires the wake lock when it mounts.
  'error-app': { path: '/', overridePlatform: () => ({ acquireWakeLock: throwPlatformError }) },
  // A recording's row reads the date when it renders.
  'error-sheet': {
    path: '/recordings',
    overridePlatform: (platform) => ({
      clock: { ...platform.clock, getEpochMs: throwPlatformError },
      openDatabase: () => openSampleDatabase(platform, 1),
    }),
    runSteps: waitForLibrary,
  },
};
