import type { FC, PropsWithChildren, ReactNode } from 'react';
import { startTransition, useEffect, useState } from 'react';

import { useWasFocused } from '@/hooks/useWasFocused';
import { runAfterFrame } from '@/utils/runAfterFrame';

/**
 * Renders its children after the frame that answers a tap, and not at all on a
 * screen that is only preloaded. Pass them their data as props.
 */
export const Deferred: FC<PropsWithChildren> = ({ children }) => {
  const wasFocused = useWasFocused();
  const [deferredChildren, setDeferredChildren] = useState<ReactNode>(null);
  // `useDeferredValue` would start rendering before that frame is drawn.
  useEffect(() => {
    if (wasFocused) {
      runAfterFrame(() => startTransition(() => setDeferredChildren(children)));
    }
  }, [wasFocused, children]);
  return deferredChildren;
};
