import type { FaceDay, FaceHours } from '@sonnensoll/core/expectation';
import { roundToDecimals } from '@sonnensoll/core/math';

import type { SeriesDefinition } from '@/storage/Series';

import { packIntegers, unpackIntegers } from './packedIntegers';

type HoursRow = [
  hourCount: number,
  expectedWhPerKwp: string,
  /** The clear-sky index is null at night, so it is stored from dawn on. */
  dawnHourIndex: number,
  clearSkyIndexPct: string,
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
  const dawnHourIndex = Math.max(
    0,
    clearSkyIndex.findIndex(ratio => ratio !== null),
  );
  return [
    expectedKwhPerKwp.length,
    packIntegers(expectedKwhPerKwp.map(kwh => Math.round(kwh * 1000))),
    dawnHourIndex,
    packIntegers(
      clearSkyIndex
        .slice(dawnHourIndex)
        .map(ratio => (ratio === null ? null : Math.round(ratio * 100))),
    ),
  ];
};

const decodeHours = ([
  hourCount,
  expectedWhPerKwp,
  dawnHourIndex,
  clearSkyIndexPct,
]: HoursRow): FaceHours => ({
  expectedKwhPerKwp: unpackIntegers(expectedWhPerKwp, hourCount).map(
    wh => (wh ?? 0) / 1000,
  ),
  clearSkyIndex: new Array<number | null>(dawnHourIndex)
    .fill(null)
    .concat(
      unpackIntegers(clearSkyIndexPct, hourCount - dawnHourIndex).map(
        percent => (percent === null ? null : percent / 100),
      ),
    ),
});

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
