import { expect, test } from 'vitest';

import { sumMeteredFeedInKwh } from './meteredFeedIn';

const UNKNOWN_HOUR = { pvKwh: null, gridExportKwh: null };
const METERED_HOUR = { pvKwh: 5, gridExportKwh: 3 };

test('unknown hours without yield do not matter', () => {
  expect(
    sumMeteredFeedInKwh([UNKNOWN_HOUR, METERED_HOUR, METERED_HOUR], 10),
  ).toBe(6);
});

test('a meter that missed half of the yield does not cover the day', () => {
  expect(sumMeteredFeedInKwh([UNKNOWN_HOUR, METERED_HOUR], 10)).toBeUndefined();
});

test('an inverter without a meter gives no feed-in, not zero', () => {
  expect(
    sumMeteredFeedInKwh([{ pvKwh: 10, gridExportKwh: null }], 10),
  ).toBeUndefined();
});
