import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui';
import type { DamagedFile } from '../../domain/backup';
import { useFormatters } from '../../hooks/useFormatters';
import type { PreparedBackup } from '../../usecases/backup/createBackup';

function getDamagedFileLabel(
  t: TFunction,
  { kind, title, photoNumber }: DamagedFile,
): string {
  if (kind === 'logo') {
    return t('backup.damaged.logo');
  }
  return title === null
    ? t('backup.damaged.unknownFile')
    : t(`backup.damaged.${kind}`, { title, number: photoNumber });
}

export function BackupResult({
  backup,
}: {
  backup: PreparedBackup;
}): ReactElement {
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();
  const damagedItems = backup.damagedFiles.map(file =>
    getDamagedFileLabel(t, file),
  );
  if (backup.unreadableRowCount > 0) {
    damagedItems.push(
      t('backup.damaged.rows', { count: backup.unreadableRowCount }),
    );
  }
  return (
    <>
      <Banner
        variant="success"
        title={t('backup.create.saved')}
        message={t('backup.create.savedMessage', {
          size: formatByteSize(backup.byteCount),
        })}
      />
      {damagedItems.length > 0 && (
        <Banner
          variant="warning"
          title={t('backup.create.damagedTitle')}
          message={damagedItems.join('\n')}
        />
      )}
    </>
  );
}
