import type { FC } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldMessage } from '@/components/forms/FieldMessage';
import { PickerField } from '@/components/forms/PickerField';
import type { SystemFormValues } from '@/components/wizard/systemForm';
import { STEP_SCHEMAS } from '@/components/wizard/systemForm';
import { getCompassPoint } from '@/utils/compass';

export interface StringFaceFieldProps {
  index: number;
}

/** Shows nothing on a roof with one face, which every string then gets. */
export const StringFaceField: FC<StringFaceFieldProps> = ({ index }) => {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<SystemFormValues>();
  const faces = STEP_SCHEMAS.roofs.safeParse(getValues()).data?.faces ?? [];
  const { field, fieldState } = useController({
    control,
    name: `inverter.inputs.${index}.roofFaceId`,
  });
  if (faces.length === 1) {
    return null;
  }
  const options = faces.map(({ id, azimuthDeg, tiltDeg }, faceIndex) => ({
    value: id,
    label: t('inverter.inputs.faceOption', {
      number: faceIndex + 1,
      direction: t(`common.compass.${getCompassPoint(azimuthDeg)}`),
      tilt: Math.round(tiltDeg),
    }),
  }));
  return (
    <View>
      <PickerField
        label={t('inverter.inputs.face')}
        options={[
          { value: '', label: t('inverter.inputs.chooseFace') },
          ...options,
        ]}
        value={faces.some(({ id }) => id === field.value) ? field.value : ''}
        onChange={field.onChange}
      />
      <FieldMessage error={fieldState.error?.message} />
    </View>
  );
};
