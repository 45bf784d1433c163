import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/layout/Columns';
import { PaywallCard } from '@/components/paywall/PaywallCard';
import { AppText } from '@/components/styled/AppText';
import { useIsUnlocked } from '@/hooks/useIsUnlocked';
import type { AllTimeFigures } from '@/selectors/allTimeFigures';

import { AgeingCard } from './AgeingCard';
import { LifetimeCard } from './LifetimeCard';
import { PaybackCard } from './PaybackCard';
import { RecordsCard } from './RecordsCard';

export interface AllTimeSectionProps {
  allTime: AllTimeFigures;
}

export const AllTimeSection = memo<AllTimeSectionProps>(({ allTime }) => {
  const { t } = useTranslation();
  const isAgeingUnlocked = useIsUnlocked('ageing');
  const { archives, years, lifetime, payback, ageing } = allTime;
  return (
    <>
      <AppText role="heading" variant="titleLarge">
        {t('history.allTime')}
      </AppText>
      <Columns
        start={
          <>
            <LifetimeCard lifetime={lifetime} years={years} />
            <RecordsCard records={lifetime.records} />
          </>
        }
        end={
          <>
            <PaybackCard
              payback={payback}
              systems={archives.map(({ system }) => system)}
            />
            {isAgeingUnlocked ? (
              <AgeingCard ageing={ageing} />
            ) : (
              <PaywallCard feature="ageing" />
            )}
          </>
        }
      />
    </>
  );
});
