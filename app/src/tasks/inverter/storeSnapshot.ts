import {
  isSunLow,
  mergeByTimestamp,
  thinCounterReadings,
} from '@sonnensoll/core/inverter';
import type { PvSystem } from '@sonnensoll/core/system';

import type { Timestamped } from '@/api/inverters/channel';
import { getLogDate } from '@/api/inverters/history';
import type { Snapshot } from '@/api/inverters/readings';
import { selectInverterState } from '@/selectors/inverterState';
import { inverterStateChanged } from '@/slices/inverters';
import { inverterCounterSeries } from '@/storage/series/inverterCounters';
import type { Task } from '@/store';
import type { InverterState } from '@/types/inverterState';

import { compactCounters } from './compactCounters';
import { listDeviceIds } from './deviceIds';
import { mergeKnownInputs } from './mergeKnownInputs';
import { storeSamples, toBatterySamples, toStringSamples } from './samples';
import { toCounterReading } from './toCounterReading';

type Equipment = InverterState['equipment'];

const storeCounterReading =
  (system: PvSystem, snapshot: Timestamped<Snapshot>): Task<void> =>
  (dispatch, getState, { series }) => {
    const date = getLogDate(snapshot.timestampMs);
    const counters = series.read(inverterCounterSeries, system.id);
    const lastReadDate = counters.getRange()?.to ?? date;
    const previous = selectInverterState(getState(), system.id).snapshot;
    const reading = toCounterReading(snapshot, {
      isSunLow: isSunLow(snapshot.timestampMs, system),
      previousCounters: previous?.yieldCounters ?? [],
      storedCounterCount: counters.get(lastReadDate)?.at(-1)?.counterCount ?? 0,
    });
    if (!reading) {
      return;
    }
    const readings = mergeByTimestamp(counters.get(date), [reading]);
    series.write(inverterCounterSeries, system.id, [
      [date, thinCounterReadings(readings, system)],
    ]);
    dispatch(compactCounters(system, lastReadDate, date));
  };

const getEquipment = (
  { meter, battery }: Snapshot,
  assumed: Equipment | undefined,
): Equipment => ({
  hasMeter: meter !== null || assumed?.hasMeter === true,
  hasBattery: battery !== null || assumed?.hasBattery === true,
  meterId: meter?.id ?? assumed?.meterId ?? null,
});

/** Idempotent. Throws if storage is full. */
export const storeSnapshot =
  (system: PvSystem, snapshot: Timestamped<Snapshot>): Task<void> =>
  (dispatch, getState) => {
    const { timestampMs, dcInputs } = snapshot;
    const { deviceIds, equipment, inputs } = selectInverterState(
      getState(),
      system.id,
    );
    dispatch(storeCounterReading(system, snapshot));
    dispatch(
      storeSamples(system.id, getLogDate(timestampMs), {
        stringSamples: toStringSamples(timestampMs, dcInputs),
        batterySamples: toBatterySamples(snapshot),
      }),
    );
    dispatch(
      inverterStateChanged({
        systemId: system.id,
        snapshot,
        deviceIds: [...new Set([...deviceIds, ...listDeviceIds(snapshot)])],
        // A sleeping device may omit its meter and its battery.
        equipment: getEquipment(
          snapshot,
          isSunLow(timestampMs, system) ? equipment : undefined,
        ),
        inputs: mergeKnownInputs(inputs, dcInputs),
      }),
    );
  };
