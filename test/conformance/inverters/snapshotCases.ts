import { FRONIUS_CASES } from './froniusCases';
import type { SnapshotCase } from './recording';
import { listStrings } from './recording';

const UNKNOWN: [null, null] = [null, null];

export const SNAPSHOT_CASES: SnapshotCase[] = [
  ...FRONIUS_CASES,
  {
    make: 'kostal',
    directory: 'kostal/plenticore-battery',
    expected: {
      pvW: 379.55,
      acW: 33,
      batteryW: -305,
      socPct: 12,
      houseW: 512,
      gridW: 479,
      strings: listStrings([470.4, 188.99], [469.4, 190.56]),
      yieldCounters: [{ kind: 'acWithBattery', lifetimeKwh: 222.013 }],
      meter: { importKwh: 362.978, exportKwh: 75.592 },
    },
  },
  {
    make: 'kostal',
    directory: 'kostal/piko-mp-plus',
    filePattern: /measurements_production|yields/,
    expected: {
      acW: 132.8,
      gridW: null,
      lifetimeKwh: 12_306.056,
      strings: listStrings([416.2, 156.91]),
    },
  },
  {
    make: 'kostal',
    directory: 'kostal/piko-mp-plus',
    filePattern: /no_production/,
    expected: { acW: 0, lifetimeKwh: null },
  },
  {
    make: 'sma',
    directory: 'sma/sunny-boy-5-idle',
    expected: { pvW: 0, gridW: null, lifetimeKwh: 7459.043 },
  },
  {
    make: 'sma',
    directory: 'sma/sunny-boy-1.5',
    expected: { acW: null, lifetimeKwh: 3514 },
  },
  {
    make: 'sma',
    directory: 'sma/sunny-boy-2.5-flat',
    expected: { acW: 0, lifetimeKwh: 3514 },
  },
  {
    make: 'solax',
    directory: 'solax/x3-hybrid-g4',
    expected: {
      pvW: 103,
      acW: 190,
      yieldCounters: [{ kind: 'pv', lifetimeKwh: 3.4 }],
      strings: listStrings([248.3, 45], [230.5, 58]),
    },
  },
  {
    make: 'solax',
    directory: 'solax/qcells-qvolt-charging',
    expected: {
      pvW: 2027,
      acW: 444,
      yieldCounters: [{ kind: 'pv', lifetimeKwh: 231.6 }],
      strings: listStrings([566.2, 1050], [568.2, 977]),
    },
  },
  {
    make: 'solax',
    directory: 'solax/x3-mic-pro-g2',
    expected: {
      pvW: 3075,
      acW: 2980,
      lifetimeKwh: 795.7,
      strings: listStrings([174.1, 1544], [174.5, 1531], [0, 0]),
    },
  },
  {
    make: 'solax',
    directory: 'solax/x1-hybrid-g4',
    expected: {
      pvW: 628,
      acW: 237,
      yieldCounters: [{ kind: 'acWithBattery', lifetimeKwh: 398.6 }],
      strings: listStrings([254.4, 299], [259.1, 329]),
    },
  },
  {
    make: 'solax',
    directory: 'solax/x1-mini',
    expected: {
      pvW: 154,
      acW: 144,
      lifetimeKwh: 6.7,
      strings: listStrings([96.6, 154], [0, 0]),
    },
  },
  {
    make: 'solax',
    directory: 'solax/x1-boost-high-word',
    expected: { acW: 1581, lifetimeKwh: 14_055.6 },
  },
  {
    make: 'kaco',
    directory: 'kaco-solplanet/kaco-nx3',
    expected: {
      acW: 381,
      yieldCounters: [{ deviceId: '8.0NX312008413', lifetimeKwh: 46.1 }],
      strings: listStrings([351.7, 175.85], [360, 205.2]),
    },
  },
  {
    make: 'kaco',
    directory: 'kaco-solplanet/kaco-nx3',
    filePattern: /getdev_2/,
    expected: { acW: 386, lifetimeKwh: 46.1 },
  },
  {
    make: 'kaco',
    directory: 'kaco-solplanet/asw10kh-evening',
    expected: {
      acW: 0,
      lifetimeKwh: 958.3,
      strings: listStrings([58.5, 2.3], [15.4, 0.3]),
    },
  },
  // The values of an unreachable inverter are stale, and so unknown.
  {
    make: 'hoymiles',
    directory: 'hoymiles/opendtu-old-layout',
    expected: {
      acW: 86.6,
      lifetimeKwh: 414.494,
      yieldCounters: [{ isStale: true }, { isStale: false }],
      strings: [
        ...listStrings(UNKNOWN, UNKNOWN, UNKNOWN, UNKNOWN),
        ...listStrings([35.1, 17.5], [35.1, 17.1], [37.3, 25.2], [37.3, 31.3]),
      ],
    },
  },
  {
    make: 'hoymiles',
    directory: 'hoymiles/opendtu-unused-input',
    expected: {
      acW: null,
      lifetimeKwh: 0.004,
      strings: [
        { powerW: null, lifetimeKwh: 0.004 },
        { powerW: null, lifetimeKwh: 0 },
      ],
    },
  },
  {
    make: 'hoymiles',
    directory: 'hoymiles/opendtu-night',
    expected: {
      acW: 0,
      lifetimeKwh: 2515.606,
      strings: [834.261, 832.707, 843.73, 4.908].map(lifetimeKwh => ({
        powerW: 0,
        lifetimeKwh,
      })),
    },
  },
  {
    make: 'hoymiles',
    directory: 'hoymiles/opendtu-night',
    filePattern: /status.json/,
    expected: { acW: 0, lifetimeKwh: 2515.606 },
  },
];
