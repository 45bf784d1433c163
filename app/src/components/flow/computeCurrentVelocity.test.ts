import { expect, test } from 'vitest';

import { computeCurrentVelocity } from './computeCurrentVelocity';

test('more power moves faster', () => {
  expect(computeCurrentVelocity(5000)).toBeGreaterThan(
    2 * computeCurrentVelocity(200),
  );
});

test('a negative power moves backwards', () => {
  expect(computeCurrentVelocity(-800)).toBe(-computeCurrentVelocity(800));
});
