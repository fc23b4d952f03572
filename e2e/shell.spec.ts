import type { Page } from '@playwright/test';
import { expect, launchApp, openApp, restartApp, test } from './support';

async function chooseSetting(page: Page, rowName: string, optionName: string) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: rowName }).click();
  await page.getByRole('radio', { name: optionName }).click();
  await expect(page.getByRole('button', { name: optionName })).toBeVisible();
}

test("first run preselects the device's language", async ({ page }) => {
  await launchApp(page, { language: 'de' });

  await expect(page.getByRole('button', { name: 'Deutsch' })).toBeVisible();
});

test('first run does not appear again after a restart', async ({ page }) => {
  await openApp(page);

  await restartApp(page);

  await expect(
    page.getByRole('tab', { name: 'Records', selected: true }),
  ).toBeVisible();
});

test('the default severity survives a restart', async ({ page }) => {
  await openApp(page);
  await chooseSetting(page, 'Default severity', 'Critical');

  await restartApp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();

  await expect(
    page.getByRole('button', { name: 'Default severity' }),
  ).toContainText('Critical');
});

test('the dark theme applies without a restart', async ({ page }) => {
  await openApp(page);

  await chooseSetting(page, 'Theme', 'Dark');

  await expect(page.getByRole('tablist')).toHaveCSS(
    'background-color',
    'rgb(23, 28, 38)',
  );
});

test('Arabic mirrors the layout without a restart', async ({ page }) => {
  await openApp(page);

  await chooseSetting(page, 'Language', 'العربية');

  const firstTab = await page.getByRole('tab').first().boundingBox();
  const lastTab = await page.getByRole('tab').last().boundingBox();
  expect(firstTab!.x).toBeGreaterThan(lastTab!.x);
});

test('About states what the app does not do', async ({ page }) => {
  await openApp(page);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'About' }).click();

  await expect(page.getByText('It does not diagnose with AI')).toBeVisible();
});
