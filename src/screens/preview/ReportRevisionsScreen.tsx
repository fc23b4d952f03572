import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  QueryBoundary,
  Screen,
  Section,
  Text,
  useConfirm,
  useShowError,
  useToast,
} from '../../components/ui';
import type { ReportSnapshot } from '../../domain/report';
import { useAppContext } from '../../hooks/useAppContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useSubjectDetail } from '../../hooks/useRecordDetail';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { deleteRevision } from '../../usecases/reports/revisions';
import { RevisionViewer } from './RevisionViewer';

interface RevisionRowProps {
  snapshot: ReportSnapshot;
  isLatest: boolean;
  onOpen(): void;
  onDelete(): void;
}

function RevisionRow({
  snapshot,
  isLatest,
  onOpen,
  onDelete,
}: RevisionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatByteSize } = useFormatters();
  const { revision, createdAt, pageCount, byteCount } = snapshot;
  const size = t('preview.pagesAndSize', {
    count: pageCount,
    size: formatByteSize(byteCount),
  });
  return (
    <View style={styles.row}>
      <ListRow
        title={t('preview.revisions.revision', { revision })}
        subtitle={`${formatDateTime(createdAt)}\n${size}`}
        leading={
          <IconTile
            icon="document-text-outline"
            tint={isLatest ? 'primary' : 'neutral'}
            size={44}
          />
        }
        trailing={
          isLatest && (
            <View>
              <Badge label={t('preview.revisions.latest')} tint="primary" />
            </View>
          )
        }
        chevron={false}
        onPress={onOpen}
        style={styles.summary}
      />
      {!isLatest && (
        <IconButton
          icon="trash-outline"
          tone="danger"
          label={t('preview.revisions.delete', { revision })}
          onPress={onDelete}
          style={styles.deleteButton}
        />
      )}
    </View>
  );
}

export function ReportRevisionsScreen({
  route,
}: ScreenProps<'ReportRevisions'>): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const confirm = useConfirm();
  const toast = useToast();
  const showError = useShowError();
  const { subject } = route.params;
  const query = useSubjectDetail(subject);
  const [openSnapshot, setOpenSnapshot] = useState<ReportSnapshot | null>(null);

  async function confirmDeletion({
    id,
    revision,
  }: ReportSnapshot): Promise<void> {
    const isConfirmed = await confirm({
      title: t('preview.revisions.deleteTitle', { revision }),
      message: t('preview.revisions.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await deleteRevision(context, subject, id);
      toast.showSuccess(t('preview.revisions.deleted'));
    }
  }

  if (openSnapshot) {
    return (
      <RevisionViewer
        snapshot={openSnapshot}
        onClose={() => setOpenSnapshot(null)}
      />
    );
  }
  return (
    <Screen title={t('preview.revisions.title')}>
      <QueryBoundary query={query}>
        {({ snapshots }) =>
          snapshots.length === 0 ? (
            <EmptyState
              icon="time-outline"
              title={t('preview.revisions.empty')}
              message={t('preview.revisions.emptyMessage')}
            />
          ) : (
            <>
              <Section variant="list" title={snapshots[0].reportNumber}>
                {[...snapshots].reverse().map((snapshot, index) => (
                  <RevisionRow
                    key={snapshot.id}
                    snapshot={snapshot}
                    isLatest={index === 0}
                    onOpen={() => setOpenSnapshot(snapshot)}
                    onDelete={() => confirmDeletion(snapshot).catch(showError)}
                  />
                ))}
              </Section>
              <Text variant="detail" tone="muted">
                {t('preview.revisions.hint')}
              </Text>
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  deleteButton: { marginEnd: spacing.sm },
});
