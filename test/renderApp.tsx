import { configure, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { closeAppContext } from '../src/usecases/appContext';
import { updateSettings } from '../src/usecases/settings/updateSettings';
import type { TestContext } from './createTestContext';

// The default of one second is too short for a screen on a slow machine.
configure({ asyncUtilTimeout: 30_000 });

/**
 * Starts the whole app past first run, on the data that `context` has stored.
 * `context` is closed, because the app opens its own.
 */
export async function renderApp(context: TestContext): Promise<void> {
  await updateSettings(context, { firstRunCompleted: true });
  await closeAppContext(context);
  render(<App services={context.services} />);
  await screen.findByText('Settings');
}
