import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { MeterReading } from '@sonnensoll/core/meter';
import { computeEnergyKwh } from '@sonnensoll/core/meter';

import { AppText } from '@/components/styled/AppText';
import { ListRow } from '@/components/styled/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useHasLargeText } from '@/hooks/useHasLargeText';

export interface ReadingRowProps {
  reading: MeterReading;
  previous?: MeterReading;
  onPress: () => void;
}

export const ReadingRow: FC<ReadingRowProps> = ({
  reading,
  previous,
  onPress,
}) => {
  const { t } = useTranslation();
  const { formatDate, formatKwh, formatQuantity } = useFormatter();
  const hasLargeText = useHasLargeText();
  const energyKwh = previous ? computeEnergyKwh(previous, reading) : null;
  const increase =
    energyKwh !== null && energyKwh >= 0 && `+${formatKwh(energyKwh)}`;
  const details = [
    formatDate(reading.date),
    reading.exchange && t('meter.exchange'),
    hasLargeText && increase,
  ];
  return (
    <ListRow
      title={formatQuantity(reading.counterKwh, 'kWh', 3)}
      description={details.filter(Boolean).join(' · ')}
      trailing={
        !hasLargeText &&
        increase && <AppText color="onSurfaceVariant">{increase}</AppText>
      }
      onPress={onPress}
    />
  );
};
