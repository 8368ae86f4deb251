import { proxy } from 'valtio/vanilla';
import type { FileExporter } from '../../base/file-exporter';
import type { Notifier } from '../../notifications/notifier';
import type { Clock } from '../../timing/clock';
import type { RecordingSummary } from '../recording';
import type { RecordingLibrary } from '../recording-library';
import { encodeSequence, type TrackLayout } from './encode-sequence';
import { createMidiFileName } from './file-name';

export interface ExporterDependencies {
  clock: Clock;
  notifier: Notifier;
  library: RecordingLibrary;
  exportFile: FileExporter;
}

export interface RecordingExporter {
  /** A valtio proxy. `recordingId` names the recording whose file is being prepared. */
  state: Readonly<{ recordingId: string | null }>;
  /** A failure is reported and does not reject. A call made while a file is prepared is ignored. */
  exportRecording: (recording: RecordingSummary, layout: TrackLayout) => Promise<void>;
}

export function createRecordingExporter(dependencies: ExporterDependencies): RecordingExporter {
  const { clock, notifier, library, exportFile } = dependencies;
  const state = proxy<{ recordingId: string | null }>({ recordingId: null });

  async function encodeRecording(
    { id, name }: RecordingSummary,
    layout: TrackLayout,
  ): Promise<Uint8Array> {
    state.recordingId = id;
    try {
      return await encodeSequence(clock, await library.loadSequence(id), name, layout);
    } finally {
      state.recordingId = null;
    }
  }

  return {
    state,
    async exportRecording(recording, layout) {
      if (state.recordingId !== null) return;
      try {
        const data = await encodeRecording(recording, layout);
        const fileName = createMidiFileName(recording.name);
        await exportFile({ fileName, mimeType: 'audio/midi', data });
      } catch (cause) {
        notifier.showNotification({
          kind: 'error',
          message: 'Couldn’t export the recording.',
          detail: 'It is still here. Free up some storage and try again.',
          cause,
        });
      }
    },
  };
}
