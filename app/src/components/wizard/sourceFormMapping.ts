import type { PvSystem } from '@sonnensoll/core/system';

import { i18n } from '@/translations/i18n';
import type { KnownInput } from '@/types/inverterState';
import { getFormatter } from '@/utils/getFormatter';

import type { InputFormValues, SourceFormValues } from './sourceForm';

/** The MPP voltage of a common module in operation. */
const TYPICAL_MODULE_VOLTAGE_V = 33;

const createInputValues = (
  inputId: string,
  index: number,
  usage: InputFormValues['usage'],
): InputFormValues => ({
  inputId,
  usage,
  name: i18n.t('inverter.inputs.defaultName', { number: index + 1 }),
  roofFaceId: '',
  moduleCount: '',
  nominalVoltageV: '',
});

export const toInverterFormValues = (
  system?: PvSystem,
): SourceFormValues['inverter'] => {
  const { formatInput } = getFormatter(i18n.language);
  const { strings = [], unusedInputIds = [] } = system?.inverter ?? {};
  return {
    make: system?.inverter?.make ?? '',
    address: system?.inverter?.address ?? '',
    password: '',
    hasStoredPassword: system?.inverter?.hasPassword ?? false,
    savedSystemId: system?.id ?? null,
    inputs: [
      ...strings.map((pvString): InputFormValues => ({
        ...pvString,
        usage: 'string',
        moduleCount: String(pvString.moduleCount),
        nominalVoltageV: formatInput(pvString.nominalVoltageV),
      })),
      ...unusedInputIds.map((inputId, index) =>
        createInputValues(inputId, strings.length + index, 'unused'),
      ),
    ],
  };
};

/**
 * All inputs get the module voltage of the shortest string. Rounded one by one,
 * the counts could disagree by a module, which looks like a bypassed one.
 */
const estimateModuleCount = (
  voltageV: number,
  inputs: readonly KnownInput[],
): number => {
  const lowestVoltageV = Math.min(
    ...inputs.map(input => input.voltageV || voltageV),
  );
  const lowestCount = Math.max(
    1,
    Math.round(lowestVoltageV / TYPICAL_MODULE_VOLTAGE_V),
  );
  return Math.round((lowestCount * voltageV) / lowestVoltageV);
};

/**
 * Appends the inputs that `rows` lack. Those that have produced are proposed as
 * strings. A silent one stays open, because it may be a string that is dead.
 */
export const appendProposedInputs = (
  rows: InputFormValues[],
  inputs: readonly KnownInput[],
): InputFormValues[] => [
  ...rows,
  ...inputs
    .filter(({ id }) => !rows.some(({ inputId }) => inputId === id))
    .map(({ id, hasProduced, voltageV }, index) => ({
      ...createInputValues(
        id,
        rows.length + index,
        hasProduced ? 'string' : '',
      ),
      moduleCount: voltageV
        ? String(estimateModuleCount(voltageV, inputs))
        : '',
    })),
];
