import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ErrorNotice } from '@/components/styled/ErrorNotice';
import { ListRow } from '@/components/styled/ListRow';
import { useAccountOperation } from '@/hooks/useAccountOperation';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectIsRecoveryCodeConfirmed } from '@/selectors/backup';
import { shareBackupFile } from '@/tasks/backup/backupSources';

import { RecoveryCodeDialog } from './RecoveryCodeDialog';

export const SaveBackupFileRow: FC = () => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const dispatch = useStoreDispatch();
  const isCodeConfirmed = useStoreSelector(selectIsRecoveryCodeConfirmed);
  const { isRunning, errorText, runOperation } = useAccountOperation();
  const [isShowingCode, setIsShowingCode] = useState(false);
  const saveFile = (): Promise<void> =>
    runOperation(() => dispatch(shareBackupFile()));

  return (
    <>
      <ListRow
        icon="share"
        title={t('backup.file.save')}
        description={t(
          isRunning ? 'backup.file.running' : 'backup.file.summary',
        )}
        trailing={
          isRunning && <ActivityIndicator aria-hidden color={colors.primary} />
        }
        onPress={isCodeConfirmed ? saveFile : () => setIsShowingCode(true)}
      />
      <ErrorNotice errorText={errorText} />
      {isShowingCode && (
        <RecoveryCodeDialog
          onConfirmed={saveFile}
          onDismiss={() => setIsShowingCode(false)}
        />
      )}
    </>
  );
};
