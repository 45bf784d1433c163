import type { FC } from 'react';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/forms/SwitchRow';
import { BaseDialog } from '@/components/modals/BaseDialog';
import { ErrorNotice } from '@/components/styled/ErrorNotice';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectIsRecoveryCodeConfirmed } from '@/selectors/backup';
import { backupChanged } from '@/slices/backup';
import { getOrCreateRecoveryCode } from '@/tasks/backup/recoveryCode';
import { getErrorText } from '@/utils/getErrorText';

import { RecoveryCodeView } from './RecoveryCodeView';

export interface RecoveryCodeDialogProps {
  /** Called after `onDismiss`, once the owner confirms having saved a new code. */
  /** The dialog stays open until its result settles. */
  onConfirmed?: () => unknown;
  onDismiss: () => void;
}

export const RecoveryCodeDialog: FC<RecoveryCodeDialogProps> = ({
  onConfirmed,
  onDismiss,
}) => {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isConfirmed = useStoreSelector(selectIsRecoveryCodeConfirmed);
  const [isSaved, setIsSaved] = useState(false);
  const [isContinuing, setIsContinuing] = useState(false);
  const { value: recoveryCode, error } = useAsyncValue(
    useCallback(() => dispatch(getOrCreateRecoveryCode()), [dispatch]),
  );
  const needsConfirmation =
    recoveryCode !== undefined && (!isConfirmed || isContinuing);
  const confirmCode = async (): Promise<void> => {
    setIsContinuing(true);
    dispatch(backupChanged({ recoveryCodeState: 'confirmed' }));
    // iOS cannot present a share sheet while a modal is being dismissed.
    await onConfirmed?.();
    onDismiss();
  };

  return (
    <BaseDialog
      title={t('backup.code.title')}
      message={t('backup.code.message')}
      onDismiss={onDismiss}
      confirm={
        needsConfirmation
          ? {
              label: t('common.next'),
              isDisabled: !isSaved,
              isLoading: isContinuing,
              onPress: confirmCode,
            }
          : undefined
      }
    >
      {error !== undefined && <ErrorNotice errorText={getErrorText(error)} />}
      {recoveryCode !== undefined && (
        <RecoveryCodeView recoveryCode={recoveryCode} />
      )}
      {needsConfirmation && (
        <SwitchRow
          title={t('backup.code.saved')}
          value={isSaved}
          onChange={setIsSaved}
        />
      )}
    </BaseDialog>
  );
};
