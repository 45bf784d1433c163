import { expect, test } from 'vitest';

import { MS_PER_DAY, MS_PER_MINUTE } from '../calendar';
import { getBackupIntervalMs } from './backupInterval';

test.each([
  [1000, MS_PER_MINUTE],
  [2_500_000, MS_PER_DAY / 2],
  [30_000_000, MS_PER_DAY],
])('a backup of %d bytes has an interval of %d ms', (sizeBytes, expectedMs) => {
  expect(getBackupIntervalMs(sizeBytes)).toBe(expectedMs);
});
