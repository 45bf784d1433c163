import { expect, test } from 'vitest';

import type { SourceFormValues } from './sourceForm';
import { sourceStepSchema } from './sourceForm';
import {
  appendProposedInputs,
  toInverterFormValues,
} from './sourceFormMapping';

const PRODUCING_INPUT = {
  id: '1:1',
  hasProduced: true,
  peakPowerW: 2000,
  voltageV: 320,
};
const SILENT_INPUT = {
  id: '1:2',
  hasProduced: false,
  peakPowerW: 0,
  voltageV: null,
};

const parseForm = (
  overrides: Partial<SourceFormValues['inverter']>,
  faceIds = ['south'],
) =>
  sourceStepSchema.safeParse({
    source: 'inverter',
    faces: faceIds.map(id => ({ id })),
    inverter: {
      ...toInverterFormValues(),
      make: 'sma',
      address: 'http://127,0,0,1:81/home',
      ...overrides,
    },
  });

const listErrorPaths = (...args: Parameters<typeof parseForm>) =>
  parseForm(...args).error?.issues.map(({ path }) => path.join('.'));

test('the settings hold the canonical address and the strings, but no password', () => {
  const inputs = appendProposedInputs([], [PRODUCING_INPUT]);

  expect(parseForm({ password: 'secret', inputs }).data?.inverter).toEqual({
    make: 'sma',
    address: '127.0.0.1:81',
    hasPassword: true,
    strings: [
      {
        inputId: '1:1',
        name: 'String 1',
        roofFaceId: 'south',
        moduleCount: 10,
        nominalVoltageV: null,
      },
    ],
    unusedInputIds: [],
  });
});

test('a silent input needs an answer', () => {
  const inputs = appendProposedInputs([], [PRODUCING_INPUT, SILENT_INPUT]);

  expect(listErrorPaths({ inputs })).toEqual(['inverter.inputs.1.usage']);
});

test('with two faces a string needs its face', () => {
  const inputs = appendProposedInputs([], [PRODUCING_INPUT]);

  expect(listErrorPaths({ inputs }, ['east', 'west'])).toEqual([
    'inverter.inputs.0.roofFaceId',
  ]);
});

test('a make that requires a password is not saved without one', () => {
  expect(listErrorPaths({ make: 'solax' })).toEqual(['inverter.password']);
});

test('manual entry leaves the stored inverter settings untouched', () => {
  expect(
    sourceStepSchema.parse({
      source: 'manual',
      inverter: toInverterFormValues(),
    }),
  ).toStrictEqual({ source: 'manual' });
});
