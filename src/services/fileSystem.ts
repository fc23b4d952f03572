export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  byteCount: number;
  /** Milliseconds since the epoch. */
  modifiedTime: number;
}

/**
 * Paths are absolute and not percent-encoded. Writes reject with AppError
 * `storageFull` when the disk is full.
 */
export interface FileSystem {
  /** Persistent and private. It may not exist until it is created. */
  readonly dataDirectory: string;
  /** The only directory that the share sheet can read on Android. */
  readonly cacheDirectory: string;
  /** Equal to `cacheDirectory` on Android. */
  readonly temporaryDirectory: string;
  /** Creates `path` and its parents, excluded from OS backups. Idempotent. */
  createDirectory(path: string): Promise<void>;
  /** Resolves to an empty list when the directory is absent. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Resolves to null when the file is absent. */
  getFileSize(path: string): Promise<number | null>;
  /** The range must lie inside the file, and `length` must be positive. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates or truncates a file in an existing directory. Not atomic. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree. Resolves when `path` is absent. */
  remove(path: string): Promise<void>;
}
