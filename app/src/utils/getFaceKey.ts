import type { ExpectationQuery } from '@sonnensoll/core/api';
import { roundCoordinates } from '@sonnensoll/core/location';
import type { PvSystem, RoofFace } from '@sonnensoll/core/system';

/** All that the backend learns about a roof face. */
export type RoundedFace = Pick<
  ExpectationQuery,
  'lat' | 'lon' | 'tiltDeg' | 'azimuthDeg'
>;

export const getRoundedFace = (
  system: PvSystem,
  face: RoofFace,
): RoundedFace => ({
  ...roundCoordinates(system),
  tiltDeg: Math.round(face.tiltDeg),
  azimuthDeg: Math.round(face.azimuthDeg) % 360,
});

/**
 * Names a face's cached expectations. A system with a power limit has its own
 * cache, because days cached without hours would overstate what it can deliver.
 */
export const getFaceKey = (system: PvSystem, face: RoofFace): string => {
  const { lat, lon, tiltDeg, azimuthDeg } = getRoundedFace(system, face);
  const suffix = system.powerLimitKw === undefined ? '' : ',limited';
  return `${lat},${lon},${tiltDeg},${azimuthDeg}${suffix}`;
};
