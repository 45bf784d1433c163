import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildFace, buildSystem } from '@sonnensoll/test/support/builders';

import { addDays } from '../calendar';
import type { MeterReading } from './meterReading';
import { validateMeterReading } from './validateMeterReading';

const context = {
  otherReadings: [
    { date: '2025-03-01', counterKwh: 10_000 },
    { date: '2025-05-01', counterKwh: 11_000 },
  ],
  system: buildSystem(),
  today: '2026-06-01',
};

test.each([
  ['2025-06-01', 11_700, undefined],
  ['2025-06-01', 11_000, undefined],
  ['2025-04-01', 10_400, undefined],
  ['2025-06-01', 10_999.9, 'belowPrevious'],
  ['2025-04-01', 9_999, 'belowPrevious'],
  ['2025-04-01', 12_500, 'aboveNext'],
  ['2026-05-01', 71_001, 'impossible'],
  ['2026-05-01', 71_000, 'implausible'],
  ['2025-02-01', 1_000, 'impossible'],
  ['2025-06-01', 13_000, 'implausible'],
  ['2025-05-01', 11_000, 'duplicateDate'],
  ['2026-06-02', 17_000, 'futureDate'],
])('a reading on %s of %f kWh gives %s', (date, counterKwh, expected) => {
  expect(validateMeterReading({ date, counterKwh }, context)?.type).toBe(
    expected,
  );
});

test('a new meter may start below the previous reading', () => {
  const reading = {
    date: '2025-06-01',
    counterKwh: 0,
    exchange: { oldCounterKwh: 11_700 },
  };
  expect(validateMeterReading(reading, context)).toBeUndefined();
});

test('a later extension does not raise the plausible yield', () => {
  const system = buildSystem({
    faces: [
      buildFace({ kwpShare: 2 }),
      buildFace({ id: 'extension', kwpShare: 4, startDate: '2026-01-01' }),
    ],
  });
  const reading = { date: '2025-06-01', counterKwh: 11_700 };
  expect(validateMeterReading(reading, { ...context, system })?.type).toBe(
    'implausible',
  );
});

test('the yield of a whole month is implausible for a system that started late in it', () => {
  const system = buildSystem({ startDate: '2025-05-24' });
  const reading = { date: '2025-06-01', counterKwh: 11_700 };
  expect(validateMeterReading(reading, { ...context, system })?.type).toBe(
    'implausible',
  );
});

test('accepted readings never decrease, in any order of entry', () => {
  const arbitraryReading = fc.record({
    date: fc.nat(400).map(offset => addDays('2025-01-01', offset)),
    counterKwh: fc.nat(4000),
  });
  fc.assert(
    fc.property(fc.array(arbitraryReading), candidates => {
      const accepted: MeterReading[] = [];
      for (const candidate of candidates) {
        if (
          !validateMeterReading(candidate, {
            ...context,
            otherReadings: accepted,
          })
        ) {
          accepted.push(candidate);
          accepted.sort((first, second) =>
            first.date.localeCompare(second.date),
          );
        }
      }
      const counters = accepted.map(({ counterKwh }) => counterKwh);
      expect(counters).toEqual(
        [...counters].sort((first, second) => first - second),
      );
    }),
  );
});
