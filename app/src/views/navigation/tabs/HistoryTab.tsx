import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { YearHistory } from '@/components/history/YearHistory';
import { ResultsScreen } from '@/components/layout/ResultsScreen';

export const HistoryTab: FC = () => {
  const { t } = useTranslation();
  return (
    <ResultsScreen title={t('common.tabs.History')}>
      <YearHistory />
    </ResultsScreen>
  );
};
