import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createJpeg } from '../../test/images';
import { chooseMenuItem } from './editor';
import { chooseFiles, type NamedFile } from './files';
import { getButton } from './locators';

/** Small JPEGs with red and green above blue and yellow. */
export async function createPhotoFiles(
  fileCount: number,
): Promise<NamedFile[]> {
  const bytes = await createJpeg({ width: 160, height: 120 });
  return Array.from({ length: fileCount }, (_, index) => ({
    name: `photo-${index + 1}.jpg`,
    bytes,
  }));
}

/** From the editor. It does not wait for the import to finish. */
export async function importFromLibrary(
  page: Page,
  t: TFunction,
  files: NamedFile[],
): Promise<void> {
  await getButton(page, t('photos.addPhoto')).click();
  await chooseFiles(getButton(page, t('photos.import')), files);
}

export async function openCamera(page: Page, t: TFunction): Promise<void> {
  await getButton(page, t('photos.addPhoto')).click();
  await getButton(page, t('photos.camera')).click();
}

/** Resolves once the camera counts `photoCount` photos. */
export async function takePhoto(
  page: Page,
  t: TFunction,
  photoCount: number,
): Promise<void> {
  await getButton(page, t('camera.shutter')).click();
  await expect(
    page.getByText(t('camera.count', { current: photoCount, max: 30 })),
  ).toBeVisible();
}

export function getPhotoTile(
  page: Page,
  t: TFunction,
  number: number,
): Locator {
  // The caption follows the number.
  const name = new RegExp(`^${t('photos.photoNumber', { number })}(?!\\d)`);
  return page.getByRole('button', { name });
}

/** From the editor of a record that has photos. */
export async function startFollowUp(page: Page, t: TFunction): Promise<void> {
  await chooseMenuItem(page, t, t('editor.followUp.create'));
  await getButton(
    page,
    t('photos.earlier.retakeLabel', { number: 1 }),
  ).waitFor();
}
