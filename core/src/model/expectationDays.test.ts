import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { expectationResponseSchema } from '../api';
import {
  GERMAN_TIME_ZONE,
  getMonthIndex,
  getYearRange,
  listDates,
} from '../calendar';
import { toFaceDay } from '../expectation';
import { sumBy, sumValues } from '../math';
import { computeClearSkyHoursKwhM2 } from '../solar';
import type { ExpectationInput, WeatherDay } from '.';
import { computeExpectationDays } from '.';

const COORDINATES = { lat: 49.79, lon: 9.95 };
const CLIMATE = {
  monthlyKwhPerKwp: [34, 57, 96, 126, 129, 134, 137, 126, 105, 69, 37, 29],
  monthlyPlaneKwhM2: [40, 66, 114, 156, 163, 173, 180, 164, 132, 84, 44, 34],
  monthlyHorizontalKwhM2: [
    25, 46, 89, 135, 160, 176, 178, 149, 105, 60, 28, 20,
  ],
  horizon: [],
};

const computeDays = (
  weatherDays: WeatherDay[],
  overrides: Partial<ExpectationInput> = {},
) =>
  computeExpectationDays({
    coordinates: COORDINATES,
    orientation: { tiltDeg: 30, azimuthDeg: 180 },
    timeZone: GERMAN_TIME_ZONE,
    climate: CLIMATE,
    weatherDays,
    includeHours: true,
    ...overrides,
  });

const computeExpectedKwh = (
  day: WeatherDay,
  overrides?: Partial<ExpectationInput>,
) => toFaceDay(computeDays([day], overrides)[0]!).expectedKwhPerKwp;

const createWeatherDay = (date: string, clearSkyIndex = 1) => ({
  date,
  hourlyKwhM2: computeClearSkyHoursKwhM2(
    date,
    COORDINATES,
    GERMAN_TIME_ZONE,
  ).map(kwhM2 => kwhM2 * clearSkyIndex),
});

const computeYear = (year: number) =>
  computeDays(
    listDates(getYearRange(year)).map(date => ({ date, totalKwhM2: 1 })),
  );

describe('typical values', () => {
  it.each([2023, 2024])('add up to the monthly values in %i', year => {
    const days = computeYear(year);

    CLIMATE.monthlyKwhPerKwp.forEach((expectedKwh, monthIndex) => {
      const monthDays = days.filter(
        day => getMonthIndex(day.date) === monthIndex,
      );
      expect(sumBy(monthDays, day => day.typicalKwhPerKwp)).toBeCloseTo(
        expectedKwh,
      );
      expect(sumBy(monthDays, day => day.longTermMeanKwhM2)).toBeCloseTo(
        CLIMATE.monthlyHorizontalKwhM2[monthIndex]!,
      );
    });
  });

  it('have no step between months or years', () => {
    const values = [2023, 2024]
      .flatMap(computeYear)
      .map(day => day.typicalKwhPerKwp);
    const steps = values
      .slice(1)
      .map((value, index) => Math.abs(value - values[index]!));

    expect(Math.max(...steps)).toBeLessThan(0.05);
  });
});

describe('expected yield', () => {
  it('favours a south face on a clear winter day', () => {
    const [clearDay, overcastDay] = computeDays([
      createWeatherDay('2025-01-15'),
      createWeatherDay('2025-01-16', 0.2),
    ]);

    expect(clearDay!.planeFactor).toBeGreaterThan(1.15);
    expect(overcastDay!.planeFactor).toBeLessThan(0.7);
  });

  it('favours an east face after a sunny morning', () => {
    const day = createWeatherDay('2025-06-10');
    day.hourlyKwhM2.fill(0.05, 13, 20);

    const eastKwh = computeExpectedKwh(day, {
      orientation: { tiltDeg: 40, azimuthDeg: 90 },
    });
    const westKwh = computeExpectedKwh(day, {
      orientation: { tiltDeg: 40, azimuthDeg: 270 },
    });

    expect(eastKwh).toBeGreaterThan(2 * westKwh);
  });

  it("gives about the same for a clear day's total as for its hours", () => {
    const day = createWeatherDay('2025-04-10');
    const total = { date: day.date, totalKwhM2: sumValues(day.hourlyKwhM2) };

    expect(computeExpectedKwh(total) / computeExpectedKwh(day)).toBeCloseTo(
      1,
      1,
    );
  });

  it.each([
    { azimuthDeg: 90, shiftHours: -1 },
    { azimuthDeg: 270, shiftHours: 1 },
  ])(
    'stays plausible on a wall at $azimuthDeg° with timestamps $shiftHours h off',
    ({ azimuthDeg, shiftHours }) => {
      const overrides = { orientation: { tiltDeg: 90, azimuthDeg } };
      const ratios = listDates(getYearRange(2025)).map(date => {
        const day = createWeatherDay(date);
        const hourlyKwhM2 = day.hourlyKwhM2.map(
          (_, index) => day.hourlyKwhM2[index - shiftHours] ?? 0,
        );
        return (
          computeExpectedKwh({ date, hourlyKwhM2 }, overrides) /
          computeExpectedKwh(day, overrides)
        );
      });

      expect(Math.max(...ratios)).toBeLessThan(1.4);
    },
  );

  it('loses the beam behind a high horizon', () => {
    const day = createWeatherDay('2025-12-15');
    const climate = {
      ...CLIMATE,
      horizon: [{ azimuthDeg: 180, elevationDeg: 20 }],
    };

    expect(computeExpectedKwh(day, { climate })).toBeLessThan(
      0.2 * computeExpectedKwh(day),
    );
  });

  it('rejects hours that do not cover the day', () => {
    const day = { date: '2025-10-26', hourlyKwhM2: new Float32Array(24) };

    expect(() => computeDays([day])).toThrow('has 24 values, expected 25');
  });
});

describe('any face in any weather', () => {
  const rowArbitrary = fc
    .record({
      date: fc.constantFrom(...listDates(getYearRange(2024))),
      clearSkyPct: fc.nat(130),
      tiltDeg: fc.nat(90),
      azimuthDeg: fc.nat(359),
    })
    .map(
      ({ date, clearSkyPct, ...orientation }) =>
        computeDays([createWeatherDay(date, clearSkyPct / 100)], {
          orientation,
        })[0]!,
    );

  it('gives a valid response row', () => {
    fc.assert(
      fc.property(
        rowArbitrary,
        row => expectationResponseSchema.safeParse({ days: [row] }).success,
      ),
    );
  });

  it("has hours that add up to the day's expectation", () => {
    fc.assert(
      fc.property(rowArbitrary, row => {
        expect(sumValues(row.hours!.expectedKwhPerKwp)).toBeCloseTo(
          toFaceDay(row).expectedKwhPerKwp,
        );
      }),
    );
  });
});
