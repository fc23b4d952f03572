import type { TFunction } from 'i18next';
import { AppError, type ErrorCode } from '../domain/errors';
import {
  COUNT_LIMITS,
  MAX_IMAGE_BYTE_COUNT,
  MAX_IMAGE_PIXEL_COUNT,
} from '../domain/limits';

/** The `max` of each limit's message, in the unit that the message names. */
const LIMITS: Partial<Record<ErrorCode, number>> = {
  ...COUNT_LIMITS,
  imageFileTooLarge: MAX_IMAGE_BYTE_COUNT / 1_000_000,
  imageTooManyPixels: MAX_IMAGE_PIXEL_COUNT / 1_000_000,
};

export function getErrorMessage(t: TFunction, error: unknown): string {
  if (!(error instanceof AppError)) {
    return t('errors.unknown');
  }
  return t(`errors.${error.code}`, {
    replace: { reason: '', ...error.details, max: LIMITS[error.code] },
  }).trim();
}
