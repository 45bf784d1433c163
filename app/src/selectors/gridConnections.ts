import { weakMapMemoize } from '@reduxjs/toolkit';

import { addDays, listDates } from '@sonnensoll/core/calendar';
import type { SiteMember } from '@sonnensoll/core/flow';
import {
  groupBySite,
  hasDifferentImport,
  hasSameMeter,
  splitSite,
} from '@sonnensoll/core/flow';
import type { PvSystem } from '@sonnensoll/core/system';

import type { ReadSeries } from '@/storage/SeriesStore';
import type { StoreState } from '@/store';

import { getEnergyHourRange, getEnergyHours } from './inverterHours';
import { selectInverterState } from './inverterState';
import { selectSystems } from './state';

const COMPARED_DAY_COUNT = 14;

export interface GridMember extends SiteMember {
  system: PvSystem;
  hasMeter: boolean;
}

// Memoized on single values, so that a new snapshot does not change the list.
const createMember = weakMapMemoize(
  (
    system: PvSystem,
    hasMeter: boolean,
    meterId: string | null,
  ): GridMember => ({
    system,
    coordinates: system,
    hasMeter,
    meterId,
  }),
);
const createMemberList = weakMapMemoize((...members: GridMember[]) => members);

/** Returns one member for each system, selected or not. */
export const selectGridMembers = (state: StoreState): GridMember[] =>
  createMemberList(
    ...selectSystems(state).map(system => {
      const { hasMeter, meterId } = selectInverterState(
        state,
        system.id,
      ).equipment;
      return createMember(system, hasMeter, meterId);
    }),
  );

/** A system without self-use has a grid connection of its own. */
const isBehindHouseMeter = (system: PvSystem): boolean =>
  system.selfUseShare !== 0;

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
export const listGridConnections = weakMapMemoize(
  (readSeries: ReadSeries, members: readonly GridMember[]): PvSystem[][] => {
    const areSeparate = (left: GridMember, right: GridMember): boolean => {
      if (hasSameMeter(left, right)) {
        return false;
      }
      if (
        !isBehindHouseMeter(left.system) ||
        !isBehindHouseMeter(right.system)
      ) {
        return true;
      }
      return (
        left.hasMeter &&
        right.hasMeter &&
        doMetersDisagree(readSeries, left.system, right.system)
      );
    };
    return groupBySite(members)
      .flatMap(site => splitSite(site, areSeparate))
      .map(connection => connection.map(member => member.system));
  },
);

/** Lists the other systems whose export passes the same grid meter. */
export const listSystemsSharingMeter = (
  readSeries: ReadSeries,
  system: PvSystem,
  members: readonly GridMember[],
): PvSystem[] =>
  listGridConnections(readSeries, members)
    .find(systems => systems.some(({ id }) => id === system.id))
    ?.filter(({ id }) => id !== system.id) ?? [];
