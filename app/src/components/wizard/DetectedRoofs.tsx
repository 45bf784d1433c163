import type { FC } from 'react';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Building, DetectedFace, SitePlan } from '@sonnensoll/core/roofs';

import { SwitchRow } from '@/components/forms/SwitchRow';
import { SitePlanView } from '@/components/sitePlan/SitePlanView';
import { ListSection } from '@/components/styled/ListSection';
import { NoticeCard } from '@/components/styled/NoticeCard';
import { useFormatter } from '@/hooks/useFormatter';

import { BuildingChips } from './BuildingChips';
import { findOwnBuilding } from './faceValues';
import type { SystemFormValues } from './systemForm';
import { useFaceNameFormatter } from './useFaceNameFormatter';
import type { FaceSelection } from './useFaceSelection';

export interface DetectedRoofsProps {
  plan: SitePlan;
  selection: FaceSelection;
}

/** The site plan, and the same choices as lists for screen readers and small faces. */
export const DetectedRoofs: FC<DetectedRoofsProps> = ({ plan, selection }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const formatFaceName = useFaceNameFormatter();
  const { getValues } = useFormContext<SystemFormValues>();
  const [activeBuilding, setActiveBuilding] = useState(() =>
    findOwnBuilding({ ...getValues(), sitePlan: plan }),
  );
  const selectedFaceIds = selection.faces.map(({ id }) => id);

  const selectBuilding = (building: Building): void => {
    setActiveBuilding(building);
    selection.suggestBuilding(building);
  };

  const toggleRoof = (building: Building, face?: DetectedFace): void => {
    setActiveBuilding(building);
    if (face) {
      selection.toggleFace(face);
    }
  };

  return (
    <>
      {!activeBuilding && (
        <NoticeCard
          tone="warning"
          icon="map-marker"
          message={t('wizard.roofs.chooseBuilding')}
        />
      )}
      <SitePlanView
        plan={plan}
        activeBuilding={activeBuilding}
        selectedFaceIds={selectedFaceIds}
        onRoofPress={toggleRoof}
      />
      <BuildingChips
        plan={plan}
        activeBuilding={activeBuilding}
        onSelect={selectBuilding}
      />
      {activeBuilding && (
        <ListSection title={t('wizard.roofs.facesWithModules')}>
          {activeBuilding.faces.map(face => {
            const isSelected = selectedFaceIds.includes(face.id);
            return (
              <SwitchRow
                key={face.id}
                title={formatFaceName(face)}
                description={t('wizard.roofs.orientation', {
                  azimuth: formatNumber(face.azimuthDeg, 1),
                  tilt: formatNumber(face.tiltDeg, 1),
                })}
                value={isSelected}
                isDisabled={!isSelected && !selection.canAddFace}
                onChange={() => selection.toggleFace(face)}
              />
            );
          })}
        </ListSection>
      )}
    </>
  );
};
