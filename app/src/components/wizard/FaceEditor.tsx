import type { FC } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/forms/DateField';
import { NumberField } from '@/components/forms/NumberField';
import { PickerField } from '@/components/forms/PickerField';
import { AppIconButton } from '@/components/styled/AppIconButton';
import { AppText } from '@/components/styled/AppText';
import { Card, Fill, Row } from '@/components/styled/primitives';
import { COMPASS_POINTS, COMPASS_STEP_DEG } from '@/utils/compass';

import { FaceSketch } from './FaceSketch';
import type { SystemFormValues } from './systemForm';

export interface FaceEditorProps {
  index: number;
  /** Unset for a system's only face. */
  onRemove?: () => void;
}

const TILT_STEP_DEG = 5;
const TILT_OPTIONS = Array.from(
  { length: 90 / TILT_STEP_DEG + 1 },
  (_, index) => ({
    value: String(index * TILT_STEP_DEG),
    label: `${index * TILT_STEP_DEG}°`,
  }),
);

export const FaceEditor: FC<FaceEditorProps> = ({ index, onRemove }) => {
  const { t } = useTranslation();
  const { control, clearErrors } = useFormContext<SystemFormValues>();
  const { field: azimuth } = useController({
    control,
    name: `faces.${index}.azimuthDeg`,
  });
  const { field: tilt } = useController({
    control,
    name: `faces.${index}.tiltDeg`,
  });
  const title = t('wizard.roofs.face', { number: index + 1 });

  return (
    <Card role="group" aria-label={title}>
      <Row>
        <Fill>
          <AppText role="heading" variant="titleMedium">
            {title}
          </AppText>
        </Fill>
        {onRemove && (
          <AppIconButton
            icon="delete"
            label={t('wizard.roofs.removeFace', { number: index + 1 })}
            onPress={onRemove}
          />
        )}
      </Row>
      <FaceSketch azimuthDeg={azimuth.value} tiltDeg={tilt.value} />
      <Row>
        <Fill>
          <PickerField
            label={t('wizard.roofs.direction')}
            options={COMPASS_POINTS.map((point, pointIndex) => ({
              value: String(pointIndex * COMPASS_STEP_DEG),
              label: t(`common.compass.${point}`),
            }))}
            value={String(azimuth.value)}
            onChange={value => azimuth.onChange(Number(value))}
          />
        </Fill>
        <Fill>
          <PickerField
            label={t('wizard.roofs.tilt')}
            options={TILT_OPTIONS}
            value={String(tilt.value)}
            onChange={value => tilt.onChange(Number(value))}
          />
        </Fill>
      </Row>
      {onRemove && (
        <>
          <NumberField
            name={`faces.${index}.kwpShare`}
            label={t('wizard.roofs.share')}
            unit="kWp"
            onChangeText={() => clearErrors('faces')}
          />
          <DateField
            name={`faces.${index}.startDate`}
            label={t('wizard.roofs.startDate')}
            hint={t('wizard.roofs.startDateHint')}
          />
        </>
      )}
    </Card>
  );
};
