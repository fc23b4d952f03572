import type { Table } from '../src/database/table';
import type { Entity } from '../src/domain/storedRow';
import { tables } from '../src/repositories/tables';
import { MEDIA_DIRECTORY } from '../src/storage/MediaStore';
import type { AppContext } from '../src/usecases/appContext';

export interface StoredState {
  rows: Record<string, Entity[]>;
  /** The SHA-256 of each media file's plaintext, by file id. */
  files: Record<string, string>;
}

/** Every decrypted row and media file, including files that no row references. */
export async function readStoredState({
  services,
  database,
  mediaStore,
}: AppContext): Promise<StoredState> {
  const state: StoredState = { rows: {}, files: {} };
  for (const table of Object.values<Table<Entity>>(tables)) {
    state.rows[table.name] = await database.reader.select(
      table,
      'ORDER BY sequence',
    );
  }
  for (const { name } of await services.fileSystem.listDirectory(
    `${mediaStore.directory}/${MEDIA_DIRECTORY}`,
  )) {
    const digest = await services.crypto.computeSha256(
      await mediaStore.readFile(name),
    );
    state.files[name] = services.codec.toText(digest, 'hex');
  }
  return state;
}
