import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { GERMAN_TIME_ZONE, MS_PER_MINUTE } from '../calendar';
import {
  computeClearSkyHoursKwhM2,
  computeClearSkyWM2,
  computeDailyDiffuseFraction,
  computeDiffuseFraction,
  computeFaceNormal,
  computePlaneIrradianceWM2,
  computeSunPosition,
  computeSunTimes,
  createHorizonTest,
} from '.';

const BERLIN = { lat: 52.52, lon: 13.405 };

const toSunDirection = (elevationDeg: number, azimuthDeg: number) =>
  computeFaceNormal({ tiltDeg: 90 - elevationDeg, azimuthDeg });

describe('sun position', () => {
  const { sunriseMs, sunsetMs } = computeSunTimes(
    '2025-06-21',
    BERLIN,
    GERMAN_TIME_ZONE,
  );

  it('culminates in the south at 90° − latitude + declination', () => {
    const position = computeSunPosition((sunriseMs + sunsetMs) / 2, BERLIN);

    expect(position.azimuthDeg).toBeCloseTo(180, 1);
    expect(position.elevationDeg).toBeCloseTo(90 - BERLIN.lat + 23.44, 1);
  });

  it("matches Berlin's midsummer sunrise and sunset within a minute", () => {
    expect(
      Math.abs(sunriseMs - Date.parse('2025-06-21T04:43+02:00')),
    ).toBeLessThan(MS_PER_MINUTE);
    expect(
      Math.abs(sunsetMs - Date.parse('2025-06-21T21:33+02:00')),
    ).toBeLessThan(MS_PER_MINUTE);
  });

  it('rises in the north-east in summer', () => {
    expect(computeSunPosition(sunriseMs, BERLIN).azimuthDeg).toBeCloseTo(48, 0);
  });
});

describe('clear sky', () => {
  it('is 0 while the sun is down', () => {
    expect(computeClearSkyWM2(-3)).toBe(0);
  });

  it.each([
    ['2025-03-30', 23],
    ['2025-06-21', 24],
    ['2025-10-26', 25],
  ])('has the hours of %s', (date, hourCount) => {
    expect(
      computeClearSkyHoursKwhM2(date, BERLIN, GERMAN_TIME_ZONE),
    ).toHaveLength(hourCount);
  });
});

describe('diffuse split', () => {
  it('stays between 0.1 and 1', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 120 }),
        fc.integer({ min: 6, max: 18 }),
        (clearnessPct, dayLengthHours) =>
          [
            computeDiffuseFraction(clearnessPct / 100),
            computeDailyDiffuseFraction(clearnessPct / 100, dayLengthHours),
          ].every(fraction => fraction > 0.1 && fraction <= 1),
      ),
    );
  });
});

describe('plane irradiance', () => {
  it('equals the global irradiance on a flat face', () => {
    const normal = computeFaceNormal({ tiltDeg: 0, azimuthDeg: 0 });
    fc.assert(
      fc.property(
        fc.integer({ min: 6, max: 89 }),
        fc.integer({ min: 0, max: 100 }),
        (elevationDeg, diffuseWM2) => {
          const sky = {
            sun: toSunDirection(elevationDeg, 140),
            isSunHidden: false,
            globalWM2: 100,
            diffuseWM2,
            extraterrestrialWM2: 1366,
          };
          expect(computePlaneIrradianceWM2(sky, normal)).toBeCloseTo(100);
        },
      ),
    );
  });
});

describe('horizon', () => {
  it('interpolates between points across north', () => {
    const isHidden = createHorizonTest([
      { azimuthDeg: 350, elevationDeg: 10 },
      { azimuthDeg: 10, elevationDeg: 20 },
    ]);

    expect(isHidden(toSunDirection(14, 0))).toBe(true);
    expect(isHidden(toSunDirection(16, 0))).toBe(false);
  });
});
