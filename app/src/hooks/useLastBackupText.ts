import { useTranslation } from 'react-i18next';

import type { BackupMetadata } from '@sonnensoll/core/account';

import { useFormatter } from './useFormatter';

export const useLastBackupText = (
  metadata: BackupMetadata | null | undefined,
): string | undefined => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  return metadata
    ? t('backup.lastBackup', {
        time: formatDateTime(Date.parse(metadata.updatedAt)),
      })
    : undefined;
};
