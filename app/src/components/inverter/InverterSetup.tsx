import type { FC } from 'react';
import { useEffect } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SourceFormValues } from '@/components/wizard/sourceForm';
import { appendProposedInputs } from '@/components/wizard/sourceFormMapping';
import { useRuntime } from '@/hooks/useRuntime';
import { selectInverterState } from '@/selectors/inverterState';
import { showToast } from '@/utils/toast';

import { ConnectionFields } from './ConnectionFields';
import { ConnectionTest } from './ConnectionTest';
import { InputList } from './InputList';

/** The inverter's part of the wizard's last step. */
export const InverterSetup: FC = () => {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const { getFieldState, getValues, setValue } =
    useFormContext<SourceFormValues>();
  const { submitCount } = useFormState();

  // A picker or radio list takes no focus, so its error may be off screen.
  useEffect(() => {
    if (submitCount > 0 && getFieldState('inverter').invalid) {
      showToast(t('inverter.incomplete'));
    }
  }, [submitCount, getFieldState, t]);

  // Adds what the sync has learned since the system was saved.
  useEffect(() => {
    const { savedSystemId, inputs } = getValues('inverter');
    if (savedSystemId === null) {
      return;
    }
    const state = selectInverterState(store.getState(), savedSystemId);
    setValue('inverter.inputs', appendProposedInputs(inputs, state.inputs));
    if (state.status === 'passwordRequired') {
      setValue('inverter.hasStoredPassword', false);
    }
  }, [store, getValues, setValue]);

  return (
    <>
      <ConnectionFields />
      <ConnectionTest />
      <InputList />
    </>
  );
};
