import type { FC } from 'react';

import { PaywallCard } from '@/components/paywall/PaywallCard';
import { StringsRow } from '@/components/strings/StringsRow';
import { useIsUnlocked } from '@/hooks/useIsUnlocked';
import type { SystemHistory } from '@/selectors/systemHistory';
import { mergeRanges } from '@/utils/mergeRanges';

import { DailyCard } from './DailyCard';

export interface DailyOverviewProps {
  histories: SystemHistory[];
}

/** The daily comparison and the way to the strings, on the Overview tab. */
export const DailyOverview: FC<DailyOverviewProps> = ({ histories }) => {
  const isUnlocked = useIsUnlocked('dailyComparison');
  if (!isUnlocked) {
    return <PaywallCard feature="dailyComparison" />;
  }
  const systems = histories.map(({ system }) => system);
  const yieldRange = mergeRanges(histories.map(history => history.yieldRange));
  return (
    <>
      {yieldRange && (
        <DailyCard
          key={systems.map(({ id }) => id).join()}
          histories={histories}
          yieldRange={yieldRange}
        />
      )}
      {systems.map(system => (
        <StringsRow
          key={system.id}
          system={system}
          showsName={systems.length > 1}
        />
      ))}
    </>
  );
};
