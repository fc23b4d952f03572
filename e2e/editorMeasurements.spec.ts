import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import {
  expect,
  loadTranslator,
  openApp,
  readPdfPageTexts,
  restartApp,
  test,
} from './support';
import {
  addMeasurementRow,
  chooseMenuItem,
  reopenRecord,
  startRecord,
  waitUntilSaved,
} from './support/editor';
import { getButton, getTextbox } from './support/locators';
import { approveAndExport } from './support/reports';

let t: TFunction;

test.beforeAll(async () => {
  t = await loadTranslator('en');
});

async function createRecord(page: Page, row: string[]): Promise<void> {
  await openApp(page);
  await startRecord(page);
  await getTextbox(page, 'Title').fill('Panel B');
  await addMeasurementRow(page, t, 1, row);
}

test('values typed in German survive a restart and a switch to English', async ({
  page,
}) => {
  const german = await loadTranslator('de');
  const valueTexts = ['0,35', '0.35', '1,2,3', '-18,5', '1,234'];
  await openApp(page, { language: 'de' });
  await startRecord(page, german);
  await getTextbox(page, german('editor.title')).fill('Verteiler B');
  for (const [index, text] of valueTexts.entries()) {
    await addMeasurementRow(page, german, index + 1, [
      `Row${index + 1}`,
      text,
      'mA',
    ]);
  }
  await expect(page.getByRole('alert')).toHaveText([
    german('measurements.invalid', { example: '0,35' }),
  ]);
  await waitUntilSaved(page, german);

  await restartApp(page);
  await page.getByRole('tab').last().click();
  await page.getByRole('button', { name: 'Deutsch' }).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await page.getByRole('tab', { name: 'Records' }).click();
  await reopenRecord(page, 'Verteiler B');
  for (const [index, text] of valueTexts.entries()) {
    await expect(getTextbox(page, `Value ${index + 1}`)).toHaveValue(text);
  }
  await expect(page.getByRole('alert')).toHaveText([
    'Enter one number, such as 0.35.',
  ]);

  await getTextbox(page, 'Value 3').click();
  await getButton(page, 'Options for measurement 3').click();
  await getButton(page, 'Delete').click();
  await page.getByText('Delete this measurement?').waitFor();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Preview PDF').click();
  const [text] = await readPdfPageTexts(
    (await approveAndExport(page, t)).bytes,
  );
  expect(text).toMatch(
    /Row1 0\.35 mA Row2 0\.35 mA Row4 -18\.5 mA Row5 1\.234 mA/,
  );
});

test('an ambiguous value asks which one is meant', async ({ page }) => {
  await createRecord(page, ['Load', '1,234', 'kW']);
  await expect(page.getByRole('alert')).toHaveText('Which value do you mean?');
  await getButton(page, '1234').click();
  await expect(getTextbox(page, 'Value 1')).toHaveValue('1234');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('on-screen keys and unit chips complete a measurement', async ({
  page,
}) => {
  await createRecord(page, ['Freezer', '18.5', '']);
  await expect(page.getByRole('alert')).toHaveText('Choose or type a unit.');
  await getButton(page, 'Minus').click();
  await getButton(page, 'Less than').click();
  await getButton(page, '°C').click();
  await expect(getTextbox(page, 'Value 1')).toHaveValue('<-18.5');
  await expect(getTextbox(page, 'Unit 1')).toHaveValue('°C');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('an earlier label is suggested with its unit', async ({ page }) => {
  await createRecord(page, ['Loop impedance', '350', 'mΩ']);
  await getButton(page, 'Back').click();
  await startRecord(page);
  await getButton(page, 'Add Measurement').click();
  await expect(getTextbox(page, 'Label 1')).toBeFocused();
  await page.keyboard.type('lo');
  await getButton(page, 'Loop impedance (mΩ)').click();
  await expect(getTextbox(page, 'Unit 1')).toHaveValue('mΩ');
  await expect(getTextbox(page, 'Value 1')).toBeFocused();
});

test('Next Record repeats the labels and units without values', async ({
  page,
}) => {
  await createRecord(page, ['Loop impedance', '350', 'mΩ']);
  await chooseMenuItem(page, t, 'Next Record');
  await expect(getTextbox(page, 'Value 1')).toHaveValue('');
  await expect(getTextbox(page, 'Label 1')).toHaveValue('Loop impedance');
  await expect(getTextbox(page, 'Unit 1')).toHaveValue('mΩ');
  await getButton(page, 'Back').click();
  await reopenRecord(page, 'Panel B');
  await expect(getTextbox(page, 'Value 1')).toHaveValue('350');
});
