import { useTranslation } from 'react-i18next';

import type { DetectedFace } from '@sonnensoll/core/roofs';

import { useFormatter } from '@/hooks/useFormatter';
import { getCompassPoint } from '@/utils/compass';

/** Returns a function that names a face, such as "South · 82 m²". */
export const useFaceNameFormatter = (): ((face: DetectedFace) => string) => {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  return ({ tiltDeg, azimuthDeg, areaM2 }) => {
    const direction =
      tiltDeg === 0
        ? t('wizard.roofs.flat')
        : t(`common.compass.${getCompassPoint(azimuthDeg)}`);
    return `${direction} · ${formatQuantity(areaM2, 'm²')}`;
  };
};
