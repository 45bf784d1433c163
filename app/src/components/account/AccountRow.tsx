import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/styled/ListRow';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectAccount } from '@/selectors/account';

export const AccountRow: FC = () => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const account = useStoreSelector(selectAccount);
  const isSessionLost = useStoreSelector(state => state.account.isSessionLost);
  return account ? (
    <ListRow
      icon="account"
      title={t('account.title')}
      description={account.email ?? t(`account.providers.${account.provider}`)}
      onPress={() => navigation.navigate('Account')}
    />
  ) : (
    <ListRow
      icon="account"
      title={t('account.signIn.title')}
      description={t(isSessionLost ? 'account.sessionLost' : 'account.summary')}
      onPress={() => navigation.navigate('SignIn', { reason: 'general' })}
    />
  );
};
