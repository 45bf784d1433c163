import type { FC } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { DiscardGuard } from '@/components/modals/DiscardGuard';
import { AppButton } from '@/components/styled/AppButton';
import { AddressStep } from '@/components/wizard/AddressStep';
import { PowerStep } from '@/components/wizard/PowerStep';
import { RoofsStep } from '@/components/wizard/RoofsStep';
import { SourceStep } from '@/components/wizard/SourceStep';
import { StepHeading } from '@/components/wizard/StepHeading';
import { useSystemWizard } from '@/components/wizard/useSystemWizard';
import type { ScreenProps, WizardStep } from '@/types/navigation';

const STEP_COMPONENTS: Record<WizardStep, FC> = {
  address: AddressStep,
  power: PowerStep,
  roofs: RoofsStep,
  source: SourceStep,
};

export const SystemWizardScreen: FC<ScreenProps<'SystemWizard'>> = ({
  route: { params: editing },
}) => {
  const { t } = useTranslation();
  const { form, step, isFinalStep, isSavedRef, submitStep, stepBack } =
    useSystemWizard(editing);
  const StepContent = STEP_COMPONENTS[step];
  return (
    <FormProvider {...form}>
      <Screen
        isNarrow
        scrollKey={step}
        title={t(editing ? 'systems.edit' : 'systems.add')}
        footer={
          <AppButton
            label={t(isFinalStep ? 'common.save' : 'common.next')}
            isLoading={isFinalStep && form.formState.isSubmitting}
            onPress={submitStep}
          />
        }
      >
        <StepHeading step={step} showsProgress={!editing} />
        <StepContent />
      </Screen>
      <DiscardGuard
        isDirty={form.formState.isDirty}
        isSavedRef={isSavedRef}
        onStepBack={stepBack}
      />
    </FormProvider>
  );
};
