import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Scene } from '../support';
import { getButton, getTab } from '../support/locators';
import { PRO_SAMPLES } from '../support/pro';
import { openSampleRecord } from '../support/records';
import {
  approveReport,
  chooseReportOption,
  RENDER_TIMEOUT_MS,
  waitForDraft,
} from '../support/reports';

const controls = { sampleData: '1' } as const;

async function startPreview(page: Page, t: TFunction) {
  await openSampleRecord(page);
  await getButton(page, t('editor.previewPdf')).click();
}

async function openPreview(page: Page, t: TFunction) {
  await startPreview(page, t);
  await waitForDraft(page, t);
}

async function changeApprovedOptions(page: Page, t: TFunction) {
  await openPreview(page, t);
  await approveReport(page, t);
  await chooseReportOption(page, t, '1');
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
        timeout: RENDER_TIMEOUT_MS,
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
      await page
        .getByText(t('preview.failed'))
        .waitFor({ timeout: RENDER_TIMEOUT_MS });
    },
  },
  { name: 'preview', controls, showsReport: true, run: openPreview },
  {
    name: 'branded-visit',
    controls: PRO_SAMPLES,
    showsReport: true,
    async run(page, t) {
      await getTab(page, t('shell.tabs.records')).click();
      await getButton(page, t('visit.selection.start')).click();
      for (const name of [/Panel B inspection/, /Compressor pressure/]) {
        await page.getByRole('checkbox', { name }).click();
      }
      await getButton(page, t('visit.selection.create')).click();
      await getButton(page, t('editor.previewPdf')).click();
      await waitForDraft(page, t);
    },
  },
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
      await openSampleRecord(page);
      await page.locator('input[value="68.4"]').fill('1,2,3');
      await getButton(page, t('editor.previewPdf')).click();
      await page
        .getByRole('img', { name: 'PDF page 1' })
        .waitFor({ timeout: RENDER_TIMEOUT_MS });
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
