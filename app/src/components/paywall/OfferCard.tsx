import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native';

import { listAddedFeatures, PAID_TIERS } from '@sonnensoll/core/subscription';

import { Icon } from '@/components/icons/Icon';
import { AppButton } from '@/components/styled/AppButton';
import { AppText } from '@/components/styled/AppText';
import { Card, Column, Fill, Row } from '@/components/styled/primitives';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectTier } from '@/selectors/state';
import type { Offer } from '@/types/billing';

export interface OfferCardProps {
  offer: Offer;
  isSuggested: boolean;
  isPurchasing: boolean;
  style?: StyleProp<ViewStyle>;
  onPurchase: () => unknown;
}

export const OfferCard: FC<OfferCardProps> = ({
  offer: { tier, priceEurPerYear, trialDayCount },
  isSuggested,
  isPurchasing,
  style,
  onPurchase,
}) => {
  const { t } = useTranslation();
  const { formatEur } = useFormatter();
  const isActive = useStoreSelector(selectTier) === tier;
  const tierName = t(`subscription.tiers.${tier}`);
  const lowerTier = PAID_TIERS[PAID_TIERS.indexOf(tier) - 1];
  const benefits = [
    ...(lowerTier
      ? [
          t('subscription.includesTier', {
            tier: t(`subscription.tiers.${lowerTier}`),
          }),
        ]
      : []),
    ...listAddedFeatures(tier).map(feature =>
      t(`subscription.features.${feature}.name`),
    ),
  ];

  return (
    <Card $color={isSuggested ? 'primaryContainer' : 'card'} style={style}>
      <Column $gap={0}>
        <AppText role="heading" variant="titleMedium">
          {tierName}
        </AppText>
        <AppText variant="headlineSmall">
          {t('subscription.pricePerYear', {
            price: formatEur(priceEurPerYear),
          })}
        </AppText>
        {trialDayCount > 0 && (
          <AppText>
            {t('subscription.trialOffer', { dayCount: trialDayCount })}
          </AppText>
        )}
      </Column>
      <Column $gap={0.75} style={styles.benefits}>
        {benefits.map(benefit => (
          <Row key={benefit}>
            <Icon name="check" size={18} />
            <Fill>
              <AppText>{benefit}</AppText>
            </Fill>
          </Row>
        ))}
      </Column>
      <AppButton
        mode={isSuggested ? 'filled' : 'tonal'}
        label={
          isActive
            ? t('subscription.current')
            : t('subscription.subscribe', { tier: tierName })
        }
        isDisabled={isActive}
        isLoading={isPurchasing}
        onPress={onPurchase}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ benefits: { flexGrow: 1 } });
