import type { FC, RefObject } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NavigationAction } from '@react-navigation/native';
import { usePreventRemove } from '@react-navigation/native';

import { useStackNavigation } from '@/hooks/useStackNavigation';

import { ConfirmDialog } from './ConfirmDialog';

export interface DiscardGuardProps {
  isDirty: boolean;
  /** Set to true right before leaving after a save. */
  isSavedRef: RefObject<boolean>;
  /** If set, going back calls this and stays on the screen. */
  onStepBack?: () => void;
}

/** Asks before a screen with typed input is left. */
export const DiscardGuard: FC<DiscardGuardProps> = ({
  isDirty,
  isSavedRef,
  onStepBack,
}) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(
    isDirty || onStepBack !== undefined,
    ({ data: { action } }) => {
      if (isSavedRef.current) {
        navigation.dispatch(action);
      } else if (onStepBack) {
        onStepBack();
      } else {
        setPendingAction(action);
      }
    },
  );

  return (
    pendingAction && (
      <ConfirmDialog
        isDestructive
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        onConfirm={() => navigation.dispatch(pendingAction)}
        onDismiss={() => setPendingAction(undefined)}
      />
    )
  );
};
