import type { DcInput } from '@/api/inverters/readings';
import type { KnownInput } from '@/types/inverterState';

/** Above the noise of an unused input. */
const MIN_PRODUCING_W = 10;
/** Noise also adds up in the lifetime counter of an unused input. */
const MIN_PRODUCED_KWH = 5;

/** Adds `observedInputs` to what is known about each DC input. */
export const mergeKnownInputs = (
  knownInputs: readonly KnownInput[],
  observedInputs: readonly DcInput[],
): KnownInput[] => {
  const inputsById = new Map(knownInputs.map(input => [input.id, input]));
  for (const observed of observedInputs.filter(({ isSum }) => !isSum)) {
    const known = inputsById.get(observed.id);
    const powerW = observed.powerW ?? 0;
    const isNewPeak =
      powerW > Math.max(MIN_PRODUCING_W, known?.peakPowerW ?? 0);
    inputsById.set(observed.id, {
      id: observed.id,
      hasProduced:
        known?.hasProduced === true ||
        isNewPeak ||
        (observed.lifetimeKwh ?? 0) > MIN_PRODUCED_KWH,
      peakPowerW: isNewPeak ? powerW : (known?.peakPowerW ?? 0),
      voltageV: isNewPeak ? observed.voltageV : (known?.voltageV ?? null),
    });
  }
  return [...inputsById.values()];
};
