import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/components/icons/iconPaths';
import { useAppTheme } from '@/hooks/useAppTheme';
import { MIN_TOUCH_SIZE } from '@/theme/dimensions';

export interface AppIconButtonProps {
  icon: IconName;
  /** For screen readers. */
  label: string;
  onPress: () => unknown;
  isDisabled?: boolean;
  isFilled?: boolean;
}

/** Paper's icon button adds an animated surface, which doubles the cost of a render. */
export const AppIconButton: FC<AppIconButtonProps> = ({
  icon,
  label,
  onPress,
  isDisabled,
  isFilled,
}) => {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      borderless
      centered
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => void onPress()}
      style={[
        styles.button,
        isFilled && { backgroundColor: colors.primary },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={isFilled ? colors.onPrimary : undefined} />
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.38 },
});
