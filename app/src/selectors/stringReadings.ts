import type {
  Alert,
  MonitoredString,
  StringStatus,
} from '@sonnensoll/core/alerts';
import { getStringStatuses } from '@sonnensoll/core/alerts';
import { GERMAN_TIME_ZONE } from '@sonnensoll/core/calendar';
import type { PvSystem } from '@sonnensoll/core/system';

import { toStringInputs } from '@/api/inverters/readings';
import type { InverterState } from '@/types/inverterState';

import { listMonitoredStrings } from './monitoredStrings';

export interface StringReading extends MonitoredString {
  powerW: number | null;
  voltageV: number | null;
  status: StringStatus;
  openAlert: Alert | undefined;
}

/** Joins each configured string with its latest values and its status. */
export const listStringReadings = (
  system: PvSystem,
  snapshot: InverterState['snapshot'],
  alerts: readonly Alert[],
): StringReading[] => {
  const strings = listMonitoredStrings(system);
  const inputs = toStringInputs(snapshot?.dcInputs ?? []);
  const statusesById = getStringStatuses({
    strings,
    sample: { timestampMs: snapshot?.timestampMs ?? 0, inputs },
    alerts,
    coordinates: system,
    timeZone: GERMAN_TIME_ZONE,
  });
  return strings.map(pvString => {
    const input = inputs.find(({ inputId }) => inputId === pvString.inputId);
    return {
      ...pvString,
      powerW: input?.powerW ?? null,
      voltageV: input?.voltageV ?? null,
      status: statusesById.get(pvString.id) ?? 'unknown',
      openAlert: alerts
        .filter(
          ({ status, stringId }) =>
            status === 'open' && stringId === pvString.id,
        )
        .at(-1),
    };
  });
};
