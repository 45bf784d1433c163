import type { FC } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import type { IsoDate } from '@sonnensoll/core/calendar';
import type { PriceSchedule } from '@sonnensoll/core/prices';
import { applyPrice, getPriceEurPerKwh } from '@sonnensoll/core/prices';

import { DateField } from '@/components/forms/DateField';
import { NumberField } from '@/components/forms/NumberField';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import {
  allowEmpty,
  createDecimalSchema,
  dateFieldSchema,
} from '@/utils/fieldSchemas';

import type { BaseDialogProps } from './BaseDialog';
import { BaseDialog } from './BaseDialog';
import { PriceHistory } from './PriceHistory';

export interface PriceDialogProps extends Omit<BaseDialogProps, 'confirm'> {
  schedule: PriceSchedule;
  suggestedFromDate?: IsoDate;
  onSave: (schedule: PriceSchedule) => unknown;
}

const UNIT = '€/kWh';

const priceFormSchema = z.object({
  eurPerKwh: createDecimalSchema({ min: 0, max: 2, unit: UNIT }),
  fromDate: allowEmpty(dateFieldSchema),
});

export const PriceDialog: FC<PriceDialogProps> = ({
  schedule,
  suggestedFromDate,
  onSave,
  children,
  ...dialogProps
}) => {
  const { t } = useTranslation();
  const { formatDateInput, formatInput } = useFormatter();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(priceFormSchema),
    defaultValues: {
      eurPerKwh: formatInput(getPriceEurPerKwh(schedule, today)),
      fromDate: formatDateInput(suggestedFromDate),
    },
  });
  const submitPrice = form.handleSubmit(({ eurPerKwh, fromDate }) =>
    onSave(applyPrice(schedule, eurPerKwh, fromDate)),
  );

  return (
    <BaseDialog
      {...dialogProps}
      confirm={{ label: t('common.save'), onPress: submitPrice }}
    >
      <FormProvider {...form}>
        <NumberField
          name="eurPerKwh"
          label={t('settings.tariffs.price')}
          unit={UNIT}
          hint={t('settings.tariffs.priceHint')}
          selectTextOnFocus
        />
        <DateField
          allowsFuture
          name="fromDate"
          label={t('settings.tariffs.fromDate')}
          hint={t('settings.tariffs.fromDateHint')}
        />
      </FormProvider>
      {schedule.changes.length > 0 && (
        <PriceHistory schedule={schedule} onChange={onSave} />
      )}
      {children}
    </BaseDialog>
  );
};
