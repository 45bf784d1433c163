import type { IsoDate } from '@sonnensoll/core/calendar';
import type { FaceDay, SystemDay } from '@sonnensoll/core/expectation';
import { computeSystemDay, toFaceDay } from '@sonnensoll/core/expectation';
import { sumBy } from '@sonnensoll/core/math';
import { computeExpectationDays } from '@sonnensoll/core/model';

import { deriveClimate } from './fieldClimate';
import type { FieldSystem } from './fieldSystem';
import type { FieldWeatherDay } from './fieldWeather';

/** A day that has both a yield and weather. */
export interface ComparedDay {
  date: IsoDate;
  actualKwh: number;
  expectation: SystemDay;
}

type FaceDayLookup = (faceId: string, date: IsoDate) => FaceDay | undefined;

/** Runs the product's model on every face of `system`. */
export const createFaceDayLookup = (
  system: FieldSystem,
  weatherDays: readonly FieldWeatherDay[],
): FaceDayLookup => {
  const daysByFaceId = new Map(
    system.faces.map(face => {
      const rows = computeExpectationDays({
        coordinates: system,
        orientation: face,
        timeZone: system.timeZone,
        climate: deriveClimate(weatherDays, system, face),
        weatherDays,
        includeHours: true,
      });
      return [face.id, new Map(rows.map(row => [row.date, toFaceDay(row)]))];
    }),
  );
  return (faceId, date) => daysByFaceId.get(faceId)?.get(date);
};

/**
 * Pairs yields with the expectation. The only fitted parameter is `level`,
 * total actual ÷ total expected energy, which scales the system's kWp.
 */
export const compareDays = (
  system: FieldSystem,
  weatherDays: readonly FieldWeatherDay[],
  kwhByDate: ReadonlyMap<IsoDate, number>,
): { level: number; days: ComparedDay[] } => {
  const getFaceDay = createFaceDayLookup(system, weatherDays);
  const listDays = (level: number): ComparedDay[] => {
    const faces = system.faces.map(face => ({
      ...face,
      kwpShare: face.kwpShare * level,
    }));
    return weatherDays.flatMap(({ date }) => {
      const actualKwh = kwhByDate.get(date);
      const expectation = computeSystemDay({ ...system, faces }, date, face =>
        getFaceDay(face.id, date),
      );
      return actualKwh === undefined || !expectation?.expectedKwh
        ? []
        : [{ date, actualKwh, expectation }];
    });
  };

  const unscaledDays = listDays(1);
  if (unscaledDays.length === 0) {
    throw new Error('The yield file and the weather file share no date');
  }
  const level =
    sumBy(unscaledDays, day => day.actualKwh) /
    sumBy(unscaledDays, day => day.expectation.expectedKwh);
  return { level, days: listDays(level) };
};
