import type { IsoDate } from '@sonnensoll/core/calendar';

import { selectToday } from '@/selectors/state';

import { useStoreSelector } from './useStoreSelector';

/** Returns the date in Germany, wherever the phone is. */
export const useToday = (): IsoDate => useStoreSelector(selectToday);
