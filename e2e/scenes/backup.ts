import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { restartApp, type Scene } from '../support';
import {
  chooseBackupFile,
  createBackupFile,
  openBackupScreen,
  submitBackupPassword,
} from '../support/backup';

async function startRestore(page: Page, t: TFunction, password?: string) {
  await openBackupScreen(page, t);
  await chooseBackupFile(page, t, await createBackupFile(page, t));
  await submitBackupPassword(page, t, password);
}

export const scenes: Scene[] = [
  {
    name: 'form-errors',
    async run(page, t) {
      await openBackupScreen(page, t);
      await page
        .getByLabel(t('backup.create.password'), { exact: true })
        .fill('short');
      await page
        .getByRole('button', { name: t('backup.create.action') })
        .click();
    },
  },
  {
    name: 'saved',
    async run(page, t) {
      await openBackupScreen(page, t);
      await createBackupFile(page, t);
    },
  },
  {
    name: 'password-incorrect',
    async run(page, t) {
      await startRestore(page, t, 'wrong password');
      await page.getByText(t('errors.passwordIncorrect')).waitFor();
    },
  },
  {
    name: 'restore-confirmation',
    controls: { sampleData: '1' },
    async run(page, t) {
      await startRestore(page, t);
      await page.getByText(t('backup.restore.confirmTitle')).waitFor();
    },
  },
  {
    name: 'unreadable',
    async run(page, t) {
      await openBackupScreen(page, t);
      await chooseBackupFile(page, t, {
        name: 'notes.txt',
        bytes: new Uint8Array(200),
      });
      await page.getByText(t('errors.backupUnreadable')).waitFor();
    },
  },
  {
    name: 'reminder',
    controls: { sampleData: '1' },
    async run(page, t) {
      await page.clock.setSystemTime(Date.now() + 14 * 86_400_000);
      await restartApp(page);
      await page.getByText(t('backup.reminder.title')).waitFor();
    },
  },
  {
    name: 'delete-all-data',
    async run(page, t) {
      await page.getByRole('tab', { name: t('shell.tabs.settings') }).click();
      await page
        .getByRole('button', { name: t('backup.deleteAll.action') })
        .click();
    },
  },
  {
    name: 'locked',
    async run(page, t) {
      await page.getByRole('tab', { name: t('shell.tabs.settings') }).click();
      await page.getByRole('switch', { name: t('lock.title') }).click();
      await page
        .getByRole('switch', { checked: true, name: t('lock.title') })
        .waitFor();
      await restartApp(page, { deviceLock: 'cancelled' });
      await page.getByText(t('lock.locked')).waitFor();
    },
  },
];
