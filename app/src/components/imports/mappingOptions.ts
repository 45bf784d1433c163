import type { YieldMapping } from '@sonnensoll/core/yieldFiles';
import {
  DATE_ORDERS,
  listUnits,
  ROW_PERIODS,
  VALUE_KINDS,
} from '@sonnensoll/core/yieldFiles';

import { i18n } from '@/translations/i18n';

/** The fields of a mapping that take one of several options. */
export type OptionField = Exclude<keyof YieldMapping, 'columnIds'>;

type OptionValue = YieldMapping[OptionField];

export const listOptionValues = (
  field: OptionField,
  { rowPeriod }: Partial<YieldMapping>,
): readonly OptionValue[] =>
  ({
    unit: listUnits(rowPeriod),
    kind: VALUE_KINDS,
    rowPeriod: ROW_PERIODS,
    dateOrder: DATE_ORDERS,
    decimalMark: [',', '.'] as const,
  })[field];

/** i18next would read "." as a key separator. */
const getTranslationKey = (
  value: OptionValue,
): Exclude<OptionValue, ',' | '.'> | 'comma' | 'point' => {
  if (value === ',') {
    return 'comma';
  }
  return value === '.' ? 'point' : value;
};

export const describeOption = (
  value: OptionValue,
): { value: OptionValue; label: string; description: string } => {
  const key = getTranslationKey(value);
  return {
    value,
    label: i18n.t(`imports.options.${key}.label`),
    description: i18n.t(`imports.options.${key}.description`),
  };
};
