import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ageing } from '@sonnensoll/core/history';
import { MIN_AGEING_MONTHS } from '@sonnensoll/core/history';

import { RangeBar } from '@/components/charts/RangeBar';
import { AppText } from '@/components/styled/AppText';
import { Footnote } from '@/components/styled/Footnote';
import { NoticeCard } from '@/components/styled/NoticeCard';
import { TitledCard } from '@/components/styled/TitledCard';
import { useFormatter } from '@/hooks/useFormatter';
import {
  describeAgeing,
  describeAgeingRequirement,
} from '@/utils/historyTexts';
import { joinSystemNames } from '@/utils/joinSystemNames';

import { AgeingChart } from './AgeingChart';
import { Headline } from './Headline';

export interface AgeingCardProps {
  ageing: Ageing;
}

export const AgeingCard: FC<AgeingCardProps> = ({ ageing }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const title = t('history.ageing.title');
  if (ageing.status === 'pending') {
    const count = ageing.remainingMonthCount;
    return (
      <TitledCard title={title}>
        <RangeBar
          isEmphasized
          label={t('history.ageing.firstTrend')}
          value={t('history.ageing.remaining', { count })}
          color="chartActual"
          startShare={0}
          endShare={1 - count / MIN_AGEING_MONTHS}
        />
        <Footnote>{describeAgeingRequirement(t, ageing)}</Footnote>
      </TitledCard>
    );
  }
  const { slope, range } = describeAgeing(t, formatter, ageing);
  return (
    <TitledCard title={title}>
      <Headline value={slope} caption={range} />
      {ageing.isProvisional && (
        <NoticeCard
          tone="info"
          icon="clock-outline"
          title={t('history.ageing.provisional')}
          message={t('history.ageing.provisionalReason')}
        />
      )}
      <AgeingChart periods={ageing.periods} />
      <AppText>{t(`history.ageing.findings.${ageing.finding}`)}</AppText>
      <Footnote>{t('history.ageing.chartCaption')}</Footnote>
      {ageing.omittedSystems.length > 0 && (
        <Footnote>
          {t('history.ageing.omitted', {
            names: joinSystemNames(ageing.omittedSystems),
          })}
        </Footnote>
      )}
    </TitledCard>
  );
};
