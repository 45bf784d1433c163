import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { StringStatus } from '@sonnensoll/core/alerts';

import type { IconName } from '@/components/icons/iconPaths';
import { StatusPill } from '@/components/styled/StatusPill';
import type { Tone } from '@/theme/tones';

export interface StringStatusPillProps {
  status: StringStatus;
}

const STRING_STATUS_STYLES: Record<
  StringStatus,
  { tone: Tone; icon: IconName }
> = {
  normal: { tone: 'success', icon: 'check-circle' },
  checking: { tone: 'accent', icon: 'eye' },
  low: { tone: 'warning', icon: 'alert-triangle' },
  bypassed: { tone: 'warning', icon: 'alert-triangle' },
  failed: { tone: 'error', icon: 'alert-octagon' },
  idle: { tone: 'info', icon: 'moon' },
  unknown: { tone: 'info', icon: 'help' },
};

export const StringStatusPill: FC<StringStatusPillProps> = ({ status }) => {
  const { t } = useTranslation();
  return (
    <StatusPill
      {...STRING_STATUS_STYLES[status]}
      label={t(`strings.statuses.${status}.label`)}
    />
  );
};
