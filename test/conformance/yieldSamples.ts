import type { YieldMapping, YieldQuestion } from '@sonnensoll/core/yieldFiles';

export interface YieldSample {
  /** First date, last date and total kWh, as in the samples' SOURCES.md. */
  expected: [string, string, number];
  /** The question that the file calls for, and its answer. */
  question?: { code: YieldQuestion['code']; choices: Partial<YieldMapping> };
  dayCount?: number;
  spanCount?: number;
  /** By year or month. */
  subtotalsKwh?: Record<string, number>;
}

export const YIELD_SAMPLES: Record<string, YieldSample> = {
  'sma-webui-daily-counter.csv': {
    expected: ['2020-03-23', '2025-07-09', 35556.951],
    subtotalsKwh: { '2024': 5191.806, '2024-06': 803.921 },
  },
  'sma-sunny-explorer-month.csv': {
    expected: ['2015-01-01', '2015-01-31', 593.397],
    dayCount: 31,
  },
  'sma-sunny-portal-month.csv': {
    expected: ['2014-03-01', '2014-03-31', 191.735],
    dayCount: 7,
  },
  'sma-ennexos-week-power.csv': {
    expected: ['2024-10-25', '2024-10-31', 111.584],
    dayCount: 7,
  },
  'sma-sunny-beam-day.csv': {
    expected: ['2023-11-01', '2023-11-01', 3.537],
    dayCount: 1,
  },
  'solaredge-daily.csv': {
    expected: ['2021-10-10', '2021-10-28', 445.221],
    dayCount: 19,
  },
  'enphase-hourly.csv': {
    expected: ['2024-01-01', '2024-08-20', 2000.524],
    dayCount: 233,
    subtotalsKwh: { '2024-06': 417.101 },
  },
  'sungrow-month.csv': {
    expected: ['2024-09-01', '2024-09-30', 1470.3],
    dayCount: 30,
  },
  'sungrow-day-power.csv': {
    expected: ['2023-06-21', '2023-06-21', 6.88],
    dayCount: 0,
  },
  'senec-power.csv': {
    expected: ['2022-03-21', '2022-03-21', 12.912],
    dayCount: 0,
  },
  'senec-wrong-unit.csv': {
    expected: ['2022-08-08', '2022-08-08', 0],
    dayCount: 0,
  },
  'e3dc-power.csv': {
    expected: ['2020-09-03', '2020-09-03', 0],
    question: { code: 'unit', choices: { unit: 'W' } },
    dayCount: 0,
  },
  'solarlog-days_hist.txt': {
    expected: ['2008-01-01', '2008-12-31', 6596.932],
    dayCount: 365,
  },
  'solarlog-months.txt': {
    expected: ['2006-03-01', '2026-07-31', 133479.412],
    spanCount: 245,
    subtotalsKwh: { '2008': 6560.287 },
  },
  'solarman-month.xlsx': {
    expected: ['2024-05-01', '2024-05-31', 734],
    dayCount: 31,
  },
  'solax-month.xls': {
    expected: ['2023-06-01', '2023-06-30', 393.6],
    dayCount: 30,
  },
  'metern-year.csv': {
    expected: ['2023-01-01', '2023-12-31', 9097.335],
    question: { code: 'unit', choices: { unit: 'Wh' } },
    dayCount: 365,
  },
  'own-sheet-monthly.csv': {
    expected: ['2023-06-01', '2025-12-31', 32995.33],
    spanCount: 31,
    subtotalsKwh: { '2024': 12106.65 },
  },
  'own-sheet-daily.csv': {
    expected: ['2026-03-01', '2026-03-31', 1905.18],
    dayCount: 31,
  },
  'grid-meter-readings.csv': {
    expected: ['2023-04-21', '2023-08-02', 2330],
    question: {
      code: 'onlyFeedIn',
      choices: { columnIds: [2, 3], unit: 'kWh' },
    },
  },
};
