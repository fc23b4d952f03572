import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { test } from '../support';
import { loadScenes, showScene } from '../support/scenes';
import type { CaptureOptions } from './main';
import { VARIANTS } from './variants';

const options: CaptureOptions = JSON.parse(process.env.CAPTURE_OPTIONS!);
const scenes = loadScenes().filter(scene =>
  options.sceneFilters.some(filter => scene.name.includes(filter)),
);

/** Zooms first, because the viewer renders pages at the size that it shows. */
async function captureReportPages(page: Page, pathStem: string): Promise<void> {
  const canvases = page.locator('.pdf-viewer canvas');
  const unzoomedCanvases = await canvases.elementHandles();
  await page.locator('.pdf-viewer').dblclick();
  await page.waitForFunction(
    nodes => nodes.every(node => !node.isConnected),
    unzoomedCanvases,
  );
  for (const [index, canvas] of (await canvases.all()).entries()) {
    const dataUrl = await canvas.evaluate((element: HTMLCanvasElement) =>
      element.toDataURL(),
    );
    await writeFile(
      `${pathStem}.page-${index + 1}.png`,
      dataUrl.split(',')[1],
      'base64',
    );
  }
}

for (const variantName of options.variantNames) {
  const {
    language,
    colorScheme = 'light',
    viewport = { width: 390, height: 844 },
    fontScale = '1',
  } = VARIANTS[variantName];

  test.describe(variantName, () => {
    test.use({
      colorScheme,
      viewport,
      deviceScaleFactor: options.pixelRatio,
      isMobile: fontScale !== '1',
      contextOptions: { reducedMotion: 'reduce' },
    });

    for (const scene of scenes) {
      test(scene.name, async ({ page }) => {
        await showScene(page, scene, { language, fontScale });
        const pathStem = path.join(
          options.outputDirectory,
          `${scene.name}.${variantName}`,
        );
        await page.screenshot({ path: `${pathStem}.png` });
        if (scene.showsReport) {
          await captureReportPages(page, pathStem);
        }
      });
    }
  });
}
