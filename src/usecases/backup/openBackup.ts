import {
  readArchiveHeader,
  unlockArchive,
  type Archive,
} from '../../backup/archiveHeader';
import { readManifest } from '../../backup/readArchive';
import type { BackupManifest } from '../../domain/backup';
import { AppError } from '../../domain/errors';
import type { Services } from '../../services';

export interface BackupFile {
  name: string;
  path: string;
  release(): Promise<void>;
}

export interface OpenBackup {
  archive: Archive;
  manifest: BackupManifest;
}

/** Refuses any other file before a password is asked. Null when cancelled. */
export async function pickBackupFile(
  services: Services,
): Promise<BackupFile | null> {
  const file = await services.documentPicker.pickFile();
  if (file === null) {
    return null;
  }
  try {
    if (file.path === null) {
      throw new AppError('fileUnavailable', 'The picker delivered no path');
    }
    await readArchiveHeader(services, file.path);
    return { name: file.name, path: file.path, release: () => file.release() };
  } catch (error) {
    await file.release();
    throw error;
  }
}

export async function openBackup(
  services: Services,
  path: string,
  password: string,
): Promise<OpenBackup> {
  const archive = await unlockArchive(services, path, password);
  return { archive, manifest: await readManifest(services, archive) };
}
