import { describe, expect, it } from 'vitest';

import { hasPowerMismatch, rankRegisterUnits } from './rankRegisterUnits';
import { decodeRegisterUnits } from './registerApi';

const units = decodeRegisterUnits({
  postcodes: [
    {
      postcode: '97999',
      units: [
        'small\t4.25\t\t2012-05-01\t\t\t0',
        'undated\t9.9\t\t\t\t\t0',
        'older\t10\t\t2015-05-01\t\t\t0',
        'newer\t9.84\t\t2021-05-01\t\t\t0',
      ].join('\n'),
    },
    { postcode: '97070', units: 'distant\t10\t\t2015-05-01\t\t\t0' },
  ],
});

describe('rankRegisterUnits', () => {
  it.each([
    ['the closest power', { kwp: 4 }, 'small'],
    [
      'the start year over an exact power',
      { kwp: 10, startYear: 2021 },
      'newer',
    ],
    ['the nearer postcode', { kwp: 10, startYear: 2015 }, 'older'],
    ['the typed postcode', { kwp: 10, postcode: '97070' }, 'distant'],
    ['the start year without a power', { startYear: 2020 }, 'newer'],
  ])('prefers %s', (_, search, expectedId) => {
    expect(rankRegisterUnits(units, search)[0]?.id).toBe(expectedId);
  });
});

describe('hasPowerMismatch', () => {
  it.each([
    [4.3, false],
    [4, true],
  ])('compares %d kWp with 4.25 kWp', (typedKwp, expected) => {
    expect(hasPowerMismatch(units[0]!, typedKwp)).toBe(expected);
  });
});
