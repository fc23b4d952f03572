import type { ReportOptions } from '../../domain/report';
import type { AppContext } from '../appContext';
import { loadSettings } from '../settings/loadSettings';
import { applySettingsEdit } from '../settings/updateSettings';

/** An undefined value makes that option follow the language or region again. */
export function updateReportDefaults(
  context: AppContext,
  changes: Partial<ReportOptions>,
): Promise<void> {
  return context.database.write(async transaction => {
    const { reportDefaults } = await loadSettings(context, transaction);
    await applySettingsEdit(context, transaction, {
      reportDefaults: { ...reportDefaults, ...changes },
    });
  });
}
