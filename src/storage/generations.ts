import type { Database } from '../database/Database';
import { openDatabase } from '../database/openDatabase';
import { StorageOpenError } from '../domain/recovery';
import { createId } from '../encryption/primitives';
import type { Services } from '../services';
import { createDeviceKey, deleteDeviceKey, readDeviceKey } from './deviceKey';
import { MEDIA_DIRECTORY, MediaStore } from './MediaStore';

/**
 * One database, one directory and one device key. The newest generation whose
 * directory has a marker file is the active one; creating that empty file is
 * the single step that switches all data at once.
 */
export interface Generation {
  id: string;
  database: Database;
  mediaStore: MediaStore;
}

function getRootDirectory({ fileSystem }: Services): string {
  return `${fileSystem.dataDirectory}/generations`;
}

function getDirectory(services: Services, id: string): string {
  return `${getRootDirectory(services)}/${id}`;
}

function getMarkerPath(services: Services, id: string): string {
  return `${getDirectory(services, id)}/active`;
}

function getDatabaseName(id: string): string {
  return `findmark-${id}.db`;
}

/** Oldest first: an id starts with a zero-padded counter. */
async function listGenerationIds(services: Services): Promise<string[]> {
  const rootDirectory = getRootDirectory(services);
  const entries = await services.fileSystem.listDirectory(rootDirectory);
  return entries
    .filter(entry => entry.isDirectory)
    .map(entry => entry.name)
    .sort();
}

async function findActiveId(
  services: Services,
  ids: string[],
): Promise<string | null> {
  for (const id of [...ids].reverse()) {
    const markerPath = getMarkerPath(services, id);
    if ((await services.fileSystem.getFileSize(markerPath)) !== null) {
      return id;
    }
  }
  return null;
}

async function hasMedia(services: Services, id: string): Promise<boolean> {
  const mediaDirectory = `${getDirectory(services, id)}/${MEDIA_DIRECTORY}`;
  return (await services.fileSystem.listDirectory(mediaDirectory)).length > 0;
}

async function openGeneration(
  services: Services,
  id: string,
  deviceKey: Uint8Array,
  mayBeEmpty: boolean,
): Promise<Generation> {
  const name = getDatabaseName(id);
  const database = await openDatabase(services, {
    name,
    deviceKey,
    mayBeEmpty,
  });
  const directory = getDirectory(services, id);
  const mediaStore = new MediaStore(services, database, directory, deviceKey);
  return { id, database, mediaStore };
}

/** The new generation is empty and inactive. */
export async function createGeneration(
  services: Services,
): Promise<Generation> {
  const lastId = (await listGenerationIds(services)).pop();
  const counter = lastId ? parseInt(lastId, 10) + 1 : 1;
  const id = `${String(counter).padStart(6, '0')}-${createId(services)}`;
  // The directory is created first and deleted last, because it is the only
  // record that this key and this database exist.
  await services.fileSystem.createDirectory(
    `${getDirectory(services, id)}/${MEDIA_DIRECTORY}`,
  );
  return openGeneration(
    services,
    id,
    await createDeviceKey(services, id),
    true,
  );
}

export function activateGeneration(
  services: Services,
  id: string,
): Promise<void> {
  const markerPath = getMarkerPath(services, id);
  return services.fileSystem.writeBytes(markerPath, new Uint8Array(0));
}

/** The generation's database must be closed. */
export async function deleteGeneration(
  services: Services,
  id: string,
): Promise<void> {
  await services.fileSystem.remove(getMarkerPath(services, id));
  await deleteDeviceKey(services, id);
  await services.sqlDriver.remove(getDatabaseName(id));
  await services.fileSystem.remove(getDirectory(services, id));
}

export async function deleteOtherGenerations(
  services: Services,
  activeId: string,
): Promise<void> {
  for (const id of await listGenerationIds(services)) {
    if (id !== activeId) {
      await deleteGeneration(services, id);
    }
  }
}

async function requireDeviceKey(
  services: Services,
  id: string,
): Promise<Uint8Array> {
  const deviceKey = await readDeviceKey(services, id).catch(() => null);
  if (deviceKey === null) {
    throw new StorageOpenError('keyMissing', `No key for generationId=${id}`);
  }
  return deviceKey;
}

/** Handles a first start, and one that ended before it wrote its marker. */
async function openUnmarkedGeneration(
  services: Services,
  id: string | undefined,
): Promise<Generation> {
  if (id === undefined) {
    return createGeneration(services);
  }
  if (await hasMedia(services, id)) {
    return openGeneration(
      services,
      id,
      await requireDeviceKey(services, id),
      false,
    );
  }
  const deviceKey = await readDeviceKey(services, id);
  return deviceKey === null
    ? createGeneration(services)
    : openGeneration(services, id, deviceKey, true);
}

/** When this rejects, no existing file, row or key has been changed. */
export async function openActiveGeneration(
  services: Services,
): Promise<Generation> {
  const ids = await listGenerationIds(services);
  const activeId = await findActiveId(services, ids);
  if (activeId !== null) {
    const deviceKey = await requireDeviceKey(services, activeId);
    return openGeneration(services, activeId, deviceKey, false);
  }
  const generation = await openUnmarkedGeneration(services, ids[0]);
  try {
    await activateGeneration(services, generation.id);
  } catch (error) {
    await generation.database.close();
    throw error;
  }
  return generation;
}
