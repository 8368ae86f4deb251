import { flushPromises } from '../../test/fakes/flush-promises';
import { openMemoryDatabase } from '../../test/fakes/memory-database';
import type { Notification } from '../notifications/notifier';
import { createChordQualityStore } from '../settings/chord-quality-store';
import { DEFAULT_SETTINGS, type Settings } from '../settings/settings-schema';
import { createSettingsStore } from '../settings/settings-store';
import type { Database } from '../storage/database';
import { createStorage } from '../storage/storage';
import { persistSettings } from './persist-settings';

const CHANGED_SETTINGS: Settings = {
  octave: 2,
  key: 6,
  scale: 'dorian',
  instrumentPreset: 12,
  tempo: 97,
  metronomeOn: true,
  metronomeVolume: 0.25,
  arpOn: true,
  arpPattern: 'random',
  arpRate: '1/8T',
  voicing: 'spread',
  inversion: 2,
  smoothChordsOn: true,
  noteLabels: 'solfege',
  stripOctaveCount: 1,
  tourCompleted: true,
  latencyMode: 'normal',
  hapticsOn: false,
  connectionMode: 'join',
  networkPermissionExplained: true,
  localSoundOn: false,
  deviceName: "'); DROP TABLE settings",
  jamSessionName: '007',
  guestsFollowHost: false,
};

const DOMINANT_PAD = { scale: 'major', degree: 5, quality: 'dominant7' } as const;

/** Returns before the stored values are restored. */
function startApp(openDatabase: () => Promise<Database>) {
  const notifications: Notification[] = [];
  const settings = createSettingsStore();
  const chordQualities = createChordQualityStore();
  const notifier = {
    showNotification: (notification: Notification) => void notifications.push(notification),
  };
  const restored = persistSettings({
    storage: createStorage(openDatabase),
    settings,
    chordQualities,
    notifier,
  });
  return { settings, chordQualities, notifications, restored };
}

/** Waits for the previous launch's writes, and then for this launch's restore. */
async function launchApp(database: Database) {
  await flushPromises();
  const app = startApp(async () => database);
  await app.restored;
  return app;
}

test('a fresh install has the defaults', async () => {
  const { settings } = await launchApp(await openMemoryDatabase());

  expect(settings.getSettings()).toMatchObject({
    key: 0,
    scale: 'major',
    octave: 4,
    instrumentPreset: 0,
    tempo: 120,
    metronomeOn: false,
    metronomeVolume: 0.7,
    arpOn: false,
    arpPattern: 'up',
    arpRate: '1/8',
    voicing: 'close',
    inversion: 0,
    latencyMode: 'low',
    connectionMode: 'off',
  });
});

test('every setting survives a relaunch', async () => {
  const database = await openMemoryDatabase();
  (await launchApp(database)).settings.updateSettings(CHANGED_SETTINGS);

  const { settings } = await launchApp(database);

  expect(settings.getSettings()).toEqual(CHANGED_SETTINGS);
});

test('the last of many quick changes is the one saved', async () => {
  const database = await openMemoryDatabase();
  const app = await launchApp(database);
  for (let tempo = 40; tempo <= 200; tempo += 1) app.settings.updateSettings({ tempo });

  expect((await launchApp(database)).settings.getSettings().tempo).toBe(200);
});

test('an override is not saved', async () => {
  const database = await openMemoryDatabase();
  const app = await launchApp(database);
  app.settings.setOverride('jam', { key: 3, scale: 'blues', tempo: 90 });
  app.settings.updateSettings({ octave: 3 });

  expect((await launchApp(database)).settings.getSettings()).toEqual({
    ...DEFAULT_SETTINGS,
    octave: 3,
  });
});

