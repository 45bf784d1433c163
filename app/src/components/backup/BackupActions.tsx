import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/styled/AppButton';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { backUpNow, resumeBackup } from '@/tasks/backup/upload';
import { trySave } from '@/utils/toast';

import { ReplaceBackupButton } from './ReplaceBackupButton';
import type { DisplayedStatus } from './statusStyles';

export interface BackupActionsProps {
  status: DisplayedStatus;
  hasSystems: boolean;
}

/** The next steps that a signed-in owner can take in `status`. */
export const BackupActions: FC<BackupActionsProps> = ({
  status,
  hasSystems,
}) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const dispatch = useStoreDispatch();
  const restoreButton = (
    <AppButton
      icon="download"
      label={t('backup.restore.action')}
      onPress={() => navigation.navigate('Restore')}
    />
  );
  switch (status) {
    case 'off':
      return null;
    case 'notRestored':
    case 'conflict':
      return restoreButton;
    case 'damagedData':
    case 'noSystems':
      return (
        <>
          {restoreButton}
          {hasSystems && <ReplaceBackupButton />}
        </>
      );
    case 'discarded':
    case 'tooLarge':
      return (
        <AppButton
          label={t('backup.backUpNow')}
          onPress={() => trySave(() => dispatch(resumeBackup()))}
        />
      );
    default:
      return (
        <AppButton
          mode="tonal"
          label={t('backup.backUpNow')}
          isLoading={status === 'uploading'}
          onPress={() => trySave(() => dispatch(backUpNow()))}
        />
      );
  }
};
