import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { AnnualBalance, YearFigures } from '@sonnensoll/core/history';
import { toDisplayPercent } from '@sonnensoll/core/verdict';

import { FigureCard } from '@/components/styled/FigureCard';
import { FigureGrid } from '@/components/styled/primitives';
import { useCo2Formatter } from '@/hooks/useCo2Formatter';
import { useFormatter } from '@/hooks/useFormatter';
import { VERDICT_STYLES } from '@/theme/tones';

export interface KeyFiguresProps {
  figures: YearFigures;
  balance: AnnualBalance | undefined;
}

export const KeyFigures: FC<KeyFiguresProps> = ({ figures, balance }) => {
  const { t } = useTranslation();
  const { formatEur, formatKwh, formatPercent } = useFormatter();
  const formatCo2 = useCo2Formatter();
  return (
    <FigureGrid>
      {balance && (
        <FigureCard
          icon={VERDICT_STYLES[balance.state].icon}
          title={t('history.figures.ratio')}
          value={formatPercent(toDisplayPercent(balance.ratio))}
          caption={t(`overview.states.${balance.state}`)}
        />
      )}
      <FigureCard
        icon="solar-panel"
        title={t('history.figures.perKwp')}
        value={formatKwh(figures.kwhPerKwp)}
      />
      <FigureCard
        icon="euro"
        title={t('history.figures.value')}
        value={formatEur(figures.value.eur, 0)}
      />
      <FigureCard
        icon="leaf"
        title={t('history.figures.co2')}
        value={formatCo2(figures.value.kwh)}
      />
    </FigureGrid>
  );
};
