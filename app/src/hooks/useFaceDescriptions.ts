import { useTranslation } from 'react-i18next';

import type { RoofFace } from '@sonnensoll/core/system';

import { getCompassPoint } from '@/utils/compass';

import { useFormatter } from './useFormatter';

/** Returns one line per face, such as "South · 30° · 6 kWp". */
export const useFaceDescriptions = (faces: readonly RoofFace[]): string[] => {
  const { t } = useTranslation();
  const { formatKwp, formatNumber } = useFormatter();
  return faces.map(({ azimuthDeg, tiltDeg, kwpShare }) =>
    [
      t(`common.compass.${getCompassPoint(azimuthDeg)}`),
      `${formatNumber(tiltDeg)}°`,
      formatKwp(kwpShare),
    ].join(' · '),
  );
};
