import type { FC } from 'react';

import { Column } from '@/components/styled/primitives';
import { useIsUnlocked } from '@/hooks/useIsUnlocked';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { isInverterSystem } from '@/selectors/inverterState';
import { selectVisibleSystems } from '@/selectors/state';

import { LastCheckRow } from './LastCheckRow';
import { PermissionNotice } from './PermissionNotice';
import { SystemAlertNotices } from './SystemAlertNotices';

/** The alerts' part of the Overview tab. */
export const AlertNotices: FC = () => {
  const navigation = useStackNavigation();
  const systems = useStoreSelector(selectVisibleSystems);
  const isUnlocked = useIsUnlocked('outageAlerts');
  return (
    isUnlocked && (
      <Column $gap={1}>
        {systems.map(system => (
          <SystemAlertNotices
            key={system.id}
            system={system}
            showsName={systems.length > 1}
          />
        ))}
        {systems.some(isInverterSystem) && <PermissionNotice />}
        <LastCheckRow
          systems={systems}
          onPress={() => navigation.navigate('Alerts')}
        />
      </Column>
    )
  );
};
