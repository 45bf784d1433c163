import type { FC } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/components/icons/iconPaths';
import { useAppTheme } from '@/hooks/useAppTheme';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/dimensions';
import type { ColorName } from '@/theme/palettes';

import { AppText } from './AppText';
import { Row } from './primitives';

type ButtonMode = 'filled' | 'tonal' | 'text' | 'destructive';

export interface AppButtonProps {
  label: string;
  onPress: () => unknown;
  mode?: ButtonMode;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
}

const MODE_COLORS: Record<
  ButtonMode,
  { content: ColorName; background?: ColorName }
> = {
  filled: { content: 'onPrimary', background: 'primary' },
  tonal: { content: 'onSecondaryContainer', background: 'secondaryContainer' },
  text: { content: 'primary' },
  destructive: { content: 'error' },
};

/** Paper's button truncates its label, which long German words and large text need to wrap. */
export const AppButton: FC<AppButtonProps> = ({
  label,
  onPress,
  mode = 'filled',
  icon,
  isLoading = false,
  isDisabled = false,
}) => {
  const { colors } = useAppTheme();
  const { content, background } = MODE_COLORS[mode];
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => void onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      <Row>
        {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
        {icon && !isLoading && (
          <Icon name={icon} size={20} color={colors[content]} />
        )}
        <AppText
          variant="titleMedium"
          color={content}
          align={icon ? 'left' : 'center'}
          style={styles.label}
        >
          {label}
        </AppText>
      </Row>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 2.5 * SPACING,
    paddingVertical: SPACING,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
