import type { ReactElement } from 'react';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon?: IconName;
  destructive?: boolean;
  disabled?: boolean;
  onPress(): void;
}

interface ActionSheetProps extends Pick<
  SheetProps,
  'visible' | 'title' | 'onClose' | 'header'
> {
  actions: readonly SheetAction[];
}

/** Closes, then runs the chosen action. */
export function ActionSheet({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} padded={false}>
      {actions.map(action => (
        <ListRow
          key={action.label}
          title={action.label}
          subtitle={action.description}
          icon={action.icon}
          tone={action.destructive ? 'danger' : undefined}
          disabled={action.disabled}
          chevron={false}
          onPress={() => {
            sheetProps.onClose();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
