import { describe, expect, it } from 'vitest';

import type { ContactAttempt } from '..';
import { evaluateAlerts } from '..';
import { createInverterInput, getTimestampMs } from '../testFixtures';

const createFailures = (
  dayIndexes: number[],
  network: ContactAttempt['network'] = 'home',
  hour = 12,
) =>
  dayIndexes.map(dayIndex => ({
    timestampMs: getTimestampMs(dayIndex, hour),
    isSuccess: false,
    network,
  }));

const createSuccess = (dayIndex: number): ContactAttempt => ({
  timestampMs: getTimestampMs(dayIndex, 15),
  isSuccess: true,
  network: 'home',
});

const evaluateAttempts = (contactAttempts: ContactAttempt[]) =>
  evaluateAlerts(createInverterInput(10, { contactAttempts }));

describe('no contact', () => {
  it.each([
    ['home', false],
    ['homeSubnet', true],
  ] as const)(
    'opens after 3 days of failures on network %s',
    (network, isHomeAssumed) => {
      expect(
        evaluateAttempts(createFailures([1, 2, 3], network)),
      ).toMatchObject([{ type: 'noContact', status: 'open', isHomeAssumed }]);
    },
  );

  it.each([
    ['2 days', createFailures([1, 2])],
    ['another network', createFailures([1, 2, 3], 'other')],
    ['attempts at night', createFailures([1, 2, 3], 'home', 23)],
    ['one failure after a trip', [createSuccess(0), ...createFailures([10])]],
    [
      'an unstable connection',
      [createSuccess(2), ...createFailures([1, 2, 3, 4])],
    ],
  ])('does not open on %s', (_, attempts) => {
    expect(evaluateAttempts(attempts)).toEqual([]);
  });

  it('closes with the next answer, even on the day it opened', () => {
    expect(
      evaluateAttempts([...createFailures([1, 2, 3]), createSuccess(3)]),
    ).toMatchObject([{ status: 'closed', missingKwh: 0 }]);
  });
});
