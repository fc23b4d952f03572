import type { Scene } from '../support';
import { corruptRows } from '../support/database';

const controls = { sampleData: '1' } as const;

export const scenes: Scene[] = [
  {
    name: 'empty',
    run: (page, t) => page.getByText(t('home.empty.title')).waitFor(),
  },
  {
    name: 'records',
    controls,
    run: (page, t) =>
      page
        .getByRole('button', { name: t('home.overdueCount', { count: 1 }) })
        .waitFor(),
  },
  {
    name: 'severity-filter',
    controls,
    async run(page, t) {
      await page.getByRole('button', { name: t('severity.label') }).click();
      await page
        .getByRole('checkbox', { name: t('severity.high'), exact: true })
        .click();
    },
  },
  {
    name: 'no-results',
    controls,
    async run(page, t) {
      await page.getByRole('searchbox').fill('boiler');
      await page.getByText(t('home.noResults.title')).waitFor();
    },
  },
  {
    name: 'unreadable',
    controls,
    async run(page, t) {
      await corruptRows(page, 'records', 'sequence = 5');
      await page.getByText(t('home.unreadable.record')).waitFor();
    },
  },
];
