import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildSystemDay } from '@sonnensoll/test/support/builders';
import { buildReading } from '@sonnensoll/test/support/buildReading';

import { GERMAN_TIME_ZONE, MS_PER_HOUR } from '../calendar';
import { sumBy } from '../math';
import { computeCounterDay } from './counterDay';
import { computeCounterHours } from './counterHours';
import type { CounterReading } from './counterReading';
import { listCounterSegments } from './counterSegments';
import { computeDayProfile } from './dayProfile';
import type { SpreadContext } from './spreadSegment';
import { spreadSegment } from './spreadSegment';

const SITE = { kwp: 6, lat: 50, lon: 10 };

const CONTEXT: SpreadContext = {
  kwp: SITE.kwp,
  timeZone: GERMAN_TIME_ZONE,
  getSystemDay: () => buildSystemDay(),
  getDayProfile: date =>
    computeDayProfile(date, undefined, SITE, GERMAN_TIME_ZONE),
  getFinerKwh: () => undefined,
};

const buildJuneReading = (
  dayAndTime: string,
  totalKwh: number,
  overrides?: Partial<CounterReading>,
) =>
  buildReading(Date.parse(`2026-06-${dayAndTime}+02:00`), totalKwh, overrides);

const listShares = (
  readings: CounterReading[],
  date: string,
  overrides?: Partial<SpreadContext>,
) =>
  listCounterSegments(readings, SITE).flatMap(
    segment =>
      spreadSegment(segment, { ...CONTEXT, ...overrides }).get(date) ?? [],
  );

const getDay = (...args: Parameters<typeof listShares>) =>
  computeCounterDay(listShares(...args));

const NOON_READINGS = [
  buildJuneReading('01T13:00', 100),
  buildJuneReading('02T13:00', 130),
  buildJuneReading('03T13:00', 160),
];

test('a day between two readings after dusk is measured, even without weather', () => {
  const readings = [
    buildJuneReading('01T22:00', 100),
    buildJuneReading('02T22:00', 130),
  ];

  expect(
    getDay(readings, '2026-06-02', { getSystemDay: () => undefined }),
  ).toEqual({ kwh: expect.closeTo(30), quality: 'measured' });
});

test('a day between readings at noon is estimated', () => {
  expect(getDay(NOON_READINGS, '2026-06-02')).toEqual({
    kwh: expect.closeTo(30, 1),
    quality: 'estimated',
  });
});

test('a split day is provisional until its neighbour has weather', () => {
  const getSystemDay = (date: string) =>
    date < '2026-06-03' ? buildSystemDay() : undefined;

  expect(getDay(NOON_READINGS, '2026-06-02', { getSystemDay })?.quality).toBe(
    'provisional',
  );
});

test('an increase far above what the weather allowed counts for no record or verdict', () => {
  const readings = [
    buildJuneReading('01T22:00', 100),
    buildJuneReading('02T22:00', 140),
  ];
  const getSystemDay = () => buildSystemDay({ expectedKwh: 5 });

  expect(getDay(readings, '2026-06-02', { getSystemDay })?.quality).toBe(
    'provisional',
  );
});

test('a day that the readings cover in part is provisional', () => {
  expect(getDay(NOON_READINGS, '2026-06-01')?.quality).toBe('provisional');
});

test.each([
  ['08', 'estimated'],
  ['09', 'spread'],
])('a gap from 1 to %s June is %s', (lastDay, expectedQuality) => {
  const readings = [
    buildJuneReading('01T10:00', 100),
    buildJuneReading(`${lastDay}T18:00`, 300),
  ];

  expect(getDay(readings, '2026-06-04')?.quality).toBe(expectedQuality);
});

const THREE_DAY_GAP = [
  buildJuneReading('01T23:00', 100),
  buildJuneReading('04T23:00', 160),
];

test('a gap is spread by the expectation', () => {
  const getSystemDay = (date: string) =>
    buildSystemDay({ expectedKwh: date === '2026-06-03' ? 40 : 10 });

  expect(
    getDay(THREE_DAY_GAP, '2026-06-03', { getSystemDay })?.kwh,
  ).toBeCloseTo(40);
});

test('a day from a finer source is subtracted from the gap', () => {
  const getFinerKwh = (date: string) => (date === '2026-06-03' ? 0 : undefined);

  expect(getDay(THREE_DAY_GAP, '2026-06-02', { getFinerKwh })?.kwh).toBeCloseTo(
    30,
  );
});

test('the shortfall of a gap goes to its excused day', () => {
  const overrides = {
    getSystemDay: () => buildSystemDay({ expectedKwh: 28 }),
    isExcused: (date: string) => date === '2026-06-03',
  };

  expect(
    ['2026-06-02', '2026-06-03', '2026-06-04'].map(
      date => getDay(THREE_DAY_GAP, date, overrides)?.kwh,
    ),
  ).toEqual([28, 4, 28].map(kwh => expect.closeTo(kwh)));
});

