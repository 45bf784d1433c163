import { groupBySite, sumIfKnown } from '../flow';
import type { PvSystem } from '../system';
import type { HistorySource } from './historyDay';
import { hasStarted } from './historyDay';

/** `getFeedInKwh` returns all that the system's own energy meter saw. */
type MeterSource = Pick<
  HistorySource,
  'system' | 'getDailyYield' | 'getFeedInKwh'
>;

/** A system without self-use has a grid connection of its own. */
export const isBehindHouseMeter = (system: PvSystem): boolean =>
  system.selfUseShare !== 0;

/** Lists the other systems whose export passes the same grid meter. */
export const listSystemsSharingMeter = (
  system: PvSystem,
  allSystems: readonly PvSystem[],
): PvSystem[] => {
  const sites = groupBySite(
    allSystems
      .filter(isBehindHouseMeter)
      .map(member => ({ system: member, coordinates: member, meterId: null })),
  ).map(members => members.map(member => member.system));
  const site = sites.find(members =>
    members.some(({ id }) => id === system.id),
  );
  return site?.filter(({ id }) => id !== system.id) ?? [];
};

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
