import type { Services } from '../services';
import { isThumbnailName } from './renditionNames';

export const MAX_CACHE_BYTE_COUNT = 500_000_000;
/** Evicting below the cap keeps the next write from scanning again. */
const EVICTION_TARGET_RATIO = 0.9;

interface CachedFile {
  path: string;
  byteCount: number;
  usedTime: number;
}

/**
 * Caps the renditions other than thumbnails, least recently used first. A file
 * that this process has not read counts as used when it was written.
 */
export class RenditionEvictor {
  private readonly services: Services;
  private readonly directory: string;
  private readonly maxByteCount: number;
  private readonly readTimes = new Map<string, number>();
  /** An upper bound, or infinite until the first scan. */
  private estimatedByteCount = Infinity;
  private eviction: Promise<void> = Promise.resolve();

  constructor(services: Services, directory: string, maxByteCount: number) {
    this.services = services;
    this.directory = directory;
    this.maxByteCount = maxByteCount;
  }

  recordRead(path: string): void {
    this.readTimes.set(path, this.services.clock.now().getTime());
  }

  /** Starts an eviction when the cache may be over its cap. */
  recordWrite(byteCount: number): void {
    this.eviction = this.eviction
      .then(async () => {
        this.estimatedByteCount += byteCount;
        if (this.estimatedByteCount > this.maxByteCount) {
          this.estimatedByteCount = await this.evictFiles();
        }
      })
      // The estimate is still over the cap, so the next write retries.
      .catch(() => undefined);
  }

  waitUntilIdle(): Promise<void> {
    return this.eviction;
  }

  /** Resolves to the byte count that remains. */
  private async evictFiles(): Promise<number> {
    const files = await this.listFiles();
    let byteCount = files.reduce((sum, file) => sum + file.byteCount, 0);
    if (byteCount <= this.maxByteCount) {
      return byteCount;
    }
    files.sort((first, second) => first.usedTime - second.usedTime);
    for (const file of files) {
      if (byteCount <= this.maxByteCount * EVICTION_TARGET_RATIO) {
        break;
      }
      await this.services.fileSystem.remove(file.path);
      this.readTimes.delete(file.path);
      byteCount -= file.byteCount;
    }
    return byteCount;
  }

  private async listFiles(): Promise<CachedFile[]> {
    const { fileSystem } = this.services;
    const files: CachedFile[] = [];
    for (const photoEntry of await fileSystem.listDirectory(this.directory)) {
      const photoDirectory = `${this.directory}/${photoEntry.name}`;
      const entries = await fileSystem.listDirectory(photoDirectory);
      for (const { name, byteCount, modifiedTime } of entries) {
        const path = `${photoDirectory}/${name}`;
        if (!isThumbnailName(name)) {
          const usedTime = Math.max(
            modifiedTime,
            this.readTimes.get(path) ?? 0,
          );
          files.push({ path, byteCount, usedTime });
        }
      }
    }
    return files;
  }
}
