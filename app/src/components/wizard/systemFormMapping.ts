import { sumBy } from '@sonnensoll/core/math';
import type { PvSystem } from '@sonnensoll/core/system';

import type { Formatter } from '@/utils/getFormatter';

import type { FaceFormValues, SystemFormValues } from './systemForm';
import { STEP_SCHEMAS } from './systemForm';

export const createFaceValues = (
  id: string,
  azimuthDeg = 180,
  tiltDeg = 30,
): FaceFormValues => ({
  id,
  azimuthDeg,
  tiltDeg,
  kwpShare: '',
  startDate: '',
  detected: false,
});

export const createEmptyValues = (
  name: string,
  faceId: string,
): SystemFormValues => ({
  name,
  address: '',
  location: null,
  kwp: '',
  startDate: '',
  powerLimitKw: '',
  faces: [createFaceValues(faceId)],
  source: 'manual',
});

export const toFormValues = (
  system: PvSystem,
  { formatInput, formatDateInput }: Formatter,
): SystemFormValues => ({
  name: system.name,
  address: system.address,
  location: { lat: system.lat, lon: system.lon, origin: 'saved' },
  kwp: formatInput(system.kwp),
  startDate: formatDateInput(system.startDate),
  powerLimitKw: formatInput(system.powerLimitKw),
  faces: system.faces.map(face => ({
    ...face,
    kwpShare: formatInput(face.kwpShare),
    startDate: formatDateInput(face.startDate),
  })),
  source: system.source,
});

/** Throws unless `values` pass every step's schema. */
export const toSystemFields = (
  values: SystemFormValues,
): Omit<PvSystem, 'id' | 'createdAtMs'> => {
  const { address, location } = STEP_SCHEMAS.address.parse(values);
  const { kwp, faces } = STEP_SCHEMAS.roofs.parse(values);
  // Scaling removes the rounding error that the share check tolerates.
  const typedKwp = sumBy(faces, face => face.kwpShare ?? kwp);
  return {
    address,
    lat: location.lat,
    lon: location.lon,
    ...STEP_SCHEMAS.power.parse(values),
    ...STEP_SCHEMAS.source.parse(values),
    faces: faces.map(face => ({
      ...face,
      kwpShare: (face.kwpShare ?? kwp) * (kwp / typedKwp),
      startDate: faces.length > 1 ? face.startDate : undefined,
    })),
  };
};
