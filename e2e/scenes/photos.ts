import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { setControls, type Scene } from '../support';
import { startRecord } from '../support/editor';
import { getButton } from '../support/locators';
import {
  createPhotoFiles,
  getPhotoTile,
  importFromLibrary,
  openCamera,
  startFollowUp,
  takePhoto,
} from '../support/photos';
import { openSampleRecord } from '../support/records';

const controls = { sampleData: '1' } as const;

async function openSamplePhotos(page: Page, t: TFunction) {
  await openSampleRecord(page);
  await getPhotoTile(page, t, 2).locator('img').waitFor({ state: 'attached' });
}

async function openViewer(page: Page, t: TFunction) {
  await openSamplePhotos(page, t);
  await getPhotoTile(page, t, 1).click();
  await page
    .getByRole('img', { name: t('photos.viewer.annotated') })
    .locator('img')
    .waitFor({ state: 'attached' });
}

async function openNewCamera(page: Page, t: TFunction) {
  await startRecord(page, t);
  await openCamera(page, t);
}

async function openRetakeCamera(page: Page, t: TFunction) {
  await openSamplePhotos(page, t);
  await startFollowUp(page, t);
  await getButton(page, t('photos.earlier.retakeLabel', { number: 1 })).click();
  await page.getByRole('img', { name: t('camera.overlay') }).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'add-photo',
    async run(page, t) {
      await startRecord(page, t);
      await getButton(page, t('photos.addPhoto')).click();
    },
  },
  {
    name: 'import-failures',
    async run(page, t) {
      await startRecord(page, t);
      await importFromLibrary(page, t, [
        { name: 'broken.png', bytes: new Uint8Array() },
        ...(await createPhotoFiles(10)),
      ]);
      await page.getByText(/broken\.png/).waitFor();
    },
  },
  {
    name: 'import-low-storage',
    controls: { freeStorage: 'low' },
    async run(page, t) {
      await startRecord(page, t);
      await getButton(page, t('photos.addPhoto')).click();
      await getButton(page, t('photos.import')).click();
      await page.getByText(t('photos.lowStorage.title')).waitFor();
    },
  },
  {
    name: 'reorder',
    controls,
    async run(page, t) {
      await openSamplePhotos(page, t);
      await getButton(page, t('photos.reorder.action')).click();
    },
  },
  { name: 'viewer', controls, run: openViewer },
  {
    name: 'viewer-menu',
    controls,
    async run(page, t) {
      await openViewer(page, t);
      await getButton(page, t('common.moreOptions')).click();
    },
  },
  {
    name: 'camera',
    async run(page, t) {
      await openNewCamera(page, t);
      await page.getByRole('switch', { name: t('camera.torch') }).click();
      await takePhoto(page, t, 1);
    },
  },
  {
    name: 'camera-denied',
    controls: { cameraPermission: 'denied' },
    async run(page, t) {
      await openNewCamera(page, t);
      await getButton(page, t('common.openSettings')).waitFor();
    },
  },
  {
    name: 'camera-low-storage',
    controls: { freeStorage: 'low' },
    async run(page, t) {
      await openNewCamera(page, t);
      await page.getByText(t('photos.lowStorage.title')).waitFor();
    },
  },
  {
    name: 'camera-save-failed',
    async run(page, t) {
      await openNewCamera(page, t);
      await setControls(page, { freeStorage: 'full' });
      await getButton(page, t('camera.shutter')).click();
      await page.getByText(t('camera.saveFailed')).waitFor();
    },
  },
  { name: 'camera-overlay', controls, run: openRetakeCamera },
  {
    name: 'choose-earlier-photo',
    controls,
    async run(page, t) {
      await openRetakeCamera(page, t);
      await getButton(
        page,
        t('photos.earlier.photoNumber', { number: 1 }),
      ).click();
    },
  },
  {
    name: 'retake',
    controls,
    async run(page, t) {
      await openRetakeCamera(page, t);
      await takePhoto(page, t, 1);
      await getButton(page, t('common.done')).click();
      await getPhotoTile(page, t, 1)
        .locator('img')
        .waitFor({ state: 'attached' });
    },
  },
];
