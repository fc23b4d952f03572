import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../components/lists/CardList';
import { joinDetails } from '../../components/records/joinDetails';
import { UnreadableCard } from '../../components/records/UnreadableCard';
import {
  Card,
  EmptyState,
  Icon,
  IconTile,
  QueryBoundary,
  Screen,
  Text,
} from '../../components/ui';
import { ApprovalBadge } from '../../components/visits/ApprovalBadge';
import { isReadable, type StoredRow } from '../../domain/storedRow';
import type { VisitReport } from '../../domain/visitReport';
import { useAppContext } from '../../hooks/useAppContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useStoredList } from '../../hooks/useStoredQuery';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { deleteVisitReport } from '../../usecases/visits/deleteVisitReport';

export function VisitReportListScreen({
  navigation,
}: ScreenProps<'VisitReportList'>): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const context = useAppContext();
  const list = useStoredList('visitReports');

  function renderCard(row: StoredRow<VisitReport>): ReactElement {
    if (!isReadable(row)) {
      return (
        <UnreadableCard
          title={t('visit.list.unreadable')}
          onDelete={() => deleteVisitReport(context, row.id)}
        />
      );
    }
    return (
      <Card
        style={styles.card}
        onPress={() =>
          navigation.navigate('VisitReportEditor', { visitReportId: row.id })
        }
      >
        <IconTile icon="clipboard-outline" size={48} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {row.title}
          </Text>
          <Text variant="detail" tone="muted" style={styles.details}>
            {joinDetails([row.reportNumber, formatRelativeDay(row.createdAt)])}
          </Text>
          <ApprovalBadge approval={row} />
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Card>
    );
  }

  return (
    <Screen title={t('visit.list.title')} scrollable={false}>
      <QueryBoundary query={list}>
        {rows =>
          rows.length > 0 ? (
            <CardList rows={rows} renderCard={renderCard} />
          ) : (
            <EmptyState
              icon="clipboard-outline"
              title={t('visit.list.emptyTitle')}
              message={t('visit.list.emptyMessage')}
              action={{
                label: t('visit.list.emptyAction'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Records' }),
              }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 1 },
  details: { marginBottom: spacing.xs },
});
