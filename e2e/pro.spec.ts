import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { decodeImage, getQuadrantColorNames } from '../test/images';
import {
  expect,
  loadTranslator,
  openApp,
  readPdfJpegs,
  readPdfPageTexts,
  restartApp,
  setControls,
  test,
  type Controls,
} from './support';
import { startRecord } from './support/editor';
import { getButton, getRow, getTab, getTextbox } from './support/locators';
import { addLogo, openBusinessProfile, openUpgrade } from './support/pro';
import { exportOpenRecord } from './support/reports';

let t: TFunction;

test.beforeAll(async () => {
  t = await loadTranslator('en');
});

async function startPurchase(page: Page, controls: Controls = {}) {
  await openApp(page, controls);
  await openUpgrade(page, t);
  await getButton(page, 'Buy').click();
}

async function exportNewRecord(page: Page) {
  await getTab(page, 'Records').click();
  await startRecord(page);
  await getTextbox(page, 'Title').fill('Panel B inspection');
  return exportOpenRecord(page);
}

test('acceptance 7: buying while offline shows "Internet needed"', async ({
  page,
}) => {
  await openApp(page);
  await openUpgrade(page, t);
  await expect(page.getByText('$29.99')).toBeVisible();
  await setControls(page, { network: 'offline' });
  await getButton(page, 'Buy').click();
  await expect(page.getByText('Internet needed')).toBeVisible();
});

test('acceptance 8: buying Pro removes ads, adds Customers and brands the PDF', async ({
  page,
}) => {
  await openApp(page);
  await expect(page.getByText('Advertisement')).toBeVisible();
  await openUpgrade(page, t);
  await getButton(page, 'Buy').click();
  await getButton(page, 'Set Up Business Profile').click();
  await getTextbox(page, 'Company name').fill('Example Electrical Ltd');
  await getTextbox(page, 'Phone').fill('555 0100');
  await getButton(page, 'Save').click();

  await getTab(page, 'Customers').click();
  await expect(page.getByText('No customers yet')).toBeVisible();
  await getTab(page, 'Records').click();
  await expect(page.getByText('No records yet')).toBeVisible();
  await expect(page.getByText('Advertisement')).toHaveCount(0);

  const [pageText] = await readPdfPageTexts(await exportNewRecord(page));
  expect(pageText).toMatch(/^Example Electrical Ltd 555 0100/);
});

test('acceptance 9: Pro remains after an offline restart', async ({ page }) => {
  await startPurchase(page);
  await expect(page.getByText('Pro is active')).toBeVisible();
  await restartApp(page, { network: 'offline' });
  await expect(getTab(page, 'Customers')).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await getButton(page, 'Add Customer').click();
  await getTextbox(page, 'Name').fill('Harbour Bakery');
  await getButton(page, 'Save').click();
  await expect(getRow(page, 'Harbour Bakery')).toBeVisible();
});

test.describe('billing mode', () => {
  test('cancel leaves the offer open', async ({ page }) => {
    await startPurchase(page, { billing: 'cancel' });
    await expect(page.getByText('Purchase cancelled')).toBeVisible();
    await expect(getButton(page, 'Buy')).toBeEnabled();
  });

  test('slow offers Retry, which completes the purchase', async ({ page }) => {
    await startPurchase(page, { billing: 'slow' });
    await expect(page.getByText('The store has not answered')).toBeVisible();
    await setControls(page, { billing: 'success' });
    await getButton(page, 'Retry').click();
    await expect(page.getByText('Pro is active')).toBeVisible();
  });

  test('lateSuccess shows Pro after the timeout', async ({ page }) => {
    await startPurchase(page, { billing: 'lateSuccess' });
    await expect(page.getByText('The store has not answered')).toBeVisible();
    await expect(page.getByText('Pro is active')).toBeVisible();
  });

  test('pending shows Pro when the store confirms', async ({ page }) => {
    await startPurchase(page, { billing: 'pending' });
    await expect(page.getByText('Payment pending')).toBeVisible();
    await setControls(page, { purchase: 'owned' });
    await expect(page.getByText('Pro is active')).toBeVisible();
  });

  test('pending grants Pro at startup after a confirmation while closed', async ({
    page,
  }) => {
    await startPurchase(page, { billing: 'pending' });
    await expect(page.getByText('Payment pending')).toBeVisible();
    await restartApp(page, { purchase: 'owned' });
    await expect(getTab(page, 'Customers')).toBeVisible();
  });

  test('offline loads the price after reconnecting', async ({ page }) => {
    await startPurchase(page, { network: 'offline' });
    await expect(page.getByText('Internet needed')).toBeVisible();
    await setControls(page, { network: 'online' });
    await expect(page.getByText('$29.99')).toBeVisible();
    await expect(page.getByText('Internet needed')).toHaveCount(0);
  });
});

