import type { FC } from 'react';

import { BaseDialog } from './BaseDialog';

export interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => unknown;
  /** Called on cancel, and before `onConfirm`. */
  onDismiss: () => void;
}

export const ConfirmDialog: FC<ConfirmDialogProps> = ({
  confirmLabel,
  isDestructive,
  onConfirm,
  ...dialogProps
}) => (
  <BaseDialog
    {...dialogProps}
    confirm={{
      label: confirmLabel,
      mode: isDestructive ? 'destructive' : 'filled',
      onPress: () => {
        dialogProps.onDismiss();
        onConfirm();
      },
    }}
  />
);
