import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { MediaScreen } from '../../components/media/MediaScreen';
import {
  Button,
  IconButton,
  SegmentedControl,
  useDirection,
  useShowError,
} from '../../components/ui';
import type { RecordDetail } from '../../domain/recordDetail';
import { useAppContext } from '../../hooks/useAppContext';
import { useFormatters } from '../../hooks/useFormatters';
import { sizes, spacing } from '../../theme';
import { rotatePhoto } from '../../usecases/photos/editPhoto';
import { CaptionField } from './CaptionField';
import { PairingChip } from './PairingChip';
import { PhotoMenu } from './PhotoMenu';
import { PhotoStage, type PhotoVersion } from './PhotoStage';

interface PhotoViewerProps {
  /** Has at least one photo. */
  detail: RecordDetail;
  initialPhotoId: string;
}

export function PhotoViewer({
  detail,
  initialPhotoId,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const context = useAppContext();
  const navigation = useNavigation();
  const showError = useShowError();
  const nextSwipeDirection = useDirection() === 'rtl' ? 1 : -1;
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const [version, setVersion] = useState<PhotoVersion>('annotated');

  const { record, photos } = detail;
  const photo = photos.find(({ id }) => id === photoId) ?? photos[0];
  const index = photos.indexOf(photo);

  function showNeighbor(offset: number): void {
    setPhotoId((photos[index + offset] ?? photo).id);
  }

  function handleDeleted(): void {
    if (photos.length === 1) {
      navigation.goBack();
    } else {
      showNeighbor(index === photos.length - 1 ? -1 : 1);
    }
  }

  return (
    <MediaScreen
      backIcon="back"
      title={t('photos.viewer.position', {
        current: formatInteger(index + 1),
        total: formatInteger(photos.length),
      })}
      action={
        <PhotoMenu record={record} photo={photo} onDeleted={handleDeleted} />
      }
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.stage}>
          <PhotoStage
            photo={photo}
            version={version}
            onSwipe={direction => showNeighbor(direction * nextSwipeDirection)}
          />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.panel}
          contentContainerStyle={styles.panelContent}
        >
          <View style={styles.row}>
            <IconButton
              variant="media"
              icon="chevron-back"
              label={t('photos.viewer.previous')}
              disabled={index === 0}
              onPress={() => showNeighbor(-1)}
            />
            <View style={styles.fill}>
              <SegmentedControl<PhotoVersion>
                label={t('photos.viewer.version')}
                value={version}
                onChange={setVersion}
                options={[
                  { value: 'annotated', label: t('photos.viewer.annotated') },
                  { value: 'original', label: t('photos.viewer.original') },
                ]}
              />
            </View>
            <IconButton
              variant="media"
              icon="chevron-forward"
              label={t('photos.viewer.next')}
              disabled={index === photos.length - 1}
              onPress={() => showNeighbor(1)}
            />
          </View>
          {!!detail.previous?.photos.length && (
            <PairingChip detail={detail} photo={photo} />
          )}
          <CaptionField key={photo.id} photo={photo} />
          <View style={[styles.row, styles.actions]}>
            <Button
              variant="secondary"
              icon="refresh"
              label={t('photos.viewer.rotate')}
              onPress={() => rotatePhoto(context, photo).catch(showError)}
              style={styles.rotateButton}
            />
            <Button
              icon="create-outline"
              label={t('photos.viewer.annotate')}
              onPress={() => {
                setVersion('annotated');
                navigation.navigate('PhotoAnnotator', {
                  recordId: record.id,
                  photoId: photo.id,
                });
              }}
              style={styles.annotateButton}
            />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, minHeight: 2 * sizes.touchTarget },
  panel: { flexGrow: 0 },
  panelContent: {
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  actions: { flexWrap: 'wrap' },
  rotateButton: { flexGrow: 1, maxWidth: '100%' },
  annotateButton: { flexGrow: 6, maxWidth: '100%' },
});
