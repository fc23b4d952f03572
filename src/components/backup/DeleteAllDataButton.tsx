import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';
import { DeleteAllDataDialog } from './DeleteAllDataDialog';

export function DeleteAllDataButton(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="dangerText"
        label={t('backup.deleteAll.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeleteAllDataDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
