import { describe, expect, it } from 'vitest';

import type { Alert } from '.';
import { evaluateAlerts, getStringStatuses } from '.';
import {
  createInverterInput,
  createStrings,
  createStringSample,
  LOCATION,
} from './testFixtures';

const listStatuses = (
  faceIds: string[],
  powersW: number[],
  alerts: Alert[] = [],
) => [
  ...getStringStatuses({
    ...LOCATION,
    strings: createStrings(faceIds),
    sample: createStringSample(0, 18, powersW),
    alerts,
  }).values(),
];

describe('getStringStatuses', () => {
  it('does not call an east string low in the evening', () => {
    expect(listStatuses(['east', 'west'], [150, 2000])).toEqual([
      'normal',
      'normal',
    ]);
  });

  it.each([
    { powersW: [400, 900], expected: ['checking', 'normal'] },
    { powersW: [0, 300], expected: ['checking', 'normal'] },
    { powersW: [0, 0], expected: ['idle', 'idle'] },
    { powersW: [900], expected: ['normal', 'unknown'] },
  ])(
    'gives $expected for a single reading of $powersW W',
    ({ powersW, expected }) => {
      expect(listStatuses(['south', 'south'], powersW)).toEqual(expected);
    },
  );

  it('shows an open alert also without light', () => {
    const stringSamples = [createStringSample(0, 12, [0, 1200])];
    const alerts = evaluateAlerts(createInverterInput(0, { stringSamples }));

    expect(listStatuses(['south', 'south'], [0, 0], alerts)).toEqual([
      'failed',
      'idle',
    ]);
  });
});
