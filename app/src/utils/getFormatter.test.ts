import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseDecimal } from '@sonnensoll/core/input';

import { getFormatter } from './getFormatter';

test('a number formatted for a field parses back to itself', () => {
  fc.assert(
    fc.property(
      fc.nat(2_000_000),
      fc.constantFrom('de', 'en'),
      (thousandths, language) => {
        const value = thousandths / 1000;
        expect(parseDecimal(getFormatter(language).formatInput(value))).toEqual(
          { value },
        );
      },
    ),
  );
});

test.each([
  ['de', '1.234,50\u00a0€'],
  ['en', '€1,234.50'],
])('formatEur follows the conventions of "%s"', (language, expected) => {
  expect(getFormatter(language).formatEur(1234.5)).toBe(expected);
});

test('formatDateTime shows German local time', () => {
  expect(
    getFormatter('de').formatDateTime(Date.parse('2026-06-30T22:30Z')),
  ).toBe('1.\u00a0Juli 2026, 00:30');
});

test('a negative value that rounds to zero has no sign', () => {
  expect(getFormatter('de').formatNumber(-0.2)).toBe('0');
});
