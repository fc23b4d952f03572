import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  disabled?: boolean;
}

interface OptionSheetProps<Value> extends Pick<
  SheetProps,
  'visible' | 'title' | 'onClose' | 'header' | 'footer'
> {
  options: readonly SheetOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A radio list that closes when an option is chosen. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps} padded={false}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map(option => (
          <ListRow
            key={String(option.value)}
            control="radio"
            checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            leading={option.leading}
            disabled={option.disabled}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
