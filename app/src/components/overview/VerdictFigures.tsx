import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { Verdict } from '@sonnensoll/core/verdict';

import { FigureCard } from '@/components/styled/FigureCard';
import { FigureGrid } from '@/components/styled/primitives';
import { useFormatter } from '@/hooks/useFormatter';

export interface VerdictFiguresProps {
  verdict: Verdict;
}

export const VerdictFigures: FC<VerdictFiguresProps> = ({ verdict }) => {
  const { t } = useTranslation();
  const { formatEur, formatKwh, formatQuantity } = useFormatter();
  return (
    <FigureGrid>
      <FigureCard
        icon="solar-panel"
        title={t('overview.actual')}
        value={formatKwh(verdict.actualKwh)}
      />
      <FigureCard
        icon="sun"
        title={t('overview.expected')}
        value={formatKwh(verdict.expectedKwh)}
      />
      {verdict.shortfallKwh > 0 && (
        <FigureCard
          icon="euro"
          title={t('overview.shortfall')}
          value={formatEur(verdict.shortfallEur)}
          caption={t('overview.shortfallDetail', {
            energy: formatQuantity(verdict.shortfallKwh, 'kWh', 1),
            price: formatQuantity(
              (100 * verdict.shortfallEur) / verdict.shortfallKwh,
              'ct',
              2,
            ),
            feedInAmount: formatEur(verdict.shortfallAtFeedInEur),
          })}
        />
      )}
    </FigureGrid>
  );
};
