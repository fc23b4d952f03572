import { COLORS } from '../test/images';
import { findPixelBounds, isBlack, isRed } from '../test/pixelBounds';
import { expect, readPdfPageTexts, setControls, test } from './support';
import {
  annotateNewRecord,
  createRecordWithPhotos,
  expectAnnotations,
  exportPdf,
  exportPhoto,
  findOnCanvas,
  GRAY_PHOTO,
  maskCenter,
  saveAndReturnToEditor,
  SECRET_PHOTO,
} from './support/annotator';
import { corruptRows } from './support/database';
import {
  dragThrough,
  openAnnotator,
  playTouches,
  tapAt,
} from './support/drawing';
import { getButton, getTextbox } from './support/locators';

test('acceptance 3: a mask is solid in the PDF, and removing it shows the original', async ({
  page,
}) => {
  const canvas = await annotateNewRecord(page, SECRET_PHOTO);
  await maskCenter(canvas);
  await saveAndReturnToEditor(page);

  const image = await exportPhoto(page);
  expect(findPixelBounds(image, isRed)).toBeNull();
  expect(image.getPixel(image.width / 2, image.height / 2)).toEqual(
    COLORS.black,
  );

  await openAnnotator(page);
  await tapAt(canvas, [0.5, 0.5]);
  await expect(getButton(page, 'Delete')).toBeEnabled();
  expect(await findOnCanvas(canvas)).toBeNull();
  await getButton(page, 'Delete').click();
  await expect.poll(() => findOnCanvas(canvas)).not.toBeNull();
});

test('acceptance 5: a new point follows the highest number', async ({
  page,
}) => {
  const canvas = await annotateNewRecord(page, GRAY_PHOTO);
  await getButton(page, 'Number').click();
  for (const x of [0.2, 0.5, 0.8]) {
    await tapAt(canvas, [x, 0.3]);
  }
  await expectAnnotations(page, ['Point 1', 'Point 2', 'Point 3']);

  await tapAt(canvas, [0.5, 0.3]);
  await getButton(page, 'Delete').click();
  await tapAt(canvas, [0.5, 0.6]);

  await expectAnnotations(page, ['Point 1', 'Point 3', 'Point 4']);
  await expect
    .poll(async () => (await findOnCanvas(canvas))?.bottom)
    .toBeCloseTo(0.63, 1);
});

test('a mask drawn zoomed and panned on a rotated photo covers the same pixels in the PDF', async ({
  page,
}) => {
  const block = { x: 240, y: 320, width: 96, height: 160 };
  await createRecordWithPhotos(page, [
    { ...GRAY_PHOTO, blocks: [{ ...block, fill: COLORS.red }] },
  ]);
  await getButton(page, 'Photo 1').click();
  await getButton(page, 'Rotate').click();
  await getButton(page, 'Back').click();
  const canvas = await openAnnotator(page);
  await getButton(page, 'Mask').click();
  await playTouches(canvas, [
    [[0.6, 0.4]],
    [
      [0.6, 0.4],
      [0.75, 0.4],
    ],
    [
      [0.2, 0.55],
      [0.65, 0.55],
    ],
  ]);
  await expect
    .poll(async () => (await findOnCanvas(canvas))?.left)
    .toBeLessThan(0.3);

  const { left, top, right, bottom } = (await findOnCanvas(canvas))!;
  await dragThrough(canvas, [
    [left, top],
    [right, bottom],
  ]);
  await saveAndReturnToEditor(page);

  const image = await exportPhoto(page);
  expect(findPixelBounds(image, isRed)).toBeNull();
  // The block turned clockwise, with the mask's margin of one grid cell and 1 px.
  expect(findPixelBounds(image, isBlack)).toEqual({
    x: 1200 - block.y - block.height - 17,
    y: block.x - 17,
    width: block.height + 34,
    height: block.width + 34,
  });
});

test('adding a mask after approval disables Export', async ({ page }) => {
  await createRecordWithPhotos(page, [SECRET_PHOTO]);
  await exportPdf(page);

  await maskCenter(await openAnnotator(page));
  await saveAndReturnToEditor(page);
  await getButton(page, 'Preview PDF').click();

  await expect(getButton(page, 'Approve')).toBeEnabled();
  await expect(getButton(page, 'Export')).toBeDisabled();
});

