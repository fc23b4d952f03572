import type { Page } from '@playwright/test';
import { startRecord } from './editor';
import { getButton, getCard, getTextbox } from './locators';

/** From a list with New Record, and back to it. */
export async function createRecord(
  page: Page,
  title: string,
  editRecord?: () => Promise<void>,
): Promise<void> {
  await startRecord(page);
  await getTextbox(page, 'Title').fill(title);
  await editRecord?.();
  await getButton(page, 'Back').click();
  await getCard(page, title).waitFor();
}

export async function openSampleRecord(page: Page) {
  await page
    .getByRole('button', { name: /Panel B inspection/ })
    .first()
    .click();
}
