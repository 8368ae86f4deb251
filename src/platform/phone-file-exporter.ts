import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ExportedFile } from '../base/file-exporter';

/** Writes the file to the cache and opens the share sheet with it. */
export async function shareFile({ fileName, mimeType, data }: ExportedFile): Promise<void> {
  // The receiving app may read the file after the sheet closes, so it stays until the next export.
  const exportDirectory = new Directory(Paths.cache, 'exports');
  if (exportDirectory.exists) exportDirectory.delete();
  exportDirectory.create();

  const file = new File(exportDirectory, fileName);
  file.create();
  file.write(data);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
