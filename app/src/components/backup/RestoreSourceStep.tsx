import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountRow } from '@/components/account/AccountRow';
import { LoadingState } from '@/components/layout/LoadingState';
import { Screen } from '@/components/layout/Screen';
import { StepIntro } from '@/components/layout/StepIntro';
import { ErrorNotice } from '@/components/styled/ErrorNotice';
import { ListRow } from '@/components/styled/ListRow';
import { NoticeCard } from '@/components/styled/NoticeCard';
import { Column } from '@/components/styled/primitives';
import { useAccountOperation } from '@/hooks/useAccountOperation';
import { useSignInGate } from '@/hooks/useSignInGate';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectIsSignedIn } from '@/selectors/account';
import type { EncryptedBackup } from '@/tasks/backup/backupSources';
import { downloadBackup, pickBackupFile } from '@/tasks/backup/backupSources';

export interface RestoreSourceStepProps {
  /** If it rejects, this step shows the error. */
  onLoaded: (backup: EncryptedBackup) => Promise<void>;
}

export const RestoreSourceStep: FC<RestoreSourceStepProps> = ({ onLoaded }) => {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const requireSignIn = useSignInGate();
  const isSignedIn = useStoreSelector(selectIsSignedIn);
  const { isRunning, errorText, runOperation } = useAccountOperation();
  const [isAccountEmpty, setIsAccountEmpty] = useState(false);
  if (isAccountEmpty && !isSignedIn) {
    setIsAccountEmpty(false);
  }

  const loadFromAccount = async (): Promise<void> => {
    const backup = await dispatch(downloadBackup());
    setIsAccountEmpty(backup === null);
    if (backup) {
      await onLoaded(backup);
    }
  };
  const signInAndLoad = async (): Promise<void> => {
    if (await requireSignIn('restore')) {
      await runOperation(loadFromAccount);
    }
  };
  const loadFromFile = async (): Promise<void> => {
    const backup = await dispatch(pickBackupFile());
    if (backup) {
      await onLoaded(backup);
    }
  };

  return (
    <Screen title={t('backup.restore.action')} isNarrow>
      {isRunning ? (
        <LoadingState message={t('backup.restore.loading')} />
      ) : (
        <>
          <StepIntro
            icon="download"
            title={t('backup.source.title')}
            message={t('backup.source.message')}
          />
          <ErrorNotice errorText={errorText} />
          {isAccountEmpty && (
            <NoticeCard
              tone="info"
              icon="info"
              title={t('backup.source.empty.title')}
              message={t('backup.source.empty.message')}
            />
          )}
          <Column $gap={0.5}>
            <ListRow
              icon="cloud"
              title={t('backup.source.account.title')}
              description={t('backup.source.account.summary')}
              onPress={signInAndLoad}
            />
            <ListRow
              icon="document"
              title={t('backup.source.file.title')}
              description={t('backup.source.file.summary')}
              onPress={() => runOperation(loadFromFile)}
            />
          </Column>
          {isSignedIn && <AccountRow />}
        </>
      )}
    </Screen>
  );
};
