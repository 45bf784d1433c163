import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { Payback } from '@sonnensoll/core/history';
import type { PvSystem } from '@sonnensoll/core/system';

import { RangeBar } from '@/components/charts/RangeBar';
import { AppText } from '@/components/styled/AppText';
import { Footnote } from '@/components/styled/Footnote';
import { TitledCard } from '@/components/styled/TitledCard';
import { useFormatter } from '@/hooks/useFormatter';
import { joinSystemNames } from '@/utils/joinSystemNames';

import { EditSystemButton } from './EditSystemButton';

export interface PaybackCardProps {
  payback: Payback | undefined;
  systems: PvSystem[];
}

export const PaybackCard: FC<PaybackCardProps> = ({ payback, systems }) => {
  const { t } = useTranslation();
  const { formatDate, formatEur, formatMonth, formatPercent } = useFormatter();
  const title = t('history.payback.title');
  if (!payback) {
    return (
      <TitledCard title={title} subtitle={t('history.payback.invitation')}>
        <EditSystemButton label={t('history.payback.edit')} systems={systems} />
      </TitledCard>
    );
  }
  const { earnedEur, purchasePriceEur, outlook, omittedSystems } = payback;
  const earnedShare = earnedEur / purchasePriceEur;

  const describeOutlook = (): string => {
    switch (outlook.status) {
      case 'paidBack':
        return t('history.payback.paidBack', {
          month: formatMonth(outlook.month),
        });
      case 'forecast':
        return t('history.payback.forecast', { year: outlook.year });
      default:
        return t(`history.payback.${outlook.status}`);
    }
  };

  return (
    <TitledCard title={title}>
      <RangeBar
        isEmphasized
        label={t('history.payback.progress', {
          earned: formatEur(earnedEur, 0),
          price: formatEur(purchasePriceEur, 0),
        })}
        value={formatPercent(Math.floor(100 * earnedShare))}
        color={outlook.status === 'paidBack' ? 'chartNormal' : 'chartActual'}
        startShare={0}
        endShare={Math.min(1, earnedShare)}
      />
      <AppText>{describeOutlook()}</AppText>
      {payback.lateRecordings.map(({ system, firstDate }) => (
        <Footnote key={system.id}>
          {t('history.payback.unknownBefore', {
            name: system.name,
            date: formatDate(firstDate),
          })}
        </Footnote>
      ))}
      {payback.hasGaps && <Footnote>{t('history.gaps')}</Footnote>}
      {omittedSystems.length > 0 && (
        <Footnote>
          {t('history.payback.omitted', {
            names: joinSystemNames(omittedSystems),
          })}
        </Footnote>
      )}
      <Footnote>{t('history.payback.limits')}</Footnote>
    </TitledCard>
  );
};
