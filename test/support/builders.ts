import type { SystemDay } from '@sonnensoll/core/expectation';
import type { PvSystem, RoofFace } from '@sonnensoll/core/system';

export const buildFace = (overrides: Partial<RoofFace> = {}): RoofFace => ({
  id: 'south',
  tiltDeg: 30,
  azimuthDeg: 180,
  kwpShare: 6,
  detected: false,
  ...overrides,
});

/** 6 kWp in Würzburg, facing south at 30°, with manual readings. */
export const buildSystem = (overrides: Partial<PvSystem> = {}): PvSystem => ({
  id: 'house',
  name: 'House',
  address: 'Domstraße 5, 97070 Würzburg',
  lat: 49.7937,
  lon: 9.9294,
  kwp: 6,
  faces: [buildFace()],
  source: 'manual',
  createdAtMs: 0,
  ...overrides,
});

export const buildSystemDay = (
  overrides: Partial<SystemDay> = {},
): SystemDay => ({
  typicalKwh: 10,
  expectedKwh: 10,
  clippedKwh: 0,
  activeKwp: 6,
  irradiationKwhM2: 2,
  isSunny: false,
  distanceKm: 5,
  ...overrides,
});
