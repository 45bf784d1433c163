import type { TFunction } from 'i18next';

import type {
  AnnualBalance,
  BalanceStep,
  EnergyValue,
} from '@sonnensoll/core/history';
import { listBalanceSteps } from '@sonnensoll/core/history';
import { roundToDecimals } from '@sonnensoll/core/math';

import type { Formatter } from './getFormatter';
import { addPlusSign } from './historyTexts';

/** One line of a calculation, in the History tab or in the PDF report. */
export interface LabelledValue {
  label: string;
  value: string;
  caption?: string;
  isTotal?: boolean;
}

export const listBalanceRows = (
  t: TFunction,
  { formatEur, formatKwh }: Formatter,
  balance: AnnualBalance,
): LabelledValue[] => {
  const captions: Partial<Record<BalanceStep['kind'], string>> = {
    shortfall: t('history.balance.shortfallValue', {
      amount: formatEur(balance.shortfallEur),
      feedInAmount: formatEur(balance.shortfallAtFeedInEur),
    }),
    uncompared: t('history.balance.uncomparedReason'),
  };
  return listBalanceSteps(balance).map(({ kind, isTotal, kwh }) => ({
    label: t(`history.balance.${kind}`),
    value: isTotal ? formatKwh(kwh) : addPlusSign(formatKwh(kwh)),
    caption: captions[kind],
    isTotal,
  }));
};

export const listEnergyValueRows = (
  t: TFunction,
  { formatEur, formatKwh }: Formatter,
  { kwh, eur, feedInKwh, feedInEur }: EnergyValue,
): LabelledValue[] => [
  {
    label: t('history.value.selfUse'),
    value: formatEur(eur - roundToDecimals(feedInEur, 2)),
    caption: t('history.value.atPrice', { energy: formatKwh(kwh - feedInKwh) }),
  },
  {
    label: t('history.value.feedIn'),
    value: formatEur(feedInEur),
    caption: t('history.value.atTariff', { energy: formatKwh(feedInKwh) }),
  },
  { label: t('history.value.total'), value: formatEur(eur), isTotal: true },
];
