import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { Feature } from '@sonnensoll/core/subscription';
import { FEATURE_TIERS } from '@sonnensoll/core/subscription';

import { AppButton } from '@/components/styled/AppButton';
import { AppText } from '@/components/styled/AppText';
import { Card } from '@/components/styled/primitives';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export interface PaywallCardProps {
  feature: Feature;
}

/** Stands where a locked feature would be, and leads to the paywall. */
export const PaywallCard: FC<PaywallCardProps> = ({ feature }) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Card $color="primaryContainer">
      <AppText role="heading" variant="titleLarge" color="onPrimaryContainer">
        {t(`subscription.features.${feature}.headline`)}
      </AppText>
      <AppText color="onPrimaryContainer">
        {t(`subscription.features.${feature}.description`)}
      </AppText>
      <AppButton
        icon="lock"
        label={t('subscription.unlockWith', {
          tier: t(`subscription.tiers.${FEATURE_TIERS[feature]}`),
        })}
        onPress={() => navigation.navigate('Paywall', { feature })}
      />
    </Card>
  );
};
