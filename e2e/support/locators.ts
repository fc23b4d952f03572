import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getTab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name, exact: true });
}

/** A card or row whose accessible name starts with `title`. */
export function getRow(page: Page, title: string): Locator {
  const escapedTitle = title.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return page.getByRole('button', { name: new RegExp(`^${escapedTitle}`) });
}

/** A card of a record, equipment or visit report list. */
export function getCard(page: Page, text: string): Locator {
  return page.getByRole('button').filter({ hasText: text });
}
