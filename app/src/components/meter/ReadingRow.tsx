import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { MeterReading } from '@sonnensoll/core/meter';
import { computeEnergyKwh } from '@sonnensoll/core/meter';

import { AppText } from '@/components/styled/AppText';
import { ListRow } from '@/components/styled/ListRow';
import { useFormatter } from '@/hooks/useFormatter';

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
  const energyKwh = previous ? computeEnergyKwh(previous, reading) : null;
  const date = formatDate(reading.date);
  return (
    <ListRow
      title={formatQuantity(reading.counterKwh, 'kWh', 3)}
      description={reading.exchange ? `${date} · ${t('meter.exchange')}` : date}
      trailing={
        energyKwh !== null &&
        energyKwh >= 0 && (
          <AppText color="onSurfaceVariant">{`+${formatKwh(energyKwh)}`}</AppText>
        )
      }
      onPress={onPress}
    />
  );
};
