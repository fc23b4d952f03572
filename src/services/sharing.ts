export interface OutgoingFile {
  /** Under the cache directory. The last segment is the name that users see. */
  path: string;
  mimeType: string;
}

export type ExportResult = 'saved' | 'cancelled';

export interface FileExporter {
  /** Asks for a location and copies `file` there. The source is left intact. */
  exportFile(file: OutgoingFile): Promise<ExportResult>;
}

export interface ShareSheet {
  /** Resolves on cancel too. The receiver may read `file` afterwards. */
  shareFile(file: OutgoingFile): Promise<void>;
}
