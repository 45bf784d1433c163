import type { RefObject } from 'react';
import { useRef, useState } from 'react';
import type { Resolver, UseFormReturn } from 'react-hook-form';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zodResolver } from '@hookform/resolvers/zod';

import { useFormatter } from '@/hooks/useFormatter';
import { useRuntime } from '@/hooks/useRuntime';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { selectSystem, selectSystems } from '@/selectors/state';
import { systemSelected } from '@/slices/systems';
import { saveInverterAccess } from '@/tasks/inverter/access';
import { saveSystem } from '@/tasks/systems';
import type { StackParams, WizardStep } from '@/types/navigation';
import { trySave } from '@/utils/toast';

import type { SystemFormValues } from './systemForm';
import { STEP_SCHEMAS, WIZARD_STEPS } from './systemForm';
import {
  createEmptyValues,
  toFormValues,
  toSystemFields,
} from './systemFormMapping';

export interface SystemWizard {
  form: UseFormReturn<SystemFormValues>;
  step: WizardStep;
  /** Whether submitting saves the system instead of moving on. */
  isFinalStep: boolean;
  isSavedRef: RefObject<boolean>;
  submitStep: () => Promise<void>;
  /** Undefined where going back leaves the wizard. */
  stepBack: (() => void) | undefined;
}

export const useSystemWizard = (
  editing: StackParams['SystemWizard'],
): SystemWizard => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const { store, services } = useRuntime();
  const isSavedRef = useRef(false);
  const [systemId] = useState(() => editing?.systemId ?? services.createUuid());
  const [step, setStep] = useState(editing?.step ?? 'address');
  const [defaultValues] = useState(() => {
    const system = selectSystem(store.getState(), systemId);
    const name = t('wizard.defaultName', {
      count: selectSystems(store.getState()).length + 1,
    });
    return system
      ? toFormValues(system, formatter)
      : createEmptyValues(name, services.createUuid());
  });
  const form = useForm<SystemFormValues>({
    defaultValues,
    // Each step's schema checks its own part of the values.
    resolver: zodResolver(STEP_SCHEMAS[step], undefined, {
      raw: true,
    }) as unknown as Resolver<SystemFormValues>,
  });

  const stepIndex = WIZARD_STEPS.indexOf(step);
  const previousStep = editing ? undefined : WIZARD_STEPS[stepIndex - 1];
  const nextStep = editing ? undefined : WIZARD_STEPS[stepIndex + 1];

  const goToStep = (target: WizardStep): void => {
    // Clears `isSubmitted`, so that the next step shows no errors while typing.
    form.reset(undefined, { keepValues: true, keepDirty: true });
    setStep(target);
  };

  const saveAndLeave = async (values: SystemFormValues): Promise<void> => {
    const stored = selectSystem(store.getState(), systemId);
    const system = {
      id: systemId,
      createdAtMs: services.clock.now(),
      ...stored,
      ...toSystemFields(values),
    };
    const isSaved = await trySave(async () => {
      await store.dispatch(
        saveInverterAccess(system, values.inverter.password),
      );
      await store.dispatch(saveSystem(system));
    });
    if (!isSaved) {
      return;
    }
    isSavedRef.current = true;
    if (editing) {
      navigation.goBack();
    } else {
      store.dispatch(systemSelected(systemId));
      navigation.reset({ routes: [{ name: 'Tabs' }] });
    }
  };

  const continueWith = async (values: SystemFormValues): Promise<void> => {
    // A changed power can invalidate the faces' shares.
    const target =
      nextStep ??
      WIZARD_STEPS.find(
        other => !STEP_SCHEMAS[other].safeParse(values).success,
      );
    if (target) {
      goToStep(target);
    } else {
      await saveAndLeave(values);
    }
  };

  return {
    form,
    step,
    isSavedRef,
    isFinalStep: nextStep === undefined,
    submitStep: () => form.handleSubmit(continueWith)(),
    stepBack: previousStep && (() => goToStep(previousStep)),
  };
};
