import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLastBackupLabel } from '../../hooks/useLastBackupLabel';
import { AppLockRow } from '../lock/AppLockRow';
import { ListRow, Section } from '../ui';
import { DeleteAllDataDialog } from './DeleteAllDataDialog';

export function DataSettingsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <>
      <Section title={t('backup.sectionTitle')} variant="list">
        <ListRow
          icon="archive-outline"
          title={t('backup.title')}
          subtitle={useLastBackupLabel()}
          onPress={() => navigation.navigate('Backup')}
        />
        <AppLockRow />
        <ListRow
          icon="trash-outline"
          tone="danger"
          chevron={false}
          title={t('backup.deleteAll.action')}
          onPress={() => setIsDeleting(true)}
        />
      </Section>
      {isDeleting && (
        <DeleteAllDataDialog onClose={() => setIsDeleting(false)} />
      )}
    </>
  );
}
