import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/components/layout/LoadingState';
import { AppText } from '@/components/styled/AppText';
import { NoticeCard } from '@/components/styled/NoticeCard';
import { Column } from '@/components/styled/primitives';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsUnlocked } from '@/hooks/useIsUnlocked';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import type { MonthResult } from '@/selectors/portfolio';

export interface RawYieldProps {
  result: MonthResult;
}

/** A month's kWh without a verdict. Subscribers also learn why there is none. */
export const RawYield: FC<RawYieldProps> = ({
  result: { totalKwh, isComplete, omittedSystems },
}) => {
  const { t } = useTranslation();
  const { formatKwh } = useFormatter();
  const isUnlocked = useIsUnlocked('verdict');
  const isSyncing = useStoreSelector(
    ({ status }) => status.isSyncingExpectations,
  );
  const reason = omittedSystems.find(
    omitted => omitted.reason !== 'noYield',
  )?.reason;
  const isLoadingWeather = reason === 'missingWeather' && isSyncing;

  if (totalKwh === undefined) {
    return (
      <AppText variant="bodyLarge" align="center">
        {t('overview.noVerdict.noYield')}
      </AppText>
    );
  }
  return (
    <>
      <Column $gap={0} accessible testID="raw-yield">
        <AppText
          variant="displayMedium"
          align="center"
          maxFontSizeMultiplier={1.1}
        >
          {formatKwh(totalKwh)}
        </AppText>
        <AppText variant="bodyLarge" color="onSurfaceVariant" align="center">
          {t(isComplete ? 'overview.rawComplete' : 'overview.rawPartial')}
        </AppText>
      </Column>
      {isUnlocked && isLoadingWeather && (
        <LoadingState message={t('overview.loadingWeather')} />
      )}
      {isUnlocked && reason && !isLoadingWeather && (
        <NoticeCard
          tone="info"
          icon="clock-outline"
          title={t('overview.noVerdict.title')}
          message={t(`overview.noVerdict.${reason}`)}
        />
      )}
    </>
  );
};
