import type { GeodataCache } from '@/api/backend/geodataCache';
import { getGeodataCache } from '@/api/backend/geodataCache';

import { useRuntime } from './useRuntime';

export const useGeodataCache = (): GeodataCache =>
  getGeodataCache(useRuntime().services.backend.geodata);
