import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/styled/AppText';
import { Row } from '@/components/styled/primitives';
import { useAppTheme } from '@/hooks/useAppTheme';
import { SPACING } from '@/theme/dimensions';

export interface ChipSelectProps<Value> {
  /** For screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const MAX_CHIP_WIDTH = 240;

/** A row of chips of which one is selected. It scrolls sideways if needed. */
export const ChipSelect = <Value,>({
  label,
  options,
  value,
  onChange,
}: ChipSelectProps<Value>): ReactElement => {
  const { colors } = useAppTheme();
  const maxWidth = MAX_CHIP_WIDTH * useWindowDimensions().fontScale;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row role="radiogroup" aria-label={label}>
        {options.map(option => {
          const isChecked = option.value === value;
          return (
            <TouchableRipple
              key={String(option.value)}
              borderless
              role="radio"
              aria-checked={isChecked}
              onPress={() => onChange(option.value)}
              style={[
                styles.chip,
                {
                  maxWidth,
                  backgroundColor: isChecked ? colors.primary : colors.card,
                },
              ]}
            >
              <AppText
                variant="labelLarge"
                color={isChecked ? 'onPrimary' : 'onSurface'}
                numberOfLines={1}
              >
                {option.label}
              </AppText>
            </TouchableRipple>
          );
        })}
      </Row>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chip: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 2.5 * SPACING,
    borderRadius: 22,
  },
});
