import type { PvSystem } from '@sonnensoll/core/system';
import type { KnownYields } from '@sonnensoll/core/yieldFiles';

import type { ReadSeries } from '@/storage/SeriesStore';

import { getImportSource } from './importSource';
import { getSystemHistory } from './systemHistory';

/** Returns the stored yields with which a new file is compared. */
export const getKnownYields = (
  readSeries: ReadSeries,
  system: PvSystem,
): KnownYields => ({
  getDailyYield: getSystemHistory(readSeries, system).getDailyYield,
  findImported: getImportSource(readSeries, system.id).findImported,
});
