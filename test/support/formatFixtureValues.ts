import { createEnergyHour } from '@sonnensoll/core/inverter';

import type { SeriesDefinition } from '@/storage/Series';
import { alertSeries } from '@/storage/series/alerts';
import { excusedDaySeries } from '@/storage/series/excusedDays';
import { faceDaySeries } from '@/storage/series/faceDays';
import { inverterCounterSeries } from '@/storage/series/inverterCounters';
import { inverterHourSeries } from '@/storage/series/inverterHours';
import { inverterLogDaySeries } from '@/storage/series/inverterLogDays';
import { inverterSampleSeries } from '@/storage/series/inverterSamples';
import { meterReadingSeries } from '@/storage/series/meterReadings';
import { notificationLogSeries } from '@/storage/series/notificationLog';
import { typedMonthSeries } from '@/storage/series/typedMonths';
import {
  importedPeriodSeries,
  yieldImportSeries,
} from '@/storage/series/yieldImports';

import { buildReading } from './buildReading';

interface ExpectedSeries {
  definition: SeriesDefinition<unknown>;
  ownerId: string;
  valuesByDate: Record<string, unknown>;
}

const NOON_MS = Date.parse('2026-05-09T10:00Z');
const IMPORT_ID = Date.parse('2026-05-02T18:00Z');

const buildExpectedSeries = <Value>(
  definition: SeriesDefinition<Value>,
  valuesByDate: Record<string, NoInfer<Value>>,
  ownerId = 'house',
): ExpectedSeries => ({ definition, ownerId, valuesByDate });

/** What the series in the storage fixture and the backup fixture must decode to. */
export const EXPECTED_SYSTEM_SERIES = [
  buildExpectedSeries(notificationLogSeries, {
    '2026-05-09': ['outage/opened'],
  }),
  buildExpectedSeries(meterReadingSeries, {
    '2025-12-01': { date: '2025-12-01', counterKwh: 9000.5 },
    '2026-04-01': {
      date: '2026-04-01',
      counterKwh: 0,
      exchange: { oldCounterKwh: 10_100 },
    },
    '2026-05-01': { date: '2026-05-01', counterKwh: 690 },
  }),
  buildExpectedSeries(typedMonthSeries, { '2025-10-01': 412.5 }),
  buildExpectedSeries(importedPeriodSeries, {
    '2025-08-01': [
      {
        importId: IMPORT_ID,
        from: '2025-08-01',
        to: '2025-08-31',
        kwh: 780,
        quality: 'spread',
      },
    ],
    '2025-09-01': [
      {
        importId: IMPORT_ID,
        from: '2025-09-01',
        to: '2025-09-01',
        kwh: 21,
        quality: 'measured',
      },
    ],
  }),
  buildExpectedSeries(yieldImportSeries, {
    '2026-05-02': [
      {
        importId: IMPORT_ID,
        importDate: '2026-05-02',
        fileName: 'Erträge.csv',
        from: '2025-08-01',
        to: '2025-09-01',
        kwh: 801,
      },
    ],
  }),
  buildExpectedSeries(excusedDaySeries, { '2025-12-24': 'snow' }),
  buildExpectedSeries(inverterLogDaySeries, {
    '2026-05-05': { kwh: 20, quality: 'provisional' },
    '2026-05-06': { kwh: 21, quality: 'spread' },
    '2026-05-07': { kwh: 22, quality: 'estimated' },
    '2026-05-08': { kwh: 12.345, quality: 'measured' },
  }),
  buildExpectedSeries(inverterCounterSeries, {
    '2026-05-09': [
      buildReading(NOON_MS, 15_000.25),
      buildReading(Date.parse('2026-05-09T20:00Z'), 15_012, {
        isBehindBattery: true,
        gridImportKwh: 3100,
        gridExportKwh: 9200,
        socPct: 80,
        batteryCapacityKwh: 7.5,
      }),
    ],
  }),
  buildExpectedSeries(inverterHourSeries, {
    '2026-05-09': Array.from({ length: 24 }, (_, hourIndex) =>
      hourIndex === 12
        ? {
            pvKwh: 3.5,
            gridImportKwh: 0.1,
            gridExportKwh: 2,
            batteryChargeKwh: 1.25,
            batteryDischargeKwh: 0.05,
            socPct: 64,
            isEstimated: true,
          }
        : createEnergyHour(() => null, true),
    ),
  }),
  buildExpectedSeries(inverterSampleSeries, {
    '2026-05-09': {
      stringSamples: [
        {
          timestampMs: NOON_MS,
          inputs: [
            { inputId: '1', powerW: 1800, voltageV: 312.5 },
            { inputId: '2', powerW: 0, voltageV: null },
          ],
        },
      ],
      batterySamples: [
        {
          timestampMs: NOON_MS,
          pvW: 1800,
          gridW: -900,
          batteryW: -500,
          socPct: 61.5,
        },
      ],
      contactAttempts: [
        { timestampMs: NOON_MS, isSuccess: true, network: 'homeSubnet' },
      ],
    },
  }),
  buildExpectedSeries(alertSeries, {
    '2026-05-08': [
      {
        id: 'outage',
        systemId: 'house',
        type: 'stringFail',
        stringId: '2',
        status: 'open',
        startDate: '2026-05-08',
        openedDate: '2026-05-08',
        endDate: '2026-05-08',
        days: [
          { date: '2026-05-08', state: 'faulty', ratio: 0, missingKwh: 11.5 },
        ],
        missingKwh: 11.5,
      },
    ],
  }),
];

/** The cache of expectations is in the storage fixture only. */
export const EXPECTED_FACE_DAYS = buildExpectedSeries(
  faceDaySeries,
  {
    '2026-05-08': {
      typicalKwhPerKwp: 3.9,
      expectedKwhPerKwp: 4.1,
      irradiationKwhM2: 5.2,
      isSunny: false,
      distanceKm: 4,
      gridFactor: 1.02,
    },
    '2026-05-09': {
      typicalKwhPerKwp: 3.9,
      expectedKwhPerKwp: 4.8,
      irradiationKwhM2: 6.1,
      isSunny: true,
      distanceKm: 4,
      hours: {
        expectedKwhPerKwp: Array.from({ length: 24 }, (_, hourIndex) =>
          hourIndex >= 7 && hourIndex < 19 ? 0.4 : 0,
        ),
        clearSkyIndex: Array.from({ length: 24 }, (_, hourIndex) =>
          hourIndex >= 7 && hourIndex < 19 ? 0.85 : null,
        ),
      },
    },
  },
  '49.79,9.93,30,180,limited',
);
