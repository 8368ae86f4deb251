import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ExportedFile } from '../base/file-exporter';

/** Android's answer to a second tap that lands before the share sheet covers the button. */
const SHARING_IN_PROGRESS_CODE = 'ERR_SHARING_IN_PROGRESS';

let pendingShareCount = 0;

/** Writes the file to the cache and opens the share sheet with it. */
export async function shareFile({ fileName, mimeType, data }: ExportedFile): Promise<void> {
  // The receiving app may read the file after the sheet closes, so it stays until the next export.
  const exportDirectory = new Directory(Paths.cache, 'exports');
  if (exportDirectory.exists && pendingShareCount === 0) exportDirectory.delete();
  exportDirectory.create({ idempotent: true });

  const file = new File(exportDirectory, fileName);
  file.create({ overwrite: true });
  file.write(data);
  const options = { mimeType, dialogTitle: fileName };
  pendingShareCount += 1;
  await shareAsync(file.uri, options)
    .catch((error: { code?: string }) => {
      if (error.code !== SHARING_IN_PROGRESS_CODE) throw error;
    })
    .finally(() => (pendingShareCount -= 1));
}
