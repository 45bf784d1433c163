import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PvSystem } from '@sonnensoll/core/system';

import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { AppButton } from '@/components/styled/AppButton';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { saveSystem } from '@/tasks/systems';
import { trySave } from '@/utils/toast';

export interface SwitchToManualButtonProps {
  system: PvSystem;
}

export const SwitchToManualButton: FC<SwitchToManualButtonProps> = ({
  system,
}) => {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  const switchSource = (): Promise<boolean> =>
    trySave(() => dispatch(saveSystem({ ...system, source: 'manual' })));

  return (
    <>
      <AppButton
        mode="text"
        label={t('inverter.manual.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('inverter.manual.title')}
          message={t('inverter.manual.message')}
          confirmLabel={t('inverter.manual.confirm')}
          onConfirm={switchSource}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
