import type { FC } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components/forms/PickerField';
import { Fill, Row } from '@/components/styled/primitives';
import { COMPASS_POINTS, COMPASS_STEP_DEG } from '@/utils/compass';

import type { FaceFormValues, SystemFormValues } from './systemForm';

export interface OrientationPickersProps {
  index: number;
}

const TILT_STEP_DEG = 5;
const TILT_OPTIONS = Array.from(
  { length: 90 / TILT_STEP_DEG + 1 },
  (_, index) => ({
    value: String(index * TILT_STEP_DEG),
    label: `${index * TILT_STEP_DEG}°`,
  }),
);
const DIRECTION_OPTIONS = COMPASS_POINTS.map((point, index) => ({
  value: String(index * COMPASS_STEP_DEG),
  point,
}));

/** Whether the pickers can show the face's angles without changing them. */
export const hasPickerValues = (face: FaceFormValues): boolean =>
  TILT_OPTIONS.some(({ value }) => value === face.tiltDeg) &&
  DIRECTION_OPTIONS.some(({ value }) => value === face.azimuthDeg);

export const OrientationPickers: FC<OrientationPickersProps> = ({ index }) => {
  const { t } = useTranslation();
  const { control } = useFormContext<SystemFormValues>();
  const { field: azimuth } = useController({
    control,
    name: `faces.${index}.azimuthDeg`,
  });
  const { field: tilt } = useController({
    control,
    name: `faces.${index}.tiltDeg`,
  });
  return (
    <Row>
      <Fill>
        <PickerField
          label={t('wizard.roofs.direction')}
          options={DIRECTION_OPTIONS.map(({ value, point }) => ({
            value,
            label: t(`common.compass.${point}`),
          }))}
          value={azimuth.value}
          onChange={azimuth.onChange}
        />
      </Fill>
      <Fill>
        <PickerField
          label={t('wizard.roofs.tilt')}
          options={TILT_OPTIONS}
          value={tilt.value}
          onChange={tilt.onChange}
        />
      </Fill>
    </Row>
  );
};
