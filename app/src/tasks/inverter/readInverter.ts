import type { WifiIdentity } from '@sonnensoll/core/inverter';
import { classifyNetwork, isSunLow } from '@sonnensoll/core/inverter';

import type { Timestamped } from '@/api/inverters/channel';
import { getLogDate } from '@/api/inverters/history';
import { hasReason } from '@/api/inverters/InverterError';
import type { Snapshot } from '@/api/inverters/readings';
import type { InverterSystem } from '@/selectors/inverterState';
import {
  isInverterSystem,
  selectInverterState,
} from '@/selectors/inverterState';
import { selectSystem } from '@/selectors/state';
import { inverterStateChanged } from '@/slices/inverters';
import { truncateToSecond } from '@/storage/series/secondOfDay';
import type { Task } from '@/store';
import type { ConnectionStatus } from '@/types/inverterState';

import { getInverterConnection, isStillConfigured } from './access';
import { assertKnownDevice } from './deviceIds';
import { diagnoseFailure } from './diagnoseFailure';
import { storeSamples } from './samples';
import { storeSnapshot } from './storeSnapshot';

/** How devices respond while they are switched off for the night. */
const SLEEP_SYMPTOMS: readonly ConnectionStatus[] = [
  'unreachable',
  'timeout',
  'busy',
  'noData',
  'noCounter',
  'invalidReply',
  // A broken reply fails the identity check too.
  'otherDevice',
];

interface Outcome {
  status: ConnectionStatus;
  snapshot?: Timestamped<Snapshot>;
}

/** A gateway or logger still answers when all its inverters are dead. */
const getSnapshotStatus = ({ yieldCounters }: Snapshot): ConnectionStatus => {
  const liveCounters = yieldCounters.filter(({ isStale }) => !isStale);
  if (liveCounters.length === 0) {
    return 'noData';
  }
  return liveCounters.some(({ lifetimeKwh }) => lifetimeKwh !== null)
    ? 'connected'
    : 'noCounter';
};

const requestSnapshot =
  (
    system: InverterSystem,
    { isAway, isOwnerRequest }: { isAway: boolean; isOwnerRequest: boolean },
  ): Task<Promise<Outcome>> =>
  async (dispatch, getState, { services }) => {
    const { status, deviceIds } = selectInverterState(getState(), system.id);
    // The owner confirms a replacement by asking again after the warning.
    const acceptsNewDevice = isOwnerRequest && status === 'otherDevice';
    try {
      const connection = await dispatch(
        getInverterConnection(system, { acceptsNewDevice }),
      );
      const snapshot = await connection.readSnapshot();
      if (acceptsNewDevice) {
        await connection.rememberDevice();
      } else {
        assertKnownDevice(snapshot, deviceIds);
      }
      return { status: getSnapshotStatus(snapshot), snapshot };
    } catch (error) {
      const needsWarning = isOwnerRequest && hasReason(error, 'otherDevice');
      return isAway && !needsWarning
        ? { status: 'away' }
        : { status: await diagnoseFailure(error, services) };
    }
  };

const storeOutcome =
  (
    system: InverterSystem,
    { status, snapshot }: Outcome,
    wifi: WifiIdentity | null,
  ): Task<void> =>
  (dispatch, getState, { services }) => {
    const timestampMs = truncateToSecond(
      snapshot?.timestampMs ?? services.clock.now(),
    );
    // An inverter that delivers power is alive, whatever its counter reads.
    const isSuccess = status === 'connected' || (snapshot?.acW ?? 0) > 0;
    const previous = selectInverterState(getState(), system.id);
    const homeWifi = snapshot && wifi ? wifi : previous.homeWifi;
    const isAsleep =
      SLEEP_SYMPTOMS.includes(status) && isSunLow(timestampMs, system);
    dispatch(
      inverterStateChanged({
        systemId: system.id,
        status: isAsleep ? 'asleep' : status,
        homeWifi,
      }),
    );
    if (snapshot) {
      dispatch(storeSnapshot(system, { ...snapshot, timestampMs }));
    }
    const network = classifyNetwork(wifi, homeWifi);
    dispatch(
      storeSamples(system.id, getLogDate(timestampMs), {
        contactAttempts: [{ timestampMs, isSuccess, network }],
      }),
    );
  };

/** Reads one snapshot and stores the outcome. Rejects if storage or keystore fail. */
export const readInverter =
  (systemId: string, { isOwnerRequest } = { isOwnerRequest: false }): Task =>
  async (dispatch, getState, { services }) => {
    const system = selectSystem(getState(), systemId);
    if (!isInverterSystem(system)) {
      return;
    }
    const wifi = await services.homeNetwork.getWifi();
    const { homeWifi } = selectInverterState(getState(), systemId);
    const isAway =
      wifi === null ||
      (homeWifi !== null && classifyNetwork(wifi, homeWifi) === 'other');
    // On another network the address may belong to somebody else's device.
    const wouldExposePassword =
      isAway && system.inverter.hasPassword && !isOwnerRequest;
    const isOffline = wifi === null && !getState().status.isOnline;
    const outcome: Outcome =
      wouldExposePassword || isOffline
        ? { status: 'away' }
        : await dispatch(requestSnapshot(system, { isAway, isOwnerRequest }));
    if (isStillConfigured(getState(), system)) {
      dispatch(storeOutcome(system, outcome, wifi));
    }
  };
