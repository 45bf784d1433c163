import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';

import type { IconName } from '@/components/icons/iconPaths';
import { MIN_TOUCH_SIZE } from '@/theme/dimensions';

export interface AppIconButtonProps {
  icon: IconName;
  /** For screen readers. */
  label: string;
  onPress: () => unknown;
  isDisabled?: boolean;
  isFilled?: boolean;
}

export const AppIconButton: FC<AppIconButtonProps> = ({
  icon,
  label,
  onPress,
  isDisabled,
  isFilled,
}) => (
  <IconButton
    icon={icon}
    accessibilityLabel={label}
    disabled={isDisabled}
    mode={isFilled ? 'contained' : undefined}
    selected={isFilled}
    onPress={() => void onPress()}
    style={styles.button}
  />
);

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    margin: 0,
  },
});
