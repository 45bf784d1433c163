import type { FC } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MeterReading } from '@sonnensoll/core/meter';

import { DateField } from '@/components/forms/DateField';
import { NumberField } from '@/components/forms/NumberField';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { NoticeCard } from '@/components/styled/NoticeCard';
import { useFormatter } from '@/hooks/useFormatter';

import type { MeterFormValues } from './meterForm';

export interface MeterFieldsProps {
  lastReading?: MeterReading;
}

export const MeterFields: FC<MeterFieldsProps> = ({ lastReading }) => {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatter();
  const { control, setValue } = useFormContext<MeterFormValues>();
  const isExchange = useWatch({ control, name: 'isExchange' });

  const setIsExchange = (value: boolean): void => {
    setValue('isExchange', value, { shouldDirty: true });
    setValue('oldCounterKwh', '');
  };

  return (
    <>
      <NoticeCard
        tone="accent"
        icon="meter"
        title={t('meter.whichMeter.title')}
        message={t('meter.whichMeter.message')}
      />
      <DateField
        name="date"
        label={t('meter.date')}
        hint={t('meter.dateHint')}
      />
      {isExchange && (
        <NumberField
          name="oldCounterKwh"
          label={t('meter.oldCounter')}
          unit="kWh"
          hint={t('meter.oldCounterHint')}
        />
      )}
      <NumberField
        name="counterKwh"
        label={t(isExchange ? 'meter.newCounter' : 'meter.counter')}
        unit="kWh"
        hint={
          lastReading &&
          t('meter.lastReading', {
            counter: formatQuantity(lastReading.counterKwh, 'kWh', 3),
            date: formatDate(lastReading.date),
          })
        }
      />
      <SwitchRow
        title={t('meter.exchange')}
        description={t('meter.exchangeHint')}
        value={isExchange}
        onChange={setIsExchange}
      />
    </>
  );
};
