import type { FC } from 'react';
import type { TextProps } from 'react-native-paper';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/hooks/useAppTheme';
import type { ColorName } from '@/theme/palettes';

export interface AppTextProps extends TextProps<never> {
  color?: ColorName;
  align?: 'center' | 'right';
}

export const AppText: FC<AppTextProps> = ({
  color = 'onSurface',
  variant = 'bodyMedium',
  align,
  style,
  ...textProps
}) => {
  const { colors } = useAppTheme();
  return (
    <Text
      variant={variant}
      style={[{ color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
};
