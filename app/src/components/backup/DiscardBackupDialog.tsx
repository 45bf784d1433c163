import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { BaseDialog } from '@/components/modals/BaseDialog';
import { AppText } from '@/components/styled/AppText';
import { ErrorNotice } from '@/components/styled/ErrorNotice';
import { useAccountOperation } from '@/hooks/useAccountOperation';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useLastBackupText } from '@/hooks/useLastBackupText';
import { useRuntime } from '@/hooks/useRuntime';
import { discardBackup } from '@/tasks/backup/upload';
import { getErrorText } from '@/utils/getErrorText';
import { showToast } from '@/utils/toast';

export interface DiscardBackupDialogProps {
  /** Called after `onDismiss`. */
  onDiscarded: () => void;
  onDismiss: () => void;
}

/** Deletes exactly the revision whose date it shows. */
export const DiscardBackupDialog: FC<DiscardBackupDialogProps> = ({
  onDiscarded,
  onDismiss,
}) => {
  const { t } = useTranslation();
  const { store, services } = useRuntime();
  const { isRunning, errorText, runOperation } = useAccountOperation();
  const remoteBackup = useAsyncValue(services.backend.backup.getMetadata);
  const lastBackupText = useLastBackupText(remoteBackup.value);
  const hasLoadFailed = remoteBackup.error !== undefined;

  const discardShownBackup = async (): Promise<void> => {
    await store.dispatch(discardBackup(remoteBackup.value?.revision));
    onDismiss();
    onDiscarded();
    showToast(t('backup.discard.done'));
  };

  return (
    <BaseDialog
      title={t('backup.discard.title')}
      message={t('backup.discard.message')}
      onDismiss={onDismiss}
      confirm={{
        label: t('common.delete'),
        mode: 'destructive',
        isLoading: isRunning || remoteBackup.isLoading,
        isDisabled: hasLoadFailed,
        onPress: () => runOperation(discardShownBackup),
      }}
    >
      {lastBackupText !== undefined && (
        <AppText variant="titleSmall">{lastBackupText}</AppText>
      )}
      <ErrorNotice
        errorText={hasLoadFailed ? getErrorText(remoteBackup.error) : errorText}
      />
    </BaseDialog>
  );
};
