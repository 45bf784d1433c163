import type { FC } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldMessage } from '@/components/forms/FieldMessage';
import { TextField } from '@/components/forms/TextField';
import { NoticeCard } from '@/components/styled/NoticeCard';

import { AddressSearch } from './AddressSearch';
import { DevicePositionButton } from './DevicePositionButton';
import { toDeviceLocation } from './setupFields';
import type { SystemFormValues } from './systemForm';

export const AddressStep: FC = () => {
  const { t } = useTranslation();
  const { field: location, fieldState } = useController<
    SystemFormValues,
    'location'
  >({ name: 'location' });
  const origin = location.value?.origin ?? 'address';

  return (
    <>
      <TextField
        name="address"
        label={t('wizard.address.label')}
        placeholder={t('wizard.address.placeholder')}
        autoComplete="street-address"
        autoCorrect={false}
        onChangeText={() => location.onChange(null)}
      />
      <FieldMessage error={fieldState.error?.message} />
      {origin === 'address' ? (
        <AddressSearch />
      ) : (
        <NoticeCard
          tone="success"
          icon="map-marker"
          message={t(`wizard.address.origin.${origin}`)}
        />
      )}
      <DevicePositionButton
        onPosition={position => location.onChange(toDeviceLocation(position))}
      />
      <NoticeCard
        tone="info"
        icon="shield"
        message={t('wizard.address.privacy')}
      />
    </>
  );
};
