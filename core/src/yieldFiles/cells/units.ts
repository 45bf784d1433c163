export const YIELD_UNITS = ['Wh', 'kWh', 'MWh', 'W', 'kW'] as const;

export type YieldUnit = (typeof YIELD_UNITS)[number];

/** Converts a value to kWh or kW. */
export const KILO_FACTORS: Record<YieldUnit, number> = {
  Wh: 0.001,
  kWh: 1,
  MWh: 1000,
  W: 0.001,
  kW: 1,
};

export const isPowerUnit = (unit: YieldUnit | undefined): boolean =>
  unit === 'W' || unit === 'kW';

export const parseUnit = (text: string): YieldUnit | undefined =>
  YIELD_UNITS.find(unit => unit.toLowerCase() === text.toLowerCase());
