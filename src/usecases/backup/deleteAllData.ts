import type { Services } from '../../services';
import type { AppContext } from '../appContext';
import { replaceStorage } from './replaceStorage';

/** Activates empty storage under a new key. `context` is null in recovery. */
export async function deleteAllData(
  services: Services,
  context: AppContext | null,
): Promise<void> {
  await replaceStorage(services, context, async () => undefined);
  // The caller must restart even if this fails; first run shows the switch.
  await services.authenticator.disableLock().catch(() => undefined);
}
