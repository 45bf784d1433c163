import { expect, test } from 'vitest';

import { getActiveTier, isFeatureUnlocked } from './tiers';

const expiresAt = '2027-03-01T00:00:00Z';
const plus = { tier: 'plus', trial: false, expiresAt } as const;

test('a tier is active before it expires', () => {
  expect(getActiveTier(plus, Date.parse(expiresAt) - 1)).toBe('plus');
});

test('an expired entitlement has no tier', () => {
  expect(getActiveTier(plus, Date.parse(expiresAt))).toBe('none');
});

test('a tier unlocks the features of lower tiers', () => {
  expect(isFeatureUnlocked('verdict', 'plus')).toBe(true);
});

test('a tier does not unlock the features of higher tiers', () => {
  expect(isFeatureUnlocked('flow', 'plus')).toBe(false);
});
