import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { setControls, type Scene } from '../support';
import {
  addActionRow,
  addMeasurementRow,
  chooseMenuItem,
  reopenRecord,
  startRecord,
  waitUntilSaved,
} from '../support/editor';
import { getButton, getTextbox } from '../support/locators';

async function scrollToCenter(locator: Locator): Promise<void> {
  await locator.evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
}

async function fillRecord(page: Page, t: TFunction): Promise<void> {
  await startRecord(page, t);
  await getTextbox(page, t('editor.title')).fill('Panel B inspection');
  await getTextbox(page, t('editor.finding')).fill(
    'Discoloration at the L2 incoming terminal of the RCD. Circuit labels 3 to 6 are missing.',
  );
  await page.getByRole('radio', { name: t('severity.high') }).click();
  await waitUntilSaved(page, t);
}

async function fillMeasurements(
  page: Page,
  t: TFunction,
  rows: string[][],
): Promise<void> {
  for (const [index, row] of rows.entries()) {
    await addMeasurementRow(page, t, index + 1, row);
  }
  await scrollToCenter(
    getTextbox(page, t('measurements.valueOfRow', { number: rows.length })),
  );
}

const READINGS = [
  ['Voltage L1–N', '231', 'V'],
  ['Insulation resistance L2–PE', '>500', 'MΩ'],
  ['Loop impedance', '0.35', 'Ω'],
];

export const scenes: Scene[] = [
  { name: 'new', run: startRecord },
  { name: 'filled', run: fillRecord },
  {
    name: 'measurements',
    async run(page, t) {
      await fillRecord(page, t);
      await fillMeasurements(page, t, READINGS);
    },
  },
  {
    name: 'measurement-errors',
    async run(page, t) {
      await startRecord(page, t);
      await fillMeasurements(page, t, [
        ['Current L1', '1,2,3', 'A'],
        ['Load', '1,234', 'kW'],
        ['Temperature', '-18', ''],
      ]);
    },
  },
  {
    name: 'actions-and-deadline',
    async run(page, t) {
      await fillRecord(page, t);
      await addActionRow(page, t, 1, 'Replace the L2 terminal and retorque');
      await addActionRow(page, t, 2, 'Label circuits');
      await page
        .getByRole('checkbox', {
          name: t('editor.actions.done', { number: 1 }),
        })
        .click();
      await scrollToCenter(getButton(page, t('editor.actions.add')));
    },
  },
  {
    name: 'status',
    async run(page, t) {
      await fillRecord(page, t);
      const label = t('status.label');
      const value = t('status.open');
      await getButton(
        page,
        t('common.labelWithValue', { label, value }),
      ).click();
    },
  },
  {
    name: 'menu',
    async run(page, t) {
      await fillRecord(page, t);
      await getButton(page, t('common.moreOptions')).click();
    },
  },
  {
    name: 'delete',
    async run(page, t) {
      await fillRecord(page, t);
      await chooseMenuItem(page, t, t('editor.delete.action'));
    },
  },
  {
    name: 'save-failed',
    async run(page, t) {
      await fillRecord(page, t);
      await setControls(page, { freeStorage: 'full' });
      await getTextbox(page, t('editor.finding')).fill('L2 lug burnt');
      await page.getByText(t('editor.saveFailure.title')).waitFor();
    },
  },
  {
    name: 'follow-up',
    async run(page, t) {
      await fillRecord(page, t);
      await fillMeasurements(page, t, READINGS.slice(0, 1));
      await chooseMenuItem(page, t, t('editor.followUp.createHint'));
      await page.getByText(t('editor.followUp.links')).waitFor();
    },
  },
  {
    name: 'follow-up-measurements',
    async run(page, t) {
      await fillRecord(page, t);
      await fillMeasurements(page, t, READINGS);
      await chooseMenuItem(page, t, t('editor.followUp.createHint'));
      await page.getByText(t('editor.followUp.links')).waitFor();
      await scrollToCenter(
        getTextbox(page, t('measurements.valueOfRow', { number: 2 })),
      );
    },
  },
  {
    name: 'overdue',
    controls: { sampleData: '1' },
    async run(page, t) {
      await reopenRecord(page, 'Main feeder overheating');
      await scrollToCenter(getButton(page, t('editor.deadline.clear')));
    },
  },
  {
    name: 'complete',
    controls: { sampleData: '1' },
    async run(page, t) {
      await reopenRecord(page, 'Panel B inspection');
      await waitUntilSaved(page, t);
    },
  },
];
