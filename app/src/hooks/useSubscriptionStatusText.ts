import { useTranslation } from 'react-i18next';

import { GERMAN_TIME_ZONE, getLocalDate } from '@sonnensoll/core/calendar';

import { selectTier } from '@/selectors/state';

import { useFormatter } from './useFormatter';
import { useStoreSelector } from './useStoreSelector';

export const useSubscriptionStatusText = (): string => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { tier, trial, expiresAt } = useStoreSelector(
    state => state.entitlement,
  );
  const isExpired = useStoreSelector(selectTier) === 'none';
  if (tier === 'none' || expiresAt === null) {
    return t('subscription.status.free');
  }
  const activeStatus = trial ? 'trial' : 'active';
  return t(`subscription.status.${isExpired ? 'expired' : activeStatus}`, {
    tier: t(`subscription.tiers.${tier}`),
    date: formatDate(getLocalDate(Date.parse(expiresAt), GERMAN_TIME_ZONE)),
  });
};
