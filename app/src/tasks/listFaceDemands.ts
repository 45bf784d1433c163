import type { IsoDate } from '@sonnensoll/core/calendar';
import { getYear } from '@sonnensoll/core/calendar';
import type { PvSystem } from '@sonnensoll/core/system';

import { getSystemHistory } from '@/selectors/systemHistory';
import type { ReadSeries } from '@/storage/SeriesStore';
import type { RoundedFace } from '@/utils/getFaceKey';
import { getFaceKey, getRoundedFace } from '@/utils/getFaceKey';

import type { FaceDemand } from './planExpectationRequests';

const FIRST_WEATHER_YEAR = 2005;

export interface KeyedFaceDemand extends FaceDemand {
  faceKey: string;
  roundedFace: RoundedFace;
}

const getFirstHourlyYear = (system: PvSystem, currentYear: number): number => {
  if (system.powerLimitKw !== undefined) {
    return FIRST_WEATHER_YEAR;
  }
  return system.source === 'inverter' ? currentYear - 1 : Infinity;
};

/** Lists which years each distinct face needs, over all systems. */
export const listFaceDemands = (
  readSeries: ReadSeries,
  systems: readonly PvSystem[],
  today: IsoDate,
): KeyedFaceDemand[] => {
  const currentYear = getYear(today);
  const demands = new Map<string, KeyedFaceDemand>();
  for (const system of systems) {
    const firstYieldDate =
      getSystemHistory(readSeries, system).yieldRange?.from ?? today;
    const firstYear = Math.max(FIRST_WEATHER_YEAR, getYear(firstYieldDate));
    for (const face of system.faces) {
      const faceKey = getFaceKey(system, face);
      const other = demands.get(faceKey);
      demands.set(faceKey, {
        faceKey,
        roundedFace: getRoundedFace(system, face),
        firstYear: Math.min(firstYear, other?.firstYear ?? currentYear),
        firstHourlyYear: Math.min(
          getFirstHourlyYear(system, currentYear),
          other?.firstHourlyYear ?? Infinity,
        ),
      });
    }
  }
  return [...demands.values()];
};
