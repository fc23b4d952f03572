import { lazy, Suspense, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

const RestoreFlow = lazy(async () => ({
  default: (await import('./RestoreFlow')).RestoreFlow,
}));

export function RestoreBackupButton({
  variant,
}: {
  variant: 'secondary' | 'text';
}): ReactElement {
  const { t } = useTranslation();
  const [isRestoring, setIsRestoring] = useState(false);
  return (
    <>
      <Button
        variant={variant}
        icon="folder-open-outline"
        label={t('backup.restore.action')}
        loading={isRestoring}
        onPress={() => setIsRestoring(true)}
      />
      <Suspense>
        {isRestoring && <RestoreFlow onClose={() => setIsRestoring(false)} />}
      </Suspense>
    </>
  );
}
