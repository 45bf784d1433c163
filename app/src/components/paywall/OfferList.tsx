import type { FC } from 'react';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PaidTier } from '@sonnensoll/core/subscription';

import { CenteredState } from '@/components/layout/CenteredState';
import { LoadingState } from '@/components/layout/LoadingState';
import { AppButton } from '@/components/styled/AppButton';
import { AppText } from '@/components/styled/AppText';
import { Column } from '@/components/styled/primitives';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useIsWide } from '@/hooks/useIsWide';
import { usePurchases } from '@/hooks/usePurchases';
import type { Billing } from '@/types/billing';

import { OfferCard } from './OfferCard';

export interface OfferListProps {
  billing: Billing;
  suggestedTier: PaidTier;
  onPurchased?: () => void;
}

export const OfferList: FC<OfferListProps> = ({
  billing,
  suggestedTier,
  onPurchased,
}) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const {
    value: offers,
    isLoading,
    reload,
  } = useAsyncValue(useCallback(() => billing.getOffers(), [billing]));
  const { pendingOperation, purchaseTier, restorePurchases } = usePurchases(
    billing,
    onPurchased,
  );

  if (isLoading) {
    return <LoadingState message={t('subscription.loading')} />;
  }
  if (!offers) {
    return (
      <CenteredState
        icon="cloud-off"
        title={t('subscription.loadError.title')}
        message={t('subscription.loadError.message')}
        action={{ label: t('common.retry'), onPress: reload }}
      />
    );
  }
  // On a phone only the first offer is in view, so the one that unlocks the feature leads.
  const orderedOffers = isWide
    ? offers
    : [
        ...offers.filter(({ tier }) => tier === suggestedTier),
        ...offers.filter(({ tier }) => tier !== suggestedTier),
      ];

  return (
    <>
      <Column style={isWide && styles.row}>
        {orderedOffers.map(offer => (
          <OfferCard
            key={offer.tier}
            offer={offer}
            isSuggested={offer.tier === suggestedTier}
            isPurchasing={pendingOperation === offer.tier}
            style={isWide && styles.offer}
            onPurchase={() => purchaseTier(offer.tier)}
          />
        ))}
      </Column>
      <AppText variant="bodySmall" color="onSurfaceVariant" align="center">
        {t('subscription.renewalTerms')}
      </AppText>
      <AppButton
        mode="text"
        label={t('subscription.restore')}
        isLoading={pendingOperation === 'restore'}
        onPress={restorePurchases}
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  offer: { flex: 1 },
});
