import { importArchive } from '../../backup/readArchive';
import type { Transaction } from '../../database/Transaction';
import type { ProgressOptions } from '../../domain/progress';
import type { ReportCounter } from '../../domain/report';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { isReadable } from '../../domain/storedRow';
import { readSettings, writeSettings } from '../../repositories/singletons';
import { tables } from '../../repositories/tables';
import type { Services } from '../../services';
import type { AppContext } from '../appContext';
import { requireFreeStorage } from '../storage/requireFreeStorage';
import type { OpenBackup } from './openBackup';
import { replaceStorage } from './replaceStorage';

/** Reports numbered after the backup may be with customers already. */
async function keepHigherCounters(
  transaction: Transaction,
  counters: ReportCounter[],
): Promise<void> {
  for (const counter of counters) {
    const restored = await transaction.find(tables.reportCounters, counter.id);
    if (
      !restored ||
      !isReadable(restored) ||
      restored.lastNumber < counter.lastNumber
    ) {
      await transaction.replace(tables.reportCounters, counter);
    }
  }
}

/** Replaces all data. `context` is null in recovery. */
export async function restoreBackup(
  services: Services,
  context: AppContext | null,
  { archive }: OpenBackup,
  options: ProgressOptions,
): Promise<void> {
  await requireFreeStorage(
    services,
    (await services.fileSystem.getFileSize(archive.stream.path)) ?? 0,
  );
  const counters =
    (await context?.database.reader.select(tables.reportCounters, '')) ?? [];

  await replaceStorage(services, context, async generation => {
    const manifest = await importArchive(
      services,
      archive,
      generation,
      options,
    );
    await generation.database.write(async transaction => {
      await keepHigherCounters(transaction, counters.filter(isReadable));
      await writeSettings(transaction, {
        ...((await readSettings(transaction)) ?? DEFAULT_SETTINGS),
        firstRunCompleted: true,
        lastBackupAt: manifest.createdAt,
      });
    });
  });
}
