import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/styled/AppText';
import { Column, Fill, Row } from '@/components/styled/primitives';
import { useAppTheme } from '@/hooks/useAppTheme';
import { CARD_RADIUS, SPACING } from '@/theme/dimensions';

export interface RadioListProps<Value extends string> {
  /** For screen readers. */
  label: string;
  options: { value: Value; label: string; description?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export const RadioList = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioListProps<Value>): ReactElement => {
  const { colors } = useAppTheme();
  return (
    <Column $gap={0.5} role="radiogroup" aria-label={label}>
      {options.map(option => {
        const isChecked = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            borderless
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              {
                backgroundColor: isChecked
                  ? colors.secondaryContainer
                  : colors.card,
              },
            ]}
          >
            <Row $gap={1.5}>
              <View
                style={[
                  styles.radio,
                  isChecked && styles.checkedRadio,
                  { borderColor: isChecked ? colors.primary : colors.outline },
                ]}
              />
              <Fill>
                <AppText variant="titleMedium">{option.label}</AppText>
                {option.description !== undefined && (
                  <AppText color="onSurfaceVariant">
                    {option.description}
                  </AppText>
                )}
              </Fill>
            </Row>
          </TouchableRipple>
        );
      })}
    </Column>
  );
};

const styles = StyleSheet.create({
  option: {
    borderRadius: CARD_RADIUS,
    paddingHorizontal: 2 * SPACING,
    paddingVertical: 1.75 * SPACING,
  },
  radio: { width: 20, height: 20, borderRadius: 10, borderWidth: 2 },
  checkedRadio: { borderWidth: 6 },
});
