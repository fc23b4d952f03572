import { LANGUAGES } from '../../src/domain/languages';
import type { Services } from '../../src/services';
import { closeAppContext, openAppContext } from '../../src/usecases/appContext';
import { refreshEntitlement } from '../../src/usecases/billing/refreshEntitlement';
import { updateSettings } from '../../src/usecases/settings/updateSettings';
import { loadSampleData } from '../sampleData';

/** Completes first run in the device's language, then stores the samples. */
export async function installSampleData(services: Services): Promise<void> {
  const context = await openAppContext(services);
  await updateSettings(context, {
    firstRunCompleted: true,
    language: services.locale.findBestLanguage(LANGUAGES) ?? 'en',
  });
  // As in the app, a store that does not answer changes nothing.
  await refreshEntitlement(context).catch(() => undefined);
  await loadSampleData(context);
  await closeAppContext(context);
}
