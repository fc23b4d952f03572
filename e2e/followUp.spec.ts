import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import {
  expect,
  loadTranslator,
  openApp,
  readPdfJpegs,
  readPdfPageTexts,
  restartApp,
  test,
} from './support';
import {
  addActionRow,
  addMeasurementRow,
  chooseMenuItem,
  reopenRecord,
  startRecord,
  waitUntilSaved,
} from './support/editor';
import { getButton, getTextbox } from './support/locators';
import {
  createPhotoFiles,
  getPhotoTile,
  importFromLibrary,
  takePhoto,
} from './support/photos';
import { approveAndExport } from './support/reports';

let t: TFunction;

test.beforeAll(async () => {
  t = await loadTranslator('en');
});

async function createOriginal(page: Page): Promise<void> {
  await openApp(page);
  await startRecord(page);
  await getTextbox(page, 'Title').fill('Panel B');
  await getTextbox(page, 'Finding').fill('L2 lug burnt');
}

async function createFollowUp(page: Page): Promise<void> {
  await chooseMenuItem(page, t, 'Follow-up');
  await expect(getTextbox(page, 'Title')).toHaveValue('Follow-up: Panel B');
}

test('a follow-up goes from a return visit to a before-and-after PDF', async ({
  page,
}) => {
  await page.clock.install({ time: '2027-01-11T09:00:00Z' });
  await createOriginal(page);
  await importFromLibrary(page, t, await createPhotoFiles(1));
  await getPhotoTile(page, t, 1).waitFor();
  await addMeasurementRow(page, t, 1, ['L2 temperature', '87.5', '°C']);
  await addActionRow(page, t, 1, 'Replace the lug');
  await waitUntilSaved(page, t);

  await page.clock.setSystemTime('2027-01-25T09:00:00Z');
  await restartApp(page);
  await reopenRecord(page, 'Panel B');
  await createFollowUp(page);
  await getButton(page, t('photos.earlier.retakeLabel', { number: 1 })).click();
  await takePhoto(page, t, 1);
  await getButton(page, 'Done').click();
  await expect(page.getByText(/^Previous: .?87\.5 °C/)).toBeVisible();
  await getTextbox(page, 'Value 1').fill('31.0');
  await page.getByRole('checkbox', { name: 'Action 1 done' }).click();
  await getButton(page, 'Preview PDF').click();
  const { bytes } = await approveAndExport(page, t);

  const text = (await readPdfPageTexts(bytes)).join(' ');
  expect(text).toMatch(/Before\W+11 Jan 2027/i);
  expect(text).toMatch(/After\W+25 Jan 2027/i);
  expect(text).toMatch(/L2 temperature (87\.5 °C 31\.0 °C|31\.0 °C 87\.5 °C)/);
  expect(text).toContain('Replace the lug');
  expect(await readPdfJpegs(bytes)).toHaveLength(2);
});

test('resolving a linked record offers to resolve the original', async ({
  page,
}) => {
  await createOriginal(page);
  await createFollowUp(page);
  await getTextbox(page, 'Finding').fill('Lug replaced');
  await getButton(page, 'Status: Open').click();
  await page.getByRole('radio', { name: 'Resolved' }).click();
  await getButton(page, 'Resolve Original').click();
  await page.getByRole('button', { name: /Original · .*Resolved/ }).click();

  await expect(getTextbox(page, 'Finding')).toHaveValue('L2 lug burnt');
  await expect(getButton(page, 'Status: Resolved')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Follow-up · / }),
  ).toBeVisible();
});
