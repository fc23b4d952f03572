import type { Page } from '@playwright/test';
import {
  expect,
  launchApp,
  loadTranslator,
  openApp,
  readStoredFiles,
  restartApp,
  setControls,
  test,
} from './support';
import {
  chooseBackupFile,
  createBackupFile,
  openBackupScreen,
  submitBackupPassword,
} from './support/backup';
import { corruptDatabase } from './support/database';
import { getButton } from './support/locators';

async function backUpSampleData(page: Page) {
  const t = await loadTranslator('en');
  await openApp(page, { sampleData: '1' });
  await openBackupScreen(page, t);
  return { t, file: await createBackupFile(page, t) };
}

async function readUserData(page: Page) {
  const files = await readStoredFiles(page);
  return files
    .filter(({ path }) => /^\/databases|\/media\//.test(path))
    .map(
      ({ path, bytes }) => `${path} ${Buffer.from(bytes).toString('base64')}`,
    )
    .sort();
}

async function confirmRestore(page: Page) {
  await getButton(page, 'Restore').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await getButton(page, 'Continue').click();
}

test('acceptance 11: a wrong backup password changes nothing', async ({
  page,
}) => {
  const { t, file } = await backUpSampleData(page);
  await expect(page.getByText(/^Last backup: Today/).last()).toBeVisible();
  const dataBefore = await readUserData(page);

  await chooseBackupFile(page, t, file);
  await submitBackupPassword(page, t, 'wrong password');

  await expect(page.getByText('Password incorrect')).toBeVisible();
  expect(await readUserData(page)).toEqual(dataBefore);
});

test('restores a backup at first run on another device', async ({
  page,
  browser,
  baseURL,
}) => {
  const { t, file } = await backUpSampleData(page);
  const newDevice = await browser.newPage({ baseURL });
  await launchApp(newDevice);

  await chooseBackupFile(newDevice, t, file);
  await submitBackupPassword(newDevice, t);
  await confirmRestore(newDevice);

  await expect(newDevice.getByText('Panel B inspection')).toBeVisible();
  await newDevice.close();
});

test('refuses a backup without its last byte', async ({ page }) => {
  const { t, file } = await backUpSampleData(page);
  await chooseBackupFile(page, t, {
    ...file,
    bytes: file.bytes.subarray(0, -1),
  });
  await submitBackupPassword(page, t);
  const failure = page.getByText('Backup unreadable');
  await failure.or(getButton(page, 'Restore')).waitFor();
  if (!(await failure.isVisible())) {
    await getButton(page, 'Restore').click();
  }
  await expect(failure).toBeVisible();
});

test('shows recovery for a corrupt database and changes no file', async ({
  page,
}) => {
  await openApp(page, { sampleData: '1' });
  await corruptDatabase(page);
  const dataBefore = await readUserData(page);

  await restartApp(page);
  await getButton(page, 'Retry').click();

  await expect(getButton(page, 'Retry')).toBeVisible();
  expect(await readUserData(page)).toEqual(dataBefore);
});

test('restores a backup from the recovery screen', async ({ page }) => {
  const { t, file } = await backUpSampleData(page);
  await expect(page.getByText(/^Last backup: Today/).last()).toBeVisible();
  await corruptDatabase(page);
  await restartApp(page);

  await chooseBackupFile(page, t, file);
  await submitBackupPassword(page, t);
  await confirmRestore(page);

  await expect(page.getByText('Panel B inspection')).toBeVisible();
});

test('deletes all data after the typed confirmation', async ({ page }) => {
  await openApp(page, { sampleData: '1' });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Delete All Data').click();
  await expect(getButton(page, 'Delete')).toBeDisabled();

  await page.getByLabel('Type DELETE to confirm').fill('delete ');
  await getButton(page, 'Delete').click();

  await expect(getButton(page, 'Get Started')).toBeVisible();
  expect(
    (await readStoredFiles(page)).filter(({ path }) =>
      /media|renditions/.test(path),
    ),
  ).toEqual([]);
});

test('locks at startup once the app lock is on', async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: /App lock/ }).click();
  await expect(page.getByRole('switch', { name: /App lock/ })).toBeChecked();

  await restartApp(page, { deviceLock: 'cancelled' });
  await expect(page.getByText('Findmark is locked')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);

  await setControls(page, { deviceLock: 'authenticated' });
  await getButton(page, 'Unlock').click();
  await expect(page.getByText('No records yet')).toBeVisible();
});
