import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '@sonnensoll/core/calendar';
import { GERMAN_TIME_ZONE } from '@sonnensoll/core/calendar';
import type { Coordinates } from '@sonnensoll/core/location';
import { computeSunPosition, computeSunTimes } from '@sonnensoll/core/solar';

import { FigureCard } from '@/components/styled/FigureCard';
import { FigureGrid } from '@/components/styled/primitives';
import { useFormatter } from '@/hooks/useFormatter';
import { getCompassPoint } from '@/utils/compass';

export interface SunFiguresProps {
  location: Coordinates;
  date: IsoDate;
  timestampMs: number;
}

export const SunFigures: FC<SunFiguresProps> = ({
  location,
  date,
  timestampMs,
}) => {
  const { t } = useTranslation();
  const { formatNumber, formatTime } = useFormatter();
  const { sunriseMs, sunsetMs } = computeSunTimes(
    date,
    location,
    GERMAN_TIME_ZONE,
  );
  const solarNoonMs = (sunriseMs + sunsetMs) / 2;
  const isSunUp = computeSunPosition(timestampMs, location).elevationDeg > 0;

  const formatDirection = (timeMs: number): string =>
    t(
      `common.compass.${getCompassPoint(computeSunPosition(timeMs, location).azimuthDeg)}`,
    );
  const formatElevation = (timeMs: number): string =>
    `${formatNumber(computeSunPosition(timeMs, location).elevationDeg)}°`;

  return (
    <FigureGrid>
      <FigureCard
        icon="sun"
        title={t('house.sunrise')}
        value={formatTime(sunriseMs)}
        caption={formatDirection(sunriseMs)}
      />
      <FigureCard
        icon="moon"
        title={t('house.sunset')}
        value={formatTime(sunsetMs)}
        caption={formatDirection(sunsetMs)}
      />
      <FigureCard
        icon="compass"
        title={t('house.elevation')}
        value={formatElevation(timestampMs)}
        caption={
          isSunUp ? formatDirection(timestampMs) : t('house.belowHorizon')
        }
      />
      <FigureCard
        icon="clock-outline"
        title={t('house.highestPoint')}
        value={formatElevation(solarNoonMs)}
        caption={t('house.atTime', { time: formatTime(solarNoonMs) })}
      />
    </FigureGrid>
  );
};
