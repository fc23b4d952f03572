import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Language } from '../../src/domain/languages';
import { type Controls, launchApp, openApp } from './app';
import { loadTranslator } from './translator';

/** One state of one screen, for screenshots and the accessibility scan. */
export interface Scene {
  /** In kebab case, unique within its file. */
  name: string;
  controls?: Controls;
  /** By default `run` starts on the first tab, after first run. */
  startsAtFirstRun?: boolean;
  /** The screenshots include every page of the PDF that is on screen. */
  showsReport?: boolean;
  /** Navigates to the state. `t` translates into the app's language. */
  run(page: Page, t: TFunction): Promise<void>;
}

const SCENE_DIRECTORY = path.join(__dirname, '../scenes');
const QUIET_PERIOD_MS = 500;
const SETTLE_TIMEOUT_MS = 5_000;

/** Each scene's name is prefixed with its file's: `home-empty`. */
export function loadScenes(): Scene[] {
  return readdirSync(SCENE_DIRECTORY).flatMap(fileName => {
    const area = path.parse(fileName).name;
    try {
      const scenes: Scene[] = require(
        path.join(SCENE_DIRECTORY, fileName),
      ).scenes;
      return scenes.map(scene => ({ ...scene, name: `${area}-${scene.name}` }));
    } catch (error) {
      // A file that does not load fails alone.
      return [{ name: area, run: () => Promise.reject(error) }];
    }
  });
}

/** Waits for PDF pages and thumbnails, then until the DOM is idle or the timeout passes. */
async function waitUntilSettled(page: Page): Promise<void> {
  await page.waitForFunction(
    () => !document.querySelector('.pdf-viewer:empty, .pdf-page:empty'),
  );
  await page
    .getByTestId('loading-thumbnail')
    .filter({ visible: true })
    .first()
    .waitFor({ state: 'hidden' });
  await page.evaluate(
    ([quietPeriodMs, timeoutMs]) =>
      new Promise(resolve => {
        let timer = setTimeout(resolve, quietPeriodMs);
        setTimeout(resolve, timeoutMs);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, quietPeriodMs);
        }).observe(document.body, {
          subtree: true,
          childList: true,
          attributes: true,
        });
      }),
    [QUIET_PERIOD_MS, SETTLE_TIMEOUT_MS],
  );
}

export async function showScene(
  page: Page,
  scene: Scene,
  variantControls: Controls & { language: Language },
): Promise<void> {
  const start = scene.startsAtFirstRun ? launchApp : openApp;
  await start(page, { ...scene.controls, ...variantControls });
  await scene.run(page, await loadTranslator(variantControls.language));
  await waitUntilSettled(page);
}
