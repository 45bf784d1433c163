import type { FC } from 'react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { sumBy } from '@sonnensoll/core/math';
import type { Building, SitePlan } from '@sonnensoll/core/roofs';
import {
  computeBounds,
  listBuildingsByDistance,
  toOrientation,
} from '@sonnensoll/core/roofs';

import { ChipSelect } from '@/components/forms/ChipSelect';
import { ListSection } from '@/components/styled/ListSection';
import { useFormatter } from '@/hooks/useFormatter';
import { getCompassPoint } from '@/utils/compass';

export interface BuildingChipsProps {
  plan: SitePlan;
  activeBuilding: Building | null;
  onSelect: (building: Building) => void;
}

const MAX_CHIP_COUNT = 10;

/** Offers the buildings nearest to the plan's centre. */
export const BuildingChips: FC<BuildingChipsProps> = ({
  plan,
  activeBuilding,
  onSelect,
}) => {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const entries = useMemo(
    () =>
      listBuildingsByDistance(plan, [0, 0]).filter(
        ({ building }) => building.faces.length > 0,
      ),
    [plan],
  );

  const formatPosition = (building: Building): string => {
    const { center } = computeBounds([building]);
    const { azimuthDeg } = toOrientation([...center, 0]);
    return `${formatQuantity(Math.hypot(...center), 'm')} ${t(`common.compass.${getCompassPoint(azimuthDeg)}`)}`;
  };

  const options = entries
    .filter(
      ({ building }, index) =>
        index < MAX_CHIP_COUNT || building.id === activeBuilding?.id,
    )
    .map(({ building, distanceM }) => ({
      value: building.id,
      label: [
        distanceM === 0
          ? t('wizard.roofs.atLocation')
          : formatPosition(building),
        formatQuantity(
          sumBy(building.faces, face => face.areaM2),
          'm²',
        ),
      ].join(' · '),
    }));

  const selectBuildingById = (id: string | undefined): void => {
    const entry = entries.find(({ building }) => building.id === id);
    if (entry) {
      onSelect(entry.building);
    }
  };

  return (
    <ListSection title={t('wizard.roofs.building')}>
      <ChipSelect
        label={t('wizard.roofs.building')}
        options={options}
        value={activeBuilding?.id}
        onChange={selectBuildingById}
      />
    </ListSection>
  );
};
