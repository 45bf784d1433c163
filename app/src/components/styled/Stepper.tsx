import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Icon } from '@/components/icons/Icon';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/dimensions';

import { AppIconButton } from './AppIconButton';
import { AppText } from './AppText';
import { Fill, Row } from './primitives';

export interface StepperProps {
  title: string;
  /** Makes the title a button. `label` is for screen readers. */
  titleAction?: { label: string; onPress: () => void };
  previousLabel: string;
  nextLabel: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (offset: -1 | 1) => void;
}

/** Steps through days, months or years. */
export const Stepper = memo<StepperProps>(
  ({
    title,
    titleAction,
    previousLabel,
    nextLabel,
    hasPrevious,
    hasNext,
    onStep,
  }) => (
    <Row $gap={0} style={styles.row}>
      <AppIconButton
        icon="chevron-left"
        label={previousLabel}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Fill>
        {titleAction ? (
          <TouchableRipple
            borderless
            role="button"
            aria-label={`${title}, ${titleAction.label}`}
            aria-live="polite"
            onPress={titleAction.onPress}
            style={styles.titleButton}
          >
            <Row $gap={0.5}>
              <AppText variant="titleLarge">{title}</AppText>
              <Icon name="chevron-down" size={20} />
            </Row>
          </TouchableRipple>
        ) : (
          <AppText
            role="heading"
            accessibilityLiveRegion="polite"
            variant="titleLarge"
            align="center"
          >
            {title}
          </AppText>
        )}
      </Fill>
      <AppIconButton
        icon="chevron-right"
        label={nextLabel}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  ),
);

const styles = StyleSheet.create({
  // Leaves room for "September 2026" on one line at 320 points.
  row: { marginHorizontal: -SPACING },
  titleButton: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 2 * SPACING,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
