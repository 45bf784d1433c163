import type { Feature } from '@sonnensoll/core/subscription';
import { isFeatureUnlocked } from '@sonnensoll/core/subscription';

import { selectTier } from '@/selectors/state';

import { useStoreSelector } from './useStoreSelector';

export const useIsUnlocked = (feature: Feature): boolean =>
  useStoreSelector(state => isFeatureUnlocked(feature, selectTier(state)));
