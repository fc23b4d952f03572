import type { Database } from '../database/Database';
import { RenditionCache } from '../imaging/RenditionCache';
import type { Services } from '../services';
import {
  deleteOtherGenerations,
  openActiveGeneration,
} from '../storage/generations';
import type { MediaStore } from '../storage/MediaStore';
import { clearTemporaryFiles } from '../storage/plaintextFiles';

/** The open storage and the device. Every use case takes it first. */
export interface AppContext {
  services: Services;
  database: Database;
  mediaStore: MediaStore;
  renditions: RenditionCache;
}

/** Opens storage and finishes the deletions that an earlier process left. */
export async function openAppContext(services: Services): Promise<AppContext> {
  const { id, database, mediaStore } = await openActiveGeneration(services);
  // A failed deletion must not keep users from their data; each start retries.
  await Promise.allSettled([
    clearTemporaryFiles(services),
    mediaStore.deletePendingFiles(),
    deleteOtherGenerations(services, id),
  ]);
  const renditions = new RenditionCache(services, database, mediaStore);
  return { services, database, mediaStore, renditions };
}

export async function closeAppContext(context: AppContext): Promise<void> {
  await context.renditions.pause();
  await context.database.close();
}

export function getTimestamp({ services }: AppContext): string {
  return services.clock.now().toISOString();
}
