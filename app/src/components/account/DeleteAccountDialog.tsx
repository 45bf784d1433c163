import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccountDeletion } from '@sonnensoll/core/account';

import { BaseDialog } from '@/components/modals/BaseDialog';
import { ErrorNotice } from '@/components/styled/ErrorNotice';
import { useAccountOperation } from '@/hooks/useAccountOperation';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { deleteAccount } from '@/tasks/account/session';

export interface DeleteAccountDialogProps {
  onDeleted: (deletion: AccountDeletion) => void;
  onDismiss: () => void;
}

export const DeleteAccountDialog: FC<DeleteAccountDialogProps> = ({
  onDeleted,
  onDismiss,
}) => {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { isRunning, errorText, runOperation } = useAccountOperation();
  return (
    <BaseDialog
      title={t('account.delete.title')}
      message={t('account.delete.message')}
      onDismiss={onDismiss}
      confirm={{
        label: t('common.delete'),
        mode: 'destructive',
        isLoading: isRunning,
        onPress: () =>
          runOperation(async () => onDeleted(await dispatch(deleteAccount()))),
      }}
    >
      <ErrorNotice errorText={errorText} />
    </BaseDialog>
  );
};
