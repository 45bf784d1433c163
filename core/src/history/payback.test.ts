import { expect, test } from 'vitest';

import type { ArchiveOptions } from '@sonnensoll/test/support/historyBuilders';
import { buildArchive } from '@sonnensoll/test/support/historyBuilders';

import { computePayback } from './payback';

const TODAY = '2026-01-01';

/** Earns €4 a day throughout 2025. */
const buildPricedArchive = (
  purchasePriceEur: number | undefined,
  options: Partial<ArchiveOptions> = {},
) =>
  buildArchive({
    from: '2025-01-01',
    to: '2025-12-31',
    ...options,
    system: { purchasePriceEur, selfUseShare: 1, ...options.system },
  });

const computeSinglePayback = (
  purchasePriceEur: number | undefined,
  options?: Partial<ArchiveOptions>,
) => computePayback([buildPricedArchive(purchasePriceEur, options)], TODAY);

test('there is no payback without a purchase price', () => {
  expect(computeSinglePayback(undefined)).toBeUndefined();
});

test('the month in which the earnings reach the price is named', () => {
  expect(computeSinglePayback(400)?.outlook).toEqual({
    status: 'paidBack',
    month: '2025-04',
  });
});

test('the forecast repeats the latest year at today’s price', () => {
  const electricity = {
    initialEurPerKwh: 0.4,
    changes: [{ fromDate: TODAY, eurPerKwh: 0.2 }],
  };

  expect(
    computeSinglePayback(1460 + 4.5 * 730, { tariffs: { electricity } })
      ?.outlook,
  ).toEqual({ status: 'forecast', year: 2030 });
});

test('a summer alone gives no forecast', () => {
  expect(
    computeSinglePayback(9000, { from: '2025-05-01', to: '2025-08-31' })
      ?.outlook.status,
  ).toBe('needsFullYear');
});

test('a system that earns nothing has no foreseeable payback', () => {
  expect(
    computeSinglePayback(9000, { getYield: () => ({ kwh: 0 }) })?.outlook
      .status,
  ).toBe('notForeseeable');
});

test.each([
  [undefined, 1],
  ['2020-05-01', 1],
  ['2025-01-01', 0],
])(
  'start date %s gives %i notes of unknown earlier yields',
  (startDate, noteCount) => {
    expect(
      computeSinglePayback(9000, { system: { startDate } })?.lateRecordings,
    ).toHaveLength(noteCount);
  },
);

test('a gap in the recording is reported', () => {
  const getYield = (date: string) => (date === '2025-06-01' ? undefined : {});

  expect(computeSinglePayback(9000, { getYield })?.hasGaps).toBe(true);
});

test('a system without a price does not pay for another', () => {
  const payback = computePayback(
    [buildPricedArchive(9000), buildPricedArchive(undefined)],
    TODAY,
  );

  expect(payback?.earnedEur).toBeCloseTo(1460);
  expect(payback?.omittedSystems).toHaveLength(1);
});
