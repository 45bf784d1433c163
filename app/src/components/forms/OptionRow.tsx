import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/styled/AppText';
import { Fill, Row } from '@/components/styled/primitives';
import { useAppTheme } from '@/hooks/useAppTheme';
import { CARD_RADIUS, SPACING } from '@/theme/dimensions';

export interface OptionRowProps {
  role: 'radio' | 'checkbox';
  label: string;
  description?: string;
  isChecked: boolean;
  onPress: () => void;
}

export const OptionRow: FC<OptionRowProps> = ({
  role,
  label,
  description,
  isChecked,
  onPress,
}) => {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={[
        styles.option,
        {
          backgroundColor: isChecked ? colors.secondaryContainer : colors.card,
        },
      ]}
    >
      <Row $gap={1.5}>
        <View
          style={[
            styles[role],
            isChecked && role === 'radio' && styles.checkedRadio,
            { borderColor: isChecked ? colors.primary : colors.outline },
          ]}
        >
          {isChecked && role === 'checkbox' && (
            <Icon name="check" size={16} color={colors.primary} />
          )}
        </View>
        <Fill>
          <AppText variant="titleMedium">{label}</AppText>
          {description !== undefined && (
            <AppText color="onSurfaceVariant">{description}</AppText>
          )}
        </Fill>
      </Row>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  option: {
    borderRadius: CARD_RADIUS,
    paddingHorizontal: 2 * SPACING,
    paddingVertical: 1.75 * SPACING,
  },
  checkbox: { width: 20, height: 20, borderRadius: 4, borderWidth: 2 },
  radio: { width: 20, height: 20, borderRadius: 10, borderWidth: 2 },
  checkedRadio: { borderWidth: 6 },
});
