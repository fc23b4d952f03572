import { AppError } from '../domain/errors';
import { createLimitError } from '../domain/limits';
import { loadTranslator } from './createI18n';
import { getErrorMessage } from './getErrorMessage';

let t;

beforeAll(async () => {
  t = await loadTranslator('en');
});

test('names the limit that was exceeded', () => {
  expect(getErrorMessage(t, createLimitError('photoLimit'))).toBe(
    'A record can have up to 30 photos.',
  );
});

test('names the image size limit in megabytes', () => {
  expect(
    getErrorMessage(t, new AppError('imageFileTooLarge', 'byteCount')),
  ).toContain('60 MB');
});

test('inserts details without escaping them', () => {
  const error = new AppError('rendererUnavailable', 'launch', {
    reason: 'Set <PATH> & retry.',
  });
  expect(getErrorMessage(t, error)).toContain('Set <PATH> & retry.');
});

test('hides the message of an unexpected error', () => {
  expect(getErrorMessage(t, new Error('SQLITE_BUSY'))).toBe(
    'Something went wrong. Try again.',
  );
});
