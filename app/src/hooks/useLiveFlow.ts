import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { isBatteryExporting } from '@sonnensoll/core/alerts';
import type { FlowFrame } from '@sonnensoll/core/flow';
import {
  combineReadings,
  computeFlowState,
  computeSky,
  convertLivePowers,
  sumIfKnown,
} from '@sonnensoll/core/flow';

import type { PowerFlow } from '@/api/inverters/readings';
import { NO_METER_OR_BATTERY } from '@/api/inverters/readings';
import type { FlowScope } from '@/selectors/flowScope';
import { selectInverterState } from '@/selectors/inverterState';
import { selectNowMs } from '@/selectors/state';
import { pollPowerFlow } from '@/tasks/inverter/pollPowerFlow';
import { toBatterySamples } from '@/tasks/inverter/samples';

import { useStoreDispatch } from './useStoreDispatch';
import { useStoreSelector } from './useStoreSelector';

const UNKNOWN_POWERS: PowerFlow = {
  ...NO_METER_OR_BATTERY,
  pvW: null,
  acW: null,
};
const ASLEEP_POWERS: PowerFlow = { ...NO_METER_OR_BATTERY, pvW: 0, acW: 0 };

export interface LiveFlow extends FlowFrame {
  /** False until the meters have answered, and while their values are stale. */
  isCurrent: boolean;
  isBatteryExporting: boolean;
}

/** Polls the connected inverters of `scope` while `isEnabled`. */
export const useLiveFlow = (scope: FlowScope, isEnabled: boolean): LiveFlow => {
  const dispatch = useStoreDispatch();
  const nowMs = useStoreSelector(selectNowMs);
  const statesById = useStoreSelector(state => state.inverters.bySystemId);
  const connectedSystems = useStoreSelector(
    state =>
      scope.members
        .map(member => member.system)
        .filter(
          ({ id }) => selectInverterState(state, id).status === 'connected',
        ),
    shallowEqual,
  );
  const [powersById, setPowersById] = useState<
    Record<string, PowerFlow | undefined>
  >({});

  useEffect(() => {
    const stopFunctions = (isEnabled ? connectedSystems : []).map(system =>
      dispatch(
        pollPowerFlow(system, powers =>
          setPowersById(previous => ({ ...previous, [system.id]: powers })),
        ),
      ),
    );
    return () => stopFunctions.forEach(stopPolling => stopPolling());
  }, [dispatch, connectedSystems, isEnabled]);

  const getPowers = (systemId: string): PowerFlow =>
    powersById[systemId] ??
    (statesById[systemId]?.status === 'asleep'
      ? ASLEEP_POWERS
      : UNKNOWN_POWERS);
  const readingsBySite = scope.sites.map(site =>
    site.map(member => ({
      ...member,
      ...convertLivePowers(getPowers(member.system.id), member.hasBattery),
    })),
  );
  const sky = computeSky(nowMs, scope.coordinates);
  const state = computeFlowState(combineReadings(readingsBySite), {
    hasUnmeasuredYield:
      scope.unmeasuredSystems.length > 0 && sky.condition !== 'night',
  });
  return {
    state,
    sky,
    actualW: sumIfKnown(
      readingsBySite.flat().filter(reading => reading.isSelected),
      reading => reading.pvW,
    ),
    expectedW: null,
    isCurrent: state.gridImportW !== null,
    isBatteryExporting: scope.members
      .flatMap(({ system }) =>
        toBatterySamples({ ...getPowers(system.id), timestampMs: nowMs }),
      )
      .some(isBatteryExporting),
  };
};
