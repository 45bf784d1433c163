import { sumValues } from '../../math';
import { parseNumber } from '../cells/numbers';
import { selectProbes } from '../collections';
import type { DatedRow } from './readDatedTable';

/**
 * Returns -1 for a column that writes generation with a negative sign. Standby
 * consumption is too small for that, and a marker such as -9999 is one value.
 */
export const detectSign = (rows: DatedRow[], cellIndex: number): 1 | -1 => {
  const distinctValues = [
    ...new Set(
      selectProbes(rows).flatMap(
        ({ cells }) => parseNumber(cells[cellIndex])?.values['.'] ?? [],
      ),
    ),
  ];
  const negativeCount = distinctValues.filter(value => value < 0).length;
  const positiveCount = distinctValues.filter(value => value > 0).length;
  const isNegative =
    negativeCount > Math.max(1, positiveCount) && sumValues(distinctValues) < 0;
  return isNegative ? -1 : 1;
};
