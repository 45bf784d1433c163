import type { PvSystem, RoofFace } from '@sonnensoll/core/system';

export interface DemoSystem {
  system: PvSystem;
  monthCount: number;
  /** Actual ÷ expected for the last months, newest first. Earlier ones are healthy. */
  recentRatios: number[];
}

const createSystem = (
  name: string,
  faces: Pick<RoofFace, 'azimuthDeg' | 'tiltDeg' | 'kwpShare'>[],
  powerLimitKw?: number,
): PvSystem => ({
  id: `demo-${name}`,
  name,
  address: 'Lindenweg 7, 97999 Sonnenfeld',
  lat: 49.79,
  lon: 9.95,
  kwp: faces.reduce((total, face) => total + face.kwpShare, 0),
  faces: faces.map((face, index) => ({
    ...face,
    id: `face-${index}`,
    detected: false,
  })),
  powerLimitKw,
  source: 'manual',
  createdAtMs: 0,
});

const HOUSE = createSystem('Haus', [
  { azimuthDeg: 180, tiltDeg: 35, kwpShare: 9.6 },
]);
const GARAGE = createSystem('Garage', [
  { azimuthDeg: 90, tiltDeg: 15, kwpShare: 1.6 },
  { azimuthDeg: 270, tiltDeg: 15, kwpShare: 1.6 },
]);
const BALCONY = createSystem(
  'Balkon',
  [{ azimuthDeg: 225, tiltDeg: 60, kwpShare: 1.8 }],
  0.8,
);

export const DEMO_HOMES = {
  'Healthy house': [{ system: HOUSE, monthCount: 13, recentRatios: [] }],
  'House with one month': [{ system: HOUSE, monthCount: 1, recentRatios: [] }],
  'House and failing garage': [
    { system: HOUSE, monthCount: 13, recentRatios: [0.95] },
    { system: GARAGE, monthCount: 13, recentRatios: [0.52, 0.55, 0.58, 0.84] },
  ],
  'Three systems over 20 years': [HOUSE, GARAGE, BALCONY].map(system => ({
    system,
    monthCount: 240,
    recentRatios: [],
  })),
} satisfies Record<string, DemoSystem[]>;

export type DemoHomeName = keyof typeof DEMO_HOMES;
