import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { containsBytes } from '../test/images';
import {
  catchDownload,
  expect,
  openApp,
  readPdfPageTexts,
  readStoredFiles,
  restartApp,
  setControls,
  test,
} from './support';
import { startRecord } from './support/editor';
import { getButton, getTextbox } from './support/locators';
import {
  createPhotoFiles,
  getPhotoTile,
  importFromLibrary,
} from './support/photos';
import {
  approveAndExport,
  approveReport,
  chooseReportOption,
  waitForDraft,
} from './support/reports';
import { loadTranslator } from './support/translator';

let t: TFunction;

test.beforeEach(async ({ page }) => {
  t = await loadTranslator('en');
  await openApp(page);
});

async function writeRecord(page: Page) {
  await startRecord(page);
  await getTextbox(page, 'Title').fill('Panel B inspection');
  await getTextbox(page, 'Finding').fill('L2 lug burnt');
}

async function previewNewRecord(page: Page) {
  await writeRecord(page);
  await getButton(page, 'Preview PDF').click();
}

async function readTemporaryFiles(page: Page) {
  return (await readStoredFiles(page)).filter(({ path }) =>
    /^\/(cache|tmp)\//.test(path),
  );
}

test('acceptance 4: Export is enabled only while the approval is current', async ({
  page,
}) => {
  await previewNewRecord(page);
  await waitForDraft(page, t);
  await expect(getButton(page, 'Export')).toBeDisabled();
  await expect(getButton(page, 'Share')).toBeDisabled();

  await getButton(page, 'Approve').click();
  await expect(getButton(page, 'Export')).toBeEnabled();
  await expect(getButton(page, 'Share')).toBeEnabled();

  await getButton(page, 'Back').click();
  await getTextbox(page, 'Finding').fill('L2 lug burnt and loose');
  await getButton(page, 'Preview PDF').click();
  await waitForDraft(page, t);
  await expect(page.getByText('Changed since the last approval')).toBeVisible();
  await expect(getButton(page, 'Export')).toBeDisabled();
  await expect(getButton(page, 'Share')).toBeDisabled();
});

test('Export and Share return the previewed bytes, also after a restart', async ({
  page,
}) => {
  await previewNewRecord(page);
  await waitForDraft(page, t);
  const [previewedFile] = await readTemporaryFiles(page);

  const exportedFile = await approveAndExport(page, t);
  await expect(page.getByText('PDF exported')).toBeVisible();
  await restartApp(page);
  await page.getByText('Panel B inspection').click();
  await getButton(page, 'Preview PDF').click();
  const sharedFile = await catchDownload(getButton(page, 'Share'));

  expect(exportedFile.name).toMatch(/^\d{4}-0001 Panel B inspection\.pdf$/);
  expect(Buffer.compare(exportedFile.bytes, previewedFile.bytes)).toBe(0);
  expect(Buffer.compare(sharedFile.bytes, previewedFile.bytes)).toBe(0);
});

test('no plaintext is stored after the whole flow and a restart', async ({
  page,
}) => {
  await writeRecord(page);
  await importFromLibrary(page, t, await createPhotoFiles(1));
  await getPhotoTile(page, t, 1).waitFor();
  await getButton(page, 'Preview PDF').click();
  await approveAndExport(page, t);
  await catchDownload(getButton(page, 'Share'));
  await restartApp(page);
  await page.getByText('Panel B inspection').waitFor();

  const files = await readStoredFiles(page);
  // The JPEG signature in binary and in base64, and the PDF signature.
  const patterns = ['Panel B', 'lug burnt', 'JFIF\0', '/9j/4AAQ', '%PDF-'];
  const leaks = files.flatMap(({ path, bytes }) =>
    patterns
      .filter(pattern => containsBytes(bytes, pattern))
      .map(pattern => ({ path, pattern })),
  );
  expect(files.filter(({ path }) => path.includes('/media/'))).toHaveLength(2);
  expect(leaks).toEqual([]);
  expect(await readTemporaryFiles(page)).toEqual([]);
});