test('a text has the same relative size on the canvas and in the PDF', async ({
  page,
}) => {
  const canvas = await annotateNewRecord(page, GRAY_PHOTO);
  await getButton(page, 'Text').click();
  await tapAt(canvas, [0.5, 0.5]);
  await getTextbox(page, 'Text').fill('Loose clamp');
  await getButton(page, 'Done').click();
  await getButton(page, 'Arrow').click();
  await expect.poll(() => findOnCanvas(canvas)).not.toBeNull();
  const label = (await findOnCanvas(canvas))!;
  const photo = (await findOnCanvas(canvas, color => !isBlack(color)))!;
  await saveAndReturnToEditor(page);

  const image = await exportPhoto(page);

  expect(findPixelBounds(image, isRed)!.width / image.width).toBeCloseTo(
    (label.right - label.left) / (photo.right - photo.left),
    1.7,
  );
});

test("prints a point's note under the photo", async ({ page }) => {
  const canvas = await annotateNewRecord(page, GRAY_PHOTO);
  await getButton(page, 'Number').click();
  await tapAt(canvas, [0.5, 0.5]);
  await getButton(page, 'Edit Note').click();
  await getTextbox(page, 'Note').fill('L2 lug <burnt>');
  await getButton(page, 'Done').click();
  await saveAndReturnToEditor(page);

  const pageTexts = await readPdfPageTexts(await exportPdf(page));

  expect(pageTexts.join(' ')).toContain('L2 lug <burnt>');
});

test('undoes and redoes a mask', async ({ page }) => {
  const canvas = await annotateNewRecord(page, SECRET_PHOTO);
  await maskCenter(canvas);

  await getButton(page, 'Undo').click();
  await expect.poll(() => findOnCanvas(canvas)).not.toBeNull();
  await getButton(page, 'Redo').click();
  await expect.poll(() => findOnCanvas(canvas)).toBeNull();
});

test('a second finger cancels the stroke in progress', async ({ page }) => {
  const canvas = await annotateNewRecord(page, GRAY_PHOTO);

  await playTouches(canvas, [
    [[0.2, 0.2]],
    [[0.5, 0.5]],
    [
      [0.5, 0.5],
      [0.8, 0.8],
    ],
  ]);

  await expect.poll(() => findOnCanvas(canvas)).toBeNull();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('saves the changes to several photos at once', async ({ page }) => {
  const canvas = await annotateNewRecord(page, GRAY_PHOTO, SECRET_PHOTO);
  await maskCenter(canvas);
  await getButton(page, 'Next photo').click();
  await getButton(page, 'Number').click();
  await tapAt(canvas, [0.2, 0.2]);
  await saveAndReturnToEditor(page);

  await openAnnotator(page);

  await expectAnnotations(page, ['Mask 1']);
  await getButton(page, 'Next photo').click();
  await expectAnnotations(page, ['Point 1']);
});

test('discards changes on leaving only after asking', async ({ page }) => {
  const canvas = await annotateNewRecord(page, GRAY_PHOTO);
  await maskCenter(canvas);

  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await getButton(page, 'Annotate').click();

  await expectAnnotations(page, []);
});

test('keeps the annotations after a failed save', async ({ page }) => {
  const canvas = await annotateNewRecord(page, GRAY_PHOTO);
  await maskCenter(canvas);
  await setControls(page, { freeStorage: 'full' });

  await getButton(page, 'Save').click();
  await expect(page.getByText(/out of storage/)).toBeVisible();
  await setControls(page, { freeStorage: 'ample' });
  await saveAndReturnToEditor(page);

  await openAnnotator(page);
  await expectAnnotations(page, ['Mask 1']);
});

test('a photo with unreadable annotations prints again once it is marked up', async ({
  page,
}) => {
  await createRecordWithPhotos(page, [SECRET_PHOTO]);
  await getButton(page, 'Back').click();
  await corruptRows(page, 'photoAnnotations');
  await page.getByRole('button', { name: /Panel B inspection/ }).click();
  const canvas = await openAnnotator(page);
  await expect(page.getByText(/until you mark it up again/)).toBeVisible();

  await maskCenter(canvas);
  await saveAndReturnToEditor(page);

  expect(findPixelBounds(await exportPhoto(page), isRed)).toBeNull();
});
