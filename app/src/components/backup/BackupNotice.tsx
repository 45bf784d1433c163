import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '@/components/styled/NoticeCard';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectBackupStatus } from '@/selectors/backup';

import { STATUS_STYLES } from './statusStyles';

/** Tells the owner that automatic backup has stopped. */
export const BackupNotice: FC = () => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const status = useStoreSelector(selectBackupStatus);
  return (
    STATUS_STYLES[status].tone === 'warning' && (
      <NoticeCard
        tone="warning"
        icon="cloud-off"
        title={t('backup.stopped')}
        message={t(`backup.status.${status}.title`)}
        onPress={() => navigation.navigate('Backup')}
      />
    )
  );
};
