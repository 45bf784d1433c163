import { sumBy } from '@sonnensoll/core/math';
import { cropSitePlan } from '@sonnensoll/core/roofs';
import type { PvSystem } from '@sonnensoll/core/system';

import type { Formatter } from '@/utils/getFormatter';

import {
  createFaceValues,
  findDetectedFace,
  getCurrentSitePlan,
} from './faceValues';
import { toInverterFormValues } from './sourceFormMapping';
import type { SystemFormValues } from './systemForm';
import { STEP_SCHEMAS } from './systemForm';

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
  registerUnit: null,
  sitePlan: null,
  faces: [createFaceValues(faceId)],
  suggestedFaces: [createFaceValues(faceId)],
  source: 'manual',
  inverter: toInverterFormValues(),
});

export const toFormValues = (
  system: PvSystem,
  { formatInput, formatDateInput }: Formatter,
): SystemFormValues => ({
  name: system.name,
  address: system.address,
  location: {
    lat: system.lat,
    lon: system.lon,
    origin: 'saved',
    precision: system.locationPrecision ?? 'area',
  },
  kwp: formatInput(system.kwp),
  startDate: formatDateInput(system.startDate),
  powerLimitKw: formatInput(system.powerLimitKw),
  registerUnit: system.registerUnitId ? { id: system.registerUnitId } : null,
  sitePlan: system.sitePlan ?? null,
  suggestedFaces: null,
  faces: system.faces.map(face => ({
    ...face,
    tiltDeg: formatInput(face.tiltDeg),
    azimuthDeg: formatInput(face.azimuthDeg),
    kwpShare: formatInput(face.kwpShare),
    startDate: formatDateInput(face.startDate),
  })),
  source: system.source,
  inverter: toInverterFormValues(system),
});

/** Throws unless `values` pass every step's schema. */
export const toSystemFields = (
  values: SystemFormValues,
): Omit<PvSystem, 'id' | 'createdAtMs'> => {
  const { address, location } = STEP_SCHEMAS.address.parse(values);
  const { kwp, faces } = STEP_SCHEMAS.roofs.parse(values);
  // Scaling removes the rounding error that the share check tolerates.
  const typedKwp = sumBy(faces, face => face.kwpShare ?? kwp);
  const sitePlan = getCurrentSitePlan(values);
  return {
    address: location.officialAddress ?? address,
    lat: location.lat,
    lon: location.lon,
    locationPrecision: location.precision,
    sitePlan: sitePlan ? cropSitePlan(sitePlan, faces) : undefined,
    registerUnitId: values.registerUnit?.id,
    ...STEP_SCHEMAS.power.parse(values),
    ...STEP_SCHEMAS.source.parse(values),
    faces: faces.map(face => ({
      ...face,
      detected: findDetectedFace(sitePlan, face.id) !== undefined,
      kwpShare: (face.kwpShare ?? kwp) * (kwp / typedKwp),
      startDate: faces.length > 1 ? face.startDate : undefined,
    })),
  };
};
