import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLowStorageText } from '../../components/media/useLowStorageText';
import { Banner } from '../../components/ui';
import { createLimitError } from '../../domain/limits';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { getErrorMessage } from '../../i18n';
import { spacing } from '../../theme';
import { isStorageLow } from '../../usecases/storage/isStorageLow';
import type { Capture } from './useCapture';

interface CameraNoticesProps {
  capture: Capture;
  isAtLimit: boolean;
}

/** The most urgent reason why the next shot may not be stored. */
export function CameraNotices({
  capture: { failure, retrySave, discardFailure },
  isAtLimit,
}: CameraNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const lowStorageText = useLowStorageText();
  const { data: isLow } = useStoredQuery({
    queryKey: ['isStorageLow'],
    tables: ['photos'],
    load: isStorageLow,
  });

  function renderBanner(): ReactElement | null {
    if (failure) {
      return (
        <Banner
          variant="error"
          title={t('camera.saveFailed')}
          message={getErrorMessage(t, failure.error)}
          action={{ label: t('common.retry'), onPress: retrySave }}
          dismissLabel={t('common.discard')}
          onDismiss={discardFailure}
        />
      );
    }
    if (isAtLimit) {
      return (
        <Banner message={getErrorMessage(t, createLimitError('photoLimit'))} />
      );
    }
    return isLow ? <Banner variant="warning" {...lowStorageText} /> : null;
  }

  const banner = renderBanner();
  return banner && <View style={styles.notice}>{banner}</View>;
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    padding: spacing.sm,
  },
});
