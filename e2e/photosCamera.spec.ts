import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import {
  catchDownload,
  chooseFiles,
  expect,
  loadTranslator,
  openApp,
  readPdfJpegs,
  readStoredFiles,
  setControls,
  test,
  type Controls,
} from './support';
import { startRecord } from './support/editor';
import { getButton } from './support/locators';
import {
  createPhotoFiles,
  getPhotoTile,
  importFromLibrary,
  openCamera,
  startFollowUp,
  takePhoto,
} from './support/photos';

let t: TFunction;

test.beforeAll(async () => {
  t = await loadTranslator('en');
});

async function openNewCamera(page: Page, controls: Controls = {}) {
  await openApp(page, controls);
  await startRecord(page);
  await openCamera(page, t);
}

async function openFollowUp(page: Page) {
  await openApp(page);
  await startRecord(page);
  await importFromLibrary(page, t, await createPhotoFiles(2));
  await getPhotoTile(page, t, 2).waitFor();
  await startFollowUp(page, t);
}

test('shares a PDF with three camera photos in 10 taps from Home', async ({
  page,
}) => {
  await openApp(page);
  const labels = [
    ...['New Record', 'Add Photo', 'Camera'],
    ...['Take photo', 'Take photo', 'Take photo'],
    ...['Done', 'Preview PDF', 'Approve'],
  ];
  for (const label of labels) {
    await getButton(page, label).click();
  }
  const { bytes } = await catchDownload(getButton(page, 'Share'));
  expect(await readPdfJpegs(bytes)).toHaveLength(3);
});

test('writes no plaintext and decodes nothing while shooting', async ({
  page,
}) => {
  await openNewCamera(page, { cameraPermission: 'undetermined' });
  await takePhoto(page, t, 1);
  await takePhoto(page, t, 2);
  const paths = (await readStoredFiles(page)).map(({ path }) => path);
  expect(
    paths.filter(path => /^\/(cache|tmp)\/|renditions/.test(path)),
  ).toEqual([]);
  expect(paths.filter(path => path.includes('/media/'))).toHaveLength(2);
});

test('offers Settings and Import when the permission is denied', async ({
  page,
}) => {
  await openNewCamera(page, { cameraPermission: 'denied' });
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await chooseFiles(getButton(page, 'Import'), await createPhotoFiles(1));
  await expect(getPhotoTile(page, t, 1)).toBeVisible();
});

test('starts after the permission is granted in Settings', async ({ page }) => {
  await openNewCamera(page, { cameraPermission: 'denied' });
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await setControls(page, {
    appState: 'background',
    cameraPermission: 'granted',
  });
  await setControls(page, { appState: 'active' });
  await expect(getButton(page, 'Take photo')).toBeEnabled();
});

test('pauses in the background', async ({ page }) => {
  await openNewCamera(page);
  const shutter = page.getByLabel('Take photo');
  await expect(shutter).toBeEnabled();
  await setControls(page, { appState: 'background' });
  await expect(shutter).toBeDisabled();
  await setControls(page, { appState: 'active' });
  await expect(shutter).toBeEnabled();
});

test('warns about low storage before the first shot', async ({ page }) => {
  await openNewCamera(page, { freeStorage: 'low' });
  await expect(page.getByText('Less than 100 MB is free.')).toBeVisible();
  await expect(getButton(page, 'Take photo')).toBeEnabled();
});

test('keeps a shot that could not be saved for a retry', async ({ page }) => {
  await openNewCamera(page);
  await setControls(page, { freeStorage: 'full' });
  await getButton(page, 'Take photo').click();
  await expect(page.getByRole('alert')).toContainText('out of storage');
  await setControls(page, { freeStorage: 'ample' });
  await getButton(page, 'Retry').click();
  await expect(page.getByText('1 of 30 photos')).toBeVisible();
});

test('overlays the earlier photo until the overlay is turned off', async ({
  page,
}) => {
  await openFollowUp(page);
  await getButton(page, 'Retake this view: earlier photo 1').click();
  await expect(page.getByRole('img', { name: 'Overlay' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Overlay' }).click();
  await expect(page.getByRole('img', { name: 'Overlay' })).toBeHidden();
});

test('pairs each retake and advances to the next earlier photo', async ({
  page,
}) => {
  await openFollowUp(page);
  await getButton(page, 'Retake this view: earlier photo 2').click();
  await takePhoto(page, t, 1);
  await expect(getButton(page, 'Earlier photo 1')).toBeVisible();
  await takePhoto(page, t, 2);
  await getButton(page, 'Done').click();
  await expect(page.getByRole('button', { name: /Retake/ })).toHaveCount(0);
  await getPhotoTile(page, t, 1).click();
  await expect(getButton(page, 'Paired with earlier photo 2')).toBeVisible();
});

test('pairs and unpairs an imported photo in the viewer', async ({ page }) => {
  await openFollowUp(page);
  await importFromLibrary(page, t, await createPhotoFiles(1));
  await getPhotoTile(page, t, 1).click();
  await getButton(page, 'Pair with an earlier photo').click();
  await page.getByRole('radio', { name: 'Earlier photo 2' }).click();
  await getButton(page, 'Paired with earlier photo 2').click();
  await page.getByRole('radio', { name: 'No earlier photo' }).click();
  await expect(getButton(page, 'Pair with an earlier photo')).toBeVisible();
});
