import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SIGNATURE_VIEW_BOX, type Signature } from '../../domain/signature';
import { useFormatters } from '../../hooks/useFormatters';
import {
  createThemedStyles,
  radius,
  signatureColors,
  spacing,
} from '../../theme';
import { Banner, IconButton, Text } from '../ui';

const { width, height } = SIGNATURE_VIEW_BOX;

/** Wider than on the pad, because the card shows the strokes much smaller. */
const STROKE_WIDTH = 8;

interface SignatureCardProps {
  signature: Signature;
  isStale: boolean;
  onSignAgain(): void;
  onDelete(): void;
}

export function SignatureCard({
  signature: { signerName: name, role, strokesSvg, signedAt },
  isStale,
  onSignAgain,
  onDelete,
}: SignatureCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime } = useFormatters();

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <View
          accessible
          role="img"
          aria-label={t('signature.imageLabel', { name })}
          style={styles.paper}
        >
          <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
            <Path
              d={strokesSvg}
              fill="none"
              stroke={signatureColors.ink}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="detail" tone="secondary">
            {t(`signature.roles.${role}`)}
          </Text>
          <Text variant="caption" tone="muted">
            {formatDateTime(signedAt)}
          </Text>
        </View>
        <IconButton
          icon="trash-outline"
          tone="muted"
          label={t('signature.delete', { name })}
          onPress={onDelete}
          style={styles.deleteButton}
        />
      </View>
      {isStale && (
        <Banner
          variant="warning"
          message={t('signature.stale')}
          action={{ label: t('signature.signAgain'), onPress: onSignAgain }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  paper: {
    width: '36%',
    aspectRatio: width / height,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sm,
    backgroundColor: signatureColors.paper,
  },
  texts: { flex: 1 },
  deleteButton: { marginHorizontal: -spacing.sm },
}));