test('one invalid stored value becomes its default and the rest are kept', async () => {
  const database = await openMemoryDatabase();
  (await launchApp(database)).settings.updateSettings(CHANGED_SETTINGS);
  await flushPromises();
  await database.executeScript("UPDATE settings SET tempo = 'fast'");

  expect((await launchApp(database)).settings.getSettings()).toEqual({
    ...CHANGED_SETTINGS,
    tempo: 120,
  });
});

test('a chosen quality survives a relaunch', async () => {
  const database = await openMemoryDatabase();
  (await launchApp(database)).chordQualities.setQuality(DOMINANT_PAD);

  const { chordQualities } = await launchApp(database);

  expect(chordQualities.getQuality('major', 5)).toBe('dominant7');
});

test('an invalid stored quality resets only its own pad', async () => {
  const database = await openMemoryDatabase();
  await launchApp(database);
  await database.executeScript(
    "INSERT INTO chordPadStates VALUES ('major', 2, 'augmented'), ('major', 5, 'dominant7')",
  );

  const { chordQualities } = await launchApp(database);

  expect([chordQualities.getQuality('major', 2), chordQualities.getQuality('major', 5)]).toEqual([
    'minor',
    'dominant7',
  ]);
});

test('a change made while the database opens is kept beside the stored values', async () => {
  const database = await openMemoryDatabase();
  (await launchApp(database)).settings.updateSettings({ key: 5, tempo: 80 });
  await flushPromises();

  const app = startApp(async () => database);
  app.settings.updateSettings({ key: 9 });
  await app.restored;

  expect(app.settings.getSettings()).toMatchObject({ key: 9, tempo: 80 });
});

test.each([
  ['opens late', (database: Database) => async () => database],
  [
    'opens only at the second attempt',
    (database: Database) =>
      jest.fn().mockRejectedValueOnce(new Error('SQLITE_BUSY')).mockResolvedValue(database),
  ],
])(
  'choosing a quality keeps the other stored pads when the database %s',
  async (_, createOpener) => {
    const database = await openMemoryDatabase();
    (await launchApp(database)).chordQualities.setQuality(DOMINANT_PAD);
    await flushPromises();

    startApp(createOpener(database)).chordQualities.setQuality({ ...DOMINANT_PAD, degree: 2 });

    const { chordQualities } = await launchApp(database);
    expect([chordQualities.getQuality('major', 2), chordQualities.getQuality('major', 5)]).toEqual([
      'dominant7',
      'dominant7',
    ]);
  },
);

test('a reset of the qualities survives a relaunch', async () => {
  const database = await openMemoryDatabase();
  const app = await launchApp(database);
  app.chordQualities.setQuality(DOMINANT_PAD);

  app.chordQualities.resetQualities('major');

  expect((await launchApp(database)).chordQualities.getQuality('major', 5)).toBe('major');
});

test('a database that cannot open gives one message, however many changes follow', async () => {
  const app = startApp(() => Promise.reject(new Error('SQLITE_NOTADB')));
  await app.restored;

  app.settings.updateSettings({ key: 5 });
  await flushPromises();

  expect(app.notifications.map(({ message }) => message)).toEqual([
    expect.stringContaining('couldn’t be opened'),
  ]);
});

describe('a failed save', () => {
  async function failToSaveKey() {
    const database = await openMemoryDatabase();
    const app = await launchApp(database);
    await database.executeScript('PRAGMA query_only = ON');
    app.settings.updateSettings({ key: 5 });
    await flushPromises();
    await database.executeScript('PRAGMA query_only = OFF');
    return { app, database };
  }

  test('is reported', async () => {
    const { app } = await failToSaveKey();

    expect(app.notifications).toMatchObject([
      { kind: 'error', message: 'Your settings couldn’t be saved.' },
    ]);
  });

  test('is written with the next change', async () => {
    const { app, database } = await failToSaveKey();

    app.settings.updateSettings({ tempo: 80 });

    expect((await launchApp(database)).settings.getSettings()).toMatchObject({ key: 5, tempo: 80 });
  });
});
