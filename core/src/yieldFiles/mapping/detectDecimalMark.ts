import { findHeadingUnit, hasTrait } from '../cells/headings';
import type { DecimalMark, ParsedNumber } from '../cells/numbers';
import type { YieldUnit } from '../cells/units';
import type { YieldColumn } from '../openYieldFile';
import { isMostlyRising } from './detectKind';
import type { RowPeriod } from './yieldMapping';

const getProvenMark = (numbers: ParsedNumber[]): DecimalMark | undefined => {
  const marks = new Set(numbers.flatMap(({ provenMark }) => provenMark ?? []));
  return marks.size === 1 ? [...marks][0] : undefined;
};

/**
 * Decides how to read a cell such as "1.234": by the other cells of the
 * column, then of the file, then by what is physically possible.
 */
export const detectDecimalMark = (
  column: YieldColumn,
  columns: YieldColumn[],
  unit: YieldUnit,
  rowPeriod: RowPeriod | undefined,
): DecimalMark | undefined => {
  const { probes, series } = column;
  const provenMark =
    getProvenMark(probes) ??
    getProvenMark(
      columns.flatMap(other =>
        findHeadingUnit(other.series.heading) ? other.probes : [],
      ),
    );
  const mark = probes.find(({ ambiguousMark }) => ambiguousMark)?.ambiguousMark;
  if (provenMark !== undefined || mark === undefined) {
    return provenMark;
  }
  // Thousandths of a watt would come with "0.000" or "1234.567", which prove it.
  if (unit === 'W' || unit === 'Wh') {
    return mark === '.' ? ',' : '.';
  }
  // No home system reaches 1000 kW, 1000 kWh in a day or 1000 MWh.
  const values = probes.map(number => series.sign * number.values[mark]);
  const isCounter =
    hasTrait(series.heading, 'counter') ||
    (!hasTrait(series.heading, 'perDay') && isMostlyRising(values));
  const hasWholeHundreds = probes.some(
    number =>
      !number.ambiguousMark &&
      !number.unit &&
      series.sign * number.values[mark] >= 100,
  );
  const isAtMostDaily = rowPeriod === 'intraday' || rowPeriod === 'day';
  return unit !== 'kWh' || (isAtMostDaily && !isCounter && !hasWholeHundreds)
    ? mark
    : undefined;
};
