import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entity } from '../../domain/storedRow';
import { EmptyState, QueryBoundary, Screen, type IconName } from '../ui';

interface EntityBoundaryProps<Row> {
  title: string;
  icon: IconName;
  /** The list that `storedRow` comes from. */
  source: UseQueryResult;
  storedRow: Row | null | undefined;
  children(row: Row): ReactElement;
}

/** A whole screen for the loading, failed and missing states of one row. */
export function EntityBoundary<Row extends Entity>({
  title,
  icon,
  source,
  storedRow,
  children,
}: EntityBoundaryProps<Row>): ReactElement {
  const { t } = useTranslation();
  // A deleted row stays on screen during the closing transition.
  const [row, setRow] = useState(storedRow);
  if (storedRow && storedRow !== row) {
    setRow(storedRow);
  }

  return row ? (
    children(row)
  ) : (
    <Screen title={title} scrollable={false}>
      <QueryBoundary query={source}>
        {() => <EmptyState icon={icon} title={t('errors.notFound')} />}
      </QueryBoundary>
    </Screen>
  );
}
