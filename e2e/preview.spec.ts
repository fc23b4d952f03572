import { createJpeg } from '../test/images';
import {
  expect,
  launchApp,
  openApp,
  readPdfJpegs,
  readPdfPageTexts,
  readStoredFiles,
  restartApp,
  setControls,
  test,
} from './support';

test('keeps the stored data across a restart', async ({ page }) => {
  await openApp(page);

  await restartApp(page);

  await expect(page.getByRole('tab').first()).toBeVisible();
  const paths = (await readStoredFiles(page)).map(file => file.path);
  expect(paths).toContainEqual(expect.stringMatching(/^\/databases\//));
});

test('names the valid values of an invalid control', async ({ page }) => {
  await page.goto('/?network=roaming');

  await expect(page.getByRole('alert')).toContainText('online, offline');
});

test('prints text and JPEG data unchanged', async ({ request }) => {
  const jpeg = await createJpeg();
  const base64 = Buffer.from(jpeg).toString('base64');
  const html = `<head></head><p>Panel B</p><img src="data:image/jpeg;base64,${base64}">`;
  const margins = { top: 36, right: 36, bottom: 36, left: 36 };

  const response = await request.post('/print-pdf', {
    data: { html, layout: { width: 595, height: 842, margins } },
  });

  const pdf = new Uint8Array(await response.body());
  expect(await readPdfPageTexts(pdf)).toEqual(['Panel B']);
  expect(await readPdfJpegs(pdf)).toEqual([jpeg]);
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('shows a changed control after a restart', async ({ page }) => {
    await launchApp(page);
    await setControls(page, { network: 'offline' });

    await restartApp(page);

    const network = page.getByRole('radiogroup', { name: 'Network' });
    await expect(network.getByRole('radio', { name: 'Offline' })).toBeChecked();
  });

  test('returns to first run on Reset', async ({ page }) => {
    await openApp(page);

    await page.getByRole('button', { name: 'Reset' }).click();

    await expect(
      page.getByRole('button', { name: 'Get Started' }),
    ).toBeVisible();
  });
});
