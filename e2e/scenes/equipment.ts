import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Scene } from '../support';
import { getTextbox } from '../support/locators';

const controls = { sampleData: '1' } as const;

function openList(page: Page, t: TFunction) {
  return page.getByRole('tab', { name: t('shell.tabs.equipment') }).click();
}

async function openDetail(page: Page, t: TFunction) {
  await openList(page, t);
  await page.getByRole('button', { name: /^Distribution board B/ }).click();
}

async function submitForm(page: Page, t: TFunction, name: string) {
  await openList(page, t);
  await page.getByRole('button', { name: t('equipment.create') }).click();
  await getTextbox(page, t('equipment.fields.name')).fill(name);
  await page.getByRole('button', { name: t('common.save') }).click();
}

export const scenes: Scene[] = [
  { name: 'empty', run: openList },
  { name: 'list', controls, run: openList },
  { name: 'form-error', run: (page, t) => submitForm(page, t, '') },
  { name: 'detail', controls, run: openDetail },
  {
    name: 'detail-empty',
    async run(page, t) {
      await submitForm(page, t, 'Boiler 1');
      await page.getByRole('button', { name: /^Boiler 1/ }).click();
    },
  },
  {
    name: 'measurements',
    controls,
    async run(page, t) {
      await openDetail(page, t);
      await page
        .getByRole('tab', { name: t('equipment.detail.measurements') })
        .click();
      await page.getByText('L2 terminal temperature').waitFor();
    },
  },
  {
    name: 'delete',
    controls,
    async run(page, t) {
      await openDetail(page, t);
      await page.getByRole('button', { name: t('common.moreOptions') }).click();
      await page
        .getByRole('button', { name: t('equipment.delete.action') })
        .click();
    },
  },
  {
    name: 'picker',
    controls,
    async run(page) {
      await page.getByText('Panel B inspection').click();
      await page.getByRole('button', { name: /Distribution board B/ }).click();
      await page.getByRole('radio', { name: /^Main panel/ }).waitFor();
    },
  },
];
