import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isInGermany } from '@sonnensoll/core/location';

import { FieldMessage } from '@/components/forms/FieldMessage';
import { AppButton } from '@/components/styled/AppButton';
import { useRuntime } from '@/hooks/useRuntime';
import type { DevicePosition } from '@/types/services';

export interface DevicePositionButtonProps {
  onPosition: (position: DevicePosition) => void;
}

export const DevicePositionButton: FC<DevicePositionButtonProps> = ({
  onPosition,
}) => {
  const { t } = useTranslation();
  const { location } = useRuntime().services;
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<'denied' | 'unavailable' | 'abroad'>();

  const locateDevice = async (): Promise<void> => {
    setFailure(undefined);
    setIsLocating(true);
    const position = await location.getPosition();
    setIsLocating(false);
    if (typeof position === 'string') {
      setFailure(position);
    } else if (isInGermany(position)) {
      onPosition(position);
    } else {
      setFailure('abroad');
    }
  };

  return (
    <>
      <AppButton
        mode="tonal"
        icon="position"
        label={t('wizard.address.useDevice')}
        isLoading={isLocating}
        onPress={locateDevice}
      />
      <FieldMessage
        error={failure && t(`wizard.address.deviceErrors.${failure}`)}
      />
    </>
  );
};
