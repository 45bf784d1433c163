import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { sumValues } from '../../math';
import {
  createDailyLines,
  createHourlyLines,
  importKwh,
  previewContent,
} from '../testSupport';

describe('daily energy', () => {
  const lines = [
    'Datum;Ertrag (kWh)',
    ...createDailyLines([20, '', 0, '--', 10]),
  ];

  it('keeps a zero and omits empty cells', async () => {
    expect(await importKwh(lines)).toEqual({
      '2024-06-01': 20,
      '2024-06-03': 0,
      '2024-06-05': 10,
    });
  });

  it('omits today and the future', async () => {
    expect(await importKwh(lines, { today: '2024-06-03' })).toEqual({
      '2024-06-01': 20,
    });
  });

  it('omits days outside the range', async () => {
    const range = { from: '2024-06-04', to: '2024-06-30' };
    expect(await importKwh(lines, { range })).toEqual({ '2024-06-05': 10 });
  });
});

describe('daily counter', () => {
  const importReadings = (readings: (number | string)[]) =>
    importKwh(['Datum;Zählerstand (kWh)', ...createDailyLines(readings)], {
      kwp: 8,
    });

  it('returns the increments of any counter', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.integer({ min: 0, max: 70 }), {
          minLength: 1,
          maxLength: 29,
        }),
        async increments => {
          const readings = [0, ...increments].map(
            (_, index) => 5000 + sumValues(increments.slice(0, index)),
          );
          expect(Object.values(await importReadings(readings))).toEqual(
            increments,
          );
        },
      ),
      { numRuns: 30 },
    );
  });

  it.each([
    ['gap', ''],
    ['dropout', 0],
    ['small dip', 5015],
    ['spike', 99999],
  ])('spans a %s', async (_, reading) => {
    expect(await importReadings([5000, 5020, reading, 5050, 5060])).toEqual({
      '2024-06-01': 20,
      '2024-06-02/2024-06-03': 30,
      '2024-06-04': 10,
    });
  });

  it.each([
    ['reset', 3],
    ['leap', 9000],
  ])('omits the day of a %s', async (_, reading) => {
    expect(await importReadings([5000, 5020, reading, reading + 10])).toEqual({
      '2024-06-01': 20,
      '2024-06-03': 10,
    });
  });

  it('omits the days of a frozen counter before its leap', async () => {
    expect(await importReadings([5000, 5050, 5050, 5050, 5200, 5240])).toEqual({
      '2024-06-01': 50,
      '2024-06-05': 40,
    });
  });

  it('counts an evening reading from the next day', async () => {
    const lines = [
      'Datum;Zeit;Zählerstand kWh',
      '1.6.2024;23:55;5000',
      '2.6.2024;23:55;5020',
    ];
    expect(await importKwh(lines)).toEqual({ '2024-06-02': 20 });
  });
});

describe('hourly counters', () => {
  const getKwhSoFar = (hour: number) => Math.min(12, Math.max(0, hour - 7));

  it('spans two days if the night between them has no reading', async () => {
    const lines = [
      'Zeit;E-Total (kWh)',
      ...createHourlyLines('1.6.2024', hour =>
        hour < 13 ? 5000 + getKwhSoFar(hour) : undefined,
      ),
      ...createHourlyLines('2.6.2024', hour =>
        hour > 13 ? 5012 + getKwhSoFar(hour) : undefined,
      ),
    ];
    expect(await importKwh(lines)).toEqual({ '2024-06-01/2024-06-02': 24 });
  });

  it.each([
    ['a lifetime counter', 12],
    ['a counter that restarts daily', 0],
  ])('omits the last half day of %s', async (_, carriedKwh) => {
    const lines = [
      'Zeit;Ertrag (kWh)',
      ...createHourlyLines('1.6.2024', getKwhSoFar),
      ...createHourlyLines('2.6.2024', hour =>
        hour < 15 ? carriedKwh + getKwhSoFar(hour) : undefined,
      ),
    ];
    expect(await importKwh(lines)).toEqual({ '2024-06-01': 12 });
  });
});

describe('hourly power', () => {
  const HEADER = 'Zeit;PV (W)';

  it('accepts a day without night rows', async () => {
    const lines = createHourlyLines('1.6.2024', hour =>
      hour >= 6 && hour < 21 ? 1000 : undefined,
    );
    expect(await importKwh([HEADER, ...lines])).toEqual({ '2024-06-01': 15 });
  });

  it('reports a day with a gap at noon as partial', async () => {
    const lines = createHourlyLines('1.6.2024', hour =>
      hour === 12 ? undefined : 1000,
    );
    const { yields } = await previewContent([HEADER, ...lines]);
    expect(yields).toMatchObject({
      days: [],
      skipped: { partialPeriods: [{ from: '2024-06-01', kwh: 23 }] },
    });
  });

  it('does not subtract standby consumption', async () => {
    const lines = createHourlyLines('1.6.2024', hour =>
      hour === 12 ? 1000 : -5,
    );
    expect(await importKwh([HEADER, ...lines])).toEqual({ '2024-06-01': 1 });
  });

  it('reports negative values that may be generation or standby', async () => {
    const lines = createHourlyLines('1.6.2024', hour =>
      hour >= 6 && hour <= 20 ? -80 : 0,
    );
    expect(await previewContent([HEADER, ...lines])).toMatchObject({
      questions: [{ code: 'unreadableRows', count: 15, text: '-80' }],
      yields: { days: [] },
    });
  });

  it('counts 23 hours when summer time starts', async () => {
    const lines = createHourlyLines('31.3.2024', hour =>
      hour === 2 ? undefined : 1000,
    );
    expect(await importKwh([HEADER, ...lines])).toEqual({ '2024-03-31': 23 });
  });

  it('counts 25 hours when summer time ends', async () => {
    const lines = createHourlyLines('27.10.2024', () => 1000);
    lines.splice(2, 0, '27.10.2024 2:00;1000');
    expect(await importKwh([HEADER, ...lines])).toEqual({ '2024-10-27': 25 });
  });
});
