import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/styled/ListRow';
import { useLastBackupText } from '@/hooks/useLastBackupText';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectBackupStatus } from '@/selectors/backup';

export const BackupRow: FC = () => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const status = useStoreSelector(selectBackupStatus);
  const lastBackupText = useLastBackupText(
    useStoreSelector(state => state.backup.lastBackup),
  );
  const isHealthy = status === 'upToDate' || status === 'pending';
  return (
    <ListRow
      icon="cloud"
      title={t('backup.title')}
      description={
        isHealthy && lastBackupText
          ? lastBackupText
          : t(`backup.status.${status}.title`)
      }
      onPress={() => navigation.navigate('Backup')}
    />
  );
};
