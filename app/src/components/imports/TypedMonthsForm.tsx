import type { FC } from 'react';
import { useRef, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { getMonthRange, getYear, listMonths } from '@sonnensoll/core/calendar';
import type { PvSystem } from '@sonnensoll/core/system';
import { checkTypedMonth, getMaxMonthKwh } from '@sonnensoll/core/yieldFiles';

import { YearStepper } from '@/components/forms/YearStepper';
import { Screen } from '@/components/layout/Screen';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { DiscardGuard } from '@/components/modals/DiscardGuard';
import { AppButton } from '@/components/styled/AppButton';
import { AppText } from '@/components/styled/AppText';
import { useFormatter } from '@/hooks/useFormatter';
import { useSeriesReader } from '@/hooks/useSeriesReader';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { useToday } from '@/hooks/useToday';
import { typedMonthSeries } from '@/storage/series/typedMonths';
import type { MonthChange } from '@/tasks/saveTypedMonths';
import { saveTypedMonths } from '@/tasks/saveTypedMonths';
import {
  allowEmpty,
  createDecimalSchema,
  EARLIEST_DATE,
} from '@/utils/fieldSchemas';
import { showToast, trySave } from '@/utils/toast';

import { MonthFields } from './MonthFields';

export interface TypedMonthsFormProps {
  system: PvSystem;
}

/** One form holds every month that has ended, so changing the year loses no input. */
export const TypedMonthsForm: FC<TypedMonthsFormProps> = ({ system }) => {
  const { t } = useTranslation();
  const { formatInput, formatKwh, formatMonth } = useFormatter();
  const navigation = useStackNavigation();
  const dispatch = useStoreDispatch();
  const today = useToday();
  const typedMonths = useSeriesReader()(typedMonthSeries, system.id);
  const isSavedRef = useRef(false);
  const [unconfirmedChanges, setUnconfirmedChanges] = useState<MonthChange[]>();
  const [defaultValues] = useState(() =>
    Object.fromEntries(
      listMonths({ from: EARLIEST_DATE, to: today })
        .slice(0, -1)
        .map(month => [
          month,
          formatInput(typedMonths.get(getMonthRange(month).from)),
        ]),
    ),
  );
  const endedMonths = Object.keys(defaultValues);
  const lastYear = getYear(endedMonths.at(-1) ?? today);
  const [year, setYear] = useState(lastYear);
  const kwhSchema = createDecimalSchema({
    min: 0,
    max: getMaxMonthKwh(system.kwp),
    unit: 'kWh',
  });
  const form = useForm({
    resolver: zodResolver(z.record(z.string(), allowEmpty(kwhSchema))),
    defaultValues,
  });

  const listWarnings = (changes: MonthChange[]): string[] =>
    changes.flatMap(([month, kwh]) => {
      const warning =
        kwh !== undefined && checkTypedMonth(month, kwh, system.kwp);
      return warning
        ? t(`imports.typed.${warning}`, {
            month: formatMonth(month),
            energy: formatKwh(kwh),
          })
        : [];
    });

  const saveChanges = async (changes: MonthChange[]): Promise<void> => {
    const task = saveTypedMonths(system.id, changes);
    if (!isSavedRef.current && (await trySave(() => dispatch(task)))) {
      isSavedRef.current = true;
      showToast(t('imports.typed.saved'));
      navigation.goBack();
    }
  };

  const submitMonths = (): Promise<void> =>
    form.handleSubmit(
      async kwhByMonth => {
        const changes = Object.entries(kwhByMonth).filter(
          ([month, kwh]) => formatInput(kwh) !== defaultValues[month],
        );
        if (listWarnings(changes).length > 0) {
          setUnconfirmedChanges(changes);
        } else {
          await saveChanges(changes);
        }
      },
      errors => setYear(Math.max(...Object.keys(errors).map(getYear))),
    )();

  return (
    <FormProvider {...form}>
      <Screen
        isNarrow
        title={t('imports.typed.title')}
        subtitle={system.name}
        footer={<AppButton label={t('common.save')} onPress={submitMonths} />}
      >
        <AppText color="onSurfaceVariant">{t('imports.typed.intro')}</AppText>
        <YearStepper
          year={year}
          selectableYears={[...new Set(endedMonths.map(getYear))]}
          onChange={setYear}
        />
        <MonthFields
          system={system}
          months={endedMonths.filter(month => getYear(month) === year)}
        />
      </Screen>
      {unconfirmedChanges && (
        <ConfirmDialog
          title={t('imports.typed.confirmTitle')}
          message={listWarnings(unconfirmedChanges).join('\n')}
          confirmLabel={t('meter.saveAnyway')}
          onConfirm={() => saveChanges(unconfirmedChanges)}
          onDismiss={() => setUnconfirmedChanges(undefined)}
        />
      )}
      <DiscardGuard isDirty={form.formState.isDirty} isSavedRef={isSavedRef} />
    </FormProvider>
  );
};
