import type { FC } from 'react';
import { useSyncExternalStore } from 'react';

import { MS_PER_DAY, MS_PER_HOUR } from '@sonnensoll/core/calendar';
import { PAID_TIERS } from '@sonnensoll/core/subscription';

import { ChipSelect } from '@/components/forms/ChipSelect';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { AppButton } from '@/components/styled/AppButton';
import { ListSection } from '@/components/styled/ListSection';
import { Stepper } from '@/components/styled/Stepper';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectNowMs, selectTier } from '@/selectors/state';

import { getDevSettings, subscribeToDevSettings } from '../devSettings';
import type { DevPanelProps } from './DevPanel';

const TIER_OPTIONS = (['none', ...PAID_TIERS] as const).map(tier => ({
  value: tier,
  label: tier,
}));
const CLOCK_STEPS_MS = {
  '1 hour': MS_PER_HOUR,
  '1 day': MS_PER_DAY,
  '30 days': 30 * MS_PER_DAY,
};

export const EnvironmentSection: FC<DevPanelProps> = ({ controls }) => {
  const { formatDateTime } = useFormatter();
  const settings = useSyncExternalStore(subscribeToDevSettings, getDevSettings);
  const tier = useStoreSelector(selectTier);
  const nowMs = useStoreSelector(selectNowMs);
  return (
    <>
      <ListSection title="Tier">
        <ChipSelect
          label="Tier"
          options={TIER_OPTIONS}
          value={tier}
          onChange={value => void controls.setTier(value)}
        />
      </ListSection>
      <ListSection title={`Date: ${formatDateTime(nowMs)}`}>
        {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => (
          <Stepper
            key={label}
            hasPrevious
            hasNext
            title={label}
            previousLabel={`${label} earlier`}
            nextLabel={`${label} later`}
            onStep={offset => void controls.setTime(nowMs + offset * stepMs)}
          />
        ))}
        <AppButton
          mode="text"
          label="Use the real time"
          onPress={() => controls.setTime(Date.now())}
        />
      </ListSection>
      <ListSection title="Network">
        <SwitchRow
          title="Offline"
          value={settings.isOffline}
          onChange={isOffline => controls.setSettings({ isOffline })}
        />
        <SwitchRow
          title="Fixed table of days"
          description="Replaces the backend's expectations in what is fetched from now on"
          value={settings.usesExpectationTable}
          onChange={usesExpectationTable =>
            controls.setSettings({ usesExpectationTable })
          }
        />
      </ListSection>
    </>
  );
};
