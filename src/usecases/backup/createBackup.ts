import { prepareArchive } from '../../backup/archiveHeader';
import {
  estimateArchiveSize,
  verifyArchive,
  writeArchive,
} from '../../backup/writeArchive';
import { backupPasswordSchema, type DamagedFile } from '../../domain/backup';
import { toCalendarDate } from '../../domain/calendarDate';
import { AppError } from '../../domain/errors';
import type { ProgressOptions } from '../../domain/progress';
import {
  reserveTemporaryFile,
  type TemporaryFile,
} from '../../storage/plaintextFiles';
import { getTimestamp, type AppContext } from '../appContext';
import { requireFreeStorage } from '../storage/requireFreeStorage';
import { describeDamagedFile } from './describeDamagedFile';
import { runExclusively } from './runExclusively';

/** The share of the progress bar that writing takes; verifying is the rest. */
const WRITE_SHARE = 0.65;

/** A verified archive in the cache. The caller releases `file`. */
export interface PreparedBackup {
  file: TemporaryFile;
  createdAt: string;
  byteCount: number;
  damagedFiles: DamagedFile[];
  unreadableRowCount: number;
}

export async function createBackup(
  context: AppContext,
  password: string,
  { onProgress, signal }: ProgressOptions,
): Promise<PreparedBackup> {
  const { services, database } = context;
  if (!backupPasswordSchema.safeParse(password).success) {
    throw new AppError(
      'invalidInput',
      'password length is outside the range of backupPasswordSchema',
    );
  }
  await requireFreeStorage(services, await estimateArchiveSize(context));

  const createdAt = getTimestamp(context);
  const fileName = `Findmark-${toCalendarDate(services.clock.now())}.findmark`;
  const file = await reserveTemporaryFile(services, fileName);
  try {
    return await runExclusively(services, context, async () => {
      const archive = await prepareArchive(services, file.path, password);
      const summary = await writeArchive(context, archive, createdAt, {
        signal,
        onProgress: fraction => onProgress(fraction * WRITE_SHARE),
      });
      await verifyArchive(services, archive, {
        signal,
        onProgress: fraction =>
          onProgress(WRITE_SHARE + fraction * (1 - WRITE_SHARE)),
      });
      return {
        file,
        createdAt,
        byteCount: (await services.fileSystem.getFileSize(file.path)) ?? 0,
        unreadableRowCount: summary.unreadableRowCount,
        damagedFiles: await Promise.all(
          summary.damagedFiles.map(each =>
            describeDamagedFile(database.reader, each),
          ),
        ),
      };
    });
  } catch (error) {
    await file.release();
    throw error;
  }
}
