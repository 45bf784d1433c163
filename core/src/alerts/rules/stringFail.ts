import { median } from 'simple-statistics';

import type { IsoDate } from '../../calendar';
import { MS_PER_MINUTE } from '../../calendar';
import type { Coordinates } from '../../location';
import { computeSunPosition } from '../../solar';
import { appendEvidence } from '../finding';
import type { StringFinding } from './brightDays';
import type { StringComparison } from './stringReadings';
import {
  getExpectedKwhPerKwp,
  getPowerW,
  isAtZero,
  isProducing,
} from './stringReadings';

const MIN_PEER_W = 100;
const IMMEDIATE_PEER_W = 1000;
const CONFIRMATION_MS = 30 * MS_PER_MINUTE;
/**
 * With the sun this close to the horizon an inverter starts its inputs one by
 * one, and some report several kW on the first.
 */
const START_UP_ELEVATION_DEG = 5;

/** Returns the power that the producing strings suggest for this one. */
const estimatePowerW = (
  { day, own, sameFacePeers, otherFacePeers }: StringComparison,
  index: number,
): number => {
  const estimatesW = [
    ...sameFacePeers.map(peer => getPowerW(peer, index)),
    ...otherFacePeers.map(peer => {
      const faceRatio =
        getExpectedKwhPerKwp(day, own, index) /
        getExpectedKwhPerKwp(day, peer, index);
      return getPowerW(peer, index) * Math.min(1, faceRatio);
    }),
  ].filter(isProducing);
  return estimatesW.length > 0 ? median(estimatesW) : 0;
};

/** `failed` opens an alert at once; `suspect` needs a second reading. */
export const classifyReading = (
  comparison: StringComparison,
  index: number,
  coordinates: Coordinates,
): 'producing' | 'failed' | 'suspect' | 'inconclusive' => {
  const { day, own, others } = comparison;
  const powerW = getPowerW(own, index);
  if (!isAtZero(powerW)) {
    return isProducing(powerW) ? 'producing' : 'inconclusive';
  }
  if (!others.some(peer => getPowerW(peer, index) > MIN_PEER_W)) {
    return 'inconclusive';
  }
  const sun = computeSunPosition(day.timestampsMs[index] ?? 0, coordinates);
  if (Math.abs(sun.elevationDeg) < START_UP_ELEVATION_DEG) {
    return 'inconclusive';
  }
  // With this much light, the diffuse part alone drives a string on any face.
  if (others.every(peer => getPowerW(peer, index) >= IMMEDIATE_PEER_W)) {
    return 'failed';
  }
  return estimatePowerW(comparison, index) > MIN_PEER_W
    ? 'suspect'
    : 'inconclusive';
};

/** `comparisons` are those of one string, in ascending date order. */
export const assessStringFailure = (
  comparisons: readonly StringComparison[],
  coordinates: Coordinates,
): StringFinding[] => {
  // Each day's first reading at 0 W since the string last produced.
  let zeroReadings: { date: IsoDate; timestampMs: number }[] = [];
  const findings: StringFinding[] = [];

  for (const comparison of comparisons) {
    const { date, isComplete, timestampsMs } = comparison.day;
    let finding: StringFinding | undefined;

    for (const [index, timestampMs] of timestampsMs.entries()) {
      const reading = classifyReading(comparison, index, coordinates);
      if (reading === 'producing') {
        zeroReadings = [];
        if (isComplete) {
          finding ??= { date, state: 'normal', ratio: 1 };
        }
      } else if (reading !== 'inconclusive') {
        if (zeroReadings.at(-1)?.date !== date) {
          zeroReadings = appendEvidence(zeroReadings, { date, timestampMs });
        }
        const first = zeroReadings[0] ?? { date, timestampMs };
        const isConfirmed =
          reading === 'failed' ||
          timestampMs - first.timestampMs >= CONFIRMATION_MS;
        const opening = isConfirmed ? { startDate: first.date } : undefined;
        finding = {
          date,
          state: 'faulty',
          ratio: 0,
          opening: finding?.opening ?? opening,
        };
      }
    }
    if (finding) {
      findings.push(finding);
    }
  }
  return findings;
};
