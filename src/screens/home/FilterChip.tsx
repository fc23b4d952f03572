import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ListRow, Sheet } from '../../components/ui';

interface FilterChipProps<Value> {
  title: string;
  options: readonly Value[];
  selectedValues: Value[];
  getLabel(value: Value): string;
  renderIcon?(value: Value): ReactNode;
  onChange(values: Value[]): void;
}

/** Opens a sheet of checkboxes. Each change applies at once. */
export function FilterChip<Value extends string>({
  title,
  options,
  selectedValues,
  getLabel,
  renderIcon,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const isActive = selectedValues.length > 0;
  const label = isActive
    ? t('common.labelWithValue', {
        label: title,
        value:
          selectedValues.length === 1
            ? getLabel(selectedValues[0])
            : selectedValues.length,
      })
    : title;

  function toggleValue(value: Value): void {
    onChange(
      selectedValues.includes(value)
        ? selectedValues.filter(each => each !== value)
        : [...selectedValues, value],
    );
  }

  return (
    <>
      <Chip
        label={label}
        trailingIcon="chevron-down"
        selected={isActive}
        aria-expanded={isSheetOpen}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        visible={isSheetOpen}
        title={title}
        padded={false}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        {options.map(value => (
          <ListRow
            key={value}
            control="checkbox"
            checked={selectedValues.includes(value)}
            title={getLabel(value)}
            trailing={renderIcon?.(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </Sheet>
    </>
  );
}
