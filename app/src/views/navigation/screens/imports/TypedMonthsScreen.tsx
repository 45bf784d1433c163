import type { FC } from 'react';

import { TypedMonthsForm } from '@/components/imports/TypedMonthsForm';
import { useSystem } from '@/hooks/useSystem';
import type { ScreenProps } from '@/types/navigation';

export const TypedMonthsScreen: FC<ScreenProps<'TypedMonths'>> = ({
  route,
}) => {
  const system = useSystem(route.params.systemId);
  return system && <TypedMonthsForm system={system} />;
};
