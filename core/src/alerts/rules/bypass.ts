import { median } from 'simple-statistics';

import { getMonthIndex } from '../../calendar';
import { classifyRatio } from '../finding';
import type { BrightDayMeasurement } from './brightDays';
import { isUnderLoad } from './brightDays';
import type { StringComparison, StringSeries } from './stringReadings';
import { filterSampleIndexes, getModulePowerW } from './stringReadings';

/** Rounded-up mean daily maxima in the German lowlands, from January. */
const AIR_TEMPERATURES_C = [5, 7, 11, 16, 21, 24, 26, 26, 21, 15, 9, 6];
const FULL_SUN_W_PER_MODULE = 250;
const FULL_SUN_TEMPERATURE_RISE_K = 35;
const RATED_TEMPERATURE_C = 25;
const VOLTAGE_COEFFICIENT_PER_K = -0.004;
/** The estimated module temperature can be 25 K too low in a heat wave. */
const MAX_ESTIMATED_FAULT_RATIO = 0.9;

const getModuleVoltageV = (series: StringSeries, index: number): number =>
  (series.voltagesV[index] ?? NaN) / series.definition.moduleCount;

const hasLoadVoltage = (series: StringSeries, index: number): boolean =>
  isUnderLoad(series, index) && getModuleVoltageV(series, index) > 0;

/** Corrects the entered voltage for the temperature that season and load imply. */
const estimateModuleVoltageV = (
  { day, own }: StringComparison,
  index: number,
): number => {
  const { nominalVoltageV, moduleCount } = own.definition;
  const load = Math.min(1, getModulePowerW(own, index) / FULL_SUN_W_PER_MODULE);
  const temperatureC =
    (AIR_TEMPERATURES_C[getMonthIndex(day.date)] ?? RATED_TEMPERATURE_C) +
    load * FULL_SUN_TEMPERATURE_RISE_K;
  return (
    ((nominalVoltageV ?? NaN) / moduleCount) *
    (1 + VOLTAGE_COEFFICIENT_PER_K * (temperatureC - RATED_TEMPERATURE_C))
  );
};

/** Compares a string's median voltage under load with its nominal voltage. */
export const measureStringVoltage = (
  comparison: StringComparison,
): BrightDayMeasurement | undefined => {
  const { day, own, sameFacePeers } = comparison;
  const brightIndexes = filterSampleIndexes(day, index =>
    hasLoadVoltage(own, index),
  );
  const computeMedianRatio = (
    indexes: readonly number[],
    getNominalV: (index: number) => number,
  ): number => {
    const ratios = indexes
      .map(index => getModuleVoltageV(own, index) / getNominalV(index))
      .filter(Number.isFinite);
    return ratios.length > 0 ? median(ratios) : NaN;
  };

  const hasPeers = sameFacePeers.length > 0;
  const referenceRatios = hasPeers
    ? sameFacePeers.map(peer =>
        computeMedianRatio(
          brightIndexes.filter(index => hasLoadVoltage(peer, index)),
          index => getModuleVoltageV(peer, index),
        ),
      )
    : [
        computeMedianRatio(brightIndexes, index =>
          estimateModuleVoltageV(comparison, index),
        ),
      ];
  const knownRatios = referenceRatios.filter(Number.isFinite);
  if (knownRatios.length === 0) {
    return undefined;
  }

  const { moduleCount } = own.definition;
  const faultRatio = Math.min(
    (moduleCount - 1) / moduleCount,
    hasPeers ? 1 : MAX_ESTIMATED_FAULT_RATIO,
  );
  const ratio = median(knownRatios);
  const state = classifyRatio(ratio, faultRatio, (faultRatio + 1) / 2);
  return { state, ratio, brightIndexes };
};
