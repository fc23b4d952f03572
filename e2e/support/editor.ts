import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getButton, getTextbox } from './locators';

/** Opens the editor on a new record. Without `t` the labels are English. */
export async function startRecord(page: Page, t?: TFunction): Promise<void> {
  await getButton(page, t?.('home.newRecord') ?? 'New Record').click();
  await getTextbox(page, t?.('editor.title') ?? 'Title').waitFor();
}

/** Adds the measurement `number`, counted from 1, with `[label, value, unit]`. */
export async function addMeasurementRow(
  page: Page,
  t: TFunction,
  number: number,
  [label, value, unit]: string[],
): Promise<void> {
  await getButton(page, t('measurements.add')).click();
  await getTextbox(page, t('measurements.labelOfRow', { number })).fill(label);
  await getTextbox(page, t('measurements.unitOfRow', { number })).fill(unit);
  await getTextbox(page, t('measurements.valueOfRow', { number })).fill(value);
}

export async function addActionRow(
  page: Page,
  t: TFunction,
  number: number,
  text: string,
): Promise<void> {
  await getButton(page, t('editor.actions.add')).click();
  await getTextbox(page, t('editor.actions.text', { number })).fill(text);
}

export async function chooseMenuItem(
  page: Page,
  t: TFunction,
  name: string,
): Promise<void> {
  await getButton(page, t('common.moreOptions')).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** From a list of records. */
export async function reopenRecord(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: title }).click();
}

export async function waitUntilSaved(page: Page, t: TFunction): Promise<void> {
  await page.getByText(t('common.saved'), { exact: true }).waitFor();
}
