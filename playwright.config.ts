import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/server/chromium.mts';

const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel error';

const port = process.env.PREVIEW_PORT ?? '5174';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  reporter: 'list',
  // Skia and PDF printing run on the CPU, which may be shared.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Skia's Canvas needs WebGL, also on a machine without a GPU.
      args: ['--enable-unsafe-swiftshader'],
    },
  },
  webServer: {
    // A bundled preview loads several times faster than the dev server's modules.
    command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS}`,
    cwd: __dirname,
    url: baseURL,
    env: { PREVIEW_PORT: port },
    timeout: 180_000,
  },
});
