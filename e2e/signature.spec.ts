import type { Page } from '@playwright/test';
import { decodeImage } from '../test/images';
import { findPixelBounds } from '../test/pixelBounds';
import {
  expect,
  openApp,
  readPdfPageTexts,
  setControls,
  test,
} from './support';
import { exportPdf } from './support/annotator';
import { drawSignature } from './support/drawing';
import { startRecord } from './support/editor';
import { getButton, getTextbox } from './support/locators';

const STALE_TEXT = 'Signed before later changes';

function getPad(page: Page) {
  return page.getByRole('img', { name: 'Signature pad' });
}

function getSignature(page: Page) {
  return page.getByRole('img', { name: 'Signature of Mara Lind' });
}

async function hasInk(page: Page) {
  const image = await decodeImage(await getPad(page).screenshot());
  return findPixelBounds(image, ([red]) => red < 50) !== null;
}

async function openPad(page: Page) {
  await openApp(page);
  await startRecord(page);
  await getTextbox(page, 'Title').fill('Panel B inspection');
  await getButton(page, 'Add Signature').click();
}

async function signNewRecord(page: Page) {
  await openPad(page);
  await getTextbox(page, 'Name').fill('Mara Lind');
  await drawSignature(getPad(page));
  await getButton(page, 'Save').click();
  await getSignature(page).waitFor();
}

test('prints a signature that covers the text typed just before it', async ({
  page,
}) => {
  await signNewRecord(page);

  const text = (await readPdfPageTexts(await exportPdf(page))).join(' ');

  expect(text).toContain('Mara Lind');
  expect(text).not.toContain(STALE_TEXT);
});

test('needs a name and a stroke', async ({ page }) => {
  await openPad(page);

  await getButton(page, 'Save').click();

  await expect(page.getByText("Enter the signer's name.")).toBeVisible();
  await expect(page.getByText('Sign in the box before saving.')).toBeVisible();
});

test('clears the pad', async ({ page }) => {
  await openPad(page);
  await drawSignature(getPad(page));
  await expect.poll(() => hasInk(page)).toBe(true);

  await getButton(page, 'Clear').click();

  await expect.poll(() => hasInk(page)).toBe(false);
});

test('asks before unsaved strokes are lost', async ({ page }) => {
  await openPad(page);
  await drawSignature(getPad(page));

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep Editing').click();

  await expect.poll(() => hasInk(page)).toBe(true);
});

test('marks a signature after a later change until Sign Again', async ({
  page,
}) => {
  await signNewRecord(page);
  await getTextbox(page, 'Finding').fill('L2 lug burnt');
  await expect(page.getByText(STALE_TEXT)).toBeVisible();

  await getButton(page, 'Sign Again').click();
  await drawSignature(getPad(page));
  await getButton(page, 'Save').click();

  await expect(getSignature(page)).toHaveCount(1);
  await expect(page.getByText(STALE_TEXT)).toBeHidden();
});

test("remembers the technician's name", async ({ page }) => {
  await signNewRecord(page);

  await getButton(page, 'Add Signature').click();
  await expect(getTextbox(page, 'Name')).toHaveValue('');
  await page.getByRole('radio', { name: 'Technician' }).click();

  await expect(getTextbox(page, 'Name')).toHaveValue('Mara Lind');
});

test('deletes a signature after a confirmation', async ({ page }) => {
  await signNewRecord(page);

  await getButton(page, 'Delete signature of Mara Lind').click();
  await getButton(page, 'Delete').click();

  await getButton(page, 'Add Signature').waitFor();
  await expect(getSignature(page)).toHaveCount(0);
});

test('does not open the pad while the record cannot be saved', async ({
  page,
}) => {
  await openApp(page);
  await startRecord(page);
  await setControls(page, { freeStorage: 'full' });
  await getTextbox(page, 'Title').fill('Panel B inspection');

  await getButton(page, 'Add Signature').click();

  await expect(
    page.getByRole('alert').filter({ hasText: 'out of storage' }).first(),
  ).toBeVisible();
  await expect(getPad(page)).toBeHidden();
});
