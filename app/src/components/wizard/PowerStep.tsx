import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/forms/DateField';
import { NumberField } from '@/components/forms/NumberField';
import { TextField } from '@/components/forms/TextField';
import { AppText } from '@/components/styled/AppText';

import { RegisterLookup } from './RegisterLookup';

const MAX_NAME_LENGTH = 60;

export const PowerStep: FC = () => {
  const { t } = useTranslation();
  return (
    <>
      <NumberField
        name="kwp"
        label={t('wizard.power.kwp')}
        unit="kWp"
        hint={t('wizard.power.kwpHint')}
      />
      <RegisterLookup />
      <TextField
        name="name"
        label={t('wizard.power.name')}
        maxLength={MAX_NAME_LENGTH}
      />
      <AppText role="heading" variant="titleSmall" color="primary">
        {t('common.optional')}
      </AppText>
      <DateField
        name="startDate"
        label={t('wizard.power.startDate')}
        hint={t('wizard.power.startDateHint')}
      />
      <NumberField
        name="powerLimitKw"
        label={t('wizard.power.limit')}
        unit="kW"
        hint={t('wizard.power.limitHint')}
      />
    </>
  );
};
