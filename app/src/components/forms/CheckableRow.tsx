import type { FC, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/styled/AppText';
import { Fill, Row } from '@/components/styled/primitives';
import { useAppTheme } from '@/hooks/useAppTheme';
import { CARD_RADIUS, SPACING } from '@/theme/dimensions';

export interface CheckableRowProps {
  role: 'radio' | 'checkbox' | 'switch';
  label: string;
  description?: string;
  isChecked: boolean;
  isHighlighted?: boolean;
  isDisabled?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress: () => void;
}

const BORDER_WIDTH = 1.5;

/** A row that is a single control, for touch and for screen readers. */
export const CheckableRow: FC<CheckableRowProps> = ({
  role,
  label,
  description,
  isChecked,
  isHighlighted,
  isDisabled,
  leading,
  trailing,
  onPress,
}) => {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.row,
        isHighlighted
          ? {
              backgroundColor: colors.secondaryContainer,
              borderColor: colors.primary,
            }
          : { backgroundColor: colors.card, borderColor: colors.card },
        isDisabled && styles.disabled,
      ]}
    >
      <Row $gap={1.5}>
        {leading}
        <Fill>
          <AppText variant="titleMedium">{label}</AppText>
          {description !== undefined && (
            <AppText color="onSurfaceVariant">{description}</AppText>
          )}
        </Fill>
        {trailing}
      </Row>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 6.5 * SPACING,
    justifyContent: 'center',
    borderRadius: CARD_RADIUS,
    borderWidth: BORDER_WIDTH,
    paddingHorizontal: 2 * SPACING - BORDER_WIDTH,
    paddingVertical: 1.5 * SPACING - BORDER_WIDTH,
  },
  disabled: { opacity: 0.45 },
});
