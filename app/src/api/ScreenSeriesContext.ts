import { createContext } from 'react';

import type { SeriesStore } from '@/storage/SeriesStore';

/** The series as the surrounding screen sees them. null outside the screens. */
export const ScreenSeriesContext = createContext<Pick<
  SeriesStore,
  'getSnapshot' | 'subscribe'
> | null>(null);
