import { splitInputId } from '@/api/inverters/readings';
import { i18n } from '@/translations/i18n';

/** Names the inverter too if `allInputIds` belong to more than one. */
export const getInputLabel = (
  inputId: string,
  allInputIds: readonly string[],
): string => {
  const { inverterKey, inputKey } = splitInputId(inputId);
  const hasSeveralInverters = allInputIds.some(
    id => splitInputId(id).inverterKey !== inverterKey,
  );
  return i18n.t(
    hasSeveralInverters
      ? 'inverter.inputs.labelWithInverter'
      : 'inverter.inputs.label',
    { inverter: inverterKey, number: inputKey },
  );
};
