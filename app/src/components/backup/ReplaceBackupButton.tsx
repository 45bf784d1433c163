import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { AppButton } from '@/components/styled/AppButton';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { resumeBackup } from '@/tasks/backup/upload';
import { trySave } from '@/utils/toast';

/** Lets the owner replace the backup with less data than it holds. */
export const ReplaceBackupButton: FC = () => {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <AppButton
        mode="text"
        label={t('backup.replace.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('backup.replace.title')}
          message={t('backup.replace.message')}
          confirmLabel={t('backup.replace.confirm')}
          onDismiss={() => setIsConfirming(false)}
          onConfirm={() => trySave(() => dispatch(resumeBackup()))}
        />
      )}
    </>
  );
};
