import { median } from 'simple-statistics';

import { sumBy } from '../../math';
import { classifyRatio } from '../finding';
import type { BrightDayMeasurement } from './brightDays';
import { isUnderLoad } from './brightDays';
import type { StringComparison, StringSeries } from './stringReadings';
import {
  filterSampleIndexes,
  getExpectedKwhPerKwp,
  getModulePowerW,
  getPowerW,
  isProducing,
} from './stringReadings';

const FAULT_RATIO = 0.7;
const RECOVERY_RATIO = 0.8;
/**
 * A reading is an instant and the expectation an hour's mean. Where two faces
 * differ by more than this factor, a passing cloud decides their ratio.
 */
const MAX_FACE_CONTRAST = 1.25;

/** Returns the readings at which the string can be compared with `peer`. */
const listComparableIndexes = (
  { day, own, sameFacePeers }: StringComparison,
  peer: StringSeries,
): number[] => {
  // Readings at 0 W belong to the failure rule.
  const indexes = filterSampleIndexes(
    day,
    index =>
      isProducing(getPowerW(own, index)) && isProducing(getPowerW(peer, index)),
  );
  if (sameFacePeers.includes(peer)) {
    return indexes;
  }
  return indexes.filter(index => {
    const contrast =
      getExpectedKwhPerKwp(day, own, index) /
      getExpectedKwhPerKwp(day, peer, index);
    return Math.max(contrast, 1 / contrast) <= MAX_FACE_CONTRAST;
  });
};

/** Returns own ÷ peer power per module, each relative to its face's sun. */
const computePeerRatio = (
  { day, own, sameFacePeers }: StringComparison,
  peer: StringSeries,
  indexes: readonly number[],
): number => {
  const powerRatio =
    sumBy(indexes, index => getModulePowerW(own, index)) /
    sumBy(indexes, index => getModulePowerW(peer, index));
  if (sameFacePeers.includes(peer)) {
    return powerRatio;
  }
  const expectedRatio =
    sumBy(indexes, index => getExpectedKwhPerKwp(day, own, index)) /
    sumBy(indexes, index => getExpectedKwhPerKwp(day, peer, index));
  return powerRatio / expectedRatio;
};

/** Compares a string's power with the median of the other strings. */
export const measureStringPower = (
  comparison: StringComparison,
): BrightDayMeasurement | undefined => {
  const { sameFacePeers, otherFacePeers } = comparison;
  // Peers on the same face need no weather, so its arrival changes no result.
  const peers = sameFacePeers.length > 0 ? sameFacePeers : otherFacePeers;
  const peerReadings = peers
    .map(peer => ({ peer, indexes: listComparableIndexes(comparison, peer) }))
    .filter(({ indexes }) => indexes.length > 0);
  const brightIndexes = peerReadings.flatMap(({ peer, indexes }) =>
    indexes.filter(index => isUnderLoad(peer, index)),
  );
  if (brightIndexes.length === 0) {
    return undefined;
  }

  const ratio = median(
    peerReadings.map(({ peer, indexes }) =>
      computePeerRatio(comparison, peer, indexes),
    ),
  );
  const state = classifyRatio(ratio, FAULT_RATIO, RECOVERY_RATIO);
  return { state, ratio, brightIndexes };
};
