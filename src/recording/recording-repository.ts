import type { RecordedEvent, RecordingSummary, Take } from './recording';

export interface InterruptedRecording {
  id: string;
  createdAtEpochMs: number;
  /** The time of the last write, measured from time zero. */
  elapsedMs: number;
}

export interface RecordingRepository {
  /** Stores the events past `take.storedEventCount` and advances it. The take stays unlisted. */
  appendEvents: (take: Take, elapsedMs: number) => Promise<void>;
  /** Lists a take whose events are stored, under the next "Sketch N", and returns that name. */
  completeRecording: (summary: Omit<RecordingSummary, 'name'>) => Promise<string>;
  /** Newest first. It reads no event. */
  listRecordings: () => Promise<RecordingSummary[]>;
  /** The takes that were appended to and never completed, oldest first. */
  listInterruptedRecordings: () => Promise<InterruptedRecording[]>;
  readEvents: (recordingId: string) => Promise<RecordedEvent[]>;
  renameRecording: (recordingId: string, name: string) => Promise<void>;
  deleteRecording: (recordingId: string) => Promise<void>;
}
