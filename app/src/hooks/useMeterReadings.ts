import type { MeterReading } from '@sonnensoll/core/meter';

import { listMeterReadings } from '@/selectors/meterSource';

import { useSeriesReader } from './useSeriesReader';

export const useMeterReadings = (systemId: string): readonly MeterReading[] =>
  listMeterReadings(useSeriesReader(), systemId);
