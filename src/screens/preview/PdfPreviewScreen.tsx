import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton, Screen, Text } from '../../components/ui';
import type { ReportOptions } from '../../domain/report';
import {
  areOptionsEqual,
  getInitialReportOptions,
} from '../../domain/reportRules';
import { useFormatters } from '../../hooks/useFormatters';
import { useSubjectDetail } from '../../hooks/useRecordDetail';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/routes';
import { sizes, spacing } from '../../theme';
import type { ReportPreview } from '../../usecases/reports/loadReportPreview';
import { PreviewContent } from './PreviewContent';
import { PreviewFooter } from './PreviewFooter';
import { ReportOptionsSheet } from './ReportOptionsSheet';
import { usePreviewActions } from './usePreviewActions';
import { useReportPreview } from './useReportPreview';

/** In dp: the app bar with its title, the PDF's size and one button. */
const MIN_ONE_ROW_WIDTH = 360;

function getUpdateReason(
  preview: ReportPreview | null,
  chosenOptions: ReportOptions | null,
): 'detailsChanged' | 'optionsChanged' | null {
  if (preview?.kind !== 'approved') {
    return null;
  }
  if (chosenOptions && !areOptionsEqual(chosenOptions, preview.options)) {
    return 'optionsChanged';
  }
  return preview.hasReferenceDataChanged ? 'detailsChanged' : null;
}

export function PdfPreviewScreen({
  navigation,
  route,
}: ScreenProps<'PdfPreview'>): ReactElement {
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const { locale } = useServices();
  const settings = useSettings();
  const { subject } = route.params;
  const controller = useReportPreview(subject);
  const actions = usePreviewActions(subject, controller);
  const snapshots = useSubjectDetail(subject).data?.snapshots ?? [];
  const [chosenOptions, setChosenOptions] = useState<ReportOptions | null>(
    null,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { state } = controller;
  const preview = state.phase === 'ready' ? state.preview : null;
  const options =
    chosenOptions ??
    getInitialReportOptions(snapshots, settings, locale.getRegion());
  const hasEarlierRevisions =
    state.phase !== 'loading' &&
    snapshots.length > (preview?.kind === 'approved' ? 1 : 0);

  const fitsAppBar =
    width / fontScale >=
    MIN_ONE_ROW_WIDTH + (hasEarlierRevisions ? sizes.touchTarget : 0);
  const sizeText = preview && (
    <Text variant="detail" tone="muted">
      {t('preview.pagesAndSize', {
        count: preview.pageCount,
        size: formatByteSize(preview.bytes.length),
      })}
    </Text>
  );

  function applyOptions(changedOptions: ReportOptions): void {
    setIsSheetOpen(false);
    setChosenOptions(changedOptions);
    // An approved PDF stays on screen until the user chooses to update it.
    if (
      preview?.kind !== 'approved' &&
      !areOptionsEqual(changedOptions, options)
    ) {
      controller.renderDraft(changedOptions);
    }
  }

  function openRecord(id: string): void {
    if (subject.kind === 'record') {
      navigation.popTo('RecordEditor', { target: { id } });
    } else {
      navigation.push('RecordEditor', { target: { id } });
    }
  }

  return (
    <Screen
      title={t('preview.title')}
      scrollable={false}
      actions={
        <>
          {fitsAppBar && sizeText}
          {hasEarlierRevisions && (
            <IconButton
              icon="time-outline"
              label={t('preview.revisions.title')}
              onPress={() =>
                navigation.navigate('ReportRevisions', { subject })
              }
            />
          )}
          <IconButton
            icon="options-outline"
            label={t('preview.options.title')}
            disabled={
              state.phase === 'loading' || actions.runningAction !== null
            }
            onPress={() => setIsSheetOpen(true)}
          />
        </>
      }
      header={
        !fitsAppBar &&
        sizeText && <View style={styles.sizeRow}>{sizeText}</View>
      }
      footer={
        <PreviewFooter
          {...actions}
          preview={preview}
          isOnScreen={state.phase === 'ready' && state.isOnScreen}
          updateReason={getUpdateReason(preview, chosenOptions)}
          onUpdate={() => controller.renderDraft(options)}
          onEditMeasurements={openRecord}
        />
      }
    >
      <PreviewContent {...controller} />
      {isSheetOpen && (
        <ReportOptionsSheet initialOptions={options} onClose={applyOptions} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sizeRow: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
