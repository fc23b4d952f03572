import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createLimitError } from '../../domain/limits';
import { useFormatters } from '../../hooks/useFormatters';
import { getErrorMessage } from '../../i18n';
import { Banner, ProgressDialog } from '../ui';
import type { PhotoImport } from './usePhotoImport';

/** The progress of a running import, then the files that it did not add. */
export function PhotoImportStatus({
  photoImport: { progress, result, cancelImport, clearResult },
}: {
  photoImport: PhotoImport;
}): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { failures = [], omittedCount = 0 } = result ?? {};
  const failureLines = failures.map(({ fileName, error }) =>
    t('common.labelWithValue', {
      label: fileName,
      value: getErrorMessage(t, error),
    }),
  );
  return (
    <>
      {progress && (
        <ProgressDialog
          title={t('photos.importing.title')}
          message={t('photos.importing.progress', {
            current: formatInteger(progress.finishedCount + 1),
            total: formatInteger(progress.totalCount),
          })}
          progress={progress.finishedCount / progress.totalCount}
          onCancel={cancelImport}
        />
      )}
      {failures.length > 0 && (
        <Banner
          variant="error"
          title={t('photos.importing.failed', { count: failures.length })}
          message={failureLines.join('\n')}
          onDismiss={clearResult}
        />
      )}
      {omittedCount > 0 && (
        <Banner
          variant="warning"
          title={t('photos.importing.omitted', { count: omittedCount })}
          message={getErrorMessage(t, createLimitError('photoLimit'))}
          onDismiss={clearResult}
        />
      )}
    </>
  );
}
