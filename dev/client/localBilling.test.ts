import { expect, test } from 'vitest';

import { NO_ENTITLEMENT } from '@sonnensoll/core/subscription';

import { createLocalBilling } from './localBilling';

const createBilling = () => {
  let stored = NO_ENTITLEMENT;
  return createLocalBilling(
    { load: () => stored, save: entitlement => (stored = entitlement) },
    { now: () => Date.parse('2026-05-01T00:00Z') },
  );
};

test('the first purchase starts a 7-day trial', async () => {
  expect(await createBilling().purchase('basic')).toEqual({
    tier: 'basic',
    trial: true,
    expiresAt: '2026-05-08T00:00:00.000Z',
  });
});

test('a second purchase runs for a year without a trial', async () => {
  const billing = createBilling();
  await billing.purchase('basic');
  expect(await billing.purchase('plus')).toEqual({
    tier: 'plus',
    trial: false,
    expiresAt: '2027-05-01T00:00:00.000Z',
  });
});
