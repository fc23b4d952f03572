import type { Page } from '@playwright/test';
import { insertExif } from '../test/exif';
import { createJpeg } from '../test/images';
import {
  catchDownload,
  expect,
  loadTranslator,
  openApp,
  readPdfJpegs,
  readPdfPageTexts,
  restartApp,
  test,
  type NamedFile,
} from './support';
import { drawSignature } from './support/drawing';
import { getButton, getCard, getTextbox } from './support/locators';
import { getPhotoTile, importFromLibrary } from './support/photos';
import { createRecord } from './support/records';

const LARGE_VISIT_TIMEOUT_MS = 900_000;

/**
 * 40 different photos of 4032 x 3024, because a PDF embeds equal images once.
 * Each encoded image serves in all 8 EXIF orientations, which saves 35 encodes.
 * The noise gives a report image about the byte count of a real photograph.
 */
async function createCameraPhotos(): Promise<NamedFile[]> {
  const files = [];
  for (let noiseSeed = 0; noiseSeed < 5; noiseSeed++) {
    const jpeg = await createJpeg({
      width: 4032,
      height: 3024,
      quality: 60,
      blocks: [{ x: 0, y: 0, width: 2200, height: 2000, fill: { noiseSeed } }],
    });
    for (const orientation of [1, 2, 3, 4, 5, 6, 7, 8] as const) {
      files.push({
        name: `photo-${noiseSeed}-${orientation}.jpg`,
        bytes: insertExif(jpeg, { orientation }),
      });
    }
  }
  return files;
}

async function createVisitFromToday(page: Page) {
  await getButton(page, 'Select').click();
  await getButton(page, "Select today's").click();
  await getButton(page, 'Create Visit Report').click();
  await getTextbox(page, 'Scope').waitFor();
}

async function addSignature(page: Page, role: string, name: string) {
  await getButton(page, 'Add Signature').click();
  await page.getByRole('radio', { name: role }).click();
  await getTextbox(page, 'Name').fill(name);
  await drawSignature(page.getByLabel('Signature pad'));
  await getButton(page, 'Save').click();
  await page.getByRole('img', { name: `Signature of ${name}` }).waitFor();
}

function getEntries(page: Page) {
  return page.getByRole('button', { name: /^\d+\. / });
}

test('one visit report holds 12 records and 40 photos in a PDF under 10 MB', async ({
  page,
}) => {
  test.setTimeout(LARGE_VISIT_TIMEOUT_MS);
  page.setDefaultTimeout(LARGE_VISIT_TIMEOUT_MS / 3);
  const t = await loadTranslator('en');
  const [photos] = await Promise.all([createCameraPhotos(), openApp(page)]);
  const titles = Array.from('ABCDEFGHIJKL', letter => `Panel ${letter} check`);
  for (const [index, title] of titles.entries()) {
    const files = photos.splice(0, index < 4 ? 4 : 3);
    await createRecord(page, title, async () => {
      await importFromLibrary(page, t, files);
      await getPhotoTile(page, t, files.length).waitFor();
    });
  }

  await createVisitFromToday(page);
  await getTextbox(page, 'Scope').fill('All panels on the ground floor');
  await addSignature(page, 'Technician', 'Alex Example');
  await addSignature(page, 'Customer', 'Blake Sample');
  await getButton(page, 'Preview PDF').click();
  const shownSize = await page.getByText(/pages · .* MB/).textContent();
  await expect(getButton(page, 'Share')).toBeDisabled();
  await getButton(page, 'Approve').click();
  const { bytes } = await catchDownload(getButton(page, 'Share'));

  expect(bytes.length).toBeLessThan(10_000_000);
  expect(shownSize).toContain(`${(bytes.length / 1e6).toFixed(1)} MB`);
  expect(await readPdfJpegs(bytes)).toHaveLength(40);
  const pdfText = (await readPdfPageTexts(bytes)).join(' ');
  expect(pdfText).toMatch(
    new RegExp(
      ['ground floor', ...titles, 'Alex Example', 'Blake Sample'].join('.*'),
    ),
  );
});

test.describe('with two records', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    // "Select today's" omits drafts, and a finding sets the status to open.
    for (const title of ['Feeder', 'Meter']) {
      await createRecord(page, title, () =>
        getTextbox(page, 'Finding').fill('Loose clamp'),
      );
    }
  });

  async function approveVisit(page: Page) {
    await createVisitFromToday(page);
    await getButton(page, 'Preview PDF').click();
    await getButton(page, 'Approve').click();
    await expect(getButton(page, 'Export')).toBeEnabled();
    await getButton(page, 'Back').click();
  }

  async function expectStaleVisit(page: Page) {
    await expect(getTextbox(page, 'Scope')).toBeVisible();
    await expect(
      page.getByText('Changed since approval').filter({ visible: true }),
    ).toBeVisible();
    await getButton(page, 'Preview PDF').click();
    await expect(getButton(page, 'Approve')).toBeEnabled();
    await expect(getButton(page, 'Export')).toBeDisabled();
  }

  test('changing an included record makes the approval stale', async ({
    page,
  }) => {
    await approveVisit(page);

    await getCard(page, '1. Feeder').click();
    await getTextbox(page, 'Finding').fill('Burnt lug');
    await getButton(page, 'Back').click();

    await expectStaleVisit(page);
  });

  test('deleting an included record removes it and makes the approval stale', async ({
    page,
  }) => {
    await approveVisit(page);

    await getCard(page, '1. Feeder').click();
    await getTextbox(page, 'Finding').waitFor();
    await getButton(page, 'More options').click();
    await getButton(page, 'Delete Record').click();
    await getButton(page, 'Delete').click();

    await expect(getEntries(page)).toHaveText([/1\. Meter/]);
    await expectStaleVisit(page);
  });

  test('a long press selects, and the edited text and order survive a restart', async ({
    page,
  }) => {
    await getCard(page, 'Meter').click({ delay: 1000 });
    await getButton(page, 'Create Visit Report').click();
    await getButton(page, 'Add Records').click();
    await page.getByRole('checkbox', { name: 'Feeder' }).click();
    await getButton(page, 'Add to Report').click();
    await expect(getEntries(page)).toHaveText([/1\. Meter/, /2\. Feeder/]);
    await getButton(page, 'Options for record 2').click();
    await getButton(page, 'Move up').click();
    await getTextbox(page, 'Title').fill('Annual inspection');
    await getTextbox(page, 'Limitations').fill('Roof not accessible');
    await getButton(page, 'Back').click();
    await getButton(page, 'Visit reports').waitFor();

    await restartApp(page);
    await getButton(page, 'Visit reports').click();
    await getCard(page, 'Annual inspection').click();

    await expect(getTextbox(page, 'Limitations')).toHaveValue(
      'Roof not accessible',
    );
    await expect(getEntries(page)).toHaveText([/1\. Feeder/, /2\. Meter/]);
  });

  test('deleting the report keeps its records', async ({ page }) => {
    await createVisitFromToday(page);

    await getButton(page, 'More options').click();
    await getButton(page, 'Delete Visit Report').click();
    await getButton(page, 'Delete').click();

    await expect(getCard(page, 'Feeder')).toBeVisible();
    await getButton(page, 'Visit reports').click();
    await expect(page.getByText('No visit reports yet')).toBeVisible();
  });
});
