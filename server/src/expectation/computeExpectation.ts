import type {
  ExpectationQuery,
  ExpectationResponse,
} from '@sonnensoll/core/api';
import { GERMAN_TIME_ZONE } from '@sonnensoll/core/calendar';
import { roundToDecimals } from '@sonnensoll/core/math';
import type { WeatherDay } from '@sonnensoll/core/model';
import { computeExpectationDays } from '@sonnensoll/core/model';

import type { Database } from '../database/database';
import type { ClimateLoader } from '../pvgis/climateLoader';
import type { SiteDay } from '../weather/blendObservations';
import { loadSiteDays } from '../weather/loadSiteDays';
import { roundHours } from './roundHours';

const toWeatherDay = ({
  date,
  source,
  distanceKm,
  totalKwhM2,
  hourlyShares,
}: SiteDay): WeatherDay => ({
  date,
  source,
  distanceKm: roundToDecimals(distanceKm, 1),
  ...(hourlyShares
    ? { hourlyKwhM2: hourlyShares.map(share => share * totalKwhM2) }
    : { totalKwhM2 }),
});

export const computeExpectation = async (
  database: Database,
  loadClimate: ClimateLoader,
  { lat, lon, tiltDeg, azimuthDeg, from, to, resolution }: ExpectationQuery,
): Promise<ExpectationResponse> => {
  const climate = await loadClimate({ lat, lon, tiltDeg, azimuthDeg });
  const siteDays = await loadSiteDays(
    database,
    { lat, lon, elevationM: climate.elevationM },
    { from, to },
  );
  const days = computeExpectationDays({
    coordinates: { lat, lon },
    orientation: { tiltDeg, azimuthDeg },
    timeZone: GERMAN_TIME_ZONE,
    climate,
    weatherDays: siteDays.map(toWeatherDay),
    includeHours: resolution === 'hour',
  });
  for (const [dayIndex, day] of days.entries()) {
    const gridFactor = siteDays[dayIndex]?.gridFactor;
    day.gridFactor = gridFactor && roundToDecimals(gridFactor, 4);
    day.hours &&= roundHours(day.hours);
  }
  return { days };
};
