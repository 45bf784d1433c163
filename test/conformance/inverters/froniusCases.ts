import type { SnapshotCase } from './recording';
import { listStrings } from './recording';

const make = 'fronius';

export const FRONIUS_CASES: SnapshotCase[] = [
  {
    make,
    directory: 'fronius/symo-meter',
    expected: {
      pvW: 1111,
      gridW: 1703.74,
      houseW: 2814.74,
      batteryW: null,
      battery: null,
      yieldCounters: [{ deviceId: '1234567', kind: 'ac', lifetimeKwh: 44_188 }],
      strings: listStrings([518, 1134.42]),
      meter: { id: '12345678', importKwh: 15_303.334, exportKwh: 35_623.065 },
    },
  },
  {
    make,
    directory: 'fronius/symo-meter',
    filePattern: /Device_1.json/,
    expected: { acW: 1190, lifetimeKwh: 44_188 },
  },
  {
    make,
    directory: 'fronius/symo-meter',
    filePattern: /night/,
    expected: { pvW: 0, acW: 0, gridW: 975.31, lifetimeKwh: 44_186.9 },
  },
  {
    make,
    directory: 'fronius/gen24-meter',
    expected: {
      pvW: 62.95,
      acW: 37.32,
      gridW: 658.4,
      houseW: 695.68,
      socPct: null,
      battery: null,
      lifetimeKwh: 1530.193,
      strings: listStrings([411.4, 32.2], [403.4, 30.4]),
    },
  },
  {
    make,
    directory: 'fronius/gen24-battery',
    expected: {
      pvW: 216.43,
      gridW: 2274.9,
      houseW: 2459.31,
      batteryW: 0.16,
      socPct: 4.6,
      yieldCounters: [{ kind: 'acWithBattery', lifetimeKwh: 7512.664 }],
      strings: listStrings([419.1, 165.6], [318.8, 113.6]),
      meter: { importKwh: 1247.204, exportKwh: 1705.128 },
      battery: { capacityKwh: 16.588 },
    },
  },
  {
    make,
    directory: 'fronius/gen24-battery',
    filePattern: /Device_1/,
    expected: { acW: 250.91, lifetimeKwh: 7512.794 },
  },
  {
    make,
    directory: 'fronius/primo-two-inverters',
    expected: {
      pvW: 1834,
      gridW: 384.93,
      houseW: 2218.93,
      lifetimeKwh: 22_910.92,
      yieldCounters: [{ deviceId: '123456' }, { deviceId: '234567' }],
      strings: [{ id: '1:all' }, { id: '2:all' }],
      meter: { id: null, importKwh: null, exportKwh: null },
    },
  },
  {
    make,
    directory: 'fronius/igplus-no-meter',
    filePattern: /^Get(PowerFlow|Meter|Storage)RealtimeData.json/,
    expected: {
      pvW: 2241,
      gridW: null,
      houseW: null,
      meter: null,
      lifetimeKwh: 1230,
    },
  },
  {
    make,
    directory: 'fronius/igplus-no-meter',
    filePattern: /(Device_1|InverterInfo).json/,
    expected: {
      acW: 2096,
      lifetimeKwh: 81_809,
      strings: listStrings([345, 2228.7]),
    },
  },
  {
    make,
    directory: 'fronius/igplus-no-meter',
    filePattern: /night/,
    expected: { pvW: 0, lifetimeKwh: null },
  },
  {
    make,
    directory: 'fronius/symo-hybrid-charging',
    expected: {
      pvW: 1918.4,
      gridW: -1154.26,
      batteryW: -219.31,
      socPct: 96,
      houseW: 477.74,
      lifetimeKwh: 4720.685,
    },
  },
  // The inverter's counter and the site's differ by 1 Wh.
  {
    make,
    directory: 'fronius/symo-hybrid-full',
    expected: {
      pvW: 1513.6,
      gridW: -1209.74,
      batteryW: 0,
      socPct: 99,
      houseW: 235.26,
      lifetimeKwh: 25_706.37,
    },
  },
];
