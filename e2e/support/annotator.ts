import { expect, type Locator, type Page } from '@playwright/test';
import {
  COLORS,
  createJpeg,
  decodeImage,
  type Color,
  type JpegOptions,
} from '../../test/images';
import { findPixelBounds, isRed } from '../../test/pixelBounds';
import { openApp } from './app';
import { dragThrough, openAnnotator } from './drawing';
import { startRecord } from './editor';
import { chooseFiles } from './files';
import { getButton, getTextbox } from './locators';
import { readPdfJpegs } from './pdf';
import { exportOpenRecord } from './reports';

export const GRAY_PHOTO = { width: 900, height: 1200, background: COLORS.gray };
export const SECRET_PHOTO = {
  ...GRAY_PHOTO,
  blocks: [{ x: 360, y: 500, width: 180, height: 200, fill: COLORS.red }],
};

export async function createRecordWithPhotos(
  page: Page,
  photos: JpegOptions[],
) {
  await openApp(page);
  await startRecord(page);
  await getTextbox(page, 'Title').fill('Panel B inspection');
  await getButton(page, 'Add Photo').click();
  const files = await Promise.all(
    photos.map(async (options, index) => ({
      name: `photo-${index}.jpg`,
      bytes: await createJpeg(options),
    })),
  );
  await chooseFiles(getButton(page, 'Import'), files);
  await getButton(page, `Photo ${photos.length}`).waitFor();
}

export async function annotateNewRecord(page: Page, ...photos: JpegOptions[]) {
  await createRecordWithPhotos(page, photos);
  return openAnnotator(page);
}

export async function saveAndReturnToEditor(page: Page) {
  await getButton(page, 'Save').click();
  await getButton(page, 'Annotate').waitFor();
  await getButton(page, 'Back').click();
}

export async function exportPdf(page: Page) {
  const bytes = await exportOpenRecord(page);
  await getButton(page, 'Back').click();
  return bytes;
}

export async function exportPhoto(page: Page) {
  const [jpeg] = await readPdfJpegs(await exportPdf(page));
  return decodeImage(jpeg);
}

export async function maskCenter(canvas: Locator) {
  await getButton(canvas.page(), 'Mask').click();
  await dragThrough(canvas, [
    [0.3, 0.3],
    [0.7, 0.7],
  ]);
}

/** In fractions of the canvas. */
export async function findOnCanvas(
  canvas: Locator,
  isMatch: (color: Color) => boolean = isRed,
) {
  const image = await decodeImage(await canvas.screenshot());
  const bounds = findPixelBounds(image, isMatch);
  return (
    bounds && {
      left: bounds.x / image.width,
      top: bounds.y / image.height,
      right: (bounds.x + bounds.width) / image.width,
      bottom: (bounds.y + bounds.height) / image.height,
    }
  );
}

export async function expectAnnotations(page: Page, names: string[]) {
  await getButton(page, 'Annotations').click();
  const sheet = page.getByRole('dialog', { name: 'Annotations' });
  await expect(
    sheet.getByText(/^(Arrow|Circle|Highlight|Text|Point|Mask) \d+$/),
  ).toHaveText(names);
  await sheet.getByRole('button', { name: 'Close' }).click();
}
