import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/styled/AppText';
import { ValueRow } from '@/components/styled/ValueRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { StringReading } from '@/selectors/stringReadings';
import { UNKNOWN_VALUE } from '@/utils/getFormatter';

import { StringColumns } from './StringColumns';

export interface StringFiguresProps {
  reading: StringReading;
}

/** A string's name, power and voltage: in columns, or stacked for large text. */
export const StringFigures: FC<StringFiguresProps> = ({
  reading: { name, powerW, voltageV },
}) => {
  const { t } = useTranslation();
  const { formatPower, formatQuantity } = useFormatter();
  const hasLargeText = useHasLargeText();
  const power = powerW === null ? UNKNOWN_VALUE : formatPower(powerW);
  const voltage =
    voltageV === null ? UNKNOWN_VALUE : formatQuantity(voltageV, 'V');
  return hasLargeText ? (
    <>
      <AppText variant="titleMedium">{name}</AppText>
      <ValueRow label={t('strings.power')} value={power} />
      <ValueRow label={t('strings.voltage')} value={voltage} />
    </>
  ) : (
    <StringColumns
      variant="titleMedium"
      name={name}
      power={power}
      voltage={voltage}
    />
  );
};
