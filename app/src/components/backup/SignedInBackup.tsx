import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/styled/ListRow';
import { ListSection } from '@/components/styled/ListSection';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useRuntime } from '@/hooks/useRuntime';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectBackupStatus } from '@/selectors/backup';

import { AutomaticBackupSwitch } from './AutomaticBackupSwitch';
import { BackupActions } from './BackupActions';
import { BackupStatusCard } from './BackupStatusCard';
import { DiscardBackupDialog } from './DiscardBackupDialog';

export interface SignedInBackupProps {
  hasSystems: boolean;
}

export const SignedInBackup: FC<SignedInBackupProps> = ({ hasSystems }) => {
  const { t } = useTranslation();
  const { backend } = useRuntime().services;
  const localStatus = useStoreSelector(selectBackupStatus);
  const lastBackup = useStoreSelector(state => state.backup.lastBackup);
  const remoteBackup = useAsyncValue(backend.backup.getMetadata);
  const [isDiscarding, setIsDiscarding] = useState(false);

  const isNotRestored =
    localStatus === 'off' && !lastBackup && Boolean(remoteBackup.value);
  const status = isNotRestored ? 'notRestored' : localStatus;
  const metadata = isNotRestored ? remoteBackup.value : lastBackup;

  return (
    <>
      <BackupStatusCard
        status={status}
        metadata={status === 'conflict' ? null : metadata}
      >
        <BackupActions status={status} hasSystems={hasSystems} />
      </BackupStatusCard>
      <ListSection title={t('backup.sections.account')}>
        <AutomaticBackupSwitch
          canEnable={hasSystems && !isNotRestored && !remoteBackup.isLoading}
        />
        {(Boolean(metadata) || status === 'conflict') && (
          <ListRow
            icon="delete"
            iconColor="error"
            title={t('backup.discard.action')}
            description={t('backup.discard.summary')}
            onPress={() => setIsDiscarding(true)}
          />
        )}
      </ListSection>
      {isDiscarding && (
        <DiscardBackupDialog
          onDiscarded={remoteBackup.reload}
          onDismiss={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
};
