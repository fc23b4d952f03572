import type { Database } from '../database/Database';
import type { Annotation } from '../domain/annotation';
import type { PhotoImage } from '../domain/photo';
import { getWorkingSize, type Size } from '../domain/photoGeometry';
import { readAnnotations } from '../repositories/annotations';
import type { Services } from '../services';
import type { MediaStore } from '../storage/MediaStore';
import { DecodeQueue } from './DecodeQueue';
import { flattenPhoto } from './flattenPhoto';
import { normalizeImage } from './normalizeImage';
import { MAX_CACHE_BYTE_COUNT } from './RenditionEvictor';
import {
  REPORT_FORMATS,
  THUMBNAIL_FORMAT,
  WORKING_QUALITY,
  type RenditionFormat,
} from './renditionFormats';
import {
  getFlattenedName,
  isThumbnailName,
  WORKING_NAME,
} from './renditionNames';
import { RenditionStore } from './RenditionStore';

export { REPORT_FORMATS, THUMBNAIL_FORMAT, type RenditionFormat };

/**
 * Derives images from originals and keeps them encrypted. A cached image is
 * returned without waiting for the queue. No method may be called inside
 * `database.read` or `database.write`.
 */
export class RenditionCache {
  private readonly services: Services;
  private readonly database: Database;
  private readonly mediaStore: MediaStore;
  private readonly store: RenditionStore;
  private readonly queue = new DecodeQueue();

  constructor(
    services: Services,
    database: Database,
    mediaStore: MediaStore,
    maxByteCount: number = MAX_CACHE_BYTE_COUNT,
  ) {
    this.services = services;
    this.database = database;
    this.mediaStore = mediaStore;
    this.store = new RenditionStore(
      services,
      database,
      mediaStore,
      maxByteCount,
    );
  }

  /** Queues the thumbnail and the report image in the background. */
  prepare(photo: PhotoImage): void {
    for (const format of [THUMBNAIL_FORMAT, REPORT_FORMATS.standard]) {
      this.queue.scheduleBackgroundJob(`${photo.id}/${format.longEdge}`, () =>
        this.buildFlattenedImage(photo, format),
      );
    }
  }

  /**
   * Calls `storeOriginal` with the upright size only if `bytes` decode, and
   * keeps the result of that one decode as the working image.
   */
  importOriginal<Photo extends PhotoImage>(
    bytes: Uint8Array,
    storeOriginal: (size: Size) => Promise<Photo>,
  ): Promise<Photo> {
    return this.queue.runRequest('image', async () => {
      const working = normalizeImage(bytes, getWorkingSize, WORKING_QUALITY);
      const photo = await storeOriginal(working.originalSize);
      await this.store.writeFile(photo, WORKING_NAME, working.bytes);
      return photo;
    });
  }

  /** An upright JPEG of `getWorkingSize(photo)`, without annotations or rotation. */
  async getWorkingImage(photo: PhotoImage): Promise<Uint8Array> {
    return (
      (await this.store.readFile(photo, WORKING_NAME)) ??
      this.queue.runRequest('image', () => this.buildWorkingImage(photo))
    );
  }

  /** A JPEG with annotations and rotation, of `fitLongEdge` of the rotated working size. */
  async getFlattenedImage(
    photo: PhotoImage,
    format: RenditionFormat,
  ): Promise<Uint8Array> {
    const name = await getFlattenedName(this.services, photo, format);
    const kind = isThumbnailName(name) ? 'thumbnail' : 'image';
    if (kind === 'image') {
      // Even when cached, a photo with lost annotations must not leave the app.
      await this.requireAnnotations(photo);
    }
    return (
      (await this.store.readFile(photo, name)) ??
      this.queue.runRequest(kind, () => this.buildFlattenedImage(photo, format))
    );
  }

  /**
   * Resolves when no job is running. Background jobs wait until each `pause`
   * has had its `resume`; requested images are still built.
   */
  async pause(): Promise<void> {
    await this.queue.pause();
    await this.store.waitUntilIdle();
  }

  resume(): void {
    this.queue.resume();
  }

  private requireAnnotations(photo: PhotoImage): Promise<Annotation[]> {
    return readAnnotations(this.services, this.database.reader, photo);
  }

  // Both builders read the cache first: an earlier job may have filled it.

  private async buildWorkingImage(photo: PhotoImage): Promise<Uint8Array> {
    const cachedBytes = await this.store.readFile(photo, WORKING_NAME);
    if (cachedBytes) {
      return cachedBytes;
    }
    const { bytes } = normalizeImage(
      await this.mediaStore.readFile(photo.fileId),
      () => getWorkingSize(photo),
      WORKING_QUALITY,
    );
    await this.store.writeFile(photo, WORKING_NAME, bytes);
    return bytes;
  }

  private async buildFlattenedImage(
    photo: PhotoImage,
    format: RenditionFormat,
  ): Promise<Uint8Array> {
    const name = await getFlattenedName(this.services, photo, format);
    const cachedBytes = await this.store.readFile(photo, name);
    if (cachedBytes) {
      return cachedBytes;
    }
    const annotations = await this.requireAnnotations(photo);
    const workingBytes = await this.buildWorkingImage(photo);
    const bytes = flattenPhoto(
      { photo, workingBytes, annotations, fonts: this.services.fonts },
      format,
    );
    await this.store.writeFile(photo, name, bytes);
    return bytes;
  }
}
