import { useState, type ReactElement } from 'react';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { OptionSheet, type SheetOption } from './OptionSheet';

interface OptionRowProps<Value> {
  title: string;
  icon?: IconName;
  options: readonly SheetOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A row that shows the current option and opens a sheet with all of them. */
export function OptionRow<Value extends string | number | null>({
  icon,
  ...sheetProps
}: OptionRowProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title, options, value } = sheetProps;
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        {...sheetProps}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
