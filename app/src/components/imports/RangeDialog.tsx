import type { FC } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import type { DateRange } from '@sonnensoll/core/calendar';

import { DateField } from '@/components/forms/DateField';
import { BaseDialog } from '@/components/modals/BaseDialog';
import { useFormatter } from '@/hooks/useFormatter';
import { i18n } from '@/translations/i18n';
import { dateFieldSchema } from '@/utils/fieldSchemas';

import { describeRange } from './importTexts';

export interface RangeDialogProps {
  range: DateRange;
  fileRange: DateRange;
  onApply: (range: DateRange) => void;
  onDismiss: () => void;
}

const rangeFormSchema = z
  .object({ from: dateFieldSchema, to: dateFieldSchema })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: () => i18n.t('imports.range.reversed'),
  });

export const RangeDialog: FC<RangeDialogProps> = ({
  range,
  fileRange,
  onApply,
  onDismiss,
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const form = useForm({
    resolver: zodResolver(rangeFormSchema),
    defaultValues: {
      from: formatter.formatDateInput(range.from),
      to: formatter.formatDateInput(range.to),
    },
  });
  return (
    <BaseDialog
      title={t('imports.range.title')}
      message={t('imports.range.message', {
        period: describeRange(fileRange, formatter),
      })}
      confirm={{
        label: t('common.apply'),
        onPress: form.handleSubmit(onApply),
      }}
      onDismiss={onDismiss}
    >
      <FormProvider {...form}>
        <DateField name="from" label={t('imports.range.from')} />
        <DateField name="to" label={t('imports.range.to')} />
      </FormProvider>
    </BaseDialog>
  );
};
