/** Indices into `Data`, an array of 16-bit words. */
export interface Layout {
  /** Signed words whose sum is the AC power in W. */
  acPower: number[];
  /** One word per DC input, in W. */
  inputPower: number[];
  /** One word per DC input, in 0.1 V. */
  inputVoltage: number[];
  /** The low word of the lifetime yield in 0.1 kWh. The high word follows. */
  lifetime: number;
  isLifetimePvSide?: boolean;
  /** Tells whether an AC counter includes a battery, and when that charges. */
  stateOfCharge?: number;
}

const X1_LAYOUT: Layout = {
  acPower: [2],
  inputPower: [7, 8],
  inputVoltage: [3, 4],
  lifetime: 11,
};

const X1_G4_LAYOUT: Layout = {
  acPower: [3],
  inputPower: [13, 14],
  inputVoltage: [4, 5],
  lifetime: 19,
};

/** Keyed by the reply's `type`. */
export const LAYOUTS: Partial<Record<number, Layout>> = {
  // X1 Mini and X1 Boost
  4: X1_LAYOUT,
  // X3 Hybrid G3
  5: {
    acPower: [181],
    inputPower: [13, 14],
    inputVoltage: [9, 10],
    lifetime: 89,
    isLifetimePvSide: true,
  },
  // X1 Smart
  8: X1_LAYOUT,
  // X3 Hybrid G4 and Qcells Q.VOLT HYB-G3
  14: {
    acPower: [9],
    inputPower: [14, 15],
    inputVoltage: [10, 11],
    lifetime: 80,
    isLifetimePvSide: true,
  },
  // X1 Hybrid G4
  15: {
    acPower: [2],
    inputPower: [8, 9],
    inputVoltage: [4, 5],
    lifetime: 11,
    stateOfCharge: 18,
  },
  // X3 MIC G2 and X3 PRO G2
  16: {
    acPower: [6, 7, 8],
    inputPower: [15, 16, 17],
    inputVoltage: [9, 10, 11],
    lifetime: 22,
  },
  // X1 Boost G4
  18: X1_G4_LAYOUT,
  // X1 Mini G4
  22: X1_G4_LAYOUT,
};