test('Restore without a purchase says so', async ({ page }) => {
  await openApp(page);
  await openUpgrade(page, t);
  await getButton(page, 'Restore').click();
  await expect(page.getByText('Nothing to restore')).toBeVisible();
});

test('a free user sees no customer features', async ({ page }) => {
  await openApp(page);
  await expect(page.getByRole('tab')).toHaveText([
    /Records/,
    /Equipment/,
    /Settings/,
  ]);
  await startRecord(page);
  await expect(getButton(page, 'Equipment')).toBeVisible();
  await expect(getButton(page, 'Customer')).toHaveCount(0);
});

test('the banner is removed while offline and after a failed load', async ({
  page,
}) => {
  const banner = page.getByText('Advertisement');
  await openApp(page);
  await expect(banner).toBeVisible();
  await setControls(page, { network: 'offline' });
  await expect(banner).toHaveCount(0);
  await setControls(page, { network: 'online' });
  await expect(banner).toBeVisible();
  await setControls(page, { ads: 'failed' });
  await expect(banner).toHaveCount(0);
});

test('denied consent removes the banner', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('Advertisement')).toBeVisible();
  await getTab(page, 'Settings').click();
  await getRow(page, 'Ads consent').click();
  await page.getByRole('radio', { name: 'Denied' }).click();
  await getTab(page, 'Records').click();
  await expect(page.getByText('Advertisement')).toHaveCount(0);
});

test('a transparent logo is previewed and prints on white', async ({
  page,
}) => {
  await openApp(page, { purchase: 'owned' });
  await openBusinessProfile(page, t);
  await getTextbox(page, 'Company name').fill('Example Electrical Ltd');
  await addLogo(page, t);
  const preview = page.getByRole('group', { name: 'Report header' });
  await expect(preview).toContainText('Example Electrical Ltd');
  await expect(preview.getByRole('img', { name: 'Logo' })).toBeAttached();
  await getButton(page, 'Save').click();

  const [logo] = await readPdfJpegs(await exportNewRecord(page));
  expect(getQuadrantColorNames(await decodeImage(logo))).toEqual([
    'blue',
    'white',
    'white',
    'red',
  ]);
});

test('a banner that loads too slowly stays collapsed', async ({ page }) => {
  await page.clock.install();
  await openApp(page, { ads: 'slow' });
  await expect(page.getByText('No records yet')).toBeVisible();
  await page.clock.fastForward(10_000);
  await setControls(page, { ads: 'loaded' });
  await getTab(page, 'Records').click();
  await expect(page.getByText('Advertisement')).toHaveCount(0);
});

test('resuming finds a purchase that startup could not verify', async ({
  page,
}) => {
  await openApp(page, { billing: 'unavailable', purchase: 'owned' });
  await setControls(page, { billing: 'success', appState: 'background' });
  await expect(getTab(page, 'Customers')).toHaveCount(0);
  await setControls(page, { appState: 'active' });
  await expect(getTab(page, 'Customers')).toBeVisible();
});
