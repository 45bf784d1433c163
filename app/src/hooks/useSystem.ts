import type { PvSystem } from '@sonnensoll/core/system';

import { selectSystem } from '@/selectors/state';

import { useStoreSelector } from './useStoreSelector';

export const useSystem = (systemId: string | undefined): PvSystem | undefined =>
  useStoreSelector(state => selectSystem(state, systemId));
