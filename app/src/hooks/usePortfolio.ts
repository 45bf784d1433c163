import type { Portfolio } from '@/selectors/portfolio';
import { getPortfolio } from '@/selectors/portfolio';
import { selectVisibleSystems } from '@/selectors/state';

import { useSeriesReader } from './useSeriesReader';
import { useStoreSelector } from './useStoreSelector';
import { useToday } from './useToday';

/** Returns the results of the system chosen in the switcher, or of all. */
export const usePortfolio = (): Portfolio =>
  getPortfolio(
    useSeriesReader(),
    useStoreSelector(selectVisibleSystems),
    useStoreSelector(state => state.preferences.tariffs),
    useToday(),
  );
