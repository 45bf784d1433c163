import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupMetadata } from '@sonnensoll/core/account';

import { AppText } from '@/components/styled/AppText';
import { Footnote } from '@/components/styled/Footnote';
import { IconDisc } from '@/components/styled/IconDisc';
import { LIVE_REGION_PROPS } from '@/components/styled/liveRegion';
import { Card, Fill, Row } from '@/components/styled/primitives';
import { useLastBackupText } from '@/hooks/useLastBackupText';

import type { DisplayedStatus } from './statusStyles';
import { STATUS_STYLES } from './statusStyles';

export interface BackupStatusCardProps extends PropsWithChildren {
  status: DisplayedStatus;
  metadata?: BackupMetadata | null;
}

export const BackupStatusCard: FC<BackupStatusCardProps> = ({
  status,
  metadata,
  children,
}) => {
  const { t } = useTranslation();
  const lastBackupText = useLastBackupText(metadata);
  return (
    <Card>
      <Row $gap={1.5} {...LIVE_REGION_PROPS}>
        <IconDisc {...STATUS_STYLES[status]} />
        <Fill>
          <AppText role="heading" variant="titleLarge">
            {t(`backup.status.${status}.title`)}
          </AppText>
          {lastBackupText !== undefined && (
            <Footnote>{lastBackupText}</Footnote>
          )}
        </Fill>
      </Row>
      <AppText color="onSurfaceVariant">
        {t(`backup.status.${status}.message`)}
      </AppText>
      {children}
    </Card>
  );
};
