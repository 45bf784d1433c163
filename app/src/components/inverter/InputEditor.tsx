import type { FC } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldMessage } from '@/components/forms/FieldMessage';
import { NumberField } from '@/components/forms/NumberField';
import { RadioList } from '@/components/forms/RadioList';
import { TextField } from '@/components/forms/TextField';
import { TitledCard } from '@/components/styled/TitledCard';
import type { SourceFormValues } from '@/components/wizard/sourceForm';

import { StringFaceField } from './StringFaceField';

const MAX_NAME_LENGTH = 30;

export interface InputEditorProps {
  index: number;
  label: string;
}

export const InputEditor: FC<InputEditorProps> = ({ index, label }) => {
  const { t } = useTranslation();
  const path = `inverter.inputs.${index}` as const;
  const { field: usage, fieldState } = useController<
    SourceFormValues,
    `${typeof path}.usage`
  >({ name: `${path}.usage` });
  return (
    <View role="group" aria-label={label}>
      <TitledCard
        title={label}
        subtitle={usage.value === '' ? t('inverter.inputs.silent') : undefined}
      >
        <View>
          <RadioList
            label={label}
            options={[
              { value: 'string', label: t('inverter.inputs.used') },
              { value: 'unused', label: t('inverter.inputs.unused') },
            ]}
            value={usage.value}
            onChange={usage.onChange}
          />
          <FieldMessage error={fieldState.error?.message} />
        </View>
        {usage.value === 'string' && (
          <>
            <TextField
              name={`${path}.name`}
              label={t('inverter.inputs.name')}
              maxLength={MAX_NAME_LENGTH}
            />
            <StringFaceField index={index} />
            <TextField
              name={`${path}.moduleCount`}
              label={t('inverter.inputs.moduleCount')}
              inputMode="numeric"
              maxLength={3}
            />
            <NumberField
              name={`${path}.nominalVoltageV`}
              label={t('inverter.inputs.nominalVoltage')}
              unit="V"
              hint={t('inverter.inputs.nominalVoltageHint')}
            />
          </>
        )}
      </TitledCard>
    </View>
  );
};
