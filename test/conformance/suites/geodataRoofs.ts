import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';

import { computeDistanceKm } from '@sonnensoll/core/location';
import { sumBy } from '@sonnensoll/core/math';
import { computeMeanPoint, toCoordinates } from '@sonnensoll/core/roofs';
import type { Lod2Building } from '@sonnensoll/server/roofs/readLod2';
import { readLod2 } from '@sonnensoll/server/roofs/readLod2';

import { collectRecords } from '../../support/geodataFiles';
import type { ConformanceSuite } from '../suite';

type ExpectedFace = Record<
  | 'file'
  | 'building_id'
  | 'face_index'
  | 'tilt_deg'
  | 'azimuth_true_deg'
  | 'area_m2'
  | 'lat'
  | 'lon',
  string
>;

const EMPTY_TILE_NAME = 'LoD2_32_324_5730_1_NW.gml';
const MIN_AREA_M2 = 1;

/** In degrees, square metres and metres. */
const TOLERANCE = 0.1;

const assertFace = (
  buildings: Lod2Building[],
  expected: ExpectedFace,
): void => {
  const label = `${expected.building_id} face ${expected.face_index}`;
  const building = buildings.find(({ id }) => id === expected.building_id);
  const polygon = building?.roofPolygons[Number(expected.face_index)];
  assert.ok(building && polygon, `${label} is missing`);

  const [eastM, northM] = computeMeanPoint(polygon.rings[0] ?? []);
  const expectedPosition = {
    lat: Number(expected.lat),
    lon: Number(expected.lon),
  };
  const azimuthErrorDeg =
    ((polygon.azimuthDeg - Number(expected.azimuth_true_deg) + 540) % 360) -
    180;
  const errors = {
    tiltDeg: polygon.tiltDeg - Number(expected.tilt_deg),
    azimuthDeg: expected.azimuth_true_deg === '' ? 0 : azimuthErrorDeg,
    areaM2: polygon.areaM2 - Number(expected.area_m2),
    positionM:
      1000 *
      computeDistanceKm(
        toCoordinates(building, [eastM, northM]),
        expectedPosition,
      ),
  };
  for (const [quantity, error] of Object.entries(errors)) {
    assert.ok(
      Math.abs(error) <= TOLERANCE,
      `${label}: ${quantity} is off by ${error}`,
    );
  }
};

const runSuite: ConformanceSuite = async ({ samplesDirectory, runCheck }) => {
  const directory = join(samplesDirectory, 'lod2');
  const allFaces = parse<ExpectedFace>(
    await readFile(join(directory, 'expected-roof-faces.csv')),
    { columns: true },
  );
  const fileNames = new Set([
    ...allFaces.map(face => face.file),
    EMPTY_TILE_NAME,
  ]);
  for (const fileName of fileNames) {
    const faces = allFaces.filter(face => face.file === fileName);
    const largeFaces = faces.filter(
      face => Number(face.area_m2) >= MIN_AREA_M2,
    );
    await runCheck(
      `${fileName}: ${largeFaces.length} faces within 0.1°, 0.1 m² and 0.1 m`,
      async () => {
        const { records, skippedCount } = await collectRecords(
          readLod2(join(directory, `${fileName}.gz`)),
        );
        assert.equal(skippedCount, 0);
        assert.equal(
          sumBy(records, building => building.roofPolygons.length),
          faces.length,
        );
        for (const face of largeFaces) {
          assertFace(records, face);
        }
      },
    );
  }
};

export default runSuite;
