import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { catchDownload, type NamedFile } from './files';
import { getButton } from './locators';

export const RENDER_TIMEOUT_MS = 120_000;

/** Approve is enabled once the rendered PDF is on screen. */
export async function waitForDraft(page: Page, t: TFunction): Promise<void> {
  await expect(getButton(page, t('preview.approve'))).toBeEnabled({
    timeout: RENDER_TIMEOUT_MS,
  });
}

export async function approveReport(page: Page, t: TFunction): Promise<void> {
  await waitForDraft(page, t);
  await getButton(page, t('preview.approve')).click();
  await expect(getButton(page, t('common.export'))).toBeEnabled();
}

export async function approveAndExport(
  page: Page,
  t: TFunction,
): Promise<NamedFile> {
  await approveReport(page, t);
  return catchDownload(getButton(page, t('common.export')));
}

/** `label` is a paper size, a photo quality or a number of photos per row. */
export async function chooseReportOption(
  page: Page,
  t: TFunction,
  label: string,
): Promise<void> {
  await getButton(page, t('preview.options.title')).click({
    timeout: RENDER_TIMEOUT_MS,
  });
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: label, exact: true })
    .click();
  await getButton(page, t('common.done')).click();
}

/** From the Record Editor, in English: previews, approves and exports. */
export async function exportOpenRecord(page: Page): Promise<Uint8Array> {
  await getButton(page, 'Preview PDF').click();
  await getButton(page, 'Approve').click({ timeout: RENDER_TIMEOUT_MS });
  return (await catchDownload(getButton(page, 'Export'))).bytes;
}
