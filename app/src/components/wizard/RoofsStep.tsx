import type { FC } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldMessage } from '@/components/forms/FieldMessage';
import { LoadingState } from '@/components/layout/LoadingState';
import { AppButton } from '@/components/styled/AppButton';
import { NoticeCard } from '@/components/styled/NoticeCard';
import { useFormatter } from '@/hooks/useFormatter';

import { DetectedRoofs } from './DetectedRoofs';
import { FaceEditor } from './FaceEditor';
import { findDetectedFace } from './faceValues';
import { LookupError } from './LookupError';
import type { SystemFormValues } from './systemForm';
import { kwpSchema } from './systemForm';
import { useFaceSelection } from './useFaceSelection';
import { useRoofDetection } from './useRoofDetection';

export const RoofsStep: FC = () => {
  const { t } = useTranslation();
  const { formatKwp } = useFormatter();
  const { errors } = useFormState<SystemFormValues>({ name: 'faces' });
  const [kwpText, location] = useWatch<SystemFormValues, ['kwp', 'location']>({
    name: ['kwp', 'location'],
  });
  const selection = useFaceSelection();
  const { plan, isLoading, hasFailed, retry, skip } = useRoofDetection();
  const { faces } = selection;
  const hasHouse = location?.precision !== 'area';

  if (isLoading) {
    return (
      <>
        <LoadingState message={t('wizard.roofs.detecting')} />
        <AppButton mode="text" label={t('wizard.roofs.skip')} onPress={skip} />
      </>
    );
  }
  const areAllDetected = faces.every(({ id }) => findDetectedFace(plan, id));
  return (
    <>
      {faces.length === 0 && (
        <FieldMessage
          error={errors.faces?.message ?? errors.faces?.root?.message}
        />
      )}
      {plan && <DetectedRoofs plan={plan} selection={selection} />}
      {hasFailed && <LookupError lookup="roofs" onRetry={retry} />}
      {!plan && !hasFailed && (
        <NoticeCard
          tone="info"
          icon="info"
          message={t(
            hasHouse ? 'wizard.roofs.noBuildings' : 'wizard.roofs.noHouse',
          )}
        />
      )}
      {faces.map((face, index) => (
        <FaceEditor
          // The fields are registered by index, so a moved face needs new ones.
          key={`${index}/${face.id}`}
          index={index}
          face={face}
          detectedFace={findDetectedFace(plan, face.id)}
          onRemove={
            faces.length > 1 ? () => selection.removeFace(face.id) : undefined
          }
        />
      ))}
      {faces.length > 1 && (
        <AppButton
          mode="text"
          label={t(
            areAllDetected
              ? 'wizard.roofs.shareByArea'
              : 'wizard.roofs.shareEvenly',
            {
              kwp: formatKwp(kwpSchema.safeParse(kwpText).data ?? 0),
            },
          )}
          onPress={selection.resetShares}
        />
      )}
      {selection.canAddFace && (
        <AppButton
          mode="tonal"
          icon="plus"
          label={t(
            plan ? 'wizard.roofs.addManualFace' : 'wizard.roofs.addFace',
          )}
          onPress={selection.addManualFace}
        />
      )}
    </>
  );
};
