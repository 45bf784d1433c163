import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { AppButton } from '@/components/styled/AppButton';
import { StoreKeyMissingError, StoreTooNewError } from '@/storage/errors';
import { SPACING } from '@/theme/dimensions';

import { CenteredState } from './CenteredState';

export interface StartupErrorProps {
  error: unknown;
  onRetry: () => void;
  onErase: () => void;
}

const getCause = (error: unknown): 'keyMissing' | 'tooNew' | 'locked' => {
  if (error instanceof StoreKeyMissingError) {
    return 'keyMissing';
  }
  return error instanceof StoreTooNewError ? 'tooNew' : 'locked';
};

/** Shown when the store cannot be opened. Only the owner can choose to erase it. */
export const StartupError: FC<StartupErrorProps> = ({
  error,
  onRetry,
  onErase,
}) => {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const cause = getCause(error);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <CenteredState
        icon="lock"
        title={t('common.startup.title')}
        message={t(`common.startup.${cause}`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
      {cause === 'keyMissing' && (
        <AppButton
          mode="destructive"
          label={t('common.startup.erase')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('common.startup.erase')}
          message={t('common.startup.eraseMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={onErase}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: 8 * SPACING },
});
