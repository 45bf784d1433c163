import fc from 'fast-check';

type CorruptText = (text: string) => string;

const VALUE_PATTERN = /-?\d[\d.]*|\p{L}+/gu;

const arbitraryValue = fc.oneof(
  fc.constantFrom('', '0', '-1', '1e308', '1e999', '9'.repeat(20), 'NaN'),
  fc.constantFrom('null', '[]', '{}', '""', '"', '<', '\n', '\0'),
  fc.string({ unit: 'binary', maxLength: 5 }),
);

const arbitraryOffset = fc.noBias(fc.nat());

const replaceValue =
  (index: number, replacement: string): CorruptText =>
  text => {
    const values = text.match(VALUE_PATTERN) ?? [];
    const replaced = values[index % values.length];
    return text.replace(VALUE_PATTERN, value =>
      value === replaced ? replacement : value,
    );
  };

const truncateText =
  (offset: number): CorruptText =>
  text =>
    text.slice(0, offset % text.length);

/**
 * Truncates a valid document, or replaces one number or word throughout it.
 * Unlike random text, the result gets past a reader's first check.
 */
export const arbitraryCorruption: fc.Arbitrary<CorruptText> = fc.oneof(
  { weight: 1, arbitrary: arbitraryOffset.map(truncateText) },
  {
    weight: 5,
    arbitrary: fc
      .tuple(arbitraryOffset, arbitraryValue)
      .map(([index, replacement]) => replaceValue(index, replacement)),
  },
);
