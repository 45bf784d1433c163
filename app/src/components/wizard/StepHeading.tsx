import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/styled/AppText';
import { Column, Row } from '@/components/styled/primitives';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { WizardStep } from '@/types/navigation';

import { WIZARD_STEPS } from './systemForm';

export interface StepHeadingProps {
  step: WizardStep;
  showsProgress: boolean;
}

export const StepHeading: FC<StepHeadingProps> = ({ step, showsProgress }) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const stepIndex = WIZARD_STEPS.indexOf(step);
  return (
    <Column $gap={1}>
      {showsProgress && (
        <>
          <Row $gap={0.5}>
            {WIZARD_STEPS.map((name, index) => (
              <View
                key={name}
                style={[
                  styles.segment,
                  {
                    backgroundColor:
                      index <= stepIndex
                        ? colors.chartActual
                        : colors.outlineVariant,
                  },
                ]}
              />
            ))}
          </Row>
          <AppText variant="labelLarge" color="primary">
            {t('wizard.progress', {
              step: stepIndex + 1,
              stepCount: WIZARD_STEPS.length,
            })}
          </AppText>
        </>
      )}
      <AppText role="heading" variant="headlineSmall">
        {t(`wizard.${step}.title`)}
      </AppText>
      <AppText variant="bodyLarge" color="onSurfaceVariant">
        {t(`wizard.${step}.intro`)}
      </AppText>
    </Column>
  );
};

const styles = StyleSheet.create({
  segment: { flex: 1, height: 4, borderRadius: 2 },
});
