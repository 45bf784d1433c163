import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { FlowHelp } from '@/components/flow/FlowHelp';
import { FlowView } from '@/components/flow/FlowView';
import { ResultsScreen } from '@/components/layout/ResultsScreen';
import { Screen } from '@/components/layout/Screen';
import { Paywall } from '@/components/paywall/Paywall';
import { useIsUnlocked } from '@/hooks/useIsUnlocked';
import { useSeriesReader } from '@/hooks/useSeriesReader';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectFlowScope } from '@/selectors/flowScope';

export const FlowTab: FC = () => {
  const { t } = useTranslation();
  const isUnlocked = useIsUnlocked('flow');
  const readSeries = useSeriesReader();
  const scope = useStoreSelector(state => selectFlowScope(state, readSeries));
  if (!isUnlocked) {
    return (
      <Screen title={t('flow.title')}>
        <Paywall feature="flow" />
      </Screen>
    );
  }
  return (
    <ResultsScreen title={t('flow.title')}>
      {scope ? <FlowView scope={scope} /> : <FlowHelp />}
    </ResultsScreen>
  );
};
