import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import {
  expect,
  loadTranslator,
  openApp,
  restartApp,
  setControls,
  test,
} from './support';
import {
  addActionRow,
  chooseMenuItem,
  reopenRecord,
  startRecord,
  waitUntilSaved,
} from './support/editor';
import { getButton, getTextbox } from './support/locators';

const FINDING = 'L2 lug burnt <0.5 Ω & لوحة 配电箱';

let t: TFunction;

test.beforeAll(async () => {
  t = await loadTranslator('en');
});

async function createRecord(page: Page): Promise<void> {
  await openApp(page);
  await startRecord(page);
  await getTextbox(page, 'Title').fill('Panel B');
  await waitUntilSaved(page, t);
}

async function typeOnFullDisk(page: Page): Promise<void> {
  await createRecord(page);
  await setControls(page, { freeStorage: 'full' });
  await getTextbox(page, 'Finding').fill(FINDING);
}

test('opening and leaving the editor stores nothing', async ({ page }) => {
  await openApp(page);
  await startRecord(page);
  await getTextbox(page, 'Title').click();
  await getButton(page, 'Back').click();
  await restartApp(page);
  await expect(page.getByText('No records yet')).toBeVisible();
});

test('typing and leaving at once loses no character', async ({ page }) => {
  await createRecord(page);
  await getTextbox(page, 'Finding').pressSequentially(FINDING);
  await getButton(page, 'Back').dispatchEvent('click');
  await getButton(page, 'New Record').waitFor();
  await restartApp(page);
  await reopenRecord(page, 'Panel B');
  await expect(getTextbox(page, 'Finding')).toHaveValue(FINDING);
});

test('a title over the limit is refused, and the limit is named', async ({
  page,
}) => {
  await createRecord(page);
  await getTextbox(page, 'Title').fill('x'.repeat(121));
  await expect(page.getByText('The limit is 120 characters.')).toBeVisible();
  await expect(getTextbox(page, 'Title')).toHaveValue('Panel B');
});

test('a full disk keeps the input on screen until Retry saves it', async ({
  page,
}) => {
  await typeOnFullDisk(page);
  await expect(page.getByRole('alert')).toContainText('out of storage');
  await getButton(page, 'Preview PDF').click();
  await expect(page.getByText('out of storage')).toHaveCount(2);
  await expect(getTextbox(page, 'Finding')).toHaveValue(FINDING);

  await setControls(page, { freeStorage: 'ample' });
  await getButton(page, 'Retry').click();
  await waitUntilSaved(page, t);
  await restartApp(page);
  await reopenRecord(page, 'Panel B');
  await expect(getTextbox(page, 'Finding')).toHaveValue(FINDING);
});

test('leaving with input that cannot be saved asks first', async ({ page }) => {
  await typeOnFullDisk(page);
  await getButton(page, 'Back').dispatchEvent('click');
  await getButton(page, 'Keep Editing').click();
  await expect(getTextbox(page, 'Finding')).toHaveValue(FINDING);

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard and Leave').click();
  await reopenRecord(page, 'Panel B');
  await expect(getTextbox(page, 'Finding')).toHaveValue('');
});

test('a pending edit does not recreate a deleted record', async ({ page }) => {
  await typeOnFullDisk(page);
  await chooseMenuItem(page, t, 'Delete Record');
  await expect(page.getByText('Not saved', { exact: true })).toBeVisible();
  await setControls(page, { freeStorage: 'ample' });
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No records yet')).toBeVisible();
  await restartApp(page);
  await expect(page.getByText('No records yet')).toBeVisible();
});

test('a draft opens with its finding, and a closed record only reopens', async ({
  page,
}) => {
  await createRecord(page);
  await expect(getButton(page, 'Status: Draft')).toBeVisible();
  await getTextbox(page, 'Finding').fill(FINDING);
  await getButton(page, 'Status: Open').click();
  await page.getByRole('radio', { name: 'Closed' }).click();
  await getButton(page, 'Status: Closed').click();
  await expect(page.getByRole('radio', { name: 'Resolved' })).toBeDisabled();
  await page.getByRole('radio', { name: 'Open' }).click();
  await expect(getButton(page, 'Status: Open')).toBeVisible();
});

test('actions keep their order, due date and completion', async ({ page }) => {
  await createRecord(page);
  await addActionRow(page, t, 1, 'Isolate');
  await addActionRow(page, t, 2, 'Label');
  await addActionRow(page, t, 3, 'Replace');
  await getButton(page, 'Due date').click();
  await page.getByLabel('Date', { exact: true }).fill('2099-03-19');
  await getButton(page, 'Done').click();
  await page.getByRole('checkbox', { name: 'Action 1 done' }).click();
  await getButton(page, 'Options for action 2').click();
  await getButton(page, 'Delete').click();
  await page.getByText('Delete this action?').waitFor();
  await getButton(page, 'Delete').click();
  await expect(getTextbox(page, 'Action 3')).toBeHidden();
  await getButton(page, 'Options for action 2').click();
  await getButton(page, 'Move up').click();
  await expect(getTextbox(page, 'Action 1')).toHaveValue('Replace');
  await waitUntilSaved(page, t);

  await restartApp(page);
  await reopenRecord(page, 'Panel B');
  await expect(getTextbox(page, 'Action 1')).toHaveValue('Replace');
  await expect(getButton(page, 'Due date: 19 Mar 2099')).toBeVisible();
  await expect(
    page.getByRole('checkbox', { name: 'Action 2 done' }),
  ).toBeChecked();
});

for (const [timezoneId, utcOffset] of [
  ['Pacific/Honolulu', '-10:00'],
  ['Pacific/Auckland', '+13:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a deadline becomes overdue at the local midnight after it', async ({
      page,
    }) => {
      await page.clock.install({ time: `2027-03-19T12:00:00${utcOffset}` });
      await createRecord(page);
      await getButton(page, 'Deadline: No deadline').click();
      await page.getByLabel('Date', { exact: true }).fill('2027-03-19');
      await getButton(page, 'Done').click();
      await waitUntilSaved(page, t);
      const overdueBadge = page.getByText('Overdue').filter({ visible: true });

      await page.clock.pauseAt(`2027-03-19T23:59:00${utcOffset}`);
      await expect(getButton(page, 'Deadline: 19 Mar 2027')).toBeVisible();
      await expect(overdueBadge).toBeHidden();
      await page.clock.fastForward('01:00');
      await page.clock.resume();
      await expect(overdueBadge).toBeVisible();
    });
  });
}
