import { expect, test } from 'vitest';

import { checkTypedMonth } from './typedMonths';

test.each([
  ['2024-06', 830, undefined],
  ['2024-06', 83, 'low'],
  ['2024-12', 83, undefined],
  ['2024-12', 830, 'high'],
])('%s with %d kWh from 6 kWp is flagged as %s', (month, kwh, expected) => {
  expect(checkTypedMonth(month, kwh, 6)).toBe(expected);
});
