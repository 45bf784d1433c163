import type { InverterSettings } from '@sonnensoll/core/inverter';
import type { PvSystem } from '@sonnensoll/core/system';

import { INITIAL_INVERTER_STATE } from '@/slices/inverters';
import type { StoreState } from '@/store';
import type { InverterState, KnownInput } from '@/types/inverterState';

export type InverterSystem = PvSystem & { inverter: InverterSettings };

/** False after a switch to manual entry, which keeps the inverter's settings. */
export const isInverterSystem = (
  system: PvSystem | undefined,
): system is InverterSystem =>
  system?.source === 'inverter' && system.inverter !== undefined;

export const selectInverterState = (
  state: StoreState,
  systemId: string,
): InverterState =>
  state.inverters.bySystemId[systemId] ?? INITIAL_INVERTER_STATE;

/** Lists the inputs about which the owner has not been asked yet. */
export const listUnassignedInputs = (
  { strings, unusedInputIds }: InverterSettings,
  inputs: readonly KnownInput[],
): KnownInput[] =>
  inputs.filter(
    ({ id }) =>
      !unusedInputIds.includes(id) &&
      !strings.some(({ inputId }) => inputId === id),
  );
