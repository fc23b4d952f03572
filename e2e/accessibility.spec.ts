import type Axe from 'axe-core';
import { expect, test } from './support';
import { loadScenes, showScene } from './support/scenes';

declare const axe: typeof Axe;

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const scene of loadScenes()) {
  test(`${scene.name} has no serious accessibility finding`, async ({
    page,
  }) => {
    await showScene(page, scene, { language: 'en' });
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });

    const { violations } = await page.evaluate(() =>
      axe.run('body', {
        resultTypes: ['violations'],
        // Phones scroll by touch and screen reader, not by keyboard focus.
        rules: { 'scrollable-region-focusable': { enabled: false } },
      }),
    );

    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.failureSummary}\n${node.html}`),
      );
    expect(findings).toEqual([]);
  });
}
