import { proxy, ref } from 'valtio/vanilla';
import { parseDisplayName } from '../base/display-name';
import { createEmitter, type Subscribe } from '../base/emitter';
import { getElement } from '../base/get-element';
import type { Notifier } from '../notifications/notifier';
import type { Clock } from '../timing/clock';
import { MAX_RECORDING_NAME_LENGTH, type RecordingSummary, type Take } from './recording';
import type { RecordingRepository } from './recording-repository';
import { buildSequence, type Sequence } from './sequence';
import { createThumbnail } from './thumbnail';

const UNSAVED_NAME = 'Unsaved sketch';

export interface LibraryDependencies {
  clock: Clock;
  notifier: Notifier;
  repository: RecordingRepository;
}

export interface LibraryState {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first, as is `unsavedRecordings`. Each change replaces the array. */
  recordings: readonly RecordingSummary[];
  /** The recordings whose save failed. They are in memory only. */
  unsavedRecordings: readonly RecordingSummary[];
}

/** The user's recordings. Except for `loadSequence`, a failure is reported and does not reject. */
export interface RecordingLibrary {
  /** A valtio proxy. */
  state: Readonly<LibraryState>;
  loadRecordings: () => Promise<void>;
  /** `describeSuccess` returns the notification's message for the saved recording's `name`. */
  saveTake: (take: Take, describeSuccess?: (name: string) => string) => Promise<void>;
  retrySave: (recordingId: string) => Promise<void>;
  loadSequence: (recordingId: string) => Promise<Sequence>;
  /** Resolves to the message to show beside the field, or to `null` once the name is stored. */
  renameRecording: (recordingId: string, input: string) => Promise<string | null>;
  deleteRecording: (recordingId: string) => Promise<void>;
  /** Notifies of each deleted recording's id. */
  subscribeToDeletions: Subscribe<string>;
}

export function createRecordingLibrary(dependencies: LibraryDependencies): RecordingLibrary {
  const { clock, notifier, repository } = dependencies;
  const state = proxy<LibraryState>({
    status: 'loading',
    recordings: ref([]),
    unsavedRecordings: ref([]),
  });
  const unsavedTakes = new Map<string, Take>();
  const deletions = createEmitter<string>();
  const pendingSaves = new Map<string, Promise<void>>();

  function removeFromLists(recordingId: string): void {
    unsavedTakes.delete(recordingId);
    state.recordings = ref(state.recordings.filter(({ id }) => id !== recordingId));
    state.unsavedRecordings = ref(state.unsavedRecordings.filter(({ id }) => id !== recordingId));
  }

  function addToList(list: 'recordings' | 'unsavedRecordings', summary: RecordingSummary): void {
    removeFromLists(summary.id);
    const summaries = [summary, ...state[list]];
    state[list] = ref(
      summaries.sort((first, second) => second.createdAtEpochMs - first.createdAtEpochMs),
    );
  }

  async function storeTake(take: Take, describeSuccess: (name: string) => string): Promise<void> {
    try {
      // The events are stored first, so that the next launch can recover the take after a crash.
      await repository.appendEvents(take, take.events.at(-1)?.timeMs ?? 0);
      const summary = await summarizeTake(clock, take);
      const name = await repository.completeRecording(summary);
      addToList('recordings', { ...summary, name });
      notifier.showNotification({ kind: 'success', message: describeSuccess(name) });
    } catch (cause) {
      addToList('unsavedRecordings', await summarizeTake(clock, take));
      unsavedTakes.set(take.id, take);
      notifier.showNotification({
        kind: 'error',
        message: 'Couldn’t save the recording.',
        detail: 'Storage may be full. Try again or export it from Recordings.',
        cause,
      });
    }
  }

  function saveTake(
    take: Take,
    describeSuccess = (name: string) => `Saved “${name}”.`,
  ): Promise<void> {
    const save =
      pendingSaves.get(take.id) ??
      storeTake(take, describeSuccess).finally(() => pendingSaves.delete(take.id));
    pendingSaves.set(take.id, save);
    return save;
  }

  return {
    state,
    async loadRecordings() {
      if (state.status === 'ready') return;
      state.status = 'loading';
      try {
        state.recordings = ref(await repository.listRecordings());
        state.status = 'ready';
      } catch (cause) {
        console.warn('Listing the recordings failed', cause);
        state.status = 'failed';
      }
    },
    saveTake,
    subscribeToDeletions: deletions.subscribe,
    async retrySave(recordingId) {
      const take = unsavedTakes.get(recordingId);
      if (take) await saveTake(take);
    },
    async loadSequence(recordingId) {
      const take = unsavedTakes.get(recordingId);
      return buildSequence(clock, take?.events ?? (await repository.readEvents(recordingId)));
    },
    async renameRecording(recordingId, input) {
      const result = parseDisplayName(input, MAX_RECORDING_NAME_LENGTH);
      if (!result.isValid) return result.message;
      try {
        await repository.renameRecording(recordingId, result.name);
      } catch (cause) {
        console.warn(`Renaming recording ${recordingId} failed`, cause);
        return 'Couldn’t save the name. Storage may be full.';
      }
      state.recordings = ref(
        state.recordings.map((recording) =>
          recording.id === recordingId ? { ...recording, name: result.name } : recording,
        ),
      );
      return null;
    },
    async deleteRecording(recordingId) {
      try {
        await pendingSaves.get(recordingId);
        const hasStoredRows = unsavedTakes.get(recordingId)?.storedEventCount !== 0;
        if (hasStoredRows) await repository.deleteRecording(recordingId);
        removeFromLists(recordingId);
        deletions.emit(recordingId);
      } catch (cause) {
        notifier.showNotification({
          kind: 'error',
          message: 'Couldn’t delete the recording.',
          detail: 'Free up some storage and try again.',
          cause,
        });
      }
    },
  };
}

async function summarizeTake(clock: Clock, take: Take): Promise<RecordingSummary> {
  const sequence = await buildSequence(clock, take.events);
  return {
    id: take.id,
    name: UNSAVED_NAME,
    createdAtEpochMs: take.createdAtEpochMs,
    durationMs: sequence.durationMs,
    tempo: getElement(sequence.tempoMap, 0).tempoBpm,
    instrumentPreset: getElement(sequence.programs, 0).value,
    noteCount: sequence.notes.length,
    thumbnail: await createThumbnail(clock, sequence),
  };
}
