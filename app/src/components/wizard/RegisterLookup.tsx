import type { FC } from 'react';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { RegisterUnit } from '@sonnensoll/core/register';

import { AppButton } from '@/components/styled/AppButton';
import { AppIconButton } from '@/components/styled/AppIconButton';
import { ListRow } from '@/components/styled/ListRow';
import { useFormatter } from '@/hooks/useFormatter';

import { PowerMismatchNotice } from './PowerMismatchNotice';
import { RegisterUnitList } from './RegisterUnitList';
import { toPowerTexts } from './registerValues';
import type { PowerTexts } from './setupFields';
import type { SystemFormValues } from './systemForm';

const FILLED_FIELDS = ['kwp', 'startDate', 'powerLimitKw'] as const;

export const RegisterLookup: FC = () => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { control, getValues, setValue, clearErrors } =
    useFormContext<SystemFormValues>();
  const [registerUnit, location, address] = useWatch({
    control,
    name: ['registerUnit', 'location', 'address'],
  });
  const [isListOpen, setIsListOpen] = useState(false);

  const openList = (): void => {
    Keyboard.dismiss();
    setIsListOpen(true);
  };

  const setPowerTexts = (texts: PowerTexts): void => {
    FILLED_FIELDS.forEach(name =>
      setValue(name, texts[name], { shouldDirty: true }),
    );
    clearErrors(FILLED_FIELDS);
  };

  const selectUnit = (unit: RegisterUnit): void => {
    const { kwp, startDate, powerLimitKw } = getValues();
    const typedTexts = registerUnit?.typedTexts ?? {
      kwp,
      startDate,
      powerLimitKw,
    };
    setPowerTexts(toPowerTexts(unit, typedTexts, formatter));
    setValue(
      'registerUnit',
      { id: unit.id, kwp: unit.kwp, typedTexts },
      { shouldDirty: true },
    );
    setIsListOpen(false);
  };

  const removeUnit = (): void => {
    if (registerUnit?.typedTexts) {
      setPowerTexts(registerUnit.typedTexts);
    }
    setValue('registerUnit', null, { shouldDirty: true });
  };

  if (isListOpen && location) {
    return (
      <>
        <RegisterUnitList
          addressText={`${location.officialAddress ?? ''} ${address}`}
          location={location}
          onSelect={selectUnit}
        />
        <AppButton
          mode="text"
          label={t('wizard.register.close')}
          onPress={() => setIsListOpen(false)}
        />
      </>
    );
  }
  if (!registerUnit) {
    return (
      <AppButton
        mode="tonal"
        icon="search"
        label={t('wizard.register.open')}
        onPress={openList}
      />
    );
  }
  return (
    <>
      <PowerMismatchNotice />
      <ListRow
        icon="check-circle"
        iconColor="success"
        title={t('wizard.register.unit')}
        description={registerUnit.id}
        trailing={
          <AppIconButton
            icon="close"
            label={t('wizard.register.remove')}
            onPress={removeUnit}
          />
        }
      />
      <AppButton
        mode="text"
        label={t('wizard.register.change')}
        onPress={openList}
      />
    </>
  );
};
