import type { IsoDate } from '@sonnensoll/core/calendar';
import type { MeterReading } from '@sonnensoll/core/meter';
import {
  findExchangeSuccessor,
  hasReadingBetween,
} from '@sonnensoll/core/meter';

import { listMeterReadings } from '@/selectors/meterSource';
import { meterReadingSeries } from '@/storage/series/meterReadings';
import type { Task } from '@/store';
import { sleep } from '@/utils/sleep';

import { syncExpectations } from './syncExpectations';

type Change = [date: IsoDate, reading: MeterReading | undefined];

/** The screen shows the saved reading before the sync is planned. */
const SYNC_DELAY_MS = 150;

const listRemovalChanges = (
  readings: readonly MeterReading[],
  removed: MeterReading,
): Change[] => {
  const successor = findExchangeSuccessor(readings, removed);
  const removal: Change = [removed.date, undefined];
  return successor ? [[successor.date, successor], removal] : [removal];
};

/** Stores `reading` at once, with or without a network. Throws if storage is full. */
export const saveMeterReading =
  (
    systemId: string,
    reading: MeterReading,
    replaced?: MeterReading,
  ): Task<void> =>
  (dispatch, _getState, { series }) => {
    // The new entry goes first, so that full storage between two chunks loses nothing.
    const changes: Change[] = [[reading.date, reading]];
    if (replaced && replaced.date !== reading.date) {
      const readings = listMeterReadings(series.getSnapshot(), systemId);
      if (hasReadingBetween(readings, replaced.date, reading.date)) {
        changes.push(...listRemovalChanges(readings, replaced));
      } else {
        changes.push([replaced.date, undefined]);
      }
    }
    series.writeAtomically(meterReadingSeries, systemId, changes);
    void sleep(SYNC_DELAY_MS).then(() => dispatch(syncExpectations()));
  };

export const deleteMeterReading =
  (systemId: string, reading: MeterReading): Task<void> =>
  (_dispatch, _getState, { series }) => {
    const readings = listMeterReadings(series.getSnapshot(), systemId);
    series.writeAtomically(
      meterReadingSeries,
      systemId,
      listRemovalChanges(readings, reading),
    );
  };
