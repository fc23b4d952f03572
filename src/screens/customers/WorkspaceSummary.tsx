import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CUSTOMER_ICONS } from '../../components/customers/customerIcons';
import { getCustomerSummary } from '../../components/customers/getCustomerSummary';
import {
  Card,
  Icon,
  IconTile,
  Pressable,
  Skeleton,
  Text,
} from '../../components/ui';
import { countOutstandingRecords } from '../../domain/customerLists';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { spacing, useTheme } from '../../theme';
import { CustomerDetailsSheet } from './CustomerDetailsSheet';
import type { WorkspaceProps } from './useWorkspace';

/** The summary does not scroll, so large text must leave room for the lists. */
const MAX_FONT_SCALE = 1.3;
/** The window height, divided by the font scale, below which the tiles are omitted. */
const MIN_HEIGHT_FOR_TILES = 400;

interface CountTileProps {
  label: string;
  /** Undefined while loading. */
  count: number | undefined;
  accentColor: string;
}

function CountTile({
  label,
  count,
  accentColor,
}: CountTileProps): ReactElement {
  const { formatInteger } = useFormatters();
  return (
    <Card style={[styles.tile, { borderTopColor: accentColor }]}>
      <View accessible>
        {count === undefined ? (
          <Skeleton width={32} height={22} style={styles.countSkeleton} />
        ) : (
          <Text variant="largeTitle" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatInteger(count)}
          </Text>
        )}
        <Text
          variant="detail"
          tone="muted"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </Card>
  );
}

export function WorkspaceSummary({
  customer,
  workspace: { records, equipment },
}: WorkspaceProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const { height, fontScale } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const counts = useMemo(
    () => records.data && countOutstandingRecords(records.data, today),
    [records.data, today],
  );

  return (
    <View style={styles.summary}>
      <Pressable
        accessibilityHint={t('customers.workspace.details')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.identity}
      >
        <IconTile icon={CUSTOMER_ICONS[customer.kind]} size={56} />
        <View style={styles.texts}>
          <Text
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {customer.name}
          </Text>
          <Text
            variant="detail"
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {getCustomerSummary(t, customer)}
          </Text>
        </View>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Pressable>
      {height / fontScale >= MIN_HEIGHT_FOR_TILES && (
        <View style={styles.tiles}>
          <CountTile
            label={t('customers.workspace.open')}
            count={counts?.openCount}
            accentColor={colors.primary}
          />
          <CountTile
            label={t('home.overdue')}
            count={counts?.overdueCount}
            accentColor={colors.dangerText}
          />
          <CountTile
            label={t('customers.workspace.tabs.equipment')}
            count={equipment.data?.length}
            accentColor={colors.borderStrong}
          />
        </View>
      )}
      {isSheetOpen && (
        <CustomerDetailsSheet
          customer={customer}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.md,
    paddingTop: spacing.gutter,
    paddingHorizontal: spacing.gutter,
  },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    paddingVertical: 6,
    paddingEnd: spacing.xs,
    borderTopWidth: 3,
  },
  countSkeleton: { marginVertical: spacing.xs },
});
