import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { restartApp, type Scene } from '../support';

async function openSettings(page: Page, t: TFunction, rowName?: string) {
  await page.getByRole('tab', { name: t('shell.tabs.settings') }).click();
  if (rowName) {
    await page.getByRole('button', { name: rowName }).click();
  }
}

export const scenes: Scene[] = [
  {
    name: 'first-run',
    startsAtFirstRun: true,
    run: (page, t) => page.getByText(t('shell.firstRun.title')).waitFor(),
  },
  {
    name: 'recovery',
    async run(page, t) {
      // The preview's keychain is localStorage.
      await page.evaluate(() => localStorage.clear());
      await restartApp(page);
      await page.getByText(t('shell.recovery.title')).waitFor();
    },
  },
  { name: 'settings', run: openSettings },
  {
    name: 'language',
    run: (page, t) => openSettings(page, t, t('shell.settings.language')),
  },
  {
    name: 'theme',
    run: (page, t) => openSettings(page, t, t('shell.settings.theme')),
  },
  {
    name: 'default-severity',
    run: (page, t) =>
      openSettings(page, t, t('shell.settings.defaultSeverity')),
  },
  {
    name: 'about',
    async run(page, t) {
      await openSettings(page, t, t('shell.about.title'));
      await page.getByText(t('shell.about.limits')).waitFor();
    },
  },
];
