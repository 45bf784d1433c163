import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { Paywall } from '@/components/paywall/Paywall';
import { useSubscriptionStatusText } from '@/hooks/useSubscriptionStatusText';
import type { ScreenProps } from '@/types/navigation';

export const PaywallScreen: FC<ScreenProps<'Paywall'>> = ({
  navigation,
  route,
}) => {
  const { t } = useTranslation();
  const statusText = useSubscriptionStatusText();

  // Billing may answer after this screen was left, and `goBack` closes the top one.
  const closeIfFocused = (): void => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <Screen title={t('subscription.title')} subtitle={statusText}>
      <Paywall feature={route.params.feature} onPurchased={closeIfFocused} />
    </Screen>
  );
};
