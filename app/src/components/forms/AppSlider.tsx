import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import Slider from '@react-native-community/slider';

import { AppText } from '@/components/styled/AppText';
import { Fill, Row } from '@/components/styled/primitives';
import { useAppTheme } from '@/hooks/useAppTheme';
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
  return (
    <View>
      <Row aria-hidden>
        <AppText variant="labelLarge" color="onSurfaceVariant">
          {label}
        </AppText>
        <Fill>
          <AppText variant="titleMedium" align="right">
            {valueText}
          </AppText>
        </Fill>
      </Row>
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

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
