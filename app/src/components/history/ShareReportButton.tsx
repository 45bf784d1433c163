import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/styled/AppButton';
import { useIsUnlocked } from '@/hooks/useIsUnlocked';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { shareReport } from '@/tasks/shareReport';
import { logger } from '@/utils/logger';
import { showToast } from '@/utils/toast';

export interface ShareReportButtonProps {
  year: number;
}

export const ShareReportButton: FC<ShareReportButtonProps> = ({ year }) => {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const navigation = useStackNavigation();
  const isUnlocked = useIsUnlocked('report');
  const [isSharing, setIsSharing] = useState(false);

  const sharePdf = async (): Promise<void> => {
    setIsSharing(true);
    try {
      await dispatch(shareReport(year));
    } catch (error) {
      logger.error('sharing the report failed', error);
      showToast(t('common.shareFailed'));
    }
    setIsSharing(false);
  };
  const openPaywall = (): void =>
    navigation.navigate('Paywall', { feature: 'report' });

  return (
    <AppButton
      mode={isUnlocked ? 'filled' : 'tonal'}
      icon={isUnlocked ? 'share' : 'lock'}
      label={t('report.share')}
      isLoading={isSharing}
      onPress={isUnlocked ? sharePdf : openPaywall}
    />
  );
};
