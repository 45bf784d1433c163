import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PvSystem } from '@sonnensoll/core/system';

import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { AppButton } from '@/components/styled/AppButton';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { deleteSystem } from '@/tasks/systems';
import { trySave } from '@/utils/toast';

export interface DeleteSystemButtonProps {
  system: PvSystem;
}

export const DeleteSystemButton: FC<DeleteSystemButtonProps> = ({ system }) => {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const navigation = useStackNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteAndLeave = async (): Promise<void> => {
    navigation.goBack();
    await trySave(() => dispatch(deleteSystem(system.id)));
  };

  return (
    <>
      <AppButton
        mode="destructive"
        icon="delete"
        label={t('systems.delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('systems.delete.title', { name: system.name })}
          message={t('systems.delete.message')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteAndLeave}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
