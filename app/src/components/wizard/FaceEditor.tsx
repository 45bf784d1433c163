import type { FC } from 'react';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DetectedFace } from '@sonnensoll/core/roofs';

import { DateField } from '@/components/forms/DateField';
import { NumberField } from '@/components/forms/NumberField';
import { AppIconButton } from '@/components/styled/AppIconButton';
import { AppText } from '@/components/styled/AppText';
import { Card, Fill, Row } from '@/components/styled/primitives';

import { FaceSketch } from './FaceSketch';
import { hasPickerValues, OrientationPickers } from './OrientationPickers';
import type { FaceFormValues, SystemFormValues } from './systemForm';
import { azimuthSchema, tiltSchema } from './systemForm';
import { useFaceNameFormatter } from './useFaceNameFormatter';

export interface FaceEditorProps {
  index: number;
  face: FaceFormValues;
  /** Unset for a face that is not on the site plan. */
  detectedFace?: DetectedFace;
  /** Unset for a system's only face. */
  onRemove?: () => void;
}

export const FaceEditor: FC<FaceEditorProps> = ({
  index,
  face,
  detectedFace,
  onRemove,
}) => {
  const { t } = useTranslation();
  const formatFaceName = useFaceNameFormatter();
  const { clearErrors } = useFormContext<SystemFormValues>();
  // Fixed on mount, so that typing "180" does not replace the field with a picker.
  const [usesPickers] = useState(!face.detected && hasPickerValues(face));
  const title = t('wizard.roofs.face', { number: index + 1 });

  return (
    <Card role="group" aria-label={title}>
      <Row>
        <Fill>
          <AppText role="heading" variant="titleMedium">
            {title}
          </AppText>
          {detectedFace && (
            <AppText color="onSurfaceVariant">
              {formatFaceName(detectedFace)}
            </AppText>
          )}
        </Fill>
        {onRemove && (
          <AppIconButton
            icon="delete"
            label={t('wizard.roofs.removeFace', { number: index + 1 })}
            onPress={onRemove}
          />
        )}
      </Row>
      <FaceSketch
        azimuthDeg={azimuthSchema.safeParse(face.azimuthDeg).data ?? 0}
        tiltDeg={tiltSchema.safeParse(face.tiltDeg).data ?? 0}
      />
      {usesPickers ? (
        <OrientationPickers index={index} />
      ) : (
        <>
          <NumberField
            name={`faces.${index}.azimuthDeg`}
            label={t('wizard.roofs.direction')}
            unit="°"
            hint={t('wizard.roofs.directionHint')}
          />
          <NumberField
            name={`faces.${index}.tiltDeg`}
            label={t('wizard.roofs.tilt')}
            unit="°"
            hint={
              detectedFace?.tiltDeg === 0
                ? t('wizard.roofs.flatHint')
                : undefined
            }
          />
        </>
      )}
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
