import { selectInverterState } from '@/selectors/inverterState';
import type { InverterState } from '@/types/inverterState';

import { useStoreSelector } from './useStoreSelector';

export const useInverterState = (systemId: string): InverterState =>
  useStoreSelector(state => selectInverterState(state, systemId));
