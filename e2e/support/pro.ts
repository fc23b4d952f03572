import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { COLORS, createPng } from '../../test/images';
import { chooseFiles } from './files';
import { getButton, getRow, getTab } from './locators';

export const PRO_SAMPLES = { sampleData: '1', purchase: 'owned' } as const;

export async function openUpgrade(page: Page, t: TFunction): Promise<void> {
  await getTab(page, t('shell.tabs.settings')).click();
  await getRow(page, t('pro.settings.upgrade')).click();
  await getButton(page, t('pro.upgrade.buy')).waitFor();
}

export async function openBusinessProfile(
  page: Page,
  t: TFunction,
): Promise<void> {
  await getTab(page, t('shell.tabs.settings')).click();
  await getRow(page, t('pro.profile.title')).click();
  await getButton(page, t('common.save')).waitFor();
}

export async function openWorkspace(
  page: Page,
  t: TFunction,
  name: string,
): Promise<void> {
  await getTab(page, t('shell.tabs.customers')).click();
  // In some languages the row's options button also starts with the name.
  await getRow(page, name).first().click();
  await getButton(page, t('customers.assign.start')).waitFor();
}

/** A transparent PNG with a blue top-left and a red bottom-right quadrant. */
export async function addLogo(page: Page, t: TFunction): Promise<void> {
  const bytes = await createPng({
    width: 200,
    height: 200,
    background: COLORS.transparent,
    blocks: [
      { x: 0, y: 0, width: 100, height: 100, fill: COLORS.blue },
      { x: 100, y: 100, width: 100, height: 100, fill: COLORS.red },
    ],
  });
  await getButton(page, t('pro.profile.addLogo')).click();
  await chooseFiles(getRow(page, t('pro.profile.fromFiles')), [
    { name: 'logo.png', bytes },
  ]);
  await getButton(page, t('pro.profile.removeLogo')).waitFor();
}
