import type { FC } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/styled/AppText';
import { Column } from '@/components/styled/primitives';
import type { SourceFormValues } from '@/components/wizard/sourceForm';

import { getInputLabel } from './getInputLabel';
import { InputEditor } from './InputEditor';

export const InputList: FC = () => {
  const { t } = useTranslation();
  const inputIds = useWatch<SourceFormValues, 'inverter.inputs'>({
    name: 'inverter.inputs',
  }).map(({ inputId }) => inputId);
  if (inputIds.length === 0) {
    return null;
  }
  return (
    <>
      <Column $gap={0.5}>
        <AppText role="heading" variant="titleLarge">
          {t('inverter.inputs.title')}
        </AppText>
        <AppText color="onSurfaceVariant">{t('inverter.inputs.intro')}</AppText>
      </Column>
      {inputIds.map((inputId, index) => (
        <InputEditor
          key={`${index} ${inputId}`}
          index={index}
          label={getInputLabel(inputId, inputIds)}
        />
      ))}
    </>
  );
};
