import type { MonitoredString } from '@sonnensoll/core/alerts';
import type { PvSystem } from '@sonnensoll/core/system';

/** A string's id is that of its input. */
export const listMonitoredStrings = (system: PvSystem): MonitoredString[] =>
  (system.inverter?.strings ?? []).map(pvString => ({
    ...pvString,
    id: pvString.inputId,
  }));
