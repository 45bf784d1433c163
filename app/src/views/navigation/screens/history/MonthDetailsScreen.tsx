import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { addMonths } from '@sonnensoll/core/calendar';
import { getUncomparedKwh } from '@sonnensoll/core/history';

import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { StatusNotices } from '@/components/layout/StatusNotices';
import { MonthCard } from '@/components/overview/MonthCard';
import { VerdictFigures } from '@/components/overview/VerdictFigures';
import { WaterfallCard } from '@/components/overview/WaterfallCard';
import { PaywallCard } from '@/components/paywall/PaywallCard';
import { NoticeCard } from '@/components/styled/NoticeCard';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsUnlocked } from '@/hooks/useIsUnlocked';
import { usePortfolio } from '@/hooks/usePortfolio';
import type { ScreenProps } from '@/types/navigation';
import { joinSystemNames } from '@/utils/joinSystemNames';

export const MonthDetailsScreen: FC<ScreenProps<'MonthDetails'>> = ({
  navigation,
  route: {
    params: { month },
  },
}) => {
  const { t } = useTranslation();
  const { formatKwh } = useFormatter();
  const { histories, months, getMonthResult } = usePortfolio();
  const isUnlocked = useIsUnlocked('verdict');
  const result = getMonthResult(month);
  const verdict = isUnlocked ? result.verdict : undefined;
  const uncomparedKwh = getUncomparedKwh(result);

  return (
    <Screen
      title={t('history.months.details')}
      subtitle={joinSystemNames(histories.map(({ system }) => system))}
    >
      <StatusNotices />
      <Columns
        start={
          <MonthCard
            result={result}
            selectableMonths={months}
            onStep={offset =>
              navigation.setParams({ month: addMonths(month, offset) })
            }
          />
        }
        end={
          <>
            {!isUnlocked && <PaywallCard feature="verdict" />}
            {verdict && <VerdictFigures verdict={verdict} />}
            {verdict && uncomparedKwh > 0 && (
              <NoticeCard
                tone="info"
                icon="info"
                message={t('history.months.uncompared', {
                  energy: formatKwh(uncomparedKwh),
                })}
              />
            )}
            {verdict && <WaterfallCard verdict={verdict} />}
          </>
        }
      />
    </Screen>
  );
};
