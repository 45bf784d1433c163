import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/styled/AppButton';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectBackupStatus } from '@/selectors/backup';

import { AutomaticBackupSwitch } from './AutomaticBackupSwitch';
import { BackupStatusCard } from './BackupStatusCard';

export const SignedOutBackup: FC = () => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const status = useStoreSelector(selectBackupStatus);
  return (
    <>
      <BackupStatusCard status={status}>
        <AppButton
          label={t('account.signIn.title')}
          onPress={() => navigation.navigate('SignIn', { reason: 'backup' })}
        />
      </BackupStatusCard>
      {status === 'sessionLost' && <AutomaticBackupSwitch canEnable={false} />}
    </>
  );
};
