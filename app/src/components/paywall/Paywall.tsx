import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Feature } from '@sonnensoll/core/subscription';
import { FEATURE_TIERS } from '@sonnensoll/core/subscription';

import { Deferred } from '@/components/layout/Deferred';
import { AppButton } from '@/components/styled/AppButton';
import { AppText } from '@/components/styled/AppText';
import { NoticeCard } from '@/components/styled/NoticeCard';
import { Column } from '@/components/styled/primitives';
import { useRuntime } from '@/hooks/useRuntime';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useStoreSelector } from '@/hooks/useStoreSelector';

import { OfferList } from './OfferList';

export interface PaywallProps {
  /** The feature that the owner tried to use. */
  feature?: Feature;
  onPurchased?: () => void;
}

export const Paywall: FC<PaywallProps> = ({
  feature = 'verdict',
  onPurchased,
}) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { billing } = useRuntime().services;
  const purchasedTier = useStoreSelector(state => state.entitlement.tier);
  return (
    <>
      <Column $gap={0.5}>
        <AppText role="heading" variant="titleLarge">
          {t(`subscription.features.${feature}.headline`)}
        </AppText>
        <AppText variant="bodyLarge" color="onSurfaceVariant">
          {t(`subscription.features.${feature}.description`)}
        </AppText>
      </Column>
      {billing ? (
        <Deferred>
          <OfferList
            // A purchase uses up the trial, so the offers are loaded again.
            key={purchasedTier}
            billing={billing}
            suggestedTier={FEATURE_TIERS[feature]}
            onPurchased={onPurchased}
          />
        </Deferred>
      ) : (
        <NoticeCard
          tone="info"
          icon="info"
          title={t('subscription.unavailable.title')}
          message={t('subscription.unavailable.message')}
        />
      )}
      <View style={styles.links}>
        {(['terms', 'privacy'] as const).map(name => (
          <AppButton
            key={name}
            mode="text"
            label={t(`articles.${name}.title`)}
            onPress={() => navigation.navigate('Article', { name })}
          />
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
