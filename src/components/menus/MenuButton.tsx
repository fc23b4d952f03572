import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  IconButton,
  type IconButtonProps,
  type SheetAction,
} from '../ui';

interface MenuButtonProps extends Partial<
  Pick<
    IconButtonProps,
    'icon' | 'iconSize' | 'label' | 'tone' | 'variant' | 'disabled'
  >
> {
  /** The sheet's title. */
  title: string;
  actions: readonly SheetAction[];
  onOpen?(): void;
}

/** An icon button, "More options" by default, that opens a sheet of `actions`. */
export function MenuButton({
  title,
  actions,
  onOpen,
  ...buttonProps
}: MenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreOptions')}
        {...buttonProps}
        onPress={() => {
          onOpen?.();
          setIsSheetOpen(true);
        }}
      />
      <ActionSheet
        visible={isSheetOpen}
        title={title}
        actions={actions}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
