import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Chip, Icon, SearchField } from '../../components/ui';
import { SEVERITIES, STATUSES } from '../../domain/record';
import { isFilterActive, NO_FILTER } from '../../domain/recordFilter';
import type { FilterStore } from '../../store/filterStore';
import { SEVERITY_ICONS, spacing, useTheme } from '../../theme';
import { FilterChip } from './FilterChip';

export function FilterBar({ store }: { store: FilterStore }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { query, filter, setQuery, changeFilter } = useStore(store);

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('home.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip
          role="checkbox"
          label={t('home.all')}
          selected={!isFilterActive(filter)}
          onPress={() => changeFilter(NO_FILTER)}
        />
        <FilterChip
          title={t('status.label')}
          options={STATUSES}
          selectedValues={filter.statuses}
          getLabel={status => t(`status.${status}`)}
          onChange={statuses => changeFilter({ statuses })}
        />
        <FilterChip
          title={t('severity.label')}
          options={SEVERITIES}
          selectedValues={filter.severities}
          getLabel={severity => t(`severity.${severity}`)}
          renderIcon={severity => (
            <Icon
              name={SEVERITY_ICONS[severity]}
              color={colors.severity[severity].accent}
            />
          )}
          onChange={severities => changeFilter({ severities })}
        />
        <Chip
          role="checkbox"
          label={t('home.overdue')}
          selected={filter.isOverdueOnly}
          onPress={() => changeFilter({ isOverdueOnly: !filter.isOverdueOnly })}
        />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter },
  chips: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
});
