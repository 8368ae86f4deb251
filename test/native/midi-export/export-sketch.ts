import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TrackLayout } from '../../../src/recording/export/encode-sequence';
import { createRecordingFixture, type RecordingFixture } from '../../fakes/recording-fixture';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'midi-export-'));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

/** Records `perform`, exports it under the name that the app gives it, and returns the file's path. */
export async function exportSketch(
  perform: (app: RecordingFixture) => void,
  { layout = 'singleTrack', name = 'Sketch' }: { layout?: TrackLayout; name?: string } = {},
) {
  const app = await createRecordingFixture();
  await app.recordSketch(() => perform(app));
  await app.library.renameRecording(app.getLatestRecording().id, name);
  const { fileName, data } = await app.exportLatestRecording(layout);
  const filePath = path.join(outputDirectory, fileName);
  writeFileSync(filePath, data);
  return filePath;
}
