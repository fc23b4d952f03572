import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/ui';
import { useStartRecord } from '../../hooks/useStartRecord';
import { createThemedStyles, spacing } from '../../theme';

/** Each tab has its own, because selecting records replaces it. */
export function NewRecordFooter({
  customerId,
}: {
  customerId: string;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const startRecord = useStartRecord();
  return (
    <View style={styles.footer}>
      <Button
        icon="add"
        label={t('home.newRecord')}
        onPress={() => startRecord({ customerId })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
