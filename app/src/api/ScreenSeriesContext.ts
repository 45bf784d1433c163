import { createContext } from 'react';

import type { ReadSeries } from '@/storage/SeriesStore';
import type { ExternalSource } from '@/utils/debounceWhileUnfocused';

/** The series as the surrounding screen sees them. null outside the screens. */
export const ScreenSeriesContext =
  createContext<ExternalSource<ReadSeries> | null>(null);
