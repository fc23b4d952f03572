import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Scene } from '../support';
import { drawSignature } from '../support/drawing';
import { getButton, getTextbox } from '../support/locators';
import { openSampleRecord } from '../support/records';

const controls = { sampleData: '1' } as const;

async function openPad(page: Page, t: TFunction) {
  await openSampleRecord(page);
  await page.getByRole('button', { name: t('signature.add') }).click();
}

export const scenes: Scene[] = [
  {
    name: 'pad',
    controls,
    async run(page, t) {
      await openPad(page, t);
      await getTextbox(page, t('signature.pad.name')).fill('Jon Berg');
      await drawSignature(
        page.getByRole('img', { name: t('signature.pad.label'), exact: true }),
      );
    },
  },
  {
    name: 'pad-errors',
    controls,
    async run(page, t) {
      await openPad(page, t);
      await getButton(page, t('common.save')).click();
    },
  },
  {
    name: 'stale',
    controls,
    async run(page, t) {
      await openSampleRecord(page);
      await page.getByRole('radio', { name: t('severity.critical') }).click();
      await page.getByText(t('signature.stale')).first().waitFor();
      await page
        .getByRole('button', { name: t('signature.add') })
        .scrollIntoViewIfNeeded();
    },
  },
];
