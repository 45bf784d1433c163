import type { FC } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getDescriptor,
  INVERTER_MAKES,
  isInverterMake,
} from '@/api/inverters/registry';
import { FieldMessage } from '@/components/forms/FieldMessage';
import { PickerField } from '@/components/forms/PickerField';
import { TextField } from '@/components/forms/TextField';
import type { SourceFormValues } from '@/components/wizard/sourceForm';
import type { DiscoveredInverter } from '@/types/homeNetwork';

import { DiscoveredInverters } from './DiscoveredInverters';
import { PasswordField } from './PasswordField';

export const ConnectionFields: FC = () => {
  const { t } = useTranslation();
  const { control, setValue, clearErrors } = useFormContext<SourceFormValues>();
  const address = useWatch({ control, name: 'inverter.address' });
  const { field: make, fieldState: makeState } = useController({
    control,
    name: 'inverter.make',
  });

  const changeMake = (value: string): void => {
    // Neither the password nor the inputs of one make fit another.
    if (make.value !== '' && value !== make.value) {
      setValue('inverter.hasStoredPassword', false);
      setValue('inverter.password', '');
      setValue('inverter.inputs', []);
    }
    make.onChange(value);
  };

  const selectInverter = (inverter: DiscoveredInverter): void => {
    setValue('inverter.address', inverter.address, { shouldDirty: true });
    clearErrors('inverter.address');
    changeMake(inverter.make);
  };

  return (
    <>
      <TextField
        name="inverter.address"
        label={t('inverter.address.label')}
        placeholder="192.168.178.40"
        hint={t('inverter.address.hint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={() => clearErrors('inverter.address')}
      />
      <DiscoveredInverters address={address} onSelect={selectInverter} />
      <View>
        <PickerField
          label={t('inverter.make.label')}
          options={[
            { value: '', label: t('inverter.make.detect') },
            ...INVERTER_MAKES.map(value => ({
              value,
              label: getDescriptor(value).displayName,
            })),
          ]}
          value={make.value}
          onChange={changeMake}
        />
        <FieldMessage
          error={makeState.error?.message}
          hint={
            isInverterMake(make.value)
              ? t(`inverter.make.hints.${make.value}`, { defaultValue: '' })
              : undefined
          }
        />
      </View>
      {isInverterMake(make.value) &&
        getDescriptor(make.value).password !== 'none' && <PasswordField />}
    </>
  );
};
