import type { Controls, Scene } from '../support';
import { getButton, getRow, getTab, getTextbox } from '../support/locators';
import { addLogo, openBusinessProfile, openUpgrade } from '../support/pro';

function createPurchaseScene(
  name: string,
  controls: Controls,
  expectedKey:
    | `pro.upgrade.${'success' | 'pending' | 'cancelled' | 'timeout'}.title`
    | `errors.${'offline' | 'billingUnavailable'}`,
): Scene {
  return {
    name,
    controls,
    async run(page, t) {
      await openUpgrade(page, t);
      await getButton(page, t('pro.upgrade.buy')).click();
      await page.getByText(t(expectedKey), { exact: true }).waitFor();
    },
  };
}

export const scenes: Scene[] = [
  { name: 'upgrade', run: openUpgrade },
  { name: 'upgrade-loading', controls: { billing: 'slow' }, run: openUpgrade },
  createPurchaseScene(
    'upgrade-offline',
    { network: 'offline' },
    'errors.offline',
  ),
  createPurchaseScene(
    'upgrade-unavailable',
    { billing: 'unavailable' },
    'errors.billingUnavailable',
  ),
  createPurchaseScene(
    'upgrade-timeout',
    { billing: 'slow' },
    'pro.upgrade.timeout.title',
  ),
  createPurchaseScene(
    'upgrade-pending',
    { billing: 'pending' },
    'pro.upgrade.pending.title',
  ),
  createPurchaseScene(
    'upgrade-cancelled',
    { billing: 'cancel' },
    'pro.upgrade.cancelled.title',
  ),
  createPurchaseScene('upgrade-success', {}, 'pro.upgrade.success.title'),
  {
    name: 'upgrade-nothing-to-restore',
    async run(page, t) {
      await openUpgrade(page, t);
      await getButton(page, t('pro.upgrade.restore')).click();
      await page.getByText(t('pro.upgrade.nothingToRestore.title')).waitFor();
    },
  },
  {
    name: 'settings',
    controls: { purchase: 'owned' },
    async run(page, t) {
      await getTab(page, t('shell.tabs.settings')).click();
      await getRow(page, t('pro.profile.title')).waitFor();
    },
  },
  {
    name: 'profile-empty',
    controls: { purchase: 'owned' },
    run: openBusinessProfile,
  },
  {
    name: 'profile-filled',
    controls: { purchase: 'owned' },
    async run(page, t) {
      await openBusinessProfile(page, t);
      await getTextbox(page, t('pro.profile.companyName')).fill(
        'Example Electrical Ltd',
      );
      await getTextbox(page, t('customers.fields.address')).fill(
        '1 Sample Street\nTestville',
      );
      await getTextbox(page, t('customers.fields.phone')).fill('555 0100');
      await getTextbox(page, t('customers.fields.email')).fill(
        'office@example.com',
      );
      await addLogo(page, t);
    },
  },
];
