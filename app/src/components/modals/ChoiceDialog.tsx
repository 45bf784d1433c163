import type { ReactElement } from 'react';

import type { RadioListProps } from '@/components/forms/RadioList';
import { RadioList } from '@/components/forms/RadioList';

import { BaseDialog } from './BaseDialog';

export interface ChoiceDialogProps<
  Value extends string,
> extends RadioListProps<Value> {
  /** Called on close, and before `onChange`. */
  onDismiss: () => void;
}

export const ChoiceDialog = <Value extends string>({
  onChange,
  onDismiss,
  ...listProps
}: ChoiceDialogProps<Value>): ReactElement => (
  <BaseDialog title={listProps.label} onDismiss={onDismiss}>
    <RadioList
      {...listProps}
      onChange={value => {
        onDismiss();
        onChange(value);
      }}
    />
  </BaseDialog>
);
