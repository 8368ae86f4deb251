export interface ExportedFile {
  /** Safe on every file system, with its extension. */
  fileName: string;
  mimeType: string;
  data: Uint8Array;
}

/** Opens the share sheet on a phone, and saves the file on the desktop. */
export type FileExporter = (file: ExportedFile) => Promise<void>;
