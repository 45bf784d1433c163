import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { YearFigures } from '@sonnensoll/core/history';
import type { PvSystem } from '@sonnensoll/core/system';

import { Footnote } from '@/components/styled/Footnote';
import { TitledCard } from '@/components/styled/TitledCard';
import { ValueRow } from '@/components/styled/ValueRow';
import { useFormatter } from '@/hooks/useFormatter';
import { listEnergyValueRows } from '@/utils/historyRows';
import { describeFeedInBasis } from '@/utils/historyTexts';

import { EditSystemButton } from './EditSystemButton';

export interface EnergyValueCardProps {
  figures: YearFigures;
  systems: readonly PvSystem[];
}

export const EnergyValueCard: FC<EnergyValueCardProps> = ({
  figures,
  systems,
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <TitledCard title={t('history.value.title')}>
      {listEnergyValueRows(t, formatter, figures.value).map(row => (
        <ValueRow key={row.label} {...row} />
      ))}
      <Footnote>{describeFeedInBasis(t, formatter, figures, systems)}</Footnote>
      <EditSystemButton label={t('history.value.edit')} systems={systems} />
    </TitledCard>
  );
};
