import type { PaidTier } from '../subscription';

export const isAccountRequired = (tier: PaidTier): boolean => tier !== 'basic';
