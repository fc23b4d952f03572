import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { expect, type Scene } from '../support';
import { getButton } from '../support/editor';

const controls = { sampleData: '1' } as const;

async function startPreview(page: Page, t: TFunction) {
  await page.getByText('Panel B inspection').first().click();
  await getButton(page, t('editor.previewPdf')).click();
}

async function openPreview(page: Page, t: TFunction) {
  await startPreview(page, t);
  await expect(getButton(page, t('preview.approve'))).toBeEnabled({
    timeout: 120_000,
  });
}

async function approveReport(page: Page, t: TFunction) {
  await getButton(page, t('preview.approve')).click({ timeout: 120_000 });
  await expect(getButton(page, t('common.export'))).toBeEnabled();
}

async function changeApprovedOptions(page: Page, t: TFunction) {
  await openPreview(page, t);
  await approveReport(page, t);
  await getButton(page, t('preview.options.title')).click();
  await page.getByRole('radio', { name: '1', exact: true }).click();
  await getButton(page, t('common.done')).click();
}

async function openRevisions(page: Page, t: TFunction) {
  await changeApprovedOptions(page, t);
  await getButton(page, t('preview.update')).click();
  await approveReport(page, t);
  await getButton(page, t('preview.revisions.title')).click();
  await page.getByText(t('preview.revisions.hint')).waitFor();
}

async function openDefaults(page: Page, t: TFunction) {
  await page.getByRole('tab', { name: t('shell.tabs.settings') }).click();
  await page
    .getByRole('button', { name: t('shell.settings.reportDefaults') })
    .click();
  await page.getByText(t('preview.defaults.nextNumber')).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'creating',
    controls,
    async run(page, t) {
      await page.route('**/print-pdf', () => undefined);
      const printing = page.waitForRequest('**/print-pdf', {
        timeout: 120_000,
      });
      await startPreview(page, t);
      await printing;
    },
  },
  {
    name: 'failed',
    controls,
    async run(page, t) {
      await page.route('**/print-pdf', route => route.fulfill({ status: 503 }));
      await startPreview(page, t);
      await page.getByText(t('preview.failed')).waitFor({ timeout: 120_000 });
    },
  },
  { name: 'preview', controls, run: openPreview },
  {
    name: 'options',
    controls,
    async run(page, t) {
      await openPreview(page, t);
      await getButton(page, t('preview.options.title')).click();
    },
  },
  {
    name: 'incomplete-measurement',
    controls,
    async run(page, t) {
      await page.getByText('Panel B inspection').first().click();
      await page.locator('input[value="68.4"]').fill('1,2,3');
      await getButton(page, t('editor.previewPdf')).click();
      await getButton(page, t('preview.editMeasurements')).waitFor({
        timeout: 120_000,
      });
    },
  },
  {
    name: 'approved',
    controls,
    async run(page, t) {
      await openPreview(page, t);
      await approveReport(page, t);
    },
  },
  { name: 'update-offered', controls, run: changeApprovedOptions },
  { name: 'revisions', controls, run: openRevisions },
  {
    name: 'earlier-revision',
    controls,
    async run(page, t) {
      await openRevisions(page, t);
      await page
        .getByText(t('preview.revisions.revision', { revision: 1 }), {
          exact: true,
        })
        .click();
      await page.getByRole('img', { name: 'PDF page 1' }).waitFor();
    },
  },
  { name: 'defaults', run: openDefaults },
  {
    name: 'next-number-invalid',
    async run(page, t) {
      await openDefaults(page, t);
      await page.getByText(t('preview.defaults.nextNumber')).click();
      await page.getByRole('textbox').fill('0');
      await getButton(page, t('common.save')).click();
      await page.getByRole('alert').waitFor();
    },
  },
];
