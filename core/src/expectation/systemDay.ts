import type { IsoDate } from '../calendar';
import { sumBy } from '../math';
import type { PvSystem, RoofFace } from '../system';
import type { FaceDay } from './faceDay';

export type SystemLayout = Pick<
  PvSystem,
  'faces' | 'startDate' | 'powerLimitKw'
>;

/** What a whole system should have produced on one day. */
export interface SystemDay {
  typicalKwh: number;
  /** After subtracting `clippedKwh`. */
  expectedKwh: number;
  /** Energy above the system's power limit. */
  clippedKwh: number;
  /** Power of the faces that had started by this day. */
  activeKwp: number;
  irradiationKwhM2: number;
  isSunny: boolean;
  distanceKm: number;
  gridFactor?: number;
  /** One value per hour from local midnight, if every face has hours. */
  hours?: { expectedKwh: number[]; clearSkyIndex: (number | null)[] };
}

export type GetSystemDay = (date: IsoDate) => SystemDay | undefined;

interface ActiveFace {
  kwpShare: number;
  day: FaceDay;
}

export const listActiveFaces = (
  layout: SystemLayout,
  date: IsoDate,
): RoofFace[] => {
  const hasStarted = ({ startDate }: { startDate?: IsoDate }): boolean =>
    startDate === undefined || startDate <= date;
  return hasStarted(layout) ? layout.faces.filter(hasStarted) : [];
};

const sumHourKwh = (faces: ActiveFace[], hourIndex: number): number =>
  sumBy(
    faces,
    ({ kwpShare, day }) =>
      kwpShare * (day.hours?.expectedKwhPerKwp[hourIndex] ?? 0),
  );

/**
 * Sums the faces and clips the sum hour by hour. Returns undefined before the
 * system's start and when any active face lacks weather for `date`.
 */
export const computeSystemDay = (
  layout: SystemLayout,
  date: IsoDate,
  getFaceDay: (face: RoofFace, date: IsoDate) => FaceDay | undefined,
): SystemDay | undefined => {
  const faces: ActiveFace[] = [];
  for (const face of listActiveFaces(layout, date)) {
    const day = getFaceDay(face, date);
    if (!day) {
      return undefined;
    }
    faces.push({ kwpShare: face.kwpShare, day });
  }
  // The faces share one location, so any of them describes the weather.
  const weather = faces[0]?.day;
  if (!weather) {
    return undefined;
  }

  const clearSkyIndex = faces.every(({ day }) => day.hours)
    ? weather.hours?.clearSkyIndex
    : undefined;
  const hourlyKwh =
    clearSkyIndex?.map((_, hourIndex) => sumHourKwh(faces, hourIndex)) ?? [];
  const hourLimitKwh = layout.powerLimitKw ?? Infinity;
  const clippedKwh = sumBy(hourlyKwh, kwh => Math.max(0, kwh - hourLimitKwh));

  return {
    typicalKwh: sumBy(faces, face => face.kwpShare * face.day.typicalKwhPerKwp),
    expectedKwh:
      sumBy(faces, face => face.kwpShare * face.day.expectedKwhPerKwp) -
      clippedKwh,
    clippedKwh,
    activeKwp: sumBy(faces, face => face.kwpShare),
    irradiationKwhM2: weather.irradiationKwhM2,
    isSunny: weather.isSunny,
    distanceKm: weather.distanceKm,
    gridFactor: weather.gridFactor,
    hours: clearSkyIndex && {
      expectedKwh: hourlyKwh.map(kwh => Math.min(kwh, hourLimitKwh)),
      clearSkyIndex,
    },
  };
};