test("leaving the preview deletes the viewer's plaintext file", async ({
  page,
}) => {
  await previewNewRecord(page);
  await waitForDraft(page, t);
  await getButton(page, 'Back').click();
  await expect(async () => {
    expect(await readTemporaryFiles(page)).toHaveLength(0);
  }).toPass({ timeout: 30_000 });
});

test('an incomplete measurement blocks Approve and leads back to the editor', async ({
  page,
}) => {
  await writeRecord(page);
  await getButton(page, 'Add Measurement').click();
  await getTextbox(page, 'Value 1').fill('0.35');
  await getButton(page, 'Preview PDF').click();
  await page.getByRole('img', { name: 'PDF page 1' }).waitFor();
  await expect(page.getByText('1 measurement is incomplete')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeDisabled();

  await getButton(page, 'Edit Measurements').click();
  await getTextbox(page, 'Unit 1').fill('V');
  await getButton(page, 'Preview PDF').click();
  await waitForDraft(page, t);
});

test('a failed render can be retried', async ({ page }) => {
  await page.route('**/print-pdf', route => route.fulfill({ status: 503 }), {
    times: 1,
  });
  await previewNewRecord(page);
  await expect(page.getByText('No preview available')).toBeVisible();
  await getButton(page, 'Retry').click();
  await waitForDraft(page, t);
});

test('an approval that cannot be stored leaves Export disabled', async ({
  page,
}) => {
  await previewNewRecord(page);
  await waitForDraft(page, t);
  await setControls(page, { freeStorage: 'full' });
  await getButton(page, 'Approve').click();
  await expect(page.getByText(t('errors.storageFull'))).toBeVisible();
  await expect(getButton(page, 'Export')).toBeDisabled();

  await setControls(page, { freeStorage: 'ample' });
  await approveReport(page, t);
});

test('changed options update an approved report only on request', async ({
  page,
}) => {
  await previewNewRecord(page);
  await approveReport(page, t);
  await chooseReportOption(page, t, 'Letter');
  await expect(getButton(page, 'Export')).toBeEnabled();

  await getButton(page, 'Update report').click();
  await waitForDraft(page, t);
  await expect(getButton(page, 'Export')).toBeDisabled();
  const { bytes } = await approveAndExport(page, t);
  expect((await readPdfPageTexts(bytes))[0]).toContain('Revision 2');
});

test('an earlier revision can be viewed and deleted, but not exported', async ({
  page,
}) => {
  await previewNewRecord(page);
  await approveReport(page, t);
  await chooseReportOption(page, t, 'Letter');
  await getButton(page, 'Update report').click();
  await approveReport(page, t);

  await getButton(page, 'Revisions').click();
  await page.getByRole('button', { name: /^Revision 1/ }).click();
  await page.getByRole('heading', { name: 'Revision 1' }).waitFor();
  await expect(page.getByRole('img', { name: 'PDF page 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Export|Share/ })).toHaveCount(
    0,
  );

  await getButton(page, 'Back').click();
  await getButton(page, 'Delete revision 1').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('button', { name: /^Revision \d/ })).toHaveText([
    /Revision 2/,
  ]);
});

test('a new report follows the Report Defaults', async ({ page }) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Report defaults' }).click();
  await page.getByRole('radio', { name: 'Letter' }).click();
  await page.getByRole('button', { name: 'Next report number' }).click();
  await page.getByRole('textbox').fill('42');
  await getButton(page, 'Save').click();
  await page.getByText(/^\d{4}-0042$/).waitFor();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Records' }).click();

  await previewNewRecord(page);
  const { name, bytes } = await approveAndExport(page, t);
  expect(name).toMatch(/^\d{4}-0042 /);
  expect(containsBytes(bytes, '/MediaBox [0 0 612 792]')).toBe(true);
});
