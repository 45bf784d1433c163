import fc from 'fast-check';
import { expect, test } from 'vitest';

import { packIntegers, unpackIntegers } from './packedIntegers';

test('integers, zeros and nulls survive packing', () => {
  const valueArbitrary = fc.oneof(fc.constantFrom(0, null), fc.nat(1_000_000));

  fc.assert(
    fc.property(fc.array(valueArbitrary), values => {
      expect(unpackIntegers(packIntegers(values), values.length)).toEqual(
        values,
      );
    }),
  );
});
