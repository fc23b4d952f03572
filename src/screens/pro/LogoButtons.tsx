import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionSheet, Button, useShowError } from '../../components/ui';
import { useAppContext } from '../../hooks/useAppContext';
import type { EncodedImage } from '../../imaging/skiaImages';
import { spacing } from '../../theme';
import {
  pickLogo,
  type LogoSource,
} from '../../usecases/businessProfile/pickLogo';

interface LogoButtonsProps {
  hasLogo: boolean;
  onChange(logo: EncodedImage | null): void;
}

export function LogoButtons({
  hasLogo,
  onChange,
}: LogoButtonsProps): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const picking = useMutation({
    mutationFn: (source: LogoSource) => pickLogo(context, source),
    onSuccess(logo) {
      if (logo) {
        onChange(logo);
      }
    },
    onError: useShowError(),
  });

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        size="medium"
        icon="image-outline"
        label={
          hasLogo ? t('pro.profile.replaceLogo') : t('pro.profile.addLogo')
        }
        loading={picking.isPending}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      {hasLogo && (
        <Button
          variant="dangerText"
          size="medium"
          label={t('pro.profile.removeLogo')}
          onPress={() => onChange(null)}
          style={styles.button}
        />
      )}
      <ActionSheet
        visible={isSheetOpen}
        title={t('pro.profile.logo')}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          {
            label: t('pro.profile.fromLibrary'),
            icon: 'images-outline',
            onPress: () => picking.mutate('library'),
          },
          {
            label: t('pro.profile.fromFiles'),
            description: t('pro.profile.logoHint'),
            icon: 'folder-outline',
            onPress: () => picking.mutate('files'),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
