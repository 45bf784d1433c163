import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { SiteMember, SystemEquipment } from '@sonnensoll/core/flow';
import type { Coordinates } from '@sonnensoll/core/location';
import type { PvSystem } from '@sonnensoll/core/system';

import { getDescriptor, isInverterMake } from '@/api/inverters/registry';
import { INITIAL_INVERTER_STATE } from '@/slices/inverters';
import type { ReadSeries } from '@/storage/SeriesStore';
import type { StoreState } from '@/store';
import type { ConnectionStatus } from '@/types/inverterState';

import { listGridConnections, selectGridMembers } from './gridConnections';
import type { InverterSystem } from './inverterState';
import { isInverterSystem, selectInverterState } from './inverterState';
import { selectSystems, selectVisibleSystems } from './state';

export interface FlowMember extends SiteMember, SystemEquipment {
  system: InverterSystem;
  hasMeter: boolean;
  isSelected: boolean;
}

/** The systems that make up the energy flow of the current selection. */
export interface FlowScope {
  /** The sites at which a selected system has a meter, with all their inverters. */
  sites: FlowMember[][];
  members: FlowMember[];
  coordinates: Coordinates;
  hasBattery: boolean;
  /** Systems with manual entry at these sites. Their hourly yield is unknown. */
  unmeasuredSystems: PvSystem[];
  /** Selected systems with no meter at their site. */
  omittedSystems: PvSystem[];
}

type FlowRequirement = 'inverter' | 'capability' | 'contact' | 'meter';

// Memoized on single values, so that a new snapshot does not change the scope.
const createMember = weakMapMemoize(
  (
    system: InverterSystem,
    isSelected: boolean,
    hasMeter: boolean,
    meterId: string | null,
    hasBattery: boolean,
    batteryCapacityKwh: number | null,
  ): FlowMember => ({
    system,
    coordinates: system,
    isSelected,
    hasMeter,
    meterId,
    hasBattery,
    batteryCapacityKwh,
  }),
);

/** Returns the same array for the same members. */
const createSite = weakMapMemoize(
  (...members: FlowMember[]): FlowMember[] => members,
);

interface FlowConnection {
  site: FlowMember[];
  manualSystems: PvSystem[];
}

const createConnection = weakMapMemoize(
  (site: FlowMember[], ...manualSystems: PvSystem[]): FlowConnection => ({
    site,
    manualSystems,
  }),
);

const createScope = weakMapMemoize(
  (
    selectedSystems: PvSystem[],
    ...allConnections: FlowConnection[]
  ): FlowScope | undefined => {
    const connections = allConnections.filter(({ site }) =>
      site.some(member => member.isSelected && member.hasMeter),
    );
    const sites = connections.map(({ site }) => site);
    const members = sites.flat();
    const firstSelected = members.find(member => member.isSelected);
    const unmeasuredSystems = connections.flatMap(
      ({ manualSystems }) => manualSystems,
    );
    const siteSystems = [
      ...members.map(member => member.system),
      ...unmeasuredSystems,
    ];
    return (
      firstSelected && {
        sites,
        members,
        coordinates: firstSelected.coordinates,
        hasBattery: members.some(member => member.hasBattery),
        unmeasuredSystems,
        omittedSystems: selectedSystems.filter(
          system => !siteSystems.includes(system),
        ),
      }
    );
  },
);

/** Returns undefined if no selected system has an energy meter. */
export const selectFlowScope: (
  state: StoreState,
  readSeries: ReadSeries,
) => FlowScope | undefined = createSelector(
  [
    selectSystems,
    selectVisibleSystems,
    selectGridMembers,
    (state: StoreState) => state.inverters.bySystemId,
    (_state: StoreState, readSeries: ReadSeries) => readSeries,
  ],
  (systems, selectedSystems, gridMembers, statesById, readSeries) => {
    const members = systems.filter(isInverterSystem).map(system => {
      const { equipment, snapshot } =
        statesById[system.id] ?? INITIAL_INVERTER_STATE;
      return createMember(
        system,
        selectedSystems.includes(system),
        equipment.hasMeter,
        equipment.meterId,
        equipment.hasBattery,
        snapshot?.battery?.capacityKwh ?? null,
      );
    });
    const connections = listGridConnections(readSeries, gridMembers).map(
      connectedSystems =>
        createConnection(
          createSite(
            ...members.filter(({ system }) =>
              connectedSystems.includes(system),
            ),
          ),
          ...connectedSystems.filter(system => !isInverterSystem(system)),
        ),
    );
    return createScope(selectedSystems, ...connections);
  },
);

/** Names the first requirement that a system without an energy flow fails. */
export const selectMissingRequirement = (
  state: StoreState,
  system: PvSystem,
): FlowRequirement => {
  if (!isInverterSystem(system)) {
    return 'inverter';
  }
  const { make } = system.inverter;
  if (
    !isInverterMake(make) ||
    !getDescriptor(make).capabilities.includes('meter')
  ) {
    return 'capability';
  }
  return selectInverterState(state, system.id).snapshot ? 'meter' : 'contact';
};

/** Returns `connected` if a meter answers at every site, or else why one does not. */
export const selectLiveStatus = (
  state: StoreState,
  { sites }: FlowScope,
): ConnectionStatus =>
  sites
    .map(site =>
      site
        .filter(member => member.hasMeter)
        .map(({ system }) => selectInverterState(state, system.id).status),
    )
    .find(statuses => !statuses.includes('connected'))?.[0] ?? 'connected';
