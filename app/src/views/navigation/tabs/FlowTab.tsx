import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { CenteredState } from '@/components/layout/CenteredState';
import { ResultsScreen } from '@/components/layout/ResultsScreen';
import { Screen } from '@/components/layout/Screen';
import { Paywall } from '@/components/paywall/Paywall';
import { useIsUnlocked } from '@/hooks/useIsUnlocked';

export const FlowTab: FC = () => {
  const { t } = useTranslation();
  const isUnlocked = useIsUnlocked('flow');
  if (!isUnlocked) {
    return (
      <Screen title={t('flow.title')}>
        <Paywall feature="flow" />
      </Screen>
    );
  }
  return (
    <ResultsScreen title={t('flow.title')}>
      <CenteredState
        icon="flow"
        title={t('flow.unavailable.title')}
        message={t('flow.unavailable.message')}
      />
    </ResultsScreen>
  );
};
