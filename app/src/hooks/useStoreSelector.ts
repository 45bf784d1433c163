import { useSelector } from 'react-redux';

import type { StoreState } from '@/store';

export const useStoreSelector = useSelector.withTypes<StoreState>();
