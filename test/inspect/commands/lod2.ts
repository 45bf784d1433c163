import { roundToDecimals } from '@sonnensoll/core/math';
import { createBuilding, MAX_FLAT_TILT_DEG } from '@sonnensoll/core/roofs';
import type { Lod2Building } from '@sonnensoll/server/roofs/readLod2';
import { readLod2 } from '@sonnensoll/server/roofs/readLod2';

import { collectRecords } from '../../support/geodataFiles';
import type { InspectCommand } from '../command';

const describeBuilding = ({
  id,
  lat,
  lon,
  addresses,
  roofPolygons,
}: Lod2Building): object => ({
  id,
  lat,
  lon,
  addresses: addresses.map(
    ({ street, houseNumber }) => `${street} ${houseNumber}`,
  ),
  faces: roofPolygons.map(({ tiltDeg, azimuthDeg, areaM2 }) => ({
    tiltDeg: roundToDecimals(tiltDeg, 2),
    azimuthDeg:
      tiltDeg < MAX_FLAT_TILT_DEG ? null : roundToDecimals(azimuthDeg, 2) % 360,
    areaM2: roundToDecimals(areaM2, 2),
  })),
  mergedFaces: createBuilding(id, roofPolygons).faces.map(
    ({ tiltDeg, azimuthDeg, areaM2 }) => ({ tiltDeg, azimuthDeg, areaM2 }),
  ),
});

const command: InspectCommand = {
  parameterNames: ['FILE'],
  inspect: async path => {
    const { records, skippedCount } = await collectRecords(readLod2(path));
    return { buildings: records.map(describeBuilding), skippedCount };
  },
};

export default command;
