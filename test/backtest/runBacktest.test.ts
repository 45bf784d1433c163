import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { listDates } from '@sonnensoll/core/calendar';

import { runBacktest } from './runBacktest';

const DATES = listDates({ from: '2024-05-01', to: '2024-07-31' });

const toCsv = (header: string, getCell: (date: string) => string) =>
  [header, ...DATES.map(date => `${date},${getCell(date)}`)].join('\n');

const FILES = {
  'system.json': JSON.stringify({
    lat: 48.2,
    lon: 16.4,
    kwp: 5,
    timeZone: 'Europe/Vienna',
    faces: [{ tiltDeg: 0, azimuthDeg: 180, kwpShare: 5 }],
  }),
  'daily_weather.csv': toCsv('date,ghi_kwh_m2', () => '7'),
  'daily_yield.csv': toCsv('date,kwh', () => '30'),
};

const createDirectory = (overrides: Record<string, string | undefined>) => {
  const directory = mkdtempSync(join(tmpdir(), 'backtest-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [name, content] of Object.entries({ ...FILES, ...overrides })) {
    if (content !== undefined) {
      writeFileSync(join(directory, name), content);
    }
  }
  return directory;
};

describe('runBacktest', () => {
  it('counts delays from the first day of the fault', () => {
    expect(runBacktest(createDirectory({}))).toMatchObject({
      outageMedianDays: 2,
      halfLostMedianDays: 3,
    });
  });

  it('treats an empty yield cell as missing', () => {
    const yields = toCsv('date,kwh', date => (date < '2024-05-05' ? '' : '30'));

    const report = runBacktest(createDirectory({ 'daily_yield.csv': yields }));

    expect(report).toMatchObject({ dayCount: 88, alertsPerYear: 0 });
  });

  it.each([
    ['system.json', undefined, /system\.json is missing/],
    ['daily_weather.csv', undefined, /has none of hourly_weather/],
    ['daily_yield.csv', 'date,kwh\n2024-05-01,abc', /data row 1/],
    ['daily_yield.csv', 'date,kwh\n2020-05-01,3', /share no date/],
  ])(
    'explains why %s with content %j is unusable',
    (name, content, message) => {
      const directory = createDirectory({ [name]: content });

      expect(() => runBacktest(directory)).toThrow(message);
    },
  );
});