test('a standstill on excused days only is zero yield', () => {
  const readings = [
    buildJuneReading('01T23:00', 100),
    buildJuneReading('04T23:00', 100),
  ];

  expect(getDay(readings, '2026-06-03', { isExcused: () => true })?.kwh).toBe(
    0,
  );
});

test('a day behind a battery of unknown charge does not count for alerts', () => {
  const readings = [
    buildJuneReading('01T23:00', 100, { isBehindBattery: true }),
    buildJuneReading('02T23:00', 130, { isBehindBattery: true }),
  ];

  expect(getDay(readings, '2026-06-02')?.quality).toBe('spread');
});

const buildHybridReading = (
  dayAndTime: string,
  totalKwh: number,
  socPct: number,
  gridImportKwh: number,
) =>
  buildJuneReading(dayAndTime, totalKwh, {
    isBehindBattery: true,
    batteryCapacityKwh: 10,
    socPct,
    gridImportKwh,
  });

const NIGHT_CHARGE = [
  buildHybridReading('01T00:30', 90, 10, 40),
  buildHybridReading('01T03:00', 90, 60, 45),
];

/** The day expects 5 kWh. Output and stored energy add up to 13 kWh. */
const getHybridDay = (earlierReadings: CounterReading[], importKwh: number) => {
  const readings = [
    ...earlierReadings,
    buildHybridReading('01T23:00', 100, 10, 50),
    buildHybridReading('02T23:00', 110, 40, 50 + importKwh),
  ];
  return getDay(readings, '2026-06-02', {
    getSystemDay: () => buildSystemDay({ expectedKwh: 5 }),
  });
};

test('an excess that charging from the grid explains is neither yield nor judged', () => {
  expect(getHybridDay(NIGHT_CHARGE, 12)).toEqual({
    kwh: expect.closeTo(5),
    quality: 'provisional',
  });
});

test('an excess without purchases is yield', () => {
  expect(getHybridDay(NIGHT_CHARGE, 0.5)).toEqual({
    kwh: expect.closeTo(13),
    quality: 'measured',
  });
});

test('an excess is yield if the battery was not seen to charge at night', () => {
  expect(getHybridDay([], 12)).toEqual({
    kwh: expect.closeTo(13),
    quality: 'measured',
  });
});

test('an excess that a finer source measured is not taken for charging from the grid', () => {
  const readings = [
    ...NIGHT_CHARGE,
    buildHybridReading('01T23:00', 100, 10, 50),
    buildHybridReading('03T23:00', 120, 10, 80),
  ];

  expect(
    getDay(readings, '2026-06-03', {
      getSystemDay: () => buildSystemDay({ expectedKwh: 5 }),
      getFinerKwh: date => (date === '2026-06-02' ? 15 : undefined),
    })?.kwh,
  ).toBeCloseTo(5);
});

test('a battery of unknown size that charges at night leaves its day without verdict', () => {
  const readings = [
    buildJuneReading('02T00:00', 100, { isBehindBattery: true, socPct: 10 }),
    buildJuneReading('02T04:00', 100, { isBehindBattery: true, socPct: 90 }),
    buildJuneReading('02T23:00', 130, { isBehindBattery: true, socPct: 10 }),
  ];

  expect(getDay(readings, '2026-06-02')?.quality).toBe('provisional');
});

test('hours after the latest reading are unknown', () => {
  const hours = computeCounterHours(
    listShares(NOON_READINGS, '2026-06-03'),
    CONTEXT.getDayProfile('2026-06-03'),
  );

  expect(hours.findIndex(({ pvKwh }) => pvKwh === null)).toBe(13);
});

test.each([
  ['2026-03-29', 23],
  ['2026-10-25', 25],
])('the yield of %s is split into %i hours', (date, hourCount) => {
  const profile = CONTEXT.getDayProfile(date);
  const readings = [
    buildReading(profile.startMs, 100),
    buildReading(profile.startMs + hourCount * MS_PER_HOUR, 120),
  ];

  const hours = computeCounterHours(listShares(readings, date), profile);

  expect(hours).toHaveLength(hourCount);
  expect(sumBy(hours, ({ pvKwh }) => pvKwh ?? NaN)).toBeCloseTo(20);
});

test("a segment's shares add up to its energy", () => {
  fc.assert(
    fc.property(
      fc.nat(9000),
      fc.integer({ min: 1, max: 900 }),
      (startHour, durationHours) => {
        const startMs = Date.parse('2026-01-01') + startHour * MS_PER_HOUR;
        const [segment] = listCounterSegments(
          [
            buildReading(startMs, 100),
            buildReading(startMs + durationHours * MS_PER_HOUR, 101),
          ],
          SITE,
        );

        const shares = [...spreadSegment(segment!, CONTEXT).values()];

        expect(sumBy(shares, ({ kwh }) => kwh)).toBeCloseTo(1);
      },
    ),
  );
});
