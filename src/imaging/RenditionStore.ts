import type { Database } from '../database/Database';
import type { PhotoImage } from '../domain/photo';
import { isReadable } from '../domain/storedRow';
import type { EncryptedFile } from '../encryption/chunkFormat';
import { readEncryptedFile } from '../encryption/encryptedReader';
import { writeEncryptedFile } from '../encryption/encryptedWriter';
import { tables } from '../repositories/tables';
import type { Services } from '../services';
import { getRenditionsPath, type MediaStore } from '../storage/MediaStore';
import { RenditionEvictor } from './RenditionEvictor';
import {
  getPhotoVersion,
  isSuperseded,
  isThumbnailName,
  WORKING_NAME,
} from './renditionNames';

/** The encrypted rendition files. All are derived, so no call rejects. */
export class RenditionStore {
  private readonly services: Services;
  private readonly database: Database;
  private readonly mediaStore: MediaStore;
  private readonly evictor: RenditionEvictor;

  constructor(
    services: Services,
    database: Database,
    mediaStore: MediaStore,
    maxByteCount: number,
  ) {
    this.services = services;
    this.database = database;
    this.mediaStore = mediaStore;
    const rootDirectory = this.getDirectory('').replace(/\/$/, '');
    this.evictor = new RenditionEvictor(services, rootDirectory, maxByteCount);
  }

  /** Null when the file is absent, damaged or half-written. */
  async readFile(photo: PhotoImage, name: string): Promise<Uint8Array | null> {
    const file = this.locateFile(photo, name);
    try {
      const bytes = await readEncryptedFile(this.services, file);
      this.evictor.recordRead(file.path);
      return bytes;
    } catch {
      return null;
    }
  }

  /** Writes nothing for a photo that was deleted or changed meanwhile. */
  async writeFile(
    photo: PhotoImage,
    name: string,
    bytes: Uint8Array,
  ): Promise<void> {
    try {
      // Holding the database mutex keeps a deletion from preceding the write.
      await this.database.read(async reader => {
        const row = await reader.find(tables.photos, photo.id);
        if (
          row !== null &&
          isReadable(row) &&
          (name === WORKING_NAME ||
            getPhotoVersion(row) === getPhotoVersion(photo))
        ) {
          await this.replaceFile(photo, name, bytes);
        }
      });
    } catch {
      // As on a full disk: the caller has the bytes, and the next read rebuilds.
    }
  }

  waitUntilIdle(): Promise<void> {
    return this.evictor.waitUntilIdle();
  }

  private async replaceFile(
    photo: PhotoImage,
    name: string,
    bytes: Uint8Array,
  ): Promise<void> {
    const { fileSystem } = this.services;
    const directory = this.getDirectory(photo.id);
    await fileSystem.createDirectory(directory);
    for (const entry of await fileSystem.listDirectory(directory)) {
      if (isSuperseded(entry.name, name)) {
        await fileSystem.remove(`${directory}/${entry.name}`);
      }
    }
    const file = this.locateFile(photo, name);
    await writeEncryptedFile(this.services, file, bytes);
    if (!isThumbnailName(name)) {
      this.evictor.recordWrite(bytes.length);
    }
  }

  private getDirectory(photoId: string): string {
    return `${this.mediaStore.directory}/${getRenditionsPath(photoId)}`;
  }

  private locateFile(photo: PhotoImage, name: string): EncryptedFile {
    return this.mediaStore.locateFile(`${getRenditionsPath(photo.id)}/${name}`);
  }
}
