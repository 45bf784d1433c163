import type { FC } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { roundToDecimals } from '@sonnensoll/core/math';
import { MAX_FACE_COUNT } from '@sonnensoll/core/system';

import { AppButton } from '@/components/styled/AppButton';
import { useFormatter } from '@/hooks/useFormatter';
import { useRuntime } from '@/hooks/useRuntime';

import { FaceEditor } from './FaceEditor';
import type { SystemFormValues } from './systemForm';
import { STEP_SCHEMAS } from './systemForm';
import { createFaceValues } from './systemFormMapping';

export const RoofsStep: FC = () => {
  const { t } = useTranslation();
  const { formatInput, formatKwp } = useFormatter();
  const { createUuid } = useRuntime().services;
  const { control, getValues, setValue, clearErrors } =
    useFormContext<SystemFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'faces' });
  const kwp = STEP_SCHEMAS.power.safeParse(getValues()).data?.kwp ?? 0;

  const shareEvenly = (): void => {
    const faces = getValues('faces');
    const share = formatInput(roundToDecimals(kwp / faces.length, 3));
    faces.forEach((_, index) =>
      setValue(`faces.${index}.kwpShare`, share, { shouldDirty: true }),
    );
    clearErrors('faces');
  };

  const addFace = (): void => {
    const lastFace = getValues('faces').at(-1);
    // A second face is most often the other side of the same roof.
    append(
      createFaceValues(
        createUuid(),
        ((lastFace?.azimuthDeg ?? 0) + 180) % 360,
        lastFace?.tiltDeg,
      ),
      { shouldFocus: false },
    );
    if (fields.length === 1) {
      shareEvenly();
    }
  };

  const removeFace = (index: number): void => {
    remove(index);
    if (fields.length === 2) {
      // A lone face hides these fields, so they must hold nothing invalid.
      setValue('faces.0.kwpShare', '');
      setValue('faces.0.startDate', '');
    }
  };

  return (
    <>
      {fields.map(({ id }, index) => (
        <FaceEditor
          key={id}
          index={index}
          onRemove={fields.length > 1 ? () => removeFace(index) : undefined}
        />
      ))}
      {fields.length > 1 && (
        <AppButton
          mode="text"
          label={t('wizard.roofs.shareEvenly', { kwp: formatKwp(kwp) })}
          onPress={shareEvenly}
        />
      )}
      {fields.length < MAX_FACE_COUNT && (
        <AppButton
          mode="tonal"
          icon="plus"
          label={t('wizard.roofs.addFace')}
          onPress={addFace}
        />
      )}
    </>
  );
};
