import type { ReactElement, ReactNode } from 'react';
import { TextField } from '../ui';
export interface DictationFieldProps {
  label: string;
  isLabelHidden?: boolean;
  placeholder?: string;
  value: string;
  maxLength: number;
  onChangeText(text: string): void;
  extraActions?: ReactNode;
}

export function DictationField({
  isLabelHidden,
  extraActions,
  ...fieldProps
}: DictationFieldProps): ReactElement {
  return (
    <>
      <TextField {...fieldProps} hideLabel={isLabelHidden} multiline />
      {extraActions}
    </>
  );
}
