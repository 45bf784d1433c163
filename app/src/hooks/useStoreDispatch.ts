import { useDispatch } from 'react-redux';

import type { AppStore } from '@/store';

export const useStoreDispatch = useDispatch.withTypes<AppStore['dispatch']>();
