import type { FC } from 'react';
import { useState } from 'react';

import { RestoreCodeStep } from '@/components/backup/RestoreCodeStep';
import { RestorePreviewStep } from '@/components/backup/RestorePreviewStep';
import { RestoreSourceStep } from '@/components/backup/RestoreSourceStep';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import type { EncryptedBackup } from '@/tasks/backup/backupSources';
import type { OpenedBackup } from '@/tasks/backup/restore';
import { openBackup, openBackupWithStoredCode } from '@/tasks/backup/restore';
import { i18n } from '@/translations/i18n';
import type { ScreenProps } from '@/types/navigation';
import { showToast } from '@/utils/toast';

export const RestoreScreen: FC<ScreenProps<'Restore'>> = ({ navigation }) => {
  const dispatch = useStoreDispatch();
  const [encryptedBackup, setEncryptedBackup] = useState<EncryptedBackup>();
  const [openedBackup, setOpenedBackup] = useState<OpenedBackup | null>(null);

  if (openedBackup) {
    return (
      <RestorePreviewStep
        backup={openedBackup}
        onRestored={() => {
          // The restore may have changed the language.
          showToast(i18n.t('backup.restore.done'));
          navigation.reset({ routes: [{ name: 'Tabs' }] });
        }}
      />
    );
  }
  if (encryptedBackup) {
    return (
      <RestoreCodeStep
        onSubmit={async recoveryCode =>
          setOpenedBackup(
            await dispatch(openBackup(encryptedBackup, recoveryCode)),
          )
        }
        onDiscarded={
          encryptedBackup.metadata ? () => navigation.popToTop() : undefined
        }
      />
    );
  }
  return (
    <RestoreSourceStep
      onLoaded={async backup => {
        setOpenedBackup(await dispatch(openBackupWithStoredCode(backup)));
        setEncryptedBackup(backup);
      }}
    />
  );
};
