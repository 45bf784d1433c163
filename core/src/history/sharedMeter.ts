import { sumIfKnown } from '../flow';
import type { HistorySource } from './historyDay';
import { hasStarted } from './historyDay';

/** `getFeedInKwh` returns all that the system's own energy meter saw. */
type MeterSource = Pick<
  HistorySource,
  'system' | 'getDailyYield' | 'getFeedInKwh'
>;

/**
 * Divides the metered export among `sources` in proportion to their yields. The
 * lookup returns undefined if the yield of a started system is unknown.
 */
export const createSharedFeedInLookup =
  (sources: readonly MeterSource[]): HistorySource['getFeedInKwh'] =>
  (date, yieldKwh) => {
    const [exportKwh] = sources.flatMap(({ getDailyYield, getFeedInKwh }) => {
      const day = getDailyYield(date);
      return (day && getFeedInKwh(date, day.kwh)) ?? [];
    });
    if (exportKwh === undefined) {
      return undefined;
    }
    const siteKwh = sumIfKnown(
      sources,
      ({ system, getDailyYield }) =>
        getDailyYield(date)?.kwh ?? (hasStarted(system, date) ? null : 0),
    );
    if (siteKwh === null) {
      return undefined;
    }
    return siteKwh > 0 ? (exportKwh * yieldKwh) / siteKwh : 0;
  };
