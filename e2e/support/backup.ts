import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { catchDownload, chooseFiles, type NamedFile } from './files';

const BACKUP_PASSWORD = 'correct horse';

export async function openBackupScreen(
  page: Page,
  t: TFunction,
): Promise<void> {
  await page.getByRole('tab', { name: t('shell.tabs.settings') }).click();
  await page.getByRole('button', { name: t('backup.title') }).click();
}

/** Starts on the Backup screen. */
export async function createBackupFile(
  page: Page,
  t: TFunction,
): Promise<NamedFile> {
  for (const label of [
    t('backup.create.password'),
    t('backup.create.confirmation'),
  ]) {
    await page.getByLabel(label, { exact: true }).fill(BACKUP_PASSWORD);
  }
  const file = await catchDownload(
    page.getByRole('button', { name: t('backup.create.action') }),
  );
  await page.getByText(t('backup.create.saved'), { exact: true }).waitFor();
  return file;
}

export function chooseBackupFile(
  page: Page,
  t: TFunction,
  file: NamedFile,
): Promise<void> {
  return chooseFiles(
    page.getByRole('button', { name: t('backup.restore.action') }),
    [file],
  );
}

export async function submitBackupPassword(
  page: Page,
  t: TFunction,
  password: string = BACKUP_PASSWORD,
): Promise<void> {
  await page
    .getByLabel(t('backup.restore.password'), { exact: true })
    .fill(password);
  await page
    .getByRole('button', { name: t('backup.restore.continue') })
    .click();
}
