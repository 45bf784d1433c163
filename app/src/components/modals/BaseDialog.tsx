import type { FC, PropsWithChildren } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import type { AppButtonProps } from '@/components/styled/AppButton';
import { AppButton } from '@/components/styled/AppButton';
import { AppText } from '@/components/styled/AppText';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { DIALOG_MAX_WIDTH, DIALOG_RADIUS, SPACING } from '@/theme/dimensions';

import { AppModal } from './AppModal';
import { DialogTitle } from './DialogTitle';

export interface BaseDialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  confirm?: AppButtonProps;
  onDismiss: () => void;
}

/** Visible while mounted. */
export const BaseDialog: FC<BaseDialogProps> = ({
  title,
  message,
  confirm,
  onDismiss,
  children,
}) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [viewportSize, handleViewportLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable =
    viewportSize !== undefined && contentHeight > viewportSize.height;
  return (
    <AppModal label={title} onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={[styles.dialog, { backgroundColor: colors.dialog }]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            onLayout={handleViewportLayout}
            onContentSizeChange={(_, height) => setContentHeight(height)}
          >
            <DialogTitle>{title}</DialogTitle>
            {message !== undefined && (
              <AppText color="onSurfaceVariant">{message}</AppText>
            )}
            {children}
          </ScrollView>
          <View
            style={[
              styles.actions,
              {
                borderTopColor: isScrollable
                  ? colors.outlineVariant
                  : colors.dialog,
              },
            ]}
          >
            <AppButton
              mode="text"
              label={t(confirm ? 'common.cancel' : 'common.close')}
              onPress={onDismiss}
            />
            {confirm && <AppButton {...confirm} />}
          </View>
        </View>
      </KeyboardAvoidingView>
    </AppModal>
  );
};

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2 * SPACING,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: DIALOG_MAX_WIDTH,
    marginVertical: 7 * SPACING,
    borderRadius: DIALOG_RADIUS,
  },
  content: { gap: 2 * SPACING, padding: 3 * SPACING, paddingBottom: SPACING },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING / 2,
    borderTopWidth: 1,
    padding: 2 * SPACING,
  },
});
