import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { Button, Card, IconTile, Text, useConfirm, useShowError } from '../ui';

/** In dp at the default text size. Below it, Delete wraps onto its own line. */
const MIN_TEXT_WIDTH = 130;

interface UnreadableCardProps {
  title: string;
  onDelete(): Promise<unknown>;
}

/** Takes the position of a list row that does not decrypt. */
export function UnreadableCard({
  title,
  onDelete,
}: UnreadableCardProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const confirm = useConfirm();
  const showError = useShowError();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('home.unreadable.deleteTitle'),
      message: t('home.unreadable.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await onDelete().catch(showError);
    }
  }

  return (
    <Card style={styles.card}>
      <IconTile icon="warning-outline" tint="warning" />
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="detail" tone="muted">
          {t('errors.dataUnreadable')}
        </Text>
      </View>
      <Button
        variant="dangerText"
        size="small"
        label={t('common.delete')}
        onPress={confirmDeletion}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingEnd: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
