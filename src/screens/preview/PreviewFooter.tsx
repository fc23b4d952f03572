import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IncompleteMeasurementsBanner } from '../../components/records/IncompleteMeasurementsBanner';
import { Banner, Button, Icon, Text } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import type { ReportPreview } from '../../usecases/reports/loadReportPreview';
import type { PreviewActions } from './usePreviewActions';

function Hint({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.hint}>
      <Icon name="information-circle-outline" size={18} tone="secondary" />
      <Text
        variant="detail"
        tone="secondary"
        maxFontSizeMultiplier={1.3}
        style={styles.hintText}
      >
        {text}
      </Text>
    </View>
  );
}

interface PreviewFooterProps extends PreviewActions {
  /** Null while no PDF is ready. */
  preview: ReportPreview | null;
  isOnScreen: boolean;
  /** Why an approved PDF is worth rendering again, if it is. */
  updateReason: 'detailsChanged' | 'optionsChanged' | null;
  onUpdate(): void;
  onEditMeasurements(recordId: string): void;
}

export function PreviewFooter({
  preview,
  isOnScreen,
  updateReason,
  runningAction,
  runAction,
  onUpdate,
  onEditMeasurements,
}: PreviewFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const draft = preview?.kind === 'draft' ? preview : null;
  const snapshot = preview?.kind === 'approved' ? preview.snapshot : null;
  const incompleteIds = draft?.incompleteMeasurementRecordIds ?? [];
  const isBlocked = incompleteIds.length > 0;

  return (
    <>
      {snapshot && updateReason === null && (
        <Banner
          variant="success"
          icon="shield-checkmark"
          title={t('preview.approved', { revision: snapshot.revision })}
          message={formatRelativeDay(snapshot.createdAt)}
        />
      )}
      {snapshot && updateReason !== null && (
        <>
          <Hint text={t(`preview.${updateReason}`)} />
          <Button
            icon="refresh"
            label={t('preview.update')}
            disabled={runningAction !== null}
            onPress={onUpdate}
          />
        </>
      )}
      <IncompleteMeasurementsBanner
        recordIds={incompleteIds}
        onEdit={onEditMeasurements}
      />
      {draft && !isBlocked && (
        <Hint
          text={t(
            draft.isApprovalStale ? 'preview.staleHint' : 'preview.approveHint',
          )}
        />
      )}
      {!snapshot && (
        <Button
          icon="checkmark-circle"
          label={t('preview.approve')}
          disabled={!isOnScreen || isBlocked}
          loading={runningAction === 'approve'}
          onPress={() => runAction('approve')}
        />
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          size="medium"
          icon="download-outline"
          label={t('common.export')}
          disabled={!snapshot}
          loading={runningAction === 'export'}
          onPress={() => runAction('export')}
          style={styles.button}
        />
        <Button
          variant={updateReason === null ? 'primary' : 'secondary'}
          size="medium"
          icon="share-outline"
          label={t('common.share')}
          disabled={!snapshot}
          loading={runningAction === 'share'}
          onPress={() => runAction('share')}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  hintText: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
