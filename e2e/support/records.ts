import type { Locator, Page } from '@playwright/test';
import { getButton, getTextbox, startRecord } from './editor';

/** A card of a record, equipment or visit report list. */
export function getCard(page: Page, text: string): Locator {
  return page.getByRole('button').filter({ hasText: text });
}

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
