import { openAppContext, type AppContext } from '../src/usecases/appContext';
import { createTestServices, type TestServices } from './createTestServices';

export type TestContext = AppContext & { services: TestServices };

/** Starts the app's storage. Passing earlier `services` is a restart. */
export async function createTestContext(
  services?: TestServices,
): Promise<TestContext> {
  const context = await openAppContext(
    services ?? (await createTestServices()),
  );
  // Background renditions would outlive the test. Requested ones still run.
  await context.renditions.pause();
  return context as TestContext;
}
