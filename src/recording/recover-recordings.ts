import type { Notifier } from '../notifications/notifier';
import type { Clock } from '../timing/clock';
import { processInSlices } from './process-in-slices';
import type { RecordedEvent } from './recording';
import type { RecordingLibrary } from './recording-library';
import type { InterruptedRecording, RecordingRepository } from './recording-repository';

export interface RecoveryDependencies {
  clock: Clock;
  notifier: Notifier;
  repository: RecordingRepository;
  library: RecordingLibrary;
}

/**
 * Saves the recordings that an earlier process did not finish. Call it before the first recording
 * starts. Whatever cannot be read stays in the database for the next launch.
 */
export async function recoverRecordings(dependencies: RecoveryDependencies): Promise<void> {
  // A database that cannot be opened is reported once, by the settings that load at the same time.
  const recordings = await dependencies.repository.listInterruptedRecordings().catch(() => []);
  for (const recording of recordings) {
    try {
      await recoverRecording(dependencies, recording);
    } catch (cause) {
      dependencies.notifier.showNotification({
        kind: 'error',
        message: 'Couldn’t restore an interrupted recording.',
        detail: 'The app will try again the next time it opens.',
        cause,
      });
    }
  }
}

async function recoverRecording(
  { clock, repository, library }: RecoveryDependencies,
  { id, createdAtEpochMs, elapsedMs }: InterruptedRecording,
): Promise<void> {
  const storedEvents = await repository.readEvents(id);
  const endTimeMs = Math.max(elapsedMs, storedEvents.at(-1)?.timeMs ?? 0);
  const events = storedEvents.concat(await createMissingNoteOffs(clock, storedEvents, endTimeMs));
  await library.saveTake(
    { id, createdAtEpochMs, events, storedEventCount: storedEvents.length },
    (name) => `Restored your interrupted recording as “${name}”.`,
  );
}

async function createMissingNoteOffs(
  clock: Clock,
  events: readonly RecordedEvent[],
  timeMs: number,
): Promise<RecordedEvent[]> {
  const missingOffs: Extract<RecordedEvent, { type: 'off' }>[] = [];
  await processInSlices(clock, events, (event) => {
    if (event.type === 'on') {
      missingOffs.push({ type: 'off', timeMs, part: event.part, note: event.note });
    } else if (event.type === 'off') {
      const index = missingOffs.findIndex(
        ({ part, note }) => note === event.note && part === event.part,
      );
      if (index >= 0) missingOffs.splice(index, 1);
    }
  });
  return missingOffs;
}
