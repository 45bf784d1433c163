import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { CenteredState } from '@/components/layout/CenteredState';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export const NoSystemsState: FC = () => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <CenteredState
      icon="solar-panel"
      title={t('systems.empty.title')}
      message={t('systems.empty.message')}
      action={{
        label: t('systems.add'),
        icon: 'plus',
        onPress: () => navigation.navigate('SystemWizard'),
      }}
    />
  );
};
