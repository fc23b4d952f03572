import path from 'node:path';
import { test } from '../support';
import { loadScenes, showScene } from '../support/scenes';
import type { CaptureOptions } from './main';
import { VARIANTS } from './variants';

const options: CaptureOptions = JSON.parse(process.env.CAPTURE_OPTIONS!);
const scenes = loadScenes().filter(scene =>
  options.sceneFilters.some(filter => scene.name.includes(filter)),
);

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
        const fileName = `${scene.name}.${variantName}.png`;
        await page.screenshot({
          path: path.join(options.outputDirectory, fileName),
        });
      });
    }
  });
}
