import { useContext } from 'react';

import { RuntimeContext } from '@/api/RuntimeContext';
import type { AppRuntime } from '@/runtime';

export const useRuntime = (): AppRuntime => {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime was called outside RuntimeContext');
  }
  return runtime;
};
