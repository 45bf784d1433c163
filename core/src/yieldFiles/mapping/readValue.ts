import { parseNumber } from '../cells/numbers';
import { KILO_FACTORS } from '../cells/units';
import type { Series } from '../layout/listSeries';
import type { Row } from '../table/table';
import type { YieldMapping } from './yieldMapping';

/** Returns a row's generation in kWh or kW, or undefined without a number. */
export const readValue = (
  cells: Row,
  { cellIndex, sign }: Series,
  { decimalMark, unit }: Pick<YieldMapping, 'decimalMark' | 'unit'>,
): number | undefined => {
  const number = parseNumber(cells[cellIndex]);
  return (
    number &&
    sign * number.values[decimalMark] * KILO_FACTORS[number.unit ?? unit]
  );
};
