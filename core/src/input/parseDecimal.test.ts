import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseDecimal } from './parseDecimal';

test.each([
  '12345,6',
  '12.345,6',
  '12345.6',
  '12,345.6',
  '12 345,6',
  "12'345.6",
  ' 012345,60 ',
  '12345,6 KWH',
])('parses "%s" as 12345.6', text => {
  expect(parseDecimal(text, { unit: 'kWh' })).toEqual({ value: 12345.6 });
});

test.each(['12.345', '12,345', '012.345'])(
  'reports "%s" as ambiguous',
  text => {
    expect(parseDecimal(text)).toEqual({ error: 'ambiguous' });
  },
);

test('max settles a number with three decimals', () => {
  expect(parseDecimal('9,840', { max: 1000 })).toEqual({ value: 9.84 });
});

test('a single leading zero rules out a thousands separator', () => {
  expect(parseDecimal('0.380')).toEqual({ value: 0.38 });
});

test.each(['-5', '1e3', '1.2.3', '12 5', ',', '800 W'])(
  'rejects "%s"',
  text => {
    expect(parseDecimal(text, { unit: 'kW' })).toEqual({ error: 'notANumber' });
  },
);

test('parses what Intl formats with one decimal, in any grouping', () => {
  fc.assert(
    fc.property(
      fc.nat(999_999_999),
      fc.constantFrom('de-DE', 'en-GB', 'de-CH', 'fr-FR'),
      fc.boolean(),
      (tenths, locale, useGrouping) => {
        const text = (tenths / 10).toLocaleString(locale, {
          useGrouping,
          minimumFractionDigits: 1,
        });
        expect(parseDecimal(text)).toEqual({ value: tenths / 10 });
      },
    ),
  );
});
