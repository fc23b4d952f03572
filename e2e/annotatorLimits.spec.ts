import type { Page } from '@playwright/test';
import { expect, test } from './support';
import {
  annotateNewRecord,
  findOnCanvas,
  GRAY_PHOTO,
} from './support/annotator';
import { tapAt } from './support/drawing';
import { getButton } from './support/locators';

test.describe('with 200 annotations', () => {
  test.slow();

  async function fillPhoto(page: Page) {
    const canvas = await annotateNewRecord(page, GRAY_PHOTO);
    await getButton(page, 'Number').click();
    const box = (await canvas.boundingBox())!;
    for (let index = 0; index < 200; index++) {
      await page.mouse.click(
        box.x + 20 + (index % 14) * 26,
        box.y + 30 + Math.floor(index / 14) * 26,
      );
    }
    return canvas;
  }

  test('refuses another one and names the limit', async ({ page }) => {
    const canvas = await fillPhoto(page);

    await tapAt(canvas, [0.5, 0.92]);

    await expect(
      page.getByText('A photo can have up to 200 annotations.'),
    ).toBeVisible();
  });

  test('a drag causes no React render per pointer move', async ({ page }) => {
    // React DOM and Skia's reconciler report each commit to this hook.
    await page.addInitScript(`
      window.commitCount = 0;
      window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
        renderers: new Map(),
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot: () => window.commitCount++,
        onCommitFiberUnmount() {},
      };
    `);
    const getCommitCount = () => page.evaluate<number>('window.commitCount');
    const canvas = await fillPhoto(page);
    const box = (await canvas.boundingBox())!;
    await page.mouse.move(box.x + 20, box.y + 30);
    await page.mouse.down();
    const before = (await findOnCanvas(canvas))!;
    const commitCount = await getCommitCount();

    await page.mouse.move(box.x + 200, box.y + box.height - 30, { steps: 40 });

    await expect
      .poll(async () => (await findOnCanvas(canvas))?.bottom)
      .toBeGreaterThan(before.bottom);
    expect(await getCommitCount()).toBe(commitCount);
    await page.mouse.up();
    await expect.poll(getCommitCount).toBeGreaterThan(commitCount);
  });
});
