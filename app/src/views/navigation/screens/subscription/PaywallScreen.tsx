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
  return (
    <Screen title={t('subscription.title')} subtitle={statusText}>
      <Paywall
        feature={route.params.feature}
        onPurchased={() => navigation.goBack()}
      />
    </Screen>
  );
};
