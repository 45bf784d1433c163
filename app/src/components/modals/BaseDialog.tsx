import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import type { AppButtonProps } from '@/components/styled/AppButton';
import { AppButton } from '@/components/styled/AppButton';
import { AppText } from '@/components/styled/AppText';
import { useAppTheme } from '@/hooks/useAppTheme';
import { SPACING } from '@/theme/dimensions';

export interface BaseDialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  confirm?: AppButtonProps;
  onDismiss: () => void;
}

/** Visible while mounted. A native modal keeps screen readers inside it. */
export const BaseDialog: FC<BaseDialogProps> = ({
  title,
  message,
  confirm,
  onDismiss,
  children,
}) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <View style={[styles.dialog, { backgroundColor: colors.dialog }]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="titleLarge">
              {title}
            </AppText>
            {message !== undefined && (
              <AppText color="onSurfaceVariant">{message}</AppText>
            )}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <AppButton
              mode="text"
              label={t(confirm ? 'common.cancel' : 'common.close')}
              onPress={onDismiss}
            />
            {confirm && <AppButton {...confirm} />}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2 * SPACING,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 450,
    marginVertical: 7 * SPACING,
    borderRadius: 28,
  },
  content: { gap: 2 * SPACING, padding: 3 * SPACING, paddingBottom: SPACING },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING / 2,
    padding: 2 * SPACING,
  },
});
