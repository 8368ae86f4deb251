import type { SoundEngine } from '../audio/sound-engine';
import type { AppState } from '../base/app-state';
import type { Subscribe } from '../base/emitter';
import type { FileExporter } from '../base/file-exporter';
import type { Accompaniment } from '../instrument/accompaniment';
import type { Notifier } from '../notifications/notifier';
import { createPerformanceCapture } from '../recording/capture/performance-capture';
import {
  createRecentPerformance,
  type RecentPerformance,
} from '../recording/capture/recent-performance';
import { createRecorder, type Recorder } from '../recording/capture/recorder';
import { createDraftRecording, type DraftRecording } from '../recording/draft-recording';
import {
  createRecordingExporter,
  type RecordingExporter,
} from '../recording/export/recording-exporter';
import { createPlayer, type Player } from '../recording/playback/player';
import { createRecordingLibrary, type RecordingLibrary } from '../recording/recording-library';
import { recoverRecordings } from '../recording/recover-recordings';
import type { SettingsStore } from '../settings/settings-store';
import { createRecordingRepository } from '../storage/recording-repository';
import type { Storage } from '../storage/storage';
import type { BeatGrid } from '../timing/beat-grid';
import type { Clock } from '../timing/clock';
import type { Scheduler } from '../timing/scheduler';

/** The part of `CoreServices` that recording uses. */
export interface RecordingCore {
  platform: {
    clock: Clock;
    createUuid: () => string;
    exportFile: FileExporter;
    subscribeToAppState: Subscribe<AppState>;
  };
  notifier: Notifier;
  storage: Storage;
  settings: SettingsStore;
  beatGrid: BeatGrid;
  scheduler: Scheduler;
  soundEngine: SoundEngine;
  accompaniment: Accompaniment;
}

export interface RecordingServices {
  recorder: Recorder;
  recentPerformance: RecentPerformance;
  draft: DraftRecording;
  library: RecordingLibrary;
  player: Player;
  exporter: RecordingExporter;
  /** Resolves once the recordings that an earlier process left unfinished are restored. */
  recovered: Promise<void>;
}

export function createRecordingServices(core: RecordingCore): RecordingServices {
  const { platform, notifier, storage, settings, beatGrid, scheduler, soundEngine } = core;
  const { clock, createUuid, exportFile } = platform;
  const repository = createRecordingRepository(storage);
  const library = createRecordingLibrary({ clock, notifier, repository });
  const capture = createPerformanceCapture({ clock, scheduler, settings, beatGrid });
  const captureDependencies = { clock, createUuid, notifier, capture, saveTake: library.saveTake };
  const recorder = createRecorder({ ...captureDependencies, repository });
  const player = createPlayer({ ...core, clock });

  library.subscribeToDeletions((recordingId) => {
    if (player.state.recordingId === recordingId) player.closeRecording();
  });
  soundEngine.subscribeToInterruptions(player.pausePlayback);
  platform.subscribeToAppState((appState) => {
    if (appState !== 'background') return;
    // In this order, because the tour starts to play a draft as soon as it is recorded.
    void recorder.stopRecording();
    player.pausePlayback();
  });

  return {
    recorder,
    recentPerformance: createRecentPerformance(captureDependencies),
    draft: createDraftRecording({ clock, recorder, player, library }),
    library,
    player,
    exporter: createRecordingExporter({ clock, notifier, library, exportFile }),
    recovered: recoverRecordings({ clock, notifier, repository, library }),
  };
}
