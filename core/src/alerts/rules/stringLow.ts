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

/** Returns own ÷ peer power per module, each relative to its face's sun. */
const computePeerRatio = (
  { day, own, sameFacePeers }: StringComparison,
  peer: StringSeries,
  ownIndexes: readonly number[],
): number => {
  const indexes = ownIndexes.filter(index =>
    isProducing(getPowerW(peer, index)),
  );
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
  const { day, own, sameFacePeers, otherFacePeers } = comparison;
  // Peers on the same face need no weather, so its arrival changes no result.
  const peers = sameFacePeers.length > 0 ? sameFacePeers : otherFacePeers;
  // Readings at 0 W belong to the failure rule.
  const indexes = filterSampleIndexes(day, index =>
    isProducing(getPowerW(own, index)),
  );
  const brightIndexes = indexes.filter(index =>
    peers.some(peer => isUnderLoad(peer, index)),
  );
  const peerRatios = peers
    .map(peer => computePeerRatio(comparison, peer, indexes))
    .filter(Number.isFinite);
  if (brightIndexes.length === 0 || peerRatios.length === 0) {
    return undefined;
  }

  const ratio = median(peerRatios);
  const state = classifyRatio(ratio, FAULT_RATIO, RECOVERY_RATIO);
  return { state, ratio, brightIndexes };
};
