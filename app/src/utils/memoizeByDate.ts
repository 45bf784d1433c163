import type { IsoDate } from '@sonnensoll/core/calendar';

import { getOrCreate } from './getOrCreate';

/** A plain map: `weakMapMemoize` allocates a node per date, and warns past 1,000. */
export const memoizeByDate = <Value>(
  compute: (date: IsoDate) => Value,
): ((date: IsoDate) => Value) => {
  const valuesByDate = new Map<IsoDate, Value>();
  return date => getOrCreate(valuesByDate, date, () => compute(date));
};
