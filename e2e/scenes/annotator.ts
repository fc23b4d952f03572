import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Scene } from '../support';
import { corruptRows } from '../support/database';
import { dragThrough, openAnnotator, tapAt } from '../support/drawing';
import { getButton } from '../support/locators';
import { openSampleRecord } from '../support/records';

const controls = { sampleData: '1' } as const;

async function openSample(page: Page, t: TFunction) {
  await openSampleRecord(page);
  return openAnnotator(page, t);
}

async function drawCircle(page: Page, t: TFunction) {
  const canvas = await openSample(page, t);
  await getButton(page, t('annotator.tools.circle')).click();
  await page.getByRole('radio', { name: t('annotator.colors.green') }).click();
  await dragThrough(canvas, [
    [0.12, 0.2],
    [0.4, 0.34],
  ]);
}

export const scenes: Scene[] = [
  { name: 'selection', controls, run: drawCircle },
  {
    name: 'note',
    controls,
    async run(page, t) {
      const canvas = await openSample(page, t);
      await getButton(page, t('annotator.tools.number')).click();
      await tapAt(canvas, [0.2, 0.25]);
      await getButton(page, t('annotator.editLabel.number')).click();
    },
  },
  {
    name: 'list',
    controls,
    async run(page, t) {
      await openSample(page, t);
      await getButton(page, t('annotator.list.title')).click();
    },
  },
  {
    name: 'unsaved',
    controls,
    async run(page, t) {
      await drawCircle(page, t);
      await getButton(page, t('common.close')).click();
    },
  },
  {
    name: 'unreadable',
    controls,
    async run(page, t) {
      await corruptRows(page, 'photoAnnotations');
      await openSample(page, t);
    },
  },
];
