import type { Page } from '@playwright/test';
import { expect, openApp, restartApp, test } from './support';
import { startRecord } from './support/editor';
import { getButton, getCard, getTab, getTextbox } from './support/locators';
import { createRecord } from './support/records';

async function createEquipment(page: Page, name: string) {
  await getTab(page, 'Equipment').click();
  await getButton(page, 'New Equipment').click();
  await getTextbox(page, 'Name').fill(name);
  await getTextbox(page, 'Serial number').fill('SN-4711');
  await getButton(page, 'Save').click();
  await getCard(page, name).waitFor();
}

test('acceptance 12: deleting equipment with 3 linked records keeps them without equipment', async ({
  page,
}) => {
  const titles = ['Burner check', 'Flue test', 'Valve leak'];
  await openApp(page);
  await createEquipment(page, 'Boiler 1');
  await getCard(page, 'Boiler 1').click();
  for (const title of titles) {
    await createRecord(page, title);
    await expect(getCard(page, title)).toContainText('Boiler 1');
  }

  await getButton(page, 'More options').click();
  await getButton(page, 'Delete Equipment').click();
  await expect(page.getByText('3 records are linked to it')).toBeVisible();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No equipment yet')).toBeVisible();
  await restartApp(page);
  for (const title of titles) {
    await getCard(page, title).click();
    await expect(getButton(page, 'Equipment')).toBeVisible();
    await getButton(page, 'Back').click();
  }
});

test("the editor's picker creates equipment from its search text and links it", async ({
  page,
}) => {
  await openApp(page);
  await createEquipment(page, 'Boiler 1');
  await getTab(page, 'Records').click();
  await startRecord(page);

  await getButton(page, 'Equipment').click();
  await page.getByRole('searchbox').fill('Pump 7');
  await expect(page.getByText('No matching equipment')).toBeVisible();
  await getButton(page, 'New Equipment').click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Equipment: Pump 7')).toBeVisible();
});

test("Home finds a record by its equipment's edited serial number", async ({
  page,
}) => {
  await openApp(page);
  await createRecord(page, 'Load test');
  await createEquipment(page, 'Boiler 1');
  await getCard(page, 'Boiler 1').click();
  await createRecord(page, 'Flue test');
  await getButton(page, 'Edit Equipment').click();
  await getTextbox(page, 'Serial number').fill('XK-900');
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit Equipment').waitFor();
  await getButton(page, 'Back').click();
  await getTab(page, 'Records').click();

  await page.getByRole('searchbox').fill('xk-9');

  await expect(getCard(page, 'Load test')).toHaveCount(0);
  await expect(getCard(page, 'Flue test')).toBeVisible();
});

test('the form asks before it discards typed text', async ({ page }) => {
  await openApp(page);
  await getTab(page, 'Equipment').click();
  await getButton(page, 'New Equipment').click();
  await getTextbox(page, 'Location').fill('Basement');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep Editing').click();

  await expect(getTextbox(page, 'Location')).toHaveValue('Basement');
});

test("picking a customer's equipment limits the picker to that customer", async ({
  page,
}) => {
  await openApp(page, { sampleData: '1', purchase: 'owned' });
  await createEquipment(page, 'Boiler 1');
  await getTab(page, 'Records').click();
  await startRecord(page);

  await getButton(page, 'Equipment').click();
  await page.getByRole('radio', { name: 'Utility meter' }).click();
  await getButton(page, 'Equipment: Utility meter').click();

  await expect(page.getByRole('radio')).toHaveText([
    /Boiler 1/,
    /Utility meter/,
  ]);
});

test('Equipment Detail lists its records in order and their readings by quantity', async ({
  page,
}) => {
  await openApp(page, { sampleData: '1' });
  await getTab(page, 'Equipment').click();
  await getCard(page, 'Distribution board B').click();

  await expect(getCard(page, 'Distribution board B')).toHaveText([
    /Thermal check/,
    /Load test/,
    /Panel B inspection/,
  ]);

  await getTab(page, 'Measurements').click();
  await expect(
    page.getByRole('img', {
      name: 'Chart of L2 terminal temperature over time',
    }),
  ).toBeVisible();
  await expect(getCard(page, '°C')).toHaveText([/68\.4/, /52\.7/, /41\.0/]);
  await expect(getCard(page, '> 999 MΩ')).toHaveCount(1);
});
