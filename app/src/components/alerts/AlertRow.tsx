import type { FC } from 'react';

import type { Alert } from '@sonnensoll/core/alerts';
import type { PvSystem } from '@sonnensoll/core/system';

import { ListRow } from '@/components/styled/ListRow';
import { useAlertTexts } from '@/hooks/useAlertTexts';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { TONE_COLORS } from '@/theme/tones';

import { getAlertStyle } from './alertStyles';

export interface AlertRowProps {
  alert: Alert;
  system: PvSystem;
  showsName?: boolean;
}

export const AlertRow: FC<AlertRowProps> = ({ alert, system, showsName }) => {
  const navigation = useStackNavigation();
  const { title, period, loss } = useAlertTexts(alert, system);
  const { tone, icon } = getAlertStyle(alert);
  const lines = [
    showsName && system.name,
    period,
    loss && `${loss.energy} · ${loss.amount}`,
  ];
  return (
    <ListRow
      icon={icon}
      iconColor={TONE_COLORS[tone].main}
      title={title}
      description={lines.filter(Boolean).join('\n')}
      onPress={() =>
        navigation.push('Alert', { systemId: system.id, alertId: alert.id })
      }
    />
  );
};
