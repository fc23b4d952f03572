import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import {
  DICTATED_TEXT,
  expect,
  loadTranslator,
  openApp,
  readPdfPageTexts,
  readStoredFiles,
  restartApp,
  setControls,
  test,
  type Controls,
} from './support';
import { reopenRecord, startRecord } from './support/editor';
import { getButton, getTextbox } from './support/locators';
import { approveAndExport } from './support/reports';

let t: TFunction;

test.beforeAll(async () => {
  t = await loadTranslator('en');
});

async function startRecording(
  page: Page,
  controls: Controls = {},
): Promise<void> {
  await openApp(page, controls);
  await startRecord(page);
  await getTextbox(page, 'Title').fill('Pump noise');
  await getButton(page, 'Voice note').click();
  await getButton(page, 'Record').click();
}

async function recordAudio(page: Page, controls: Controls = {}): Promise<void> {
  await startRecording(page, controls);
  await page.getByText(/^0:(0[2-9]|[1-5]\d)$/).waitFor();
}

async function countPlaintextAudioFiles(page: Page): Promise<number> {
  const files = await readStoredFiles(page);
  return files.filter(({ bytes }) => Buffer.from(bytes).includes('WAVEfmt'))
    .length;
}

test('acceptance 6: offline, a record with a voice note exports a PDF and no ad shows', async ({
  page,
}) => {
  await recordAudio(page, { network: 'offline' });
  await getButton(page, 'Stop').click();
  await getTextbox(page, 'Transcript').fill('Bearing rattles at speed');
  await getButton(page, 'Done').click();
  await getButton(page, 'Preview PDF').click();
  const { bytes } = await approveAndExport(page, t);
  expect((await readPdfPageTexts(bytes)).join(' ')).toContain(
    'Bearing rattles at speed',
  );

  await restartApp(page);
  await expect(page.getByRole('button', { name: 'Pump noise' })).toBeVisible();
  await expect(page.getByText('Advertisement')).toBeHidden();
  await setControls(page, { network: 'online' });
  await expect(page.getByText('Advertisement')).toBeVisible();
});

test('a note plays after a restart and is plaintext only meanwhile', async ({
  page,
}) => {
  await recordAudio(page);
  await getButton(page, 'Pause').click();
  await getButton(page, 'Resume').click();
  await getButton(page, 'Stop').click();
  await page.getByText('Voice note saved').waitFor();
  expect(await countPlaintextAudioFiles(page)).toBe(0);

  await restartApp(page);
  await reopenRecord(page, 'Pump noise');
  const slider = page.getByRole('slider', { name: 'Playback position' });
  await getButton(page, 'Play').click();
  await getButton(page, 'Pause').click();
  await getButton(page, 'Play').waitFor();
  const { width } = (await slider.boundingBox())!;
  await slider.click({ position: { x: 0.7 * width, y: 22 } });
  await expect(slider).not.toHaveAttribute('aria-valuenow', '0');
  expect(await countPlaintextAudioFiles(page)).toBe(1);
  await getButton(page, 'Back').click();
  await expect(async () =>
    expect(await countPlaintextAudioFiles(page)).toBe(0),
  ).toPass();
});

test('entering the background saves the recording', async ({ page }) => {
  await recordAudio(page);
  await setControls(page, { appState: 'background' });
  await setControls(page, { appState: 'active' });
  await expect(page.getByText('The recording was interrupted')).toBeVisible();
  await expect(getButton(page, 'Play')).toBeVisible();
});

test('leaving the recorder saves a note, which can be deleted', async ({
  page,
}) => {
  await recordAudio(page);
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: 'Add a transcript' }).click();
  await getButton(page, 'Delete Voice Note').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'Voice notes' })).toBeHidden();
});

test('a denied microphone links to Settings, and works once allowed', async ({
  page,
}) => {
  await startRecording(page, { microphonePermission: 'denied' });
  await expect(page.getByText('Microphone access is off')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await setControls(page, { microphonePermission: 'granted' });
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Stop')).toBeVisible();
});

test('dictated text is inserted at the cursor', async ({ page }) => {
  await openApp(page);
  await startRecord(page);
  const finding = getTextbox(page, 'Finding');
  await finding.pressSequentially('First. Last');
  await finding.press('Control+ArrowLeft');
  await getButton(page, 'Dictate').click();
  await expect(finding).toHaveValue(`First. ${DICTATED_TEXT} Last`);
});

test('Dictate is hidden without an on-device recognizer', async ({ page }) => {
  await openApp(page);
  await startRecord(page);
  await expect(getButton(page, 'Dictate')).toBeVisible();
  await setControls(page, { dictation: 'unsupported', appState: 'background' });
  await setControls(page, { appState: 'active' });
  await expect(getButton(page, 'Dictate')).toBeHidden();
});
