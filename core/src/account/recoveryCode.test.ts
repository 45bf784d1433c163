import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  createRecoveryCode,
  parseRecoveryCode,
  RECOVERY_CODE_LENGTH,
} from './recoveryCode';

const recoveryCodes = fc
  .uint8Array({
    minLength: RECOVERY_CODE_LENGTH,
    maxLength: RECOVERY_CODE_LENGTH,
  })
  .map(createRecoveryCode);

test('letter case and separators do not change a code', () => {
  const separators = fc.constantFrom('', ' ', '-', '\n', ' – ', '\u00a0');
  fc.assert(
    fc.property(recoveryCodes, separators, (code, separator) => {
      const input = ` ${code.toLowerCase().replaceAll('-', separator)}\n`;
      expect(parseRecoveryCode(input)).toBe(code);
    }),
  );
});

test('look-alike letters are read as digits', () => {
  expect(parseRecoveryCode('oOiL'.repeat(6))).toBe(
    '0011-0011-0011-0011-0011-0011',
  );
});

test.each(['', 'A'.repeat(23), 'A'.repeat(25), 'U'.repeat(24), 'Ä'.repeat(24)])(
  '"%s" is malformed',
  input => {
    expect(parseRecoveryCode(input)).toBeUndefined();
  },
);
