import type { Page, Request } from '@playwright/test';
import type { PreviewControls } from '../../dev/previewControls';
import { loadTranslator } from './translator';

export type Controls = Partial<PreviewControls>;

const STARTUP_TIMEOUT_MS = 120_000;

/** Fails at once when a module does not load, and names the failed requests. */
async function loadPreview(page: Page, url: string): Promise<void> {
  const failures: string[] = [];
  function recordFailure(request: Request): void {
    failures.push(`${request.failure()?.errorText} ${request.url()}`);
  }
  page.on('requestfailed', recordFailure);
  await page.goto(url, { waitUntil: 'commit' });
  const result = await page.waitForFunction(
    () =>
      window.preview !== undefined ||
      document.querySelector('.startup-message[role=alert]')?.textContent,
    undefined,
    { timeout: STARTUP_TIMEOUT_MS },
  );
  const outcome = await result.jsonValue();
  page.off('requestfailed', recordFailure);
  if (outcome !== true) {
    throw new Error(
      [`The preview failed to start: ${outcome}`, ...failures].join('\n'),
    );
  }
}

/** Loads the preview and stays on its first screen. */
export async function launchApp(
  page: Page,
  controls: Controls = {},
): Promise<void> {
  const query = new URLSearchParams({
    lockPrompt: 'hidden',
    systemBars: 'shown',
    ...controls,
  });
  await loadPreview(page, `/?${query}`);
}

/** Loads the preview, passes first run if it appears, and waits for the tabs. */
export async function openApp(
  page: Page,
  controls: Controls = {},
): Promise<void> {
  await launchApp(page, controls);
  const { language = 'browser' } = controls;
  const t = await loadTranslator(language === 'browser' ? 'en' : language);
  const startButton = page.getByRole('button', {
    name: t('shell.firstRun.start'),
  });
  const firstTab = page.getByRole('tab').first();
  await startButton.or(firstTab).waitFor({ timeout: STARTUP_TIMEOUT_MS });
  if (await startButton.isVisible()) {
    await startButton.click();
    await firstTab.waitFor();
  }
}

/** Takes effect at once, and survives `restartApp`. */
export async function setControls(
  page: Page,
  controls: Controls,
): Promise<void> {
  await page.evaluate(changes => window.preview.setControls(changes), controls);
}

/** Ends the app without warning, as a process death does, and starts it again. */
export async function restartApp(
  page: Page,
  controls: Controls = {},
): Promise<void> {
  const url = new URL(page.url());
  for (const [name, value] of Object.entries(controls)) {
    url.searchParams.set(name, value);
  }
  await loadPreview(page, url.href);
}
