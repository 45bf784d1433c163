import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '@/hooks/useAppTheme';
import { CARD_RADIUS } from '@/theme/dimensions';
import type { ColorName } from '@/theme/palettes';

export interface RowSurfaceProps extends PropsWithChildren {
  color: ColorName;
  onPress?: () => unknown;
}

/** A rounded, tonal surface that is a button if `onPress` is set. */
export const RowSurface: FC<RowSurfaceProps> = ({
  color,
  onPress,
  children,
}) => {
  const { colors } = useAppTheme();
  const style = [styles.surface, { backgroundColor: colors[color] }];
  return onPress ? (
    <TouchableRipple
      borderless
      role="button"
      onPress={() => void onPress()}
      style={style}
    >
      {children}
    </TouchableRipple>
  ) : (
    <View style={style}>{children}</View>
  );
};

const styles = StyleSheet.create({ surface: { borderRadius: CARD_RADIUS } });
