import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createHeicHeader } from '../test/imageFormats';
import { decodeImage, getQuadrantColorNames } from '../test/images';
import {
  catchDownload,
  chooseFiles,
  expect,
  loadTranslator,
  openApp,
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

let t: TFunction;

test.beforeEach(async ({ page }) => {
  t = await loadTranslator('en');
  await openApp(page);
  await startRecord(page);
});

async function openViewer(page: Page, photoCount: number) {
  await importFromLibrary(page, t, await createPhotoFiles(photoCount));
  await getPhotoTile(page, t, photoCount).waitFor();
  await getPhotoTile(page, t, 1).click();
  await expect(page.getByText(`Photo 1 of ${photoCount}`)).toBeVisible();
}

async function readDisplayedColors(page: Page, version: string) {
  const stage = page.getByRole('img', { name: version, exact: true });
  return getQuadrantColorNames(await decodeImage(await stage.screenshot()));
}

test('imports the valid files and names the others', async ({ page }) => {
  await getButton(page, 'Add Photo').click();
  await chooseFiles(getButton(page, 'Import from Files'), [
    ...(await createPhotoFiles(2)),
    { name: 'broken.png', bytes: new Uint8Array() },
    { name: 'panel.jpg', bytes: createHeicHeader({ width: 40, height: 30 }) },
  ]);
  const alert = page.getByRole('alert');
  await expect(alert).toContainText('broken.png: This file is empty.');
  await expect(alert).toContainText('panel.jpg: This device cannot open HEIC');
  await expect(page.getByText('Photos · 2 of 30')).toBeVisible();
});

test('says how many photos did not fit, and then refuses more', async ({
  page,
}) => {
  await importFromLibrary(page, t, await createPhotoFiles(32));
  await expect(page.getByText('2 photos were left out')).toBeVisible({
    timeout: 90_000,
  });
  await getButton(page, 'Close').click();
  await getButton(page, 'Add Photo').click();
  await expect(
    page.getByText('A record can have up to 30 photos.'),
  ).toBeVisible();
});

test('warns about low storage before an import', async ({ page }) => {
  await setControls(page, { freeStorage: 'low' });
  await getButton(page, 'Add Photo').click();
  await getButton(page, 'Import').click();
  await expect(page.getByText('Less than 100 MB is free.')).toBeVisible();
  await chooseFiles(
    getButton(page, 'Import Anyway'),
    await createPhotoFiles(1),
  );
  await expect(getPhotoTile(page, t, 1)).toBeVisible();
});

test('keeps a caption and the new order after a restart', async ({ page }) => {
  await getTextbox(page, 'Title').fill('Panel B');
  await openViewer(page, 2);
  await getTextbox(page, 'Caption').fill('L2 lug');
  await getButton(page, 'Back').click();
  await getButton(page, 'Reorder').click();
  await getButton(page, 'Move photo 1 down').click();
  await getButton(page, 'Done').click();
  await expect(getPhotoTile(page, t, 2)).toContainText('L2 lug');

  await restartApp(page);
  await page.getByRole('button', { name: /Panel B/ }).click();
  await expect(getPhotoTile(page, t, 2)).toContainText('L2 lug');
});

test('moves between photos by button and by swipe', async ({ page }) => {
  await openViewer(page, 3);
  await getButton(page, 'Next photo').click();
  await expect(page.getByText('Photo 2 of 3')).toBeVisible();
  await page.mouse.move(320, 300);
  await page.mouse.down();
  await page.mouse.move(60, 300, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText('Photo 3 of 3')).toBeVisible();
  await expect(getButton(page, 'Next photo')).toBeDisabled();
});

test('pans a zoomed photo instead of leaving it', async ({ page }) => {
  await openViewer(page, 2);
  await getButton(page, 'Zoom in').click();
  await getButton(page, 'Zoom out').waitFor();
  await expect
    .poll(() => readDisplayedColors(page, 'Annotated'))
    .toEqual(['red', 'green', 'blue', 'yellow']);
  await page.mouse.move(370, 300);
  await page.mouse.down();
  await page.mouse.move(20, 300, { steps: 8 });
  await page.mouse.up();
  await expect
    .poll(() => readDisplayedColors(page, 'Annotated'))
    .toEqual(['green', 'green', 'yellow', 'yellow']);
  await expect(page.getByText('Photo 1 of 2')).toBeVisible();
});

test('rotates both the annotated photo and the original', async ({ page }) => {
  await openViewer(page, 1);
  await getButton(page, 'Rotate').click();
  for (const version of ['Annotated', 'Original']) {
    await page.getByRole('radio', { name: version }).click();
    await expect
      .poll(() => readDisplayedColors(page, version))
      .toEqual(['blue', 'red', 'yellow', 'green']);
  }
});

test('returns to the editor after the last photo is deleted', async ({
  page,
}) => {
  await openViewer(page, 1);
  await getButton(page, 'More options').click();
  await getButton(page, 'Delete Photo').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Add Photo')).toBeVisible();
  await expect(getPhotoTile(page, t, 1)).toBeHidden();
});

test('shares an image only once the record is approved', async ({ page }) => {
  const shareButton = page.getByRole('button', { name: /Share Image/ });
  await openViewer(page, 1);
  await getButton(page, 'More options').click();
  await expect(shareButton).toBeDisabled();
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Preview PDF').click();
  await getButton(page, 'Approve').click();
  await expect(getButton(page, 'Export')).toBeEnabled();
  await getButton(page, 'Back').click();

  await getPhotoTile(page, t, 1).click();
  await getButton(page, 'More options').click();
  const { name, bytes } = await catchDownload(shareButton);
  expect(name).toMatch(/^\d{4}-0001-1 .+\.jpg$/);
  expect(await decodeImage(bytes)).toMatchObject({ width: 160, height: 120 });
});
