import type { ExportResult } from '../../services/sharing';
import type { AppContext } from '../appContext';
import { updateSettings } from '../settings/updateSettings';
import type { PreparedBackup } from './createBackup';

/** A backup counts as the last one only once it is outside the app. */
export async function saveBackup(
  context: AppContext,
  { file, createdAt }: PreparedBackup,
): Promise<ExportResult> {
  const result = await context.services.fileExporter.exportFile({
    path: file.path,
    mimeType: 'application/octet-stream',
  });
  if (result === 'saved') {
    await updateSettings(context, { lastBackupAt: createdAt });
  }
  return result;
}
