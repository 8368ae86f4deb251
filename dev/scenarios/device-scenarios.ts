import { createWindowKeyboard } from '../../desktop/window/window-keyboard';
import type { Database } from '../../src/storage/database';
import { createSampleTake, saveSampleRecordings } from './sample-recordings';
import { waitUntil, type Scenario } from './scenario';

const LONG_RECORDING_NAMES = [
  'The chorus that I thought of on the train home last Thursday',
  'W'.repeat(60),
  'Étude ♭7 🎹',
  'Вариации на тему колыбельной для фортепиано в четыре руки',
];

function rejectWith(message: string): () => Promise<never> {
  return () => Promise.reject(new Error(message));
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
    overridePlatform: ({ openDatabase }) => ({
      openDatabase: () => openDatabase().then(failWrites),
    }),
    async runSteps({ services }) {
      await saveSampleRecordings(services, 2);
      isDiskFull = true;
      await services.recordings.library.saveTake(createSampleTake(services, 0));
    },
  };
}

export const DEVICE_SCENARIOS: Record<string, Scenario> = {
  play: { path: '/' },
  keyboard: { path: '/', overridePlatform: () => ({ keyboard: createWindowKeyboard() }) },
  'first-launch': {
    path: '/',
    runSteps: async ({ services }) => services.settings.updateSettings({ tourCompleted: false }),
  },
  'recordings-empty': { path: '/recordings' },
  'recordings-few': {
    path: '/recordings',
    runSteps: ({ services }) => saveSampleRecordings(services, 4, ['Rainy day chorus']),
  },
  'recordings-many': {
    path: '/recordings',
    runSteps: ({ services }) => saveSampleRecordings(services, 200, LONG_RECORDING_NAMES),
  },
  'disk-full': createDiskFullScenario(),
  'database-failed': {
    path: '/recordings',
    overridePlatform: () => ({ openDatabase: rejectWith('unable to open database file') }),
  },
  'sound-bank-failed': {
    path: '/',
    overridePlatform({ audio }) {
      const failRead = rejectWith('Simulated sound bank failure');
      return { audio: { ...audio, soundBank: { readPreset: failRead, readSample: failRead } } };
    },
    runSteps: ({ services }) => waitUntil(() => services.soundEngine.state.hasBankFailed),
  },
};
