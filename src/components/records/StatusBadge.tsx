import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Status } from '../../domain/record';
import { Badge } from '../ui';

/** Neutral for every status, so that color in a list means severity. */
export function StatusBadge({ status }: { status: Status }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`status.${status}`)} />;
}
