import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createTestContext } from '../../../test/createTestContext';
import { renderApp } from '../../../test/renderApp';
import { LOCK_TIMEOUT_MS } from '../../hooks/useAppLock';

function changeAppState(status) {
  return act(async () =>
    AppState.addEventListener.mock.calls
      .filter(([event]) => event === 'change')
      .forEach(([, listener]) => listener(status)),
  );
}

/** Starts a locked app and passes its first prompt. Later prompts are cancelled. */
async function renderUnlockedApp() {
  const context = await createTestContext();
  const { services } = context;
  await services.authenticator.enableLock({ title: '', cancelLabel: '' });
  await renderApp(context);
  services.setControls({ deviceLock: 'cancelled' });
  return services;
}

async function simulateBackgroundPeriod({ clock }, durationMs) {
  await changeAppState('background');
  clock.advanceTime(durationMs);
  await changeAppState('active');
}

beforeEach(() => AppState.addEventListener.mockClear());

it('hides the screens while the app is in the app switcher', async () => {
  await renderUnlockedApp();
  await changeAppState('inactive');
  expect(screen.queryByText('Settings')).toBeNull();
});

it('stays unlocked after less than a minute in the background', async () => {
  await simulateBackgroundPeriod(
    await renderUnlockedApp(),
    LOCK_TIMEOUT_MS - 1,
  );
  expect(screen.getByText('Settings')).toBeVisible();
});

it.each([
  ['a minute in the background', LOCK_TIMEOUT_MS],
  ['the clock was set back', -1],
])('locks after %s', async (_, durationMs) => {
  await simulateBackgroundPeriod(await renderUnlockedApp(), durationMs);
  expect(screen.getByText('Findmark is locked')).toBeVisible();
});

it('opens when the screen lock of the device was removed', async () => {
  const services = await renderUnlockedApp();
  await simulateBackgroundPeriod(services, LOCK_TIMEOUT_MS);
  services.setControls({ deviceLock: 'unavailable' });
  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  expect(await screen.findByText('Settings')).toBeVisible();
});
