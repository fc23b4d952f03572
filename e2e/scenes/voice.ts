import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { DICTATED_TEXT, expect, setControls, type Scene } from '../support';
import { startRecord } from '../support/editor';
import { getButton, getTextbox } from '../support/locators';

async function openRecorder(page: Page, t: TFunction): Promise<void> {
  await startRecord(page, t);
  await getButton(page, t('voice.note')).click();
  await getButton(page, t('voice.record')).waitFor();
}

async function recordAudio(page: Page, t: TFunction): Promise<void> {
  await openRecorder(page, t);
  await getButton(page, t('voice.record')).click();
  await page.getByText(/^0:(0[3-9]|[1-5]\d)$/).waitFor();
}

async function saveNote(page: Page, t: TFunction): Promise<void> {
  await recordAudio(page, t);
  await getButton(page, t('voice.stop')).click();
  await getTextbox(page, t('voice.transcript')).waitFor();
}

export const scenes: Scene[] = [
  { name: 'ready', run: openRecorder },
  { name: 'low-storage', controls: { freeStorage: 'low' }, run: openRecorder },
  { name: 'recording', run: recordAudio },
  {
    name: 'paused',
    async run(page, t) {
      await recordAudio(page, t);
      await getButton(page, t('voice.pause')).click();
    },
  },
  { name: 'saved', run: saveNote },
  {
    name: 'denied',
    controls: { microphonePermission: 'denied' },
    async run(page, t) {
      await openRecorder(page, t);
      await getButton(page, t('voice.record')).click();
      await page.getByText(t('voice.denied.title')).waitFor();
    },
  },
  {
    name: 'storage-full',
    async run(page, t) {
      await recordAudio(page, t);
      await setControls(page, { freeStorage: 'full' });
      await getButton(page, t('voice.stop')).click();
      await page.getByText(t('errors.storageFull')).waitFor();
    },
  },
  {
    name: 'list',
    async run(page, t) {
      await saveNote(page, t);
      await getTextbox(page, t('voice.transcript')).fill(DICTATED_TEXT);
      await getButton(page, t('common.done')).click();
      await page
        .getByRole('radiogroup', { name: t('severity.label') })
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'dictating',
    async run(page, t) {
      await startRecord(page, t);
      await getButton(page, t('voice.dictation.start')).click();
      await expect(getTextbox(page, t('editor.finding'))).toHaveValue(
        DICTATED_TEXT,
      );
    },
  },
];
