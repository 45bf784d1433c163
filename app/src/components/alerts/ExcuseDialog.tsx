import type { FC } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import type { DateRange } from '@sonnensoll/core/calendar';
import { countDays } from '@sonnensoll/core/calendar';
import type { PvSystem } from '@sonnensoll/core/system';

import { DateField } from '@/components/forms/DateField';
import { FieldMessage } from '@/components/forms/FieldMessage';
import { RadioList } from '@/components/forms/RadioList';
import { BaseDialog } from '@/components/modals/BaseDialog';
import { AppText } from '@/components/styled/AppText';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { useToday } from '@/hooks/useToday';
import type { ExcuseReason } from '@/storage/series/excusedDays';
import { setExcuseReason } from '@/tasks/alerts/setExcuseReason';
import { i18n } from '@/translations/i18n';
import { dateFieldSchema } from '@/utils/fieldSchemas';
import { joinSystemNames } from '@/utils/joinSystemNames';
import { trySave } from '@/utils/toast';

export interface ExcuseDialogProps {
  systems: PvSystem[];
  /** The owner can change it. */
  range: DateRange;
  onDismiss: () => void;
}

const REASONS = [
  'snow',
  'roofWork',
  'gridOperator',
  'other',
] as const satisfies ExcuseReason[];
const MAX_DAY_COUNT = 366;

const excuseFormSchema = z
  .object({
    from: dateFieldSchema,
    to: dateFieldSchema,
    reason: z.enum(REASONS, {
      error: () => i18n.t('alerts.excuse.errors.reason'),
    }),
  })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: () => i18n.t('alerts.excuse.errors.reversed'),
  })
  .refine(range => countDays(range) <= MAX_DAY_COUNT, {
    path: ['from'],
    error: () => i18n.t('alerts.excuse.errors.tooLong'),
  });

export const ExcuseDialog: FC<ExcuseDialogProps> = ({
  systems,
  range,
  onDismiss,
}) => {
  const { t } = useTranslation();
  const { formatDateInput } = useFormatter();
  const dispatch = useStoreDispatch();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(
      excuseFormSchema.refine(({ to }) => to <= today, {
        path: ['to'],
        error: t('alerts.excuse.errors.future'),
      }),
    ),
    defaultValues: {
      from: formatDateInput(range.from),
      to: formatDateInput(range.to),
    },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'reason',
  });

  const saveExcuse = form.handleSubmit(async ({ reason, ...excusedRange }) => {
    const systemIds = systems.map(({ id }) => id);
    if (
      await trySave(() =>
        dispatch(setExcuseReason(systemIds, excusedRange, reason)),
      )
    ) {
      onDismiss();
    }
  });

  return (
    <BaseDialog
      title={t('alerts.excuse.add')}
      message={t('alerts.excuse.explanation')}
      confirm={{ label: t('alerts.excuse.confirm'), onPress: saveExcuse }}
      onDismiss={onDismiss}
    >
      {systems.length > 1 && (
        <AppText>
          {t('alerts.excuse.appliesTo', { names: joinSystemNames(systems) })}
        </AppText>
      )}
      <View>
        <RadioList
          label={t('alerts.excuse.reason')}
          options={REASONS.map(value => ({
            value,
            label: t(`alerts.excuse.reasons.${value}`),
          }))}
          value={field.value}
          onChange={field.onChange}
        />
        <FieldMessage error={fieldState.error?.message} />
      </View>
      <FormProvider {...form}>
        <DateField name="from" label={t('alerts.excuse.from')} />
        <DateField name="to" label={t('alerts.excuse.to')} />
      </FormProvider>
    </BaseDialog>
  );
};
