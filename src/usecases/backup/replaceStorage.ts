import {
  readEntitlement,
  writeEntitlement,
} from '../../repositories/singletons';
import type { Services } from '../../services';
import {
  activateGeneration,
  createGeneration,
  deleteGeneration,
  type Generation,
} from '../../storage/generations';
import type { AppContext } from '../appContext';
import { runExclusively } from './runExclusively';

/**
 * Builds a new generation beside the current one and then activates it, so a
 * failure at any step leaves the current data whole. The caller restarts the
 * app, which deletes the replaced generation. `context` is null in recovery.
 */
export function replaceStorage(
  services: Services,
  context: AppContext | null,
  fillGeneration: (generation: Generation) => Promise<void>,
): Promise<void> {
  return runExclusively(services, context, async () => {
    const generation = await createGeneration(services);
    try {
      try {
        await fillGeneration(generation);
        const entitlement =
          context && (await readEntitlement(context.database.reader));
        if (entitlement) {
          await generation.database.write(transaction =>
            writeEntitlement(transaction, entitlement),
          );
        }
      } finally {
        await generation.database.close();
      }
      await activateGeneration(services, generation.id);
    } catch (error) {
      // The next startup deletes what this attempt cannot.
      await deleteGeneration(services, generation.id).catch(() => undefined);
      throw error;
    }
  });
}
