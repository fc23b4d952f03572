import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MediaScreen } from '../../components/media/MediaScreen';
import { PhotoImportStatus } from '../../components/media/PhotoImportStatus';
import { usePhotoImport } from '../../components/media/usePhotoImport';
import { Button, EmptyState, type ButtonProps } from '../../components/ui';
import { getRemainingPhotoCount } from '../../domain/photoList';
import type { RecordTarget } from '../../domain/record';
import type { RecordDetail } from '../../domain/recordDetail';
import { spacing } from '../../theme';

interface CameraUnavailableProps {
  target: RecordTarget;
  detail: RecordDetail | null;
  reason: 'denied' | 'unavailable';
  /** The action that can make the camera available. */
  action: ButtonProps;
}

export function CameraUnavailable({
  target,
  detail,
  reason,
  action,
}: CameraUnavailableProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photoImport = usePhotoImport(target);
  const remainingCount = getRemainingPhotoCount(detail?.photos ?? []);

  async function importFromLibrary(): Promise<void> {
    const result = await photoImport.startImport('library', remainingCount);
    if (result?.failures.length === 0 && result.omittedCount === 0) {
      navigation.goBack();
    }
  }

  return (
    <MediaScreen backIcon="close" title={t('photos.camera')}>
      <EmptyState
        icon="camera-outline"
        tint="warning"
        title={t(`camera.${reason}.title`)}
        message={t(`camera.${reason}.message`)}
      >
        <View style={styles.actions}>
          <PhotoImportStatus photoImport={photoImport} />
          <Button {...action} />
          <Button
            variant="secondary"
            icon="images-outline"
            label={t('photos.import')}
            disabled={remainingCount === 0}
            onPress={importFromLibrary}
          />
        </View>
      </EmptyState>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, width: '100%', maxWidth: 300 },
});
