import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ToastConfig } from 'react-native-toast-message';
import Toast from 'react-native-toast-message';

import { AppText } from '@/components/styled/AppText';
import { Card } from '@/components/styled/primitives';
import { SPACING } from '@/theme/dimensions';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 11 * SPACING;

const TOAST_CONFIG: ToastConfig = {
  message: ({ text1, isVisible }) =>
    isVisible && (
      <Card $color="inverseSurface" role="alert" style={styles.toast}>
        <AppText color="inverseOnSurface">{text1}</AppText>
      </Card>
    ),
};

export const ToastHost: FC = () => {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={bottom + BOTTOM_OFFSET}
    />
  );
};

const styles = StyleSheet.create({ toast: { marginHorizontal: 2 * SPACING } });
