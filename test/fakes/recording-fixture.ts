import type { SoundEngine } from '../../src/audio/sound-engine';
import type { AppState } from '../../src/base/app-state';
import { createEmitter } from '../../src/base/emitter';
import type { ExportedFile } from '../../src/base/file-exporter';
import { createAccompaniment } from '../../src/instrument/accompaniment';
import { createNoteId, LOCAL_CHANNEL, type NoteAttack } from '../../src/midi/events';
import type { Notification } from '../../src/notifications/notifier';
import type { TrackLayout } from '../../src/recording/export/encode-sequence';
import { createRecordingServices } from '../../src/services/create-recording-services';
import { createSettingsStore } from '../../src/settings/settings-store';
import type { Database } from '../../src/storage/database';
import { createRecordingRepository } from '../../src/storage/recording-repository';
import { createStorage } from '../../src/storage/storage';
import type { ChordSpecification } from '../../src/theory/chords';
import { createBeatGrid } from '../../src/timing/beat-grid';
import { createScheduler } from '../../src/timing/scheduler';
import { createSpecification } from './chord-fixtures';
import { createEventLog, SILENT_OUTPUT } from './event-log';
import { createFakeClock } from './fake-clock';
import { openMemoryDatabase } from './memory-database';

export const TONIC_CHORD = createSpecification();

export type RecordingFixture = Awaited<ReturnType<typeof createRecordingFixture>>;

/** The recording services in virtual time, on real SQLite, with a log in place of the sampler. */
export async function createRecordingFixture(databaseFile?: Uint8Array) {
  const clock = createFakeClock(5000);
  const database = await openMemoryDatabase(databaseFile);
  const disk = { isFull: false, isUnreadable: false };
  const failingDatabase: Database = {
    executeScript: database.executeScript,
    async executeQuery(sql, parameters) {
      if (disk.isUnreadable) throw new Error('disk I/O error');
      if (disk.isFull && /^(INSERT|UPDATE|DELETE)/.test(sql)) throw new Error('disk is full');
      return database.executeQuery(sql, parameters);
    },
  };
  const storage = createStorage(async () => failingDatabase);
  const settings = createSettingsStore();
  const beatGrid = createBeatGrid(clock, settings.getSettings().tempo);
  settings.subscribe(({ current }) => beatGrid.setTempo(current.tempo));
  const scheduler = createScheduler(clock, SILENT_OUTPUT);
  const accompaniment = createAccompaniment();
  const appStates = createEmitter<AppState>();
  const interruptions = createEmitter();
  const notifications: Notification[] = [];
  const exportedFiles: ExportedFile[] = [];
  const playback = createEventLog(clock);
  const retainedPrograms = new Map<number, readonly number[]>();
  const soundEngine: SoundEngine = {
    ...playback.output,
    state: { loadingPrograms: [], hasBankFailed: false },
    retainPrograms: async (channel, programs) => void retainedPrograms.set(channel, programs),
    scheduleClick() {},
    setPlayerCount() {},
    setLatencyMode() {},
    resumeOutput() {},
    suspendOutput() {},
    subscribeToInterruptions: interruptions.subscribe,
  };
  const services = createRecordingServices({
    platform: {
      clock,
      createUuid: () => crypto.randomUUID(),
      exportFile: async (file) => void exportedFiles.push(file),
      subscribeToAppState: appStates.subscribe,
    },
    notifier: { showNotification: (notification) => notifications.push(notification) },
    storage,
    settings,
    beatGrid,
    scheduler,
    soundEngine,
    accompaniment,
  });
  const { recorder, library, player, exporter } = services;
  await services.recovered;
  await library.loadRecordings();

  function createAttack(note: number, attack: Partial<NoteAttack>): NoteAttack {
    const program = settings.getSettings().instrumentPreset;
    const defaults = { channel: LOCAL_CHANNEL, part: 'strip', velocity: 100, program } as const;
    return { noteId: createNoteId(), note, ...defaults, ...attack };
  }

  /** Starts a live note, and returns the function that releases it. */
  function holdNote(note: number, attack: Partial<NoteAttack> = {}) {
    const noteAttack = createAttack(note, attack);
    scheduler.sendEvent({ type: 'noteOn', timeMs: clock.getTimeMs(), ...noteAttack });
    return () => scheduler.sendEvent({ type: 'noteOff', timeMs: clock.getTimeMs(), ...noteAttack });
  }

  function holdChord(notes: number[], chord: Partial<ChordSpecification> = {}) {
    const releases = notes.map((note) => holdNote(note, { part: 'chord' }));
    const timeMs = clock.getTimeMs();
    scheduler.sendEvent({ type: 'chord', timeMs, chord: { ...TONIC_CHORD, ...chord } });
    return () => {
      releases.forEach((release) => release());
      scheduler.sendEvent({ type: 'chord', timeMs: clock.getTimeMs(), chord: null });
    };
  }

  const getLatestRecording = () =>
    library.state.unsavedRecordings[0] ?? library.state.recordings[0];

  return {
    ...services,
    clock,
    database,
    disk,
    settings,
    beatGrid,
    accompaniment,
    playback,
    retainedPrograms,
    notifications,
    exportedFiles,
    setAppState: appStates.emit,
    interruptAudio: interruptions.emit,
    holdNote,
    holdChord,
    getLatestRecording,
    /** Plays the notes one after another, with no gap. */
    playNotes(notes: number[], durationMs = 500) {
      for (const note of notes) {
        const releaseNote = holdNote(note);
        clock.advanceByMs(durationMs);
        releaseNote();
      }
    },
    playChord(notes: number[], durationMs: number, chord: Partial<ChordSpecification> = {}) {
      const releaseChord = holdChord(notes, chord);
      clock.advanceByMs(durationMs);
      releaseChord();
    },
    scheduleStep(note: number, startTimeMs: number, durationMs: number) {
      scheduler.scheduleNote({ ...createAttack(note, { part: 'chord' }), startTimeMs, durationMs });
    },
    setModulation(value: number) {
      const timeMs = clock.getTimeMs();
      scheduler.sendEvent({ type: 'modulation', timeMs, channel: LOCAL_CHANNEL, value });
    },
    async recordSketch(perform: () => void | Promise<void>) {
      recorder.toggleRecording();
      await perform();
      await recorder.stopRecording();
    },
    readEvents: () => createRecordingRepository(storage).readEvents(getLatestRecording().id),
    /** The latest recording's notes, as [note, start, end] in milliseconds. */
    async readNotes() {
      const { notes } = await library.loadSequence(getLatestRecording().id);
      return notes.map(({ note, timeMs, endTimeMs }) => [note, timeMs, endTimeMs]);
    },
    playLatestRecording() {
      const { id } = getLatestRecording();
      return player.openRecording(id, library.loadSequence(id));
    },
    async exportLatestRecording(layout: TrackLayout = 'singleTrack') {
      await exporter.exportRecording(getLatestRecording(), layout);
      return exportedFiles[exportedFiles.length - 1];
    },
    getMessages: () => notifications.map(({ message }) => message),
    getNames: () => library.state.recordings.map(({ name }) => name),
    /** Starts another process on the database as it is now, as after a crash. */
    relaunchApp: () => createRecordingFixture(database.exportFile()),
  };
}
