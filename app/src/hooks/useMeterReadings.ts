import { useSyncExternalStore } from 'react';

import type { MeterReading } from '@sonnensoll/core/meter';

import { listMeterReadings } from '@/selectors/meterSource';

import { useRuntime } from './useRuntime';

/**
 * Follows writes on a hidden screen too. FlashList throws if a row is removed
 * between its return to the screen and its layout event.
 */
export const useMeterReadings = (systemId: string): readonly MeterReading[] => {
  const { series } = useRuntime();
  return useSyncExternalStore(series.subscribe, () =>
    listMeterReadings(series.getSnapshot(), systemId),
  );
};
