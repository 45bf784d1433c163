import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { AnnualBalance } from '@sonnensoll/core/history';

import { TitledCard } from '@/components/styled/TitledCard';
import { ValueRow } from '@/components/styled/ValueRow';
import { useFormatter } from '@/hooks/useFormatter';
import { listBalanceRows } from '@/utils/historyRows';

export interface BalanceCardProps {
  balance: AnnualBalance;
}

export const BalanceCard: FC<BalanceCardProps> = ({ balance }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <TitledCard title={t('history.balance.title')}>
      {listBalanceRows(t, formatter, balance).map(row => (
        <ValueRow key={row.label} {...row} />
      ))}
    </TitledCard>
  );
};
