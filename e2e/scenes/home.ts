import initSqlJs from 'sql.js';
import {
  readStoredFiles,
  replaceStoredFile,
  restartApp,
  type Scene,
} from '../support';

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
      const files = await readStoredFiles(page);
      const file = files.find(({ path }) => path.startsWith('/databases'))!;
      const database = new (await initSqlJs()).Database(file.bytes);
      database.run("UPDATE records SET payload = 'AAAA' WHERE sequence = 5");
      await replaceStoredFile(page, file.path, database.export());
      await restartApp(page);
      await page.getByText(t('home.unreadable.record')).waitFor();
    },
  },
];
