import { PDFDict, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { COLORS, createJpeg, decodeImage, getColorName } from '../test/images';
import {
  expect,
  openApp,
  readPdfJpegs,
  readPdfPageTexts,
  test,
} from './support';
import { dragThrough, openAnnotator } from './support/drawing';
import { startRecord } from './support/editor';
import { getButton, getTextbox } from './support/locators';
import { getPhotoTile, importFromLibrary } from './support/photos';
import { approveAndExport, chooseReportOption } from './support/reports';
import { loadTranslator } from './support/translator';

let t: TFunction;

test.beforeEach(async ({ page }) => {
  t = await loadTranslator('en');
  await openApp(page);
  await startRecord(page);
  await getTextbox(page, 'Title').fill('Panel B inspection');
});

async function importPhotos(page: Page, photos: Uint8Array[]) {
  const files = photos.map((bytes, index) => ({ name: `${index}.jpg`, bytes }));
  await importFromLibrary(page, t, files);
  await getPhotoTile(page, t, photos.length).waitFor();
}

/** A photo that is split across pages counts on both. */
function countImagesPerPage(pdf: PDFDocument): number[] {
  return pdf.getPages().map(({ node }) => {
    const objects = node
      .Resources()!
      .lookupMaybe(PDFName.of('XObject'), PDFDict);
    return (objects?.values() ?? []).filter(reference =>
      String(pdf.context.lookup(reference)).includes('/DCTDecode'),
    ).length;
  });
}

test('no image in the PDF contains what a mask hides on an EXIF-rotated photo', async ({
  page,
}) => {
  await importPhotos(page, [
    await createJpeg({
      width: 300,
      height: 400,
      orientation: 6,
      background: COLORS.white,
      blocks: [{ x: 190, y: 40, width: 70, height: 120, fill: COLORS.red }],
    }),
  ]);
  const canvas = await openAnnotator(page, t);
  await getButton(page, 'Mask')
    .or(page.getByRole('radio', { name: 'Mask' }))
    .click();
  await dragThrough(canvas, [
    [0.5, 0.5],
    [0.99, 0.01],
  ]);
  await getButton(page, 'Save').click();
  await canvas.waitFor({ state: 'detached' });
  await getButton(page, 'Back').click();
  await getButton(page, 'Preview PDF').click();

  const jpegs = await readPdfJpegs((await approveAndExport(page, t)).bytes);
  expect(jpegs).toHaveLength(1);
  const { width, height, pixels, getPixel } = await decodeImage(jpegs[0]);
  const hasRed = pixels.some(
    (red, index) => index % 4 === 0 && red - pixels[index + 1] > 16,
  );
  expect({ width, height, hasRed }).toEqual({
    width: 300,
    height: 400,
    hasRed: false,
  });
  expect(getColorName(getPixel(225, 100))).toBe('black');
});

test('a finding prints in every script, with markup characters as text', async ({
  page,
}) => {
  const lines = ['لوحة B-12', '配电箱', 'पैनल', '<0.5 Ω & 30 µA', '<b>x</b>'];
  await getTextbox(page, 'Finding').fill(lines.join('\n'));
  await getButton(page, 'Preview PDF').click();

  const [text] = await readPdfPageTexts(
    (await approveAndExport(page, t)).bytes,
  );
  // NFKC maps joined Arabic forms, radicals and unit signs to their letters.
  const normalizedText = text.normalize('NFKC');
  // Text is extracted from left to right, so a right-to-left line is reversed.
  const arabicLine = `B-12 ${[...'لوحة'].reverse().join('')}`;
  for (const expectedText of [arabicLine, ...lines.slice(1)]) {
    expect(normalizedText).toContain(expectedText.normalize('NFKC'));
  }
  // A glyph that no font has is extracted as U+0000 or U+FFFD.
  expect([...text].filter(character => '\0\ufffd'.includes(character))).toEqual(
    [],
  );
});

for (const [paperSize, expectedWidth] of [
  ['A4', 595],
  ['Letter', 612],
] as const) {
  test(`a long report on ${paperSize} keeps photos whole and numbers every page`, async ({
    page,
  }) => {
    await getTextbox(page, 'Finding').fill(
      'The L2 terminal is discolored.'.repeat(100),
    );
    await importPhotos(
      page,
      await Promise.all(
        [true, false, false, false, true, true, false].map(
          (isPortrait, noiseSeed) =>
            createJpeg({
              width: isPortrait ? 120 : 160,
              height: isPortrait ? 160 : 120,
              background: { noiseSeed: noiseSeed + 1 },
            }),
        ),
      ),
    );
    await getButton(page, 'Preview PDF').click();
    await chooseReportOption(page, t, paperSize);

    const { bytes } = await approveAndExport(page, t);
    const pdf = await PDFDocument.load(bytes);
    const texts = await readPdfPageTexts(bytes);
    const captionCounts = texts.map(
      text => text.match(/Photo \d/g)?.length ?? 0,
    );
    expect(Math.round(pdf.getPage(0).getWidth())).toBe(expectedWidth);
    expect(captionCounts.reduce((sum, count) => sum + count)).toBe(7);
    expect(countImagesPerPage(pdf)).toEqual(captionCounts);
    expect(texts.find(text => text.includes('Photos'))).toContain('Photo 1');
    texts.forEach((text, index) =>
      expect(text).toMatch(
        new RegExp(`\\d{4}-0001 · 1 ?${index + 1} / ${texts.length}$`),
      ),
    );
  });
}
