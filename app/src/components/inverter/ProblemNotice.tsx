import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/styled/AppButton';
import { NoticeCard } from '@/components/styled/NoticeCard';
import { useRuntime } from '@/hooks/useRuntime';
import type { InverterProblem } from '@/types/inverterState';

export interface ProblemNoticeProps {
  problem: InverterProblem | 'unknownMake';
}

/** Names a failure's cause and its remedy. */
export const ProblemNotice: FC<ProblemNoticeProps> = ({ problem }) => {
  const { t } = useTranslation();
  const { homeNetwork } = useRuntime().services;
  return (
    <>
      <NoticeCard
        tone="warning"
        icon="alert-triangle"
        title={t(`inverter.problems.${problem}.title`)}
        message={t(`inverter.problems.${problem}.remedy`)}
      />
      {problem === 'localNetworkDenied' && (
        <AppButton
          mode="tonal"
          label={t('inverter.openSettings')}
          onPress={homeNetwork.openAccessSettings}
        />
      )}
    </>
  );
};
