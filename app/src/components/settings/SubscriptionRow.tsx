import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/styled/ListRow';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useSubscriptionStatusText } from '@/hooks/useSubscriptionStatusText';

export const SubscriptionRow: FC = () => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const statusText = useSubscriptionStatusText();
  return (
    <ListRow
      icon="star"
      title={t('subscription.title')}
      description={statusText}
      onPress={() => navigation.navigate('Paywall', {})}
    />
  );
};
