import { expect, test } from 'vitest';

import { findExchangeSuccessor, listMeterSpans } from './meterReading';

const march = { date: '2026-03-01', counterKwh: 1000 };
const exchange = {
  date: '2026-03-20',
  counterKwh: 5,
  exchange: { oldCounterKwh: 1300 },
};
const april = { date: '2026-04-01', counterKwh: 205 };

test('a reading counts from the start of its date', () => {
  expect(
    listMeterSpans([march, { date: '2026-04-01', counterKwh: 1450 }]),
  ).toEqual([{ from: '2026-03-01', to: '2026-03-31', kwh: 450 }]);
});

test('a meter exchange continues the series', () => {
  expect(
    listMeterSpans([march, exchange, april]).map(({ kwh }) => kwh),
  ).toEqual([300, 200]);
});

test('an exchange without the old counter leaves a gap', () => {
  const readings = [
    march,
    { ...exchange, exchange: { oldCounterKwh: null } },
    april,
  ];
  expect(listMeterSpans(readings).map(({ from }) => from)).toEqual([
    '2026-03-20',
  ]);
});

test('deleting an exchange marks the next reading as a new meter', () => {
  expect(findExchangeSuccessor([march, exchange, april], exchange)).toEqual({
    ...april,
    exchange: { oldCounterKwh: null },
  });
});
