import type { FC } from 'react';

import { AppIconButton } from './AppIconButton';
import { AppText } from './AppText';
import { Fill, Row } from './primitives';

export interface StepperProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (offset: -1 | 1) => void;
}

/** Steps through days, months or years. */
export const Stepper: FC<StepperProps> = ({
  title,
  previousLabel,
  nextLabel,
  hasPrevious,
  hasNext,
  onStep,
}) => (
  <Row>
    <AppIconButton
      icon="chevron-left"
      label={previousLabel}
      isDisabled={!hasPrevious}
      onPress={() => onStep(-1)}
    />
    <Fill>
      <AppText
        role="heading"
        aria-live="polite"
        variant="titleLarge"
        align="center"
      >
        {title}
      </AppText>
    </Fill>
    <AppIconButton
      icon="chevron-right"
      label={nextLabel}
      isDisabled={!hasNext}
      onPress={() => onStep(1)}
    />
  </Row>
);
