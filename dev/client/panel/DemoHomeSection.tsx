import type { FC } from 'react';
import { useState } from 'react';

import { reloadAppAsync } from 'expo';

import { AppButton } from '@/components/styled/AppButton';
import { ListSection } from '@/components/styled/ListSection';

import type { DemoHomeName } from '../demo/demoHomes';
import { DEMO_HOMES } from '../demo/demoHomes';
import type { DevPanelProps } from './DevPanel';

export const DemoHomeSection: FC<DevPanelProps> = ({ controls }) => {
  const [loadingName, setLoadingName] = useState<DemoHomeName>();

  const loadAndRestart = async (name: DemoHomeName): Promise<void> => {
    setLoadingName(name);
    await controls.loadDemoHome(name);
    await reloadAppAsync();
  };

  return (
    <ListSection title="Replace all systems with">
      {(Object.keys(DEMO_HOMES) as DemoHomeName[]).map(name => (
        <AppButton
          key={name}
          mode="tonal"
          label={name}
          isLoading={name === loadingName}
          onPress={() => loadAndRestart(name)}
        />
      ))}
    </ListSection>
  );
};
