import { z } from 'zod';

/** In ascending order: each tier includes the features of those before it. */
export const PAID_TIERS = ['basic', 'plus', 'premium'] as const;

const TIERS = ['none', ...PAID_TIERS] as const;

export type PaidTier = (typeof PAID_TIERS)[number];
export type Tier = (typeof TIERS)[number];

export const entitlementSchema = z.object({
  tier: z.enum(TIERS),
  trial: z.boolean(),
  /** ISO 8601 timestamp; null without a subscription. */
  expiresAt: z.iso.datetime().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  tier: 'none',
  trial: false,
  expiresAt: null,
};

/** The lowest tier that unlocks each feature. Whatever is not listed is free. */
export const FEATURE_TIERS = {
  verdict: 'basic',
  history: 'basic',
  dailyComparison: 'plus',
  outageAlerts: 'plus',
  strings: 'premium',
  flow: 'premium',
  batteryCheck: 'premium',
  ageing: 'premium',
  report: 'premium',
} as const satisfies Record<string, PaidTier>;

export type Feature = keyof typeof FEATURE_TIERS;

export const getActiveTier = (
  { tier, expiresAt }: Entitlement,
  nowMs: number,
): Tier =>
  expiresAt !== null && Date.parse(expiresAt) > nowMs ? tier : 'none';

export const isFeatureUnlocked = (feature: Feature, tier: Tier): boolean =>
  TIERS.indexOf(tier) >= TIERS.indexOf(FEATURE_TIERS[feature]);

/** Lists the features that `tier` adds to the tier below it. */
export const listAddedFeatures = (tier: PaidTier): Feature[] =>
  (Object.keys(FEATURE_TIERS) as Feature[]).filter(
    feature => FEATURE_TIERS[feature] === tier,
  );
