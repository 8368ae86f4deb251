import type { Database } from '../../src/storage/database';
import { createSampleTake, openSampleDatabase, waitForLibrary } from './sample-recordings';
import { waitUntil, type Scenario } from './scenario';

const LONG_RECORDING_NAMES = [
  'The chorus that I thought of on the train home last Thursday',
  'W'.repeat(60),
  'Étude ♭7 🎹',
  'Вариации на тему колыбельной для фортепиано в четыре руки',
];

function createFailingCall(message: string): () => Promise<never> {
  return () => Promise.reject(new Error(message));
}

function createRecordingsScenario(recordingCount: number, names: string[]): Scenario {
  return {
    path: '/recordings',
    overridePlatform: (platform) => ({
      openDatabase: () => openSampleDatabase(platform, recordingCount, names),
    }),
    runSteps: waitForLibrary,
  };
}

function createDiskFullScenario(): Scenario {
  let isDiskFull = false;
  const failWrites = (database: Database): Database => ({
    ...database,
    executeQuery: (sql, parameters) =>
      isDiskFull && /^\s*(INSERT|UPDATE)/.test(sql)
        ? Promise.reject(new Error('database or disk is full'))
        : database.executeQuery(sql, parameters),
  });
  return {
    path: '/recordings',
    overridePlatform: (platform) => ({
      openDatabase: () => openSampleDatabase(platform, 2).then(failWrites),
    }),
    async runSteps(simulation) {
      const { recordings, platform } = simulation.services;
      await waitForLibrary(simulation);
      isDiskFull = true;
      await recordings.library.saveTake(createSampleTake(platform, 0));
    },
  };
}

export const DEVICE_SCENARIOS: Record<string, Scenario> = {
  play: { path: '/' },
  'first-launch': {
    path: '/',
    runSteps: async ({ services }) => services.settings.updateSettings({ tourCompleted: false }),
  },
  'recordings-empty': { path: '/recordings' },
  'recordings-few': createRecordingsScenario(4, ['Rainy day chorus']),
  'recordings-many': createRecordingsScenario(200, LONG_RECORDING_NAMES),
  'disk-full': createDiskFullScenario(),
  'database-failed': {
    path: '/recordings',
    overridePlatform: () => ({ openDatabase: createFailingCall('unable to open database file') }),
  },
  'sound-bank-failed': {
    path: '/',
    overridePlatform({ audio }) {
      const failRead = createFailingCall('Simulated sound bank failure');
      return { audio: { ...audio, soundBank: { readPreset: failRead, readSample: failRead } } };
    },
    runSteps: ({ services }) => waitUntil(() => services.soundEngine.state.hasBankFailed),
  },
};
