import type { FC } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import { StyleSheet, View } from 'react-native';

import Slider from '@react-native-community/slider';

import { AppText } from '@/components/styled/AppText';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { MIN_TOUCH_SIZE } from '@/theme/dimensions';

export interface AppSliderProps {
  label: string;
  /** `value` as it is shown and read aloud, such as "14:30". */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A slider over integers, with its label and value above it. */
export const AppSlider: FC<AppSliderProps> = ({
  label,
  valueText,
  value,
  min,
  max,
  step = 1,
  onChange,
}) => {
  const { colors } = useAppTheme();
  const hasLargeText = useHasLargeText();

  const adjustValue = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const offset = nativeEvent.actionName === 'increment' ? step : -step;
    onChange(Math.min(max, Math.max(min, value + offset)));
  };

  return (
    <View>
      <View aria-hidden style={!hasLargeText && styles.labelRow}>
        <AppText variant="labelLarge" color="onSurfaceVariant">
          {label}
        </AppText>
        <AppText variant="titleMedium">{valueText}</AppText>
      </View>
      {/* The native slider ignores ARIA props, so this view is the accessible control. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={adjustValue}
      >
        <View aria-hidden>
          <Slider
            tapToSeek
            minimumValue={min}
            maximumValue={max}
            step={step}
            value={value}
            onValueChange={onChange}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.primary}
            style={styles.slider}
          />
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  slider: { height: MIN_TOUCH_SIZE },
});
