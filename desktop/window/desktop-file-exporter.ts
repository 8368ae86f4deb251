import type { ExportedFile } from '../../src/base/file-exporter';

/** The browser reads the URL after `click` returns, and reports no completion. */
const URL_LIFETIME_MS = 60_000;

/** Saves the file as a download. */
export async function downloadFile({ fileName, mimeType, data }: ExportedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(data)], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
}
