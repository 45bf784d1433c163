import type { FC } from 'react';
import { useRef, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zodResolver } from '@hookform/resolvers/zod';

import type { MeterReading } from '@sonnensoll/core/meter';
import { validateMeterReading } from '@sonnensoll/core/meter';

import { Screen } from '@/components/layout/Screen';
import { MeterFields } from '@/components/meter/MeterFields';
import {
  describeProblem,
  getProblemField,
  meterFormSchema,
} from '@/components/meter/meterForm';
import type { ConfirmDialogProps } from '@/components/modals/ConfirmDialog';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { DiscardGuard } from '@/components/modals/DiscardGuard';
import { AppButton } from '@/components/styled/AppButton';
import { useFormatter } from '@/hooks/useFormatter';
import { useMeterReadings } from '@/hooks/useMeterReadings';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { useSystem } from '@/hooks/useSystem';
import { useToday } from '@/hooks/useToday';
import type { Task } from '@/store';
import { deleteMeterReading, saveMeterReading } from '@/tasks/meterReadings';
import type { ScreenProps } from '@/types/navigation';
import { runAfterFrame } from '@/utils/runAfterFrame';
import { showToast, trySave } from '@/utils/toast';

export const MeterEntryScreen: FC<ScreenProps<'MeterEntry'>> = ({
  navigation,
  route: {
    params: { systemId, editedDate },
  },
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const dispatch = useStoreDispatch();
  const today = useToday();
  const system = useSystem(systemId);
  const readings = useMeterReadings(systemId);
  const edited = readings.find(({ date }) => date === editedDate);
  const isSavedRef = useRef(false);
  const [confirmation, setConfirmation] =
    useState<Omit<ConfirmDialogProps, 'onDismiss'>>();
  const form = useForm({
    resolver: zodResolver(meterFormSchema),
    defaultValues: {
      date: formatter.formatDateInput(editedDate ?? today),
      counterKwh: formatter.formatInput(edited?.counterKwh),
      isExchange: edited?.exchange !== undefined,
      oldCounterKwh: formatter.formatInput(edited?.exchange?.oldCounterKwh),
    },
  });
  if (!system) {
    return null;
  }

  const commitAndLeave = async (
    task: Task<void>,
    successMessage: string,
  ): Promise<void> => {
    if (isSavedRef.current) {
      return;
    }
    // Leaving in the same tick spares the form a render with the new readings.
    await trySave(() => {
      dispatch(task);
      isSavedRef.current = true;
      navigation.goBack();
      runAfterFrame(() => showToast(successMessage));
    });
  };

  const submitReading = async (reading: MeterReading): Promise<void> => {
    const otherReadings = readings.filter(other => other !== edited);
    const problem = validateMeterReading(reading, {
      otherReadings,
      system,
      today,
    });
    const saveReading = (): Promise<void> =>
      commitAndLeave(
        saveMeterReading(systemId, reading, edited),
        t('meter.saved'),
      );
    if (!problem) {
      return saveReading();
    }
    const message = describeProblem(problem, formatter);
    if (problem.type === 'implausible') {
      setConfirmation({
        title: t('meter.implausibleTitle'),
        message,
        confirmLabel: t('meter.saveAnyway'),
        onConfirm: saveReading,
      });
    } else {
      form.setError(getProblemField(problem, reading), { message });
    }
  };

  const confirmDeletion = (reading: MeterReading): void =>
    setConfirmation({
      isDestructive: true,
      title: t('meter.deleteTitle'),
      message: t('meter.deleteMessage', {
        date: formatter.formatDate(reading.date),
      }),
      confirmLabel: t('common.delete'),
      onConfirm: () =>
        commitAndLeave(
          deleteMeterReading(systemId, reading),
          t('meter.deleted'),
        ),
    });

  return (
    <FormProvider {...form}>
      <Screen
        isNarrow
        title={t(editedDate ? 'meter.edit' : 'meter.add')}
        subtitle={system.name}
        footer={
          <AppButton
            label={t('common.save')}
            onPress={() => form.handleSubmit(submitReading)()}
          />
        }
      >
        <MeterFields lastReading={editedDate ? undefined : readings.at(-1)} />
        {edited && (
          <AppButton
            mode="destructive"
            icon="delete"
            label={t('meter.delete')}
            onPress={() => confirmDeletion(edited)}
          />
        )}
      </Screen>
      {confirmation && (
        <ConfirmDialog
          {...confirmation}
          onDismiss={() => setConfirmation(undefined)}
        />
      )}
      <DiscardGuard isDirty={form.formState.isDirty} isSavedRef={isSavedRef} />
    </FormProvider>
  );
};
