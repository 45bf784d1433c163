import type { FC } from 'react';

import { useStoreSelector } from '@/hooks/useStoreSelector';
import { isInverterSystem } from '@/selectors/inverterState';
import { selectVisibleSystems } from '@/selectors/state';

import { InverterFigures } from './InverterFigures';
import { InverterNotices } from './InverterNotices';

/** The inverters' part of the Overview tab. */
export const InverterOverview: FC = () => {
  const systems = useStoreSelector(selectVisibleSystems);
  const inverterSystems = systems.filter(isInverterSystem);
  if (inverterSystems.length === 0) {
    return null;
  }
  return (
    <>
      {inverterSystems.map(system => (
        <InverterNotices
          key={system.id}
          system={system}
          showsName={systems.length > 1}
        />
      ))}
      <InverterFigures systems={systems} />
    </>
  );
};
