import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { FlowState } from '@sonnensoll/core/flow';

import { TitledCard } from '@/components/styled/TitledCard';
import { useFormatter } from '@/hooks/useFormatter';
import type { FlowDay } from '@/selectors/flowDay';

import { BatteryDay } from './BatteryDay';
import { listBatteryTransfers } from './describeFlow';

export interface BatteryCardProps {
  day: FlowDay;
  state: FlowState;
  /** When `state` applies: now, or an hour. */
  timeText: string;
}

export const BatteryCard = memo<BatteryCardProps>(
  ({ day, state, timeText }) => {
    const { t } = useTranslation();
    const { formatPercent, formatPower } = useFormatter();
    const transfers = listBatteryTransfers(state);
    const transfer = transfers?.[0];
    const activityText = transfer
      ? t(
          transfer.direction === 'charge'
            ? 'flow.battery.charging'
            : 'flow.battery.discharging',
          { power: formatPower(transfer.powerW) },
        )
      : t(transfers ? 'flow.directions.idle' : 'flow.directions.unknown');
    const socText =
      state.socPct === null
        ? ''
        : ` · ${t('flow.battery.soc', { percent: formatPercent(state.socPct) })}`;
    return (
      <TitledCard
        title={t('flow.battery.title')}
        subtitle={`${timeText}: ${activityText}${socText}`}
      >
        <BatteryDay day={day} />
      </TitledCard>
    );
  },
);
