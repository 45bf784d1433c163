import type { Entitlement, PaidTier } from '@sonnensoll/core/subscription';

export interface Offer {
  tier: PaidTier;
  priceEurPerYear: number;
  /** 0 once the owner has had a subscription. */
  trialDayCount: number;
}

export interface Billing {
  getOffers: () => Promise<Offer[]>;
  purchase: (tier: PaidTier) => Promise<Entitlement>;
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
}
