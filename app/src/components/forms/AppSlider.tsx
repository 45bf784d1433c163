import type { FC } from 'react';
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
  return (
    <View>
      <View aria-hidden style={!hasLargeText && styles.labelRow}>
        <AppText variant="labelLarge" color="onSurfaceVariant">
          {label}
        </AppText>
        <AppText variant="titleMedium">{valueText}</AppText>
      </View>
      <Slider
        tapToSeek
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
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
