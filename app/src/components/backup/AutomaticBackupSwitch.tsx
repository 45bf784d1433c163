import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/forms/SwitchRow';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectIsRecoveryCodeConfirmed } from '@/selectors/backup';
import { backupChanged } from '@/slices/backup';
import { backUpNow } from '@/tasks/backup/upload';
import { trySave } from '@/utils/toast';

import { RecoveryCodeDialog } from './RecoveryCodeDialog';

export interface AutomaticBackupSwitchProps {
  canEnable: boolean;
}

export const AutomaticBackupSwitch: FC<AutomaticBackupSwitchProps> = ({
  canEnable,
}) => {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isEnabled = useStoreSelector(state => state.backup.isEnabled);
  const isCodeConfirmed = useStoreSelector(selectIsRecoveryCodeConfirmed);
  const [isShowingCode, setIsShowingCode] = useState(false);

  const enableBackup = (): void => void trySave(() => dispatch(backUpNow()));
  const handleChange = (isOn: boolean): void => {
    if (!isOn) {
      dispatch(backupChanged({ isEnabled: false }));
    } else if (isCodeConfirmed) {
      enableBackup();
    } else {
      setIsShowingCode(true);
    }
  };

  return (
    <>
      <SwitchRow
        icon="refresh"
        title={t('backup.automatic.title')}
        description={t('backup.automatic.summary')}
        value={isEnabled}
        isDisabled={!isEnabled && !canEnable}
        onChange={handleChange}
      />
      {isShowingCode && (
        <RecoveryCodeDialog
          onConfirmed={() => enableBackup()}
          onDismiss={() => setIsShowingCode(false)}
        />
      )}
    </>
  );
};
