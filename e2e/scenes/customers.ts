import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { setControls, type Scene } from '../support';
import { startRecord } from '../support/editor';
import { getButton, getRow, getTab, getTextbox } from '../support/locators';
import { openWorkspace, PRO_SAMPLES } from '../support/pro';

const CUSTOMER_NAME = 'Harbour Bakery';

function openList(page: Page, t: TFunction) {
  return getTab(page, t('shell.tabs.customers')).click();
}

async function openForm(page: Page, t: TFunction) {
  await openList(page, t);
  await getButton(page, t('customers.add')).click();
}

async function openEmptyWorkspace(page: Page, t: TFunction) {
  await setControls(page, { purchase: 'owned' });
  await openForm(page, t);
  await getTextbox(page, t('customers.fields.name')).fill(CUSTOMER_NAME);
  await getButton(page, t('common.save')).click();
  await openWorkspace(page, t, CUSTOMER_NAME);
}

function createTabScene(
  tab: 'equipment' | 'records' | 'history',
  expectedText: string,
): Scene {
  return {
    name: `workspace-${tab}`,
    controls: PRO_SAMPLES,
    async run(page, t) {
      await openWorkspace(page, t, CUSTOMER_NAME);
      await getTab(page, t(`customers.workspace.tabs.${tab}`)).click();
      await page.getByRole('button', { name: expectedText }).first().waitFor();
    },
  };
}

export const scenes: Scene[] = [
  { name: 'list-empty', controls: { purchase: 'owned' }, run: openList },
  {
    name: 'list',
    controls: PRO_SAMPLES,
    async run(page, t) {
      await openList(page, t);
      await getRow(page, CUSTOMER_NAME).first().waitFor();
    },
  },
  {
    name: 'list-refunded',
    controls: PRO_SAMPLES,
    async run(page, t) {
      await openList(page, t);
      await setControls(page, { billing: 'refund' });
      await page.getByText(t('customers.withoutPro')).waitFor();
    },
  },
  {
    name: 'delete',
    controls: PRO_SAMPLES,
    async run(page, t) {
      await openList(page, t);
      await getButton(
        page,
        t('customers.optionsFor', { name: CUSTOMER_NAME }),
      ).click();
      await getButton(page, t('customers.delete.action')).click();
      await getButton(page, t('common.cancel')).waitFor();
    },
  },
  {
    name: 'form-invalid',
    controls: { purchase: 'owned' },
    async run(page, t) {
      await openForm(page, t);
      await getButton(page, t('common.save')).click();
    },
  },
  createTabScene('equipment', 'Main panel'),
  createTabScene('records', 'Panel B inspection'),
  createTabScene('history', 'Panel B inspection'),
  { name: 'workspace-empty', run: openEmptyWorkspace },
  {
    name: 'workspace-details',
    controls: PRO_SAMPLES,
    async run(page, t) {
      await openWorkspace(page, t, CUSTOMER_NAME);
      await getRow(page, CUSTOMER_NAME).click();
      await getRow(page, '555 0142').waitFor();
    },
  },
  {
    name: 'workspace-assign',
    controls: { sampleData: '1' },
    async run(page, t) {
      await openEmptyWorkspace(page, t);
      await getButton(page, t('customers.assign.start')).click();
      await page.getByRole('checkbox', { name: 'Panel B inspection' }).click();
    },
  },
  {
    name: 'picker',
    controls: PRO_SAMPLES,
    async run(page, t) {
      await getTab(page, t('shell.tabs.records')).click();
      await startRecord(page, t);
      await getButton(page, t('customers.customer')).click();
      await page.getByRole('radio', { name: CUSTOMER_NAME }).waitFor();
    },
  },
];
