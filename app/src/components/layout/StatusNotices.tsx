import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupNotice } from '@/components/backup/BackupNotice';
import { NoticeCard } from '@/components/styled/NoticeCard';
import { OverSeaNotices } from '@/components/systems/OverSeaNotices';
import { useLastUpdatedText } from '@/hooks/useLastUpdatedText';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { statusChanged } from '@/slices/status';
import { refreshAll } from '@/tasks/refreshAll';

/** Problems with storage or the connection that affect the figures shown. */
export const StatusNotices: FC = () => {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const lastUpdatedText = useLastUpdatedText();
  const hasUnsavedChanges = useStoreSelector(
    ({ status }) => status.hasUnsavedChanges,
  );
  const hasDamagedData = useStoreSelector(
    ({ status }) => status.hasDamagedData,
  );
  const connectionProblem = useStoreSelector(({ status }) =>
    status.isOnline ? status.expectationError : 'offline',
  );
  const retryRefresh = (): Promise<void> =>
    dispatch(refreshAll({ isForced: true }));

  return (
    <>
      {hasUnsavedChanges && (
        <NoticeCard
          tone="error"
          icon="database"
          title={t('common.storageFull.title')}
          message={t('common.storageFull.message')}
          actionIcon="refresh"
          onPress={retryRefresh}
        />
      )}
      {hasDamagedData && (
        <NoticeCard
          tone="error"
          icon="database"
          title={t('common.damagedData.title')}
          message={t('common.damagedData.message')}
          actionIcon="close"
          onPress={() => dispatch(statusChanged({ hasDamagedData: false }))}
        />
      )}
      <BackupNotice />
      <OverSeaNotices />
      {connectionProblem && (
        <NoticeCard
          tone="info"
          icon="cloud-off"
          title={t(`common.connection.${connectionProblem}`)}
          message={lastUpdatedText ?? t('common.connection.neverUpdated')}
          actionIcon="refresh"
          onPress={retryRefresh}
        />
      )}
    </>
  );
};
