import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ProblemNotice } from '@/components/inverter/ProblemNotice';
import { Footnote } from '@/components/styled/Footnote';
import type { ConnectionStatus } from '@/types/inverterState';
import { isInverterProblem } from '@/types/inverterState';

export interface LiveStatusNoticeProps {
  status: Exclude<ConnectionStatus, 'connected'>;
}

/** Says why there is no live view. */
export const LiveStatusNotice = memo<LiveStatusNoticeProps>(({ status }) => {
  const { t } = useTranslation();
  return isInverterProblem(status) ? (
    <ProblemNotice problem={status} />
  ) : (
    <Footnote>{t(`flow.live.${status}`)}</Footnote>
  );
});
