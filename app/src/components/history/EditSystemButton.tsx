import type { FC } from 'react';

import type { PvSystem } from '@sonnensoll/core/system';

import { AppButton } from '@/components/styled/AppButton';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export interface EditSystemButtonProps {
  label: string;
  systems: readonly PvSystem[];
}

/** Opens the details of a single system, or else the list of systems. */
export const EditSystemButton: FC<EditSystemButtonProps> = ({
  label,
  systems: [system, ...otherSystems],
}) => {
  const navigation = useStackNavigation();
  const openSystems = (): void =>
    system && otherSystems.length === 0
      ? navigation.navigate('SystemDetails', { systemId: system.id })
      : navigation.navigate('Tabs', { screen: 'Systems' });
  return (
    <AppButton mode="text" icon="pencil" label={label} onPress={openSystems} />
  );
};
