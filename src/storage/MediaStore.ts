import type { Database } from '../database/Database';
import type { Transaction } from '../database/Transaction';
import type { EncryptedFile } from '../encryption/chunkFormat';
import { readEncryptedFile } from '../encryption/encryptedReader';
import { writeEncryptedFile } from '../encryption/encryptedWriter';
import { createId } from '../encryption/primitives';
import type { Services } from '../services';

const INSERT_PENDING =
  'INSERT OR IGNORE INTO pendingDeletions (path) VALUES (?)';
const DELETE_PENDING = 'DELETE FROM pendingDeletions WHERE path = ?';

export const MEDIA_DIRECTORY = 'media';

export function getMediaPath(fileId: string): string {
  return `${MEDIA_DIRECTORY}/${fileId}`;
}

/** The directory that holds every rendition of one photo. */
export function getRenditionsPath(photoId: string): string {
  return `renditions/${photoId}`;
}

/**
 * The encrypted files of one storage generation. At every moment a file is
 * either referenced by a row or listed in `pendingDeletions`, so a crash
 * neither loses nor leaks one. Paths are relative to `directory`.
 */
export class MediaStore {
  readonly directory: string;
  private readonly services: Services;
  private readonly database: Database;
  private readonly deviceKey: Uint8Array;

  constructor(
    services: Services,
    database: Database,
    directory: string,
    deviceKey: Uint8Array,
  ) {
    this.services = services;
    this.database = database;
    this.directory = directory;
    this.deviceKey = deviceKey;
  }

  /** Binds a file's content to `relativePath`. */
  locateFile(relativePath: string): EncryptedFile {
    return {
      path: `${this.directory}/${relativePath}`,
      key: this.deviceKey,
      fileId: relativePath,
    };
  }

  readFile(fileId: string): Promise<Uint8Array> {
    const file = this.locateFile(getMediaPath(fileId));
    return readEncryptedFile(this.services, file);
  }

  /** The file stays only if `storeReference` commits. */
  async addFile<Result>(
    bytes: Uint8Array,
    storeReference: (
      transaction: Transaction,
      fileId: string,
    ) => Promise<Result>,
  ): Promise<Result> {
    const fileId = createId(this.services);
    const path = getMediaPath(fileId);
    await this.database.reader.execute(INSERT_PENDING, [path]);
    try {
      await writeEncryptedFile(this.services, this.locateFile(path), bytes);
      return await this.database.write(async transaction => {
        await transaction.execute(DELETE_PENDING, [path]);
        return storeReference(transaction, fileId);
      });
    } catch (error) {
      await this.deleteIfPending(path);
      throw error;
    }
  }

  /** Deletes `path` once `transaction` has committed. */
  async scheduleDeletion(
    transaction: Transaction,
    path: string,
  ): Promise<void> {
    await transaction.execute(INSERT_PENDING, [path]);
    transaction.afterCommitTasks.push(() => this.deleteIfPending(path));
  }

  /** Must finish before the first `addFile`, whose path it would delete. */
  async deletePendingFiles(): Promise<void> {
    const { reader } = this.database;
    const rows = await reader.execute('SELECT path FROM pendingDeletions');
    for (const { path } of rows) {
      await this.deleteIfPending(String(path));
    }
  }

  private async deleteIfPending(path: string): Promise<void> {
    const { reader } = this.database;
    try {
      // A COMMIT can report an error after it took effect.
      const rows = await reader.execute(
        'SELECT path FROM pendingDeletions WHERE path = ?',
        [path],
      );
      if (rows.length > 0) {
        await this.services.fileSystem.remove(`${this.directory}/${path}`);
        await reader.execute(DELETE_PENDING, [path]);
      }
    } catch {
      // The path is still listed, so the next startup deletes it.
    }
  }
}
