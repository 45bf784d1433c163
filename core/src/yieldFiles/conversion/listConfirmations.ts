import { countDays } from '../../calendar';
import { sumBy } from '../../math';
import type { ConfirmationQuestion } from '../questions';
import type { Conversion } from './convertSamples';
import type { Period } from './period';
import type { SkippedRow } from './readSamples';

/** The best days in Germany give about 8 kWh per kWp. */
const MAX_DAY_KWH_PER_KWP = 10;
/** A dull December gives about ten times as much. */
const MIN_MEAN_DAY_KWH_PER_KWP = 0.03;
const MIN_DAY_COUNT_FOR_MEAN = 7;
/** The range of system sizes that is assumed if `kwp` is unknown. */
const MIN_KWP = 0.3;
const MAX_KWP = 1000;
const MAX_COUNTER_BREAKS_PER_PERIOD = 0.25;
const MAX_QUOTED_LENGTH = 40;

export const getMaxKwhPerDay = (kwp = MAX_KWP): number =>
  MAX_DAY_KWH_PER_KWP * kwp;

const getMaxKwh = (period: Period, kwp: number | undefined): number =>
  getMaxKwhPerDay(kwp) * countDays(period);

export const isPossible = (period: Period, kwp: number | undefined): boolean =>
  period.kwh <= getMaxKwh(period, kwp);

const checkRows = (
  skippedRows: SkippedRow[],
  reason: 'unreadable' | 'conflicting',
): ConfirmationQuestion | undefined => {
  const rows = skippedRows.filter(row => row.reason === reason);
  return (
    rows[0] && {
      code: `${reason}Rows`,
      count: rows.length,
      rowNumber: rows[0].rowNumber,
      text: rows[0].text.slice(0, MAX_QUOTED_LENGTH),
    }
  );
};

const checkMaximum = (
  periods: Period[],
  kwp: number | undefined,
): ConfirmationQuestion | undefined => {
  const impossible = periods.filter(period => !isPossible(period, kwp));
  return (
    impossible[0] && {
      code: 'implausiblyHigh',
      count: impossible.length,
      date: impossible[0].from,
      kwh: Math.ceil(impossible[0].kwh),
      maxKwh: Math.floor(getMaxKwh(impossible[0], kwp)),
    }
  );
};

const checkMean = (
  periods: Period[],
  kwp = MIN_KWP,
): ConfirmationQuestion | undefined => {
  const producing = periods.filter(
    ({ isComplete, kwh }) => isComplete && kwh > 0,
  );
  const dayCount = sumBy(producing, countDays);
  const kwhPerDay = sumBy(producing, ({ kwh }) => kwh) / dayCount;
  return dayCount >= MIN_DAY_COUNT_FOR_MEAN &&
    kwhPerDay < MIN_MEAN_DAY_KWH_PER_KWP * kwp
    ? { code: 'implausiblyLow', kwhPerDay: Number(kwhPerDay.toPrecision(2)) }
    : undefined;
};

const checkCounter = ({
  periods,
  counterBreakCount,
}: Conversion): ConfirmationQuestion | undefined =>
  counterBreakCount > MAX_COUNTER_BREAKS_PER_PERIOD * periods.length &&
  (counterBreakCount > 1 || periods.length === 0)
    ? { code: 'erraticCounter', count: counterBreakCount }
    : undefined;

export const listConfirmations = (
  conversion: Conversion,
  kwp: number | undefined,
): ConfirmationQuestion[] =>
  [
    checkRows(conversion.skippedRows, 'unreadable'),
    checkRows(conversion.skippedRows, 'conflicting'),
    checkCounter(conversion),
    checkMaximum(conversion.periods, kwp),
    checkMean(conversion.periods, kwp),
  ].filter(question => question !== undefined);
