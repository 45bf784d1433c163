import type { BatteryExport } from '@sonnensoll/core/alerts';
import { findBatteryExports } from '@sonnensoll/core/alerts';
import type { DateRange, IsoDate } from '@sonnensoll/core/calendar';
import { listActiveFaces } from '@sonnensoll/core/expectation';
import type {
  BatteryTotals,
  DayTotals,
  FlowHour,
  SystemHours,
} from '@sonnensoll/core/flow';
import {
  computeBatteryTotals,
  computeDayTotals,
  computeFlowHours,
} from '@sonnensoll/core/flow';

import { inverterSampleSeries } from '@/storage/series/inverterSamples';
import type { ReadSeries } from '@/storage/SeriesStore';
import { mergeRanges } from '@/utils/mergeRanges';

import type { FlowMember, FlowScope } from './flowScope';
import { getEnergyHourRange, getEnergyHours } from './inverterHours';
import { getExpectationLookup } from './systemHistory';

const NOON_HOUR_INDEX = 12;

export interface FlowDay {
  date: IsoDate;
  hours: FlowHour[];
  endedHourCount: number;
  totals: DayTotals | undefined;
  /** If set, self-use, consumption and their shares are lower bounds. */
  hasUnmeasuredSystem: boolean;
  batteryTotals: BatteryTotals | undefined;
  batteryExports: BatteryExport[];
}

/** Leaves out systems that had not started on `date`, unless no selected one had. */
const listStartedSites = (
  { sites, members }: FlowScope,
  date: IsoDate,
): FlowMember[][] => {
  const hasStarted = ({ system }: FlowMember): boolean =>
    listActiveFaces(system, date).length > 0;
  return members.some(member => member.isSelected && hasStarted(member))
    ? sites.map(site => site.filter(hasStarted)).filter(site => site.length > 0)
    : sites;
};

export const getFlowDay = (
  readSeries: ReadSeries,
  scope: FlowScope,
  date: IsoDate,
  nowMs: number,
): FlowDay => {
  const readSystemHours = (member: FlowMember): SystemHours => ({
    ...member,
    energyHours: getEnergyHours(readSeries, member.system, date),
    weatherHours: getExpectationLookup(readSeries, member.system)(date)?.hours,
  });
  const hasUnmeasuredSystem = scope.unmeasuredSystems.some(
    system => listActiveFaces(system, date).length > 0,
  );
  const hours = computeFlowHours({
    hasUnmeasuredSystem,
    systemsBySite: listStartedSites(scope, date).map(site =>
      site.map(readSystemHours),
    ),
    coordinates: scope.coordinates,
    date,
    nowMs,
  });
  const endedStates = hours
    .filter(hour => hour.hasEnded)
    .map(hour => hour.state);
  return {
    date,
    hours,
    endedHourCount: endedStates.length,
    totals: computeDayTotals(endedStates),
    hasUnmeasuredSystem,
    batteryTotals: computeBatteryTotals(endedStates),
    batteryExports: scope.members.flatMap(({ system }) =>
      findBatteryExports(
        readSeries(inverterSampleSeries, system.id).get(date)?.batterySamples ??
          [],
      ),
    ),
  };
};

/** Returns the dates for which the selected systems may have hours. */
export const getRecordedRange = (
  readSeries: ReadSeries,
  { members }: FlowScope,
): DateRange | undefined =>
  mergeRanges(
    members
      .filter(member => member.isSelected)
      .map(({ system }) => getEnergyHourRange(readSeries, system.id)),
  );

/** Returns the strongest known hour, or else the ended hour nearest to noon. */
export const findDefaultHourIndex = ({
  hours,
  endedHourCount,
}: FlowDay): number => {
  const powersW = hours.map(hour => hour.actualW);
  const knownPowersW = powersW.filter(powerW => powerW !== null);
  return knownPowersW.length > 0
    ? powersW.lastIndexOf(Math.max(...knownPowersW))
    : Math.max(0, Math.min(NOON_HOUR_INDEX, endedHourCount - 1));
};
