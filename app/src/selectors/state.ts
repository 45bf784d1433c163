import { createSelector } from '@reduxjs/toolkit';

import type { IsoDate } from '@sonnensoll/core/calendar';
import { GERMAN_TIME_ZONE, getLocalDate } from '@sonnensoll/core/calendar';
import type { Tier } from '@sonnensoll/core/subscription';
import { getActiveTier } from '@sonnensoll/core/subscription';
import type { PvSystem } from '@sonnensoll/core/system';

import type { StoreState } from '@/store';

export const selectNowMs = (state: StoreState): number => state.status.nowMs;

export const selectToday: (state: StoreState) => IsoDate = createSelector(
  [selectNowMs],
  nowMs => getLocalDate(nowMs, GERMAN_TIME_ZONE),
);

export const selectTier = (state: StoreState): Tier =>
  getActiveTier(state.entitlement, selectNowMs(state));

export const selectSystems = (state: StoreState): PvSystem[] =>
  state.systems.list;

export const selectSystem = (
  state: StoreState,
  systemId: string | undefined,
): PvSystem | undefined =>
  selectSystems(state).find(({ id }) => id === systemId);

/** The system chosen in the switcher, or all of them. */
export const selectVisibleSystems: (state: StoreState) => PvSystem[] =
  createSelector(
    [selectSystems, (state: StoreState) => state.systems.selectedId],
    (systems, selectedId) =>
      systems.filter(({ id }) => selectedId === null || id === selectedId),
  );
