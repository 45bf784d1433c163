import { formatMass } from '@/utils/historyTexts';

import { useFormatter } from './useFormatter';
import { useStoreSelector } from './useStoreSelector';

/** Returns a function that formats the CO₂ which some energy has avoided. */
export const useCo2Formatter = (): ((kwh: number) => string) => {
  const formatter = useFormatter();
  const kgPerKwh = useStoreSelector(state => state.preferences.co2KgPerKwh);
  return kwh => formatMass(formatter, kwh * kgPerKwh);
};
