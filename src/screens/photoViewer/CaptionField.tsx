import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/ui';
import { MAX_TEXT_LENGTH } from '../../domain/limits';
import type { Photo } from '../../domain/photo';
import { useAppContext } from '../../hooks/useAppContext';
import { useAutosave, useAutosavedValue } from '../../hooks/useAutosave';
import { getErrorMessage } from '../../i18n';
import { setPhotoCaption } from '../../usecases/photos/editPhoto';

/** Give it `key={photo.id}`, because its autosave key must stay constant. */
export function CaptionField({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const saveError = useAutosave(state => state.error);
  const [caption, setCaption] = useAutosavedValue(
    `${photo.recordId}/caption/${photo.id}`,
    photo.caption,
    value => setPhotoCaption(context, photo, value),
  );
  return (
    <TextField
      hideLabel
      label={t('photos.viewer.caption')}
      placeholder={t('photos.viewer.captionPlaceholder')}
      returnKeyType="done"
      maxLength={MAX_TEXT_LENGTH}
      value={caption}
      onChangeText={setCaption}
      error={saveError ? getErrorMessage(t, saveError) : null}
    />
  );
}
