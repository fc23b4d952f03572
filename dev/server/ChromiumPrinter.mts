import { type Browser, chromium } from 'playwright-core';
import type { PageLayout } from '../../src/services/pdf';
import { findChromium } from './chromium.mts';

const POINTS_PER_INCH = 72;

function formatInches(points: number): string {
  return `${points / POINTS_PER_INCH}in`;
}

/** Prints HTML as the phone's web view does. Launches on first use. */
export class ChromiumPrinter {
  private browser: Promise<Browser> | null = null;

  async printHtml(html: string, layout: PageLayout): Promise<Uint8Array> {
    this.browser ??= chromium
      .launch({ executablePath: findChromium() })
      .catch(error => {
        this.browser = null;
        throw error;
      });
    const browser = await this.browser;
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    try {
      await page.setContent(html, { timeout: 0 });
      return await page.pdf({
        width: formatInches(layout.width),
        height: formatInches(layout.height),
        margin: {
          top: formatInches(layout.margins.top),
          right: formatInches(layout.margins.right),
          bottom: formatInches(layout.margins.bottom),
          left: formatInches(layout.margins.left),
        },
      });
    } finally {
      await page.close();
    }
  }

  async close(): Promise<void> {
    const { browser } = this;
    this.browser = null;
    await (await browser)?.close();
  }
}
