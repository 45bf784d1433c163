import assert from 'node:assert/strict';

export const assertClose = (
  actual: number | undefined,
  expected: number,
  tolerance: number,
): void => {
  assert.ok(
    actual !== undefined && Math.abs(actual - expected) <= tolerance,
    `expected ${expected} ± ${tolerance}, got ${String(actual)}`,
  );
};
