import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import { Picker } from '@react-native-picker/picker';

import { AppText } from '@/components/styled/AppText';
import { useAppTheme } from '@/hooks/useAppTheme';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/dimensions';
import { FONT_FAMILIES } from '@/theme/fonts';

export interface PickerFieldProps {
  label: string;
  options: { value: string; label: string }[];
  value: string;
  onChange: (value: string) => void;
}

/** The platform's picker: a wheel on iOS, a menu on Android. */
export const PickerField: FC<PickerFieldProps> = ({
  label,
  options,
  value,
  onChange,
}) => {
  const { colors, roundness } = useAppTheme();
  const pickerColors = {
    color: colors.onSurface,
    backgroundColor: colors.background,
  };
  return (
    <View
      style={[
        styles.outline,
        {
          borderColor: colors.outline,
          borderRadius: roundness,
          backgroundColor: colors.background,
        },
      ]}
    >
      <AppText
        variant="bodySmall"
        color="onSurfaceVariant"
        style={styles.label}
      >
        {label}
      </AppText>
      <Picker
        // The native pickers ignore `aria-label`.
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={selected => onChange(selected)}
        dropdownIconColor={colors.onSurfaceVariant}
        style={[styles.picker, pickerColors]}
        itemStyle={[styles.wheel, pickerColors]}
      >
        {options.map(option => (
          <Picker.Item
            key={option.value}
            value={option.value}
            label={option.label}
          />
        ))}
      </Picker>
    </View>
  );
};

const styles = StyleSheet.create({
  outline: { borderWidth: 1, paddingHorizontal: SPACING, overflow: 'hidden' },
  label: { paddingTop: SPACING, paddingHorizontal: SPACING / 2 },
  picker: {
    minHeight: MIN_TOUCH_SIZE,
    borderWidth: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
  },
  wheel: {
    height: 15 * SPACING,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 18,
  },
});
