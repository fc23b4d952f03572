import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/lists/CardList';
import { EmptyState, QueryBoundary } from '../../components/ui';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { loadMeasurementHistory } from '../../usecases/equipment/loadMeasurementHistory';
import { MeasurementSeriesCard } from './MeasurementSeriesCard';

export function MeasurementHistory({
  equipmentId,
}: {
  equipmentId: string;
}): ReactElement {
  const { t } = useTranslation();
  const history = useStoredQuery({
    queryKey: ['measurementHistory', equipmentId],
    tables: ['records'],
    load: context => loadMeasurementHistory(context, equipmentId),
    // A covered screen must not reload at each autosave above it.
    enabled: useIsFocused(),
  });

  return (
    <QueryBoundary query={history}>
      {allSeries =>
        allSeries.length > 0 ? (
          <CardList
            rows={allSeries}
            renderCard={series => (
              <MeasurementSeriesCard key={series.id} series={series} />
            )}
          />
        ) : (
          <EmptyState
            icon="analytics-outline"
            title={t('equipment.history.emptyTitle')}
            message={t('equipment.history.emptyMessage')}
          />
        )
      }
    </QueryBoundary>
  );
}
