import type { Page } from '@playwright/test';
import { expect, loadTranslator, openApp, restartApp, test } from './support';
import { getButton, getCard, getTextbox } from './support/locators';
import {
  createPhotoFiles,
  getPhotoTile,
  importFromLibrary,
} from './support/photos';
import { createRecord } from './support/records';

function chooseSeverity(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

async function applyFilter(page: Page, filterName: string, option: string) {
  await getButton(page, filterName).click();
  await page.getByRole('checkbox', { name: option, exact: true }).click();
  await getButton(page, 'Done').click();
}

test('acceptance 1: a fresh install shows the empty message and New Record', async ({
  page,
}) => {
  await openApp(page);

  await expect(page.getByText('No records yet')).toBeVisible();
  await expect(getButton(page, 'New Record')).toHaveCount(1);
  await expect(page.getByRole('searchbox')).toHaveCount(0);
});

test('acceptance 2: a record with 2 photos and severity high appears on Home with a high badge', async ({
  page,
}) => {
  const t = await loadTranslator('en');
  await openApp(page);

  await createRecord(page, 'Panel B inspection', async () => {
    await importFromLibrary(page, t, await createPhotoFiles(2));
    await getPhotoTile(page, t, 2).waitFor();
    await chooseSeverity(page, 'High');
  });

  const card = getCard(page, 'Panel B inspection');
  await expect(card.getByText('High', { exact: true })).toBeVisible();
  await expect(card.getByRole('img', { name: '2 photos' })).toBeVisible();
  await restartApp(page);
  await expect(card.getByText('High', { exact: true })).toBeVisible();
});

test('search ignores case, accents and word order, and can be cleared', async ({
  page,
}) => {
  await openApp(page);
  await createRecord(page, 'Prüfung Schaltschrank');
  await createRecord(page, 'Load test');

  await page.getByRole('searchbox').fill('SCHRANK prufung');
  await expect(getCard(page, 'Load test')).toHaveCount(0);
  await expect(getCard(page, 'Prüfung Schaltschrank')).toBeVisible();

  await page.getByRole('searchbox').fill('boiler');
  await expect(page.getByText('No matching records')).toBeVisible();
  await expect(getButton(page, 'New Record')).toHaveCount(1);

  await getButton(page, 'Show All Records').click();
  await expect(getCard(page, 'Load test')).toBeVisible();
});

test('the status and severity filters combine, and All clears them', async ({
  page,
}) => {
  await openApp(page);
  const addFinding = () => getTextbox(page, 'Finding').fill('Burnt lug');
  await createRecord(page, 'Feeder', async () => {
    await addFinding();
    await chooseSeverity(page, 'Critical');
  });
  await createRecord(page, 'Meter', addFinding);
  await createRecord(page, 'Pump', () => chooseSeverity(page, 'Critical'));

  await applyFilter(page, 'Severity', 'Critical');
  await expect(getCard(page, 'Meter')).toHaveCount(0);
  await applyFilter(page, 'Status', 'Open');
  await expect(getCard(page, 'Pump')).toHaveCount(0);
  await expect(getCard(page, 'Feeder')).toBeVisible();

  await page.getByRole('checkbox', { name: 'All' }).click();
  await expect(getCard(page, 'Meter')).toBeVisible();
});

test('a record becomes overdue at midnight while Home is open', async ({
  page,
}) => {
  await page.clock.install({ time: '2027-03-18T12:00:00Z' });
  await openApp(page);
  await createRecord(page, 'Meter');
  await createRecord(page, 'Feeder', () => getButton(page, 'Tomorrow').click());

  await page.clock.pauseAt('2027-03-19T23:59:00Z');
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  await expect(getCard(page, 'Feeder')).not.toContainText('Overdue');

  await page.clock.fastForward('01:00');
  await expect(getCard(page, 'Feeder')).toContainText('Overdue');

  await page.clock.resume();
  await getButton(page, '1 overdue').click();
  await expect(getCard(page, 'Meter')).toHaveCount(0);
});
