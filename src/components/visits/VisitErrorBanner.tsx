import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppError } from '../../domain/errors';
import { getErrorMessage } from '../../i18n';
import { Banner } from '../ui';

/** Says why records cannot form one visit report. */
export function VisitErrorBanner({ error }: { error: AppError }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      variant="error"
      message={
        error.code === 'mixedCustomers'
          ? t('visit.selection.mixedCustomers')
          : getErrorMessage(t, error)
      }
    />
  );
}
