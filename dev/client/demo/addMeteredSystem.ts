import type { MeterReading } from '@sonnensoll/core/meter';
import type { PvSystem } from '@sonnensoll/core/system';

import { meterReadingSeries } from '@/storage/series/meterReadings';
import type { Task } from '@/store';
import { syncExpectations } from '@/tasks/syncExpectations';
import { saveSystem } from '@/tasks/systems';

/** Resolves once the system, its readings and their weather are stored. */
export const addMeteredSystem =
  (system: PvSystem, readings: MeterReading[]): Task =>
  async (dispatch, _getState, { series, flushState }) => {
    series.write(
      meterReadingSeries,
      system.id,
      readings.map(reading => [reading.date, reading]),
    );
    await dispatch(saveSystem(system));
    await dispatch(syncExpectations());
    await flushState();
  };
