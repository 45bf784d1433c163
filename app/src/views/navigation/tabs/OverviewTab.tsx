import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertNotices } from '@/components/alerts/AlertNotices';
import { InverterOverview } from '@/components/inverter/InverterOverview';
import { ResultsScreen } from '@/components/layout/ResultsScreen';
import { MonthOverview } from '@/components/overview/MonthOverview';
import { AppIconButton } from '@/components/styled/AppIconButton';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export const OverviewTab: FC = () => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ResultsScreen
      title={t('common.tabs.Overview')}
      actions={
        <AppIconButton
          icon="help"
          label={t('articles.help.title')}
          onPress={() => navigation.navigate('Article', { name: 'help' })}
        />
      }
    >
      <AlertNotices />
      <InverterOverview />
      <MonthOverview />
    </ResultsScreen>
  );
};
