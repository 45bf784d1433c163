import type { FaceDay, FaceHours } from '@sonnensoll/core/expectation';
import { roundToDecimals } from '@sonnensoll/core/math';

import type { SeriesDefinition } from '@/storage/Series';

/** Only the hours from the first to the last light are stored. */
type HoursRow = [
  hourCount: number,
  firstHourIndex: number,
  expectedWhPerKwp: number[],
  clearSkyIndexPct: (number | null)[],
];

type Row = [
  typicalKwhPerKwp: number,
  expectedKwhPerKwp: number,
  irradiationKwhM2: number,
  isSunny: 0 | 1,
  distanceKm: number,
  gridFactor: number | null,
  hours: HoursRow | null,
];

const encodeHours = ({
  expectedKwhPerKwp,
  clearSkyIndex,
}: FaceHours): HoursRow => {
  const hasLight = expectedKwhPerKwp.map(
    (kwh, hourIndex) => kwh > 0 || clearSkyIndex[hourIndex] !== null,
  );
  const startIndex = Math.max(0, hasLight.indexOf(true));
  const endIndex = hasLight.lastIndexOf(true) + 1;
  return [
    hasLight.length,
    startIndex,
    expectedKwhPerKwp
      .slice(startIndex, endIndex)
      .map(kwh => Math.round(kwh * 1000)),
    clearSkyIndex
      .slice(startIndex, endIndex)
      .map(ratio => (ratio === null ? null : Math.round(ratio * 100))),
  ];
};

const decodeHours = ([
  hourCount,
  firstHourIndex,
  expectedWhPerKwp,
  clearSkyIndexPct,
]: HoursRow): FaceHours => {
  const expectedKwhPerKwp = new Array<number>(hourCount).fill(0);
  const clearSkyIndex = new Array<number | null>(hourCount).fill(null);
  expectedWhPerKwp.forEach((wh, offset) => {
    const percent = clearSkyIndexPct[offset] ?? null;
    expectedKwhPerKwp[firstHourIndex + offset] = wh / 1000;
    clearSkyIndex[firstHourIndex + offset] =
      percent === null ? null : percent / 100;
  });
  return { expectedKwhPerKwp, clearSkyIndex };
};

/** The cache of the backend's expectations. Owner: `getFaceKey(...)`. */
export const faceDaySeries: SeriesDefinition<FaceDay, Row> = {
  name: 'faceDays',
  chunkPeriod: 'year',
  encode: day => [
    roundToDecimals(day.typicalKwhPerKwp, 4),
    roundToDecimals(day.expectedKwhPerKwp, 4),
    roundToDecimals(day.irradiationKwhM2, 3),
    day.isSunny ? 1 : 0,
    Math.ceil(day.distanceKm),
    day.gridFactor ?? null,
    day.hours ? encodeHours(day.hours) : null,
  ],
  decode: ([
    typicalKwhPerKwp,
    expectedKwhPerKwp,
    irradiationKwhM2,
    isSunny,
    distanceKm,
    gridFactor,
    hours,
  ]) => ({
    typicalKwhPerKwp,
    expectedKwhPerKwp,
    irradiationKwhM2,
    isSunny: isSunny === 1,
    distanceKm,
    gridFactor: gridFactor ?? undefined,
    hours: hours ? decodeHours(hours) : undefined,
  }),
};
