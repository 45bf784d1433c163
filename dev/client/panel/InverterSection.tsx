import type { FC } from 'react';
import { useState, useSyncExternalStore } from 'react';

import { reloadAppAsync } from 'expo';

import { MS_PER_MINUTE } from '@sonnensoll/core/calendar';

import { ChipSelect } from '@/components/forms/ChipSelect';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { AppButton } from '@/components/styled/AppButton';
import { ListRow } from '@/components/styled/ListRow';
import { ListSection } from '@/components/styled/ListSection';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useRuntime } from '@/hooks/useRuntime';

import type { Fault, FaultType } from '../../server/inverters/faults';
import { faultSchema } from '../../server/inverters/faults';
import { getDevSettings, subscribeToDevSettings } from '../devSettings';
import type { SimulatorStatus } from '../inverters/simulatorApi';
import { listSimulators, setSimulatorFaults } from '../inverters/simulatorApi';
import type { DevPanelProps } from './DevPanel';

/** An ended fault stays in the list, or the counters would leap. */
const switchFault = (
  faults: Fault[],
  type: FaultType,
  isActive: boolean,
  now: string,
): Fault[] =>
  isActive
    ? [...faults, { type, from: now }]
    : faults.map(fault =>
        fault.type === type ? { ...fault, until: fault.until ?? now } : fault,
      );

export const InverterSection: FC<DevPanelProps> = ({ controls }) => {
  const { clock } = useRuntime().services;
  const settings = useSyncExternalStore(subscribeToDevSettings, getDevSettings);
  const loadedSimulators = useAsyncValue(listSimulators).value ?? [];
  const [changedSimulators, setChangedSimulators] =
    useState<SimulatorStatus[]>();
  const [simulatorId, setSimulatorId] = useState('kostal');
  const simulators = changedSimulators ?? loadedSimulators;
  const simulator = simulators.find(({ id }) => id === simulatorId);
  if (!simulator) {
    return null;
  }

  const changeFault = async (
    type: FaultType,
    isActive: boolean,
  ): Promise<void> => {
    const now = new Date(clock.now()).toISOString();
    const faults = switchFault(simulator.faults, type, isActive, now);
    setChangedSimulators(await setSimulatorFaults(simulatorId, faults, now));
    // Without this step, the app would reuse a reading from before the fault.
    await controls.setTime(clock.now() + MS_PER_MINUTE);
  };

  const loadAndRestart = async (): Promise<void> => {
    await controls.loadInverterHome([simulatorId]);
    await reloadAppAsync();
  };

  return (
    <ListSection title="Simulated inverters">
      <ChipSelect
        label="Simulated inverter"
        options={simulators.map(({ id }) => ({ value: id, label: id }))}
        value={simulatorId}
        onChange={setSimulatorId}
      />
      <ListRow
        title={simulator.label}
        description={`${simulator.address}, password: ${simulator.password ?? 'none'}`}
      />
      <AppButton
        mode="tonal"
        label="Replace all systems with this inverter"
        onPress={loadAndRestart}
      />
      <SwitchRow
        title="Local network denied"
        value={settings.isLocalNetworkDenied}
        onChange={isLocalNetworkDenied =>
          controls.setSettings({ isLocalNetworkDenied })
        }
      />
      {faultSchema.shape.type.options.map(type => (
        <SwitchRow
          key={type}
          title={type}
          value={simulator.activeFaults.includes(type)}
          onChange={isActive => changeFault(type, isActive)}
        />
      ))}
    </ListSection>
  );
};
