import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  ErrorState,
  IconTile,
  ProgressBar,
  Text,
} from '../../components/ui';
import { createThemedStyles, spacing } from '../../theme';
import { PdfDocumentView } from './PdfDocumentView';
import type { ReportPreviewController } from './useReportPreview';

const FAILURE_TITLE_KEYS = {
  save: 'preview.notSaved',
  render: 'preview.failed',
  view: 'preview.viewerFailed',
} as const;

export function PreviewContent({
  state,
  reload,
  markOnScreen,
  showViewerError,
}: ReportPreviewController): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  if (state.phase === 'loading') {
    return (
      <View style={styles.loading}>
        <IconTile icon="document-text-outline" size={72} />
        <Text variant="headline" align="center">
          {t('preview.creating')}
        </Text>
        <ProgressBar progress={state.progress} label={t('preview.creating')} />
      </View>
    );
  }
  if (state.phase === 'failed') {
    return (
      <ErrorState
        title={t(FAILURE_TITLE_KEYS[state.step])}
        error={state.error}
        onRetry={reload}
      />
    );
  }
  const { preview } = state;
  return (
    <>
      {preview.kind === 'draft' && preview.unreadableCount > 0 && (
        <Banner
          variant="warning"
          message={t('preview.unreadable', { count: preview.unreadableCount })}
          style={styles.warning}
        />
      )}
      <PdfDocumentView
        bytes={preview.bytes}
        pageCount={preview.pageCount}
        paperSize={preview.options.paperSize}
        onLoad={markOnScreen}
        onError={showViewerError}
      />
    </>
  );
}

const useStyles = createThemedStyles(() => ({
  loading: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xxxl,
  },
  warning: { borderRadius: 0 },
}));
