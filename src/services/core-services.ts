import { createSoundEngine } from '../audio/create-sound-engine';
import type { SoundEngine } from '../audio/sound-engine';
import { createAccompaniment, type Accompaniment } from '../instrument/accompaniment';
import { createInstrument, type Instrument } from '../instrument/instrument';
import { createMetronome, type Metronome } from '../instrument/metronome';
import { createEventHistory, type EventHistory } from '../midi/event-history';
import { createNotificationQueue, type NotificationQueue } from '../notifications/notifier';
import { createChordQualityStore } from '../settings/chord-quality-store';
import { createSettingsStore, type SettingsStore } from '../settings/settings-store';
import { createStorage, type Storage } from '../storage/storage';
import { createBeatGrid, type BeatGrid } from '../timing/beat-grid';
import { createScheduler, type Scheduler } from '../timing/scheduler';
import { persistSettings } from './persist-settings';
import type { Platform } from './platform';

/** The instrument and what it needs. Recording and connections build on these. */
export interface CoreServices {
  platform: Platform;
  notifier: NotificationQueue;
  storage: Storage;
  settings: SettingsStore;
  /** Resolves once the stored settings are applied, or have failed to load. */
  settingsRestored: Promise<void>;
  beatGrid: BeatGrid;
  soundEngine: SoundEngine;
  scheduler: Scheduler;
  eventHistory: EventHistory;
  instrument: Instrument;
  metronome: Metronome;
  accompaniment: Accompaniment;
}

export function createCoreServices(platform: Platform): CoreServices {
  const { clock, random } = platform;
  const notifier = createNotificationQueue();
  const storage = createStorage(platform.openDatabase);
  const settings = createSettingsStore();
  const chordQualities = createChordQualityStore();
  const { tempo, latencyMode } = settings.getSettings();
  const beatGrid = createBeatGrid(clock, tempo);
  const soundEngine = createSoundEngine({ platform: platform.audio, clock, notifier, latencyMode });
  const scheduler = createScheduler(clock, soundEngine);

  return {
    platform,
    notifier,
    storage,
    settings,
    settingsRestored: persistSettings({ storage, settings, chordQualities, notifier }),
    beatGrid,
    soundEngine,
    scheduler,
    eventHistory: createEventHistory(scheduler.subscribe),
    instrument: createInstrument(
      { clock, random, output: scheduler, settings, beatGrid },
      chordQualities,
    ),
    metronome: createMetronome({ clock, settings, beatGrid, clickOutput: soundEngine }),
    accompaniment: createAccompaniment(),
  };
}
