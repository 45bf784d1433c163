import assert from 'node:assert/strict';
import { join } from 'node:path';

import { z } from 'zod';

import { GERMAN_TIME_ZONE } from '@sonnensoll/core/calendar';
import { sumValues } from '@sonnensoll/core/math';
import {
  computeClearSkyHoursKwhM2,
  computeFaceNormal,
  computePlaneIrradianceWM2,
  computeSunDirection,
  computeSunPath,
  computeSunPosition,
} from '@sonnensoll/core/solar';

import { numberCellSchema, readCsvFile } from '../../backtest/csvFile';
import type { ConformanceSuite } from '../suite';

const ANGLE_TOLERANCE_DEG = 0.1;
const RELATIVE_TOLERANCE = 0.01;

const FACES = [
  { column: 'poa_perez_t30_a180', tiltDeg: 30, azimuthDeg: 180 },
  { column: 'poa_perez_t30_a90', tiltDeg: 30, azimuthDeg: 90 },
  { column: 'poa_perez_t30_a0', tiltDeg: 30, azimuthDeg: 0 },
  { column: 'poa_perez_t90_a180', tiltDeg: 90, azimuthDeg: 180 },
] as const;

const referenceRowSchema = z.object({
  place: z.string(),
  lat: numberCellSchema,
  lon: numberCellSchema,
  utc: z.string(),
  zenith: numberCellSchema,
  azimuth: numberCellSchema,
  day_haurwitz_kwh_m2: numberCellSchema,
  ghi: numberCellSchema,
  dhi: numberCellSchema,
  poa_perez_t30_a180: numberCellSchema,
  poa_perez_t30_a90: numberCellSchema,
  poa_perez_t30_a0: numberCellSchema,
  poa_perez_t90_a180: numberCellSchema,
});

type ReferenceRow = z.infer<typeof referenceRowSchema>;

const runSuite: ConformanceSuite = async ({ samplesDirectory, runCheck }) => {
  const rows = readCsvFile(
    join(samplesDirectory, 'solar-geometry/reference.csv'),
    referenceRowSchema,
  );

  const checkRows = (
    title: string,
    tolerance: number,
    computeError: (row: ReferenceRow) => number,
  ): Promise<void> =>
    runCheck(title, () => {
      assert.ok(rows.length > 0, 'reference.csv has no rows');
      for (const row of rows) {
        const error = computeError(row);
        assert.ok(
          Math.abs(error) <= tolerance,
          `${row.place} ${row.utc}: error ${error} exceeds ${tolerance}`,
        );
      }
    });

  await checkRows(
    'sun elevation is within 0.1°',
    ANGLE_TOLERANCE_DEG,
    row =>
      computeSunPosition(Date.parse(row.utc), row).elevationDeg -
      (90 - row.zenith),
  );
  await checkRows(
    'sun azimuth is within 0.1°',
    ANGLE_TOLERANCE_DEG,
    row =>
      computeSunPosition(Date.parse(row.utc), row).azimuthDeg - row.azimuth,
  );
  await checkRows('clear-sky days are within 1 %', RELATIVE_TOLERANCE, row => {
    const date = row.utc.slice(0, 10);
    const hours = computeClearSkyHoursKwhM2(date, row, GERMAN_TIME_ZONE);
    return sumValues(hours) / row.day_haurwitz_kwh_m2 - 1;
  });

  for (const face of FACES) {
    await checkRows(
      `irradiance at tilt ${face.tiltDeg}°, azimuth ${face.azimuthDeg}° is within 1 %`,
      RELATIVE_TOLERANCE,
      row => {
        const timestampMs = Date.parse(row.utc);
        const path = computeSunPath(timestampMs, row);
        const planeWM2 = computePlaneIrradianceWM2(
          {
            sun: computeSunDirection(path, timestampMs),
            isSunHidden: false,
            globalWM2: row.ghi,
            diffuseWM2: row.dhi,
            extraterrestrialWM2: path.extraterrestrialWM2,
          },
          computeFaceNormal(face),
        );
        return planeWM2 / row[face.column] - 1;
      },
    );
  }
};

export default runSuite;
