// A healthy system under passing clouds. Its sky model differs from the
// product's on purpose, and it adds heat, low-light losses and clipping.

import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

import type { MonitoredString, StringSample } from '@sonnensoll/core/alerts';
import type { IsoDate } from '@sonnensoll/core/calendar';
import {
  countHoursInDay,
  getDayStartMs,
  getYearRange,
  listDates,
  MS_PER_HOUR,
} from '@sonnensoll/core/calendar';
import { sumBy } from '@sonnensoll/core/math';
import type { Direction } from '@sonnensoll/core/solar';
import {
  computeFaceNormal,
  computeIncidenceCosine,
  computeSkyViewFactor,
  computeSunDirection,
  computeSunPath,
} from '@sonnensoll/core/solar';

import type { FieldSystem } from './fieldSystem';
import type { FieldWeatherDay } from './fieldWeather';
import {
  computeModuleTemperatureC,
  computeOutputKwPerKwp,
} from './moduleModel';

const STEPS_PER_HOUR = 6;
const MODULE_KWP = 0.4;
const MODULE_VOLTAGE_V = 32;
/** How often a step keeps the previous step's sun or cloud. */
const CLOUD_PERSISTENCE = 0.6;

export interface SimulatedDay {
  weather: FieldWeatherDay;
  yieldKwh: number;
  samples: StringSample[];
}

interface Sky {
  sun: Direction;
  beamNormalKwM2: number;
  diffuseKwM2: number;
  globalKwM2: number;
}

/** Returns one string per face. */
export const listSimulatedStrings = (system: FieldSystem): MonitoredString[] =>
  system.faces.map(({ id, kwpShare }) => {
    const moduleCount = Math.round(kwpShare / MODULE_KWP);
    const nominalVoltageV = moduleCount * MODULE_VOLTAGE_V;
    return {
      id,
      name: id,
      inputId: id,
      roofFaceId: id,
      moduleCount,
      nominalVoltageV,
    };
  });

/** The beam is that of Meinel and Meinel (1976), "Applied Solar Energy". */
const simulateSky = (
  sun: Direction,
  isSunVisible: boolean,
  sunshineShare: number,
): Sky => {
  const beamNormalKwM2 = isSunVisible ? 1.353 * 0.7 ** (sun.up ** -0.678) : 0;
  // Broken clouds scatter more light than a clear or an overcast sky.
  const diffuseKwM2 =
    sun.up * (0.14 + 0.7 * sunshineShare * (1 - sunshineShare));
  const globalKwM2 = beamNormalKwM2 * sun.up + diffuseKwM2;
  return { sun, beamNormalKwM2, diffuseKwM2, globalKwM2 };
};

const simulateInputs = (
  system: FieldSystem,
  sky: Sky,
  airTemperatureC: number,
): StringSample['inputs'] => {
  const inputs = system.faces.map(face => {
    const normal = computeFaceNormal(face);
    const skyViewFactor = computeSkyViewFactor(normal);
    const planeKwM2 =
      sky.beamNormalKwM2 * computeIncidenceCosine(sky.sun, normal) +
      sky.diffuseKwM2 * skyViewFactor +
      sky.globalKwM2 * 0.15 * (1 - skyViewFactor);
    const temperatureC = computeModuleTemperatureC(planeKwM2, airTemperatureC);
    const ratedVoltageV = (face.kwpShare / MODULE_KWP) * MODULE_VOLTAGE_V;
    return {
      inputId: face.id,
      powerW:
        1000 * face.kwpShare * computeOutputKwPerKwp(planeKwM2, temperatureC),
      voltageV: ratedVoltageV * (1 - 0.0042 * (temperatureC - 25)),
    };
  });
  const limitW = 1000 * (system.powerLimitKw ?? Infinity);
  const factor = Math.min(1, limitW / sumBy(inputs, input => input.powerW));
  return inputs.map(input => ({ ...input, powerW: input.powerW * factor }));
};

const simulateDay = (
  system: FieldSystem,
  date: IsoDate,
  airTemperatureC: number,
  getRandom: () => number,
): SimulatedDay => {
  const dayStartMs = getDayStartMs(date, system.timeZone);
  const hourCount = countHoursInDay(date, system.timeZone);
  const path = computeSunPath(dayStartMs + 12 * MS_PER_HOUR, system);
  const sunshineShare = Math.min(1, Math.max(0, 1.4 * getRandom() - 0.3));

  const hourlyKwhM2 = new Array<number>(hourCount).fill(0);
  const samples: StringSample[] = [];
  let isSunVisible = false;
  for (let step = 0; step < hourCount * STEPS_PER_HOUR; step++) {
    const timestampMs =
      dayStartMs + ((step + 0.5) / STEPS_PER_HOUR) * MS_PER_HOUR;
    const sun = computeSunDirection(path, timestampMs);
    if (getRandom() > CLOUD_PERSISTENCE) {
      isSunVisible = getRandom() < sunshineShare;
    }
    if (sun.up > 0) {
      const sky = simulateSky(sun, isSunVisible, sunshineShare);
      const hourIndex = Math.floor(step / STEPS_PER_HOUR);
      hourlyKwhM2[hourIndex] =
        (hourlyKwhM2[hourIndex] ?? 0) + sky.globalKwM2 / STEPS_PER_HOUR;
      samples.push({
        timestampMs,
        inputs: simulateInputs(system, sky, airTemperatureC),
      });
    }
  }
  const powerSumW = sumBy(samples, ({ inputs }) =>
    sumBy(inputs, input => input.powerW),
  );
  return {
    weather: { date, hourlyKwhM2 },
    yieldKwh: powerSumW / 1000 / STEPS_PER_HOUR,
    samples,
  };
};

/** Air temperature runs from 0 °C in January to `summerTemperatureC` in July. */
export const simulateYear = (
  system: FieldSystem,
  summerTemperatureC: number,
  seed: number,
): SimulatedDay[] => {
  const generator = mersenne(seed);
  return listDates(getYearRange(2025)).map((date, dayIndex) => {
    const season = Math.sin((Math.PI * (dayIndex - 15)) / 365) ** 2;
    return simulateDay(system, date, season * summerTemperatureC, () =>
      uniformFloat64(generator),
    );
  });
};
