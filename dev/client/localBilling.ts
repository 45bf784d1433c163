import { MS_PER_DAY } from '@sonnensoll/core/calendar';
import type { Entitlement, PaidTier } from '@sonnensoll/core/subscription';
import { PAID_TIERS } from '@sonnensoll/core/subscription';

import type { Billing } from '@/types/billing';
import type { Clock } from '@/types/services';

const PRICES_EUR_PER_YEAR: Record<PaidTier, number> = {
  basic: 9.99,
  plus: 19.99,
  premium: 29.99,
};
const TRIAL_DAY_COUNT = 7;
const TERM_DAY_COUNT = 365;

export interface EntitlementStore {
  load: () => Entitlement;
  save: (entitlement: Entitlement) => void;
}

/** Billing without a shop: every purchase succeeds, and the first is a trial. */
export const createLocalBilling = (
  { load, save }: EntitlementStore,
  clock: Clock,
): Billing => {
  const isFirstPurchase = (): boolean => load().expiresAt === null;
  const getEntitlement = (): Promise<Entitlement> => Promise.resolve(load());
  return {
    getOffers: () =>
      Promise.resolve(
        PAID_TIERS.map(tier => ({
          tier,
          priceEurPerYear: PRICES_EUR_PER_YEAR[tier],
          trialDayCount: isFirstPurchase() ? TRIAL_DAY_COUNT : 0,
        })),
      ),
    purchase: tier => {
      const trial = isFirstPurchase();
      const expiresAtMs =
        clock.now() + (trial ? TRIAL_DAY_COUNT : TERM_DAY_COUNT) * MS_PER_DAY;
      save({ tier, trial, expiresAt: new Date(expiresAtMs).toISOString() });
      return getEntitlement();
    },
    restore: getEntitlement,
    getEntitlement,
  };
};
