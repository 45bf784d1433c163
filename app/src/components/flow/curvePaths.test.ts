import { expect, test } from 'vitest';

import { buildCurvePaths } from './curvePaths';

test('an unknown hour interrupts the curve, and a zero does not', () => {
  const scale = {
    getX: (hourOffset: number) => 2 * hourOffset,
    getY: (value: number) => value,
  };

  expect(buildCurvePaths([0, 4, null, 6], scale).line).toBe(
    'M1 0L1 0L3 4M7 6L7 6',
  );
});
