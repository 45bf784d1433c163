import fc from 'fast-check';
import { expect, test } from 'vitest';

import { emailAddressSchema } from './emailAddress';

test.each([
  ['  Anna.Berg@Example.ORG\n', 'anna.berg@example.org'],
  ['anna. berg @example.org\u00a0', 'anna.berg@example.org'],
  ['anna+pv@example.org', 'anna+pv@example.org'],
  ['info@MU\u0308LLER.example', 'info@müller.example'],
])('normalises %j', (input, expected) => {
  expect(emailAddressSchema.parse(input)).toBe(expected);
});

test.each([
  '',
  'anna',
  'anna@example',
  'anna..berg@example.org',
  'anna@example.org, ben@example.org',
  'Anna <anna@example.org>',
  'anna@example.org\r\nBcc: ben@example.org',
  `${'a'.repeat(250)}@example.org`,
])('rejects %j', input => {
  expect(emailAddressSchema.safeParse(input).success).toBe(false);
});

test('letter case and an inserted space never change the result', () => {
  const address = 'anna.berg+pv@müller.example';
  fc.assert(
    fc.property(
      fc.mixedCase(fc.constant(address)),
      fc.nat(address.length),
      (input, index) => {
        const spacedInput = `${input.slice(0, index)} ${input.slice(index)}`;
        expect(emailAddressSchema.parse(spacedInput)).toBe(address);
      },
    ),
  );
});
