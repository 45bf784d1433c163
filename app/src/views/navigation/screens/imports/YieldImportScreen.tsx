import type { FC } from 'react';

import { ImportFlow } from '@/components/imports/ImportFlow';
import { useSystem } from '@/hooks/useSystem';
import type { ScreenProps } from '@/types/navigation';

export const YieldImportScreen: FC<ScreenProps<'YieldImport'>> = ({
  route,
}) => {
  const system = useSystem(route.params.systemId);
  return system && <ImportFlow system={system} />;
};
