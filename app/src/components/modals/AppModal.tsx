import type { FC, PropsWithChildren } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';

export interface AppModalProps extends PropsWithChildren {
  /** For screen readers. */
  label: string;
  onDismiss: () => void;
}

/** Dims the screen while mounted. A native modal keeps screen readers inside it. */
export const AppModal: FC<AppModalProps> = ({ label, onDismiss, children }) => {
  const { colors } = useAppTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <View
        onAccessibilityEscape={onDismiss}
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        {children}
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({ backdrop: { flex: 1 } });
