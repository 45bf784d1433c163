import type { CounterReading } from '@sonnensoll/core/inverter';

import type { Timestamped } from '@/api/inverters/channel';
import { sumAll } from '@/api/inverters/nullableMath';
import { hashText } from '@/api/inverters/passwordGuard';
import type { Snapshot, YieldCounter } from '@/api/inverters/readings';

const COUNTER_SET_ID_LENGTH = 5;

interface ReadingContext {
  isSunLow: boolean;
  /** The counters of the previous snapshot. */
  previousCounters: readonly YieldCounter[];
  /** The number of counters in the latest stored reading. */
  storedCounterCount: number;
}

/**
 * A gateway repeats the last value of a silent inverter. After dusk that is the
 * day's final value, provided that it has changed since the previous snapshot.
 */
const isCurrent = (
  { deviceId, lifetimeKwh, isStale }: YieldCounter,
  { isSunLow, previousCounters }: ReadingContext,
): boolean => {
  const previous = previousCounters.find(
    counter => counter.deviceId === deviceId,
  );
  return (
    !isStale ||
    (isSunLow && lifetimeKwh !== null && lifetimeKwh !== previous?.lifetimeKwh)
  );
};

const isBehindBattery = (counters: YieldCounter[]): boolean | null =>
  counters.some(counter => counter.mayHaveBattery)
    ? null
    : counters.some(({ kind }) => kind === 'acWithBattery');

/** Returns null if the snapshot's counters do not give a usable total. */
export const toCounterReading = (
  snapshot: Timestamped<Snapshot>,
  context: ReadingContext,
): CounterReading | null => {
  const counters = snapshot.yieldCounters.filter(counter =>
    isCurrent(counter, context),
  );
  const totalKwh = sumAll(counters.map(counter => counter.lifetimeKwh));
  // In daylight a missing inverter is a real loss, which must show in the yield.
  const isPartlyAsleep =
    context.isSunLow &&
    snapshot.yieldCounters.length < context.storedCounterCount;
  if (totalKwh === null || isPartlyAsleep) {
    return null;
  }
  const counterIds = counters.map(
    ({ deviceId, kind }) => `${deviceId}/${kind}`,
  );
  return {
    timestampMs: snapshot.timestampMs,
    counterSetId: hashText(counterIds.sort().join()).slice(
      0,
      COUNTER_SET_ID_LENGTH,
    ),
    counterCount: counters.length,
    totalKwh,
    isBehindBattery: isBehindBattery(counters),
    socPct: snapshot.socPct,
    batteryCapacityKwh: snapshot.battery?.capacityKwh ?? null,
    gridImportKwh: snapshot.meter?.importKwh ?? null,
    gridExportKwh: snapshot.meter?.exportKwh ?? null,
  };
};
