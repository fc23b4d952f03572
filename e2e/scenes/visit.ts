import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Scene } from '../support';
import { getButton } from '../support/locators';

const controls = { sampleData: '1' } as const;

async function selectRecords(page: Page, t: TFunction) {
  await page.getByRole('tab', { name: t('shell.tabs.records') }).click();
  await getButton(page, t('visit.selection.start')).click();
  for (const name of [/Panel B inspection/, /Compressor pressure drop/]) {
    await page.getByRole('checkbox', { name }).click();
  }
}

async function openEditor(page: Page, t: TFunction) {
  await selectRecords(page, t);
  await getButton(page, t('visit.selection.create')).click();
  await page.getByRole('button', { name: /Panel B inspection/ }).waitFor();
}

export const scenes: Scene[] = [
  { name: 'selection', controls, run: selectRecords },
  {
    name: 'mixed-customers',
    controls: { ...controls, purchase: 'owned' },
    async run(page, t) {
      await page.getByRole('tab', { name: t('shell.tabs.records') }).click();
      await selectRecords(page, t);
      await page.getByRole('searchbox').fill('meter');
      await page.getByRole('checkbox', { name: /Annual meter/ }).click();
      await page.getByText(t('visit.selection.mixedCustomers')).waitFor();
    },
  },
  { name: 'editor', controls, run: openEditor },
  {
    name: 'add-records',
    controls,
    async run(page, t) {
      await openEditor(page, t);
      await getButton(page, t('visit.records.add')).click();
      await page.getByRole('checkbox', { name: /Main feeder/ }).click();
    },
  },
  {
    name: 'list',
    controls,
    async run(page, t) {
      await openEditor(page, t);
      await getButton(page, t('common.back')).click();
      await getButton(page, t('visit.list.title')).click();
    },
  },
  {
    name: 'list-empty',
    controls,
    run: (page, t) => getButton(page, t('visit.list.title')).click(),
  },
];
