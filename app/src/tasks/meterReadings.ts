import type { IsoDate } from '@sonnensoll/core/calendar';
import type { MeterReading } from '@sonnensoll/core/meter';
import { findExchangeSuccessor } from '@sonnensoll/core/meter';

import { listMeterReadings } from '@/selectors/meterSource';
import { meterReadingSeries } from '@/storage/series/meterReadings';
import type { Task } from '@/store';

import { syncExpectations } from './syncExpectations';

type Changes = Map<IsoDate, MeterReading | undefined>;

/** Stores `reading` at once, with or without a network. Throws if storage is full. */
export const saveMeterReading =
  (
    systemId: string,
    reading: MeterReading,
    replacedDate?: IsoDate,
  ): Task<void> =>
  (dispatch, _getState, { series }) => {
    // The new entry goes first, so that a crash between two chunks loses nothing.
    const changes: Changes = new Map([[reading.date, reading]]);
    if (replacedDate !== undefined && replacedDate !== reading.date) {
      changes.set(replacedDate, undefined);
    }
    series.write(meterReadingSeries, systemId, changes);
    void dispatch(syncExpectations());
  };

export const deleteMeterReading =
  (systemId: string, reading: MeterReading): Task<void> =>
  (_dispatch, _getState, { series }) => {
    const successor = findExchangeSuccessor(
      listMeterReadings(series.getSnapshot(), systemId),
      reading,
    );
    const changes: Changes = new Map(
      successor ? [[successor.date, successor]] : [],
    );
    changes.set(reading.date, undefined);
    series.write(meterReadingSeries, systemId, changes);
  };
