import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import {
  expect,
  loadTranslator,
  openApp,
  readPdfPageTexts,
  setControls,
  test,
} from './support';
import { startRecord } from './support/editor';
import { getButton, getRow, getTab, getTextbox } from './support/locators';
import { openWorkspace, PRO_SAMPLES } from './support/pro';
import { exportOpenRecord } from './support/reports';

let t: TFunction;

test.beforeAll(async () => {
  t = await loadTranslator('en');
});

async function addCustomer(page: Page, name: string) {
  await getTab(page, 'Customers').click();
  await getButton(page, 'Add Customer').click();
  await getTextbox(page, 'Name').fill(name);
  await getButton(page, 'Save').click();
  await getRow(page, name).waitFor();
}

function getRecordCard(page: Page, title: string) {
  return page.getByRole('button', { name: title });
}

test('acceptance 10: New Record prefills the customer, who prints apart from the company header', async ({
  page,
}) => {
  await openApp(page, PRO_SAMPLES);
  await openWorkspace(page, t, 'Harbour Bakery');
  await startRecord(page);
  await expect(getButton(page, 'Customer: Harbour Bakery')).toBeVisible();
  await getTextbox(page, 'Title').fill('Oven supply');

  const [pageText] = await readPdfPageTexts(await exportOpenRecord(page));
  const [header, body] = pageText.split('Oven supply');
  expect(header).toContain('Example Electrical Ltd');
  expect(header).not.toContain('Harbour Bakery');
  expect(body).toContain('Harbour Bakery 8 Example Quay');
  expect(body).not.toContain('Example Electrical Ltd');
});

test('the search ignores case and accents', async ({ page }) => {
  await openApp(page, { purchase: 'owned' });
  await addCustomer(page, 'Café Müller');
  await addCustomer(page, 'Harbour Bakery');
  await page.getByLabel('Search customers').fill('muller CAFE');
  await expect(getRow(page, 'Harbour Bakery')).toHaveCount(0);
  await expect(getRow(page, 'Café Müller')).toBeVisible();
});

test('an edit shows in the workspace', async ({ page }) => {
  await openApp(page, { purchase: 'owned' });
  await addCustomer(page, 'Mill Lane');
  await openWorkspace(page, t, 'Mill Lane');
  await getButton(page, 'Edit Customer').click();
  await page.getByRole('radio', { name: 'Household' }).click();
  await getTextbox(page, 'Address').fill('12 Mill Lane\nTestville');
  await getButton(page, 'Save').click();
  await expect(getRow(page, 'Mill Lane')).toContainText(
    'Household · 12 Mill Lane, Testville',
  );
});

test('deleting a customer names the counts and keeps the records', async ({
  page,
}) => {
  await openApp(page, PRO_SAMPLES);
  await openWorkspace(page, t, 'Harbour Bakery');
  await getButton(page, 'Edit Customer').click();
  await getButton(page, 'Delete Customer').click();
  await expect(
    page.getByText(/5 records are kept.*3 pieces of equipment/),
  ).toBeVisible();
  await getButton(page, 'Delete').click();
  await expect(getRow(page, 'Mill Lane 12')).toBeVisible();
  await expect(getRow(page, 'Harbour Bakery')).toHaveCount(0);
  await getTab(page, 'Records').click();
  await expect(getRecordCard(page, 'Panel B inspection')).toBeVisible();
});

test('new equipment in a workspace belongs to the customer', async ({
  page,
}) => {
  await openApp(page, { purchase: 'owned' });
  await addCustomer(page, 'Harbour Bakery');
  await openWorkspace(page, t, 'Harbour Bakery');
  await getTab(page, 'Equipment').click();
  await getButton(page, 'New Equipment').click();
  await getTextbox(page, 'Name').fill('Deck oven');
  await getButton(page, 'Save').click();
  await expect(getRow(page, 'Deck oven')).toBeVisible();
});

test('work from before Pro can be assigned to a customer', async ({ page }) => {
  await openApp(page, { sampleData: '1' });
  await setControls(page, { purchase: 'owned' });
  await addCustomer(page, 'Harbour Bakery');
  await openWorkspace(page, t, 'Harbour Bakery');
  await getButton(page, 'Assign Existing').click();
  await page.getByRole('checkbox', { name: 'Panel B inspection' }).click();
  await getButton(page, 'Assign').click();
  await expect(getRecordCard(page, 'Panel B inspection')).toBeVisible();

  await getTab(page, 'Equipment').click();
  await getButton(page, 'Assign Existing').click();
  await page.getByRole('checkbox', { name: 'Compressor 2' }).click();
  await getButton(page, 'Assign').click();
  await expect(getRow(page, 'Compressor 2')).toBeVisible();
  await getTab(page, 'Records').click();
  await expect(getRecordCard(page, 'Compressor pressure drop')).toBeVisible();
});

test('the history shows a new record and opens it', async ({ page }) => {
  await openApp(page, { purchase: 'owned' });
  await addCustomer(page, 'Harbour Bakery');
  await openWorkspace(page, t, 'Harbour Bakery');
  await getTab(page, 'History').click();
  await expect(page.getByText('No history yet')).toBeVisible();
  await startRecord(page);
  await getTextbox(page, 'Title').fill('Oven supply');
  await getButton(page, 'Back').click();
  await getRow(page, 'Record created Oven supply').click();
  await expect(getTextbox(page, 'Title')).toHaveValue('Oven supply');
});

test('the chip assigns a record to a customer', async ({ page }) => {
  await openApp(page, { purchase: 'owned' });
  await addCustomer(page, 'Harbour Bakery');
  await getTab(page, 'Records').click();
  await startRecord(page);
  await getButton(page, 'Customer').click();
  await page.getByRole('radio', { name: 'Harbour Bakery' }).click();
  await expect(getButton(page, 'Customer: Harbour Bakery')).toBeVisible();
});

test('billing mode refund keeps customers readable and leads Add Customer to Upgrade', async ({
  page,
}) => {
  await openApp(page, { purchase: 'owned' });
  await addCustomer(page, 'Harbour Bakery');
  await setControls(page, { billing: 'refund' });
  await expect(page.getByText('Adding new ones needs Pro.')).toBeVisible();
  await openWorkspace(page, t, 'Harbour Bakery');
  await getButton(page, 'Back').click();
  await getButton(page, 'Add Customer').click();
  await expect(getButton(page, 'Buy')).toBeVisible();
});
