import { addDays, listDates } from '@sonnensoll/core/calendar';
import type { SiteMember } from '@sonnensoll/core/flow';
import {
  groupBySite,
  hasDifferentImport,
  hasSameMeter,
  isSameSite,
  splitSite,
} from '@sonnensoll/core/flow';
import { isBehindHouseMeter } from '@sonnensoll/core/history';
import type { PvSystem } from '@sonnensoll/core/system';

import type { ReadSeries } from '@/storage/SeriesStore';

import { getEnergyHourRange, getEnergyHours } from './inverterHours';

const COMPARED_DAY_COUNT = 14;

interface GridMember extends SiteMember {
  system: PvSystem;
  hasMeter: boolean;
}

const doMetersDisagree = (
  readSeries: ReadSeries,
  left: PvSystem,
  right: PvSystem,
): boolean => {
  const to = getEnergyHourRange(readSeries, left.id)?.to;
  if (to === undefined) {
    return false;
  }
  const dates = listDates({ from: addDays(to, 1 - COMPARED_DAY_COUNT), to });
  return hasDifferentImport(
    dates.flatMap(date => getEnergyHours(readSeries, left, date)),
    dates.flatMap(date => getEnergyHours(readSeries, right, date)),
  );
};

/** Systems at one location share a connection, unless their data contradicts it. */
export const groupByGridConnection = <Member extends GridMember>(
  readSeries: ReadSeries,
  members: readonly Member[],
): Member[][] => {
  const areSeparate = (left: Member, right: Member): boolean => {
    if (hasSameMeter(left, right)) {
      return false;
    }
    if (!isBehindHouseMeter(left.system) || !isBehindHouseMeter(right.system)) {
      return true;
    }
    return (
      left.hasMeter &&
      right.hasMeter &&
      doMetersDisagree(readSeries, left.system, right.system)
    );
  };
  return groupBySite(members).flatMap(site => splitSite(site, areSeparate));
};

/** Whether the output of `system`, which has no meter, passes that of `member`. */
export const isBehindMeterOf = (
  system: PvSystem,
  member: GridMember,
): boolean =>
  isBehindHouseMeter(system) &&
  isBehindHouseMeter(member.system) &&
  isSameSite({ coordinates: system, meterId: null }, member);
