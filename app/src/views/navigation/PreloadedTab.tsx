import type { FC, PropsWithChildren } from 'react';
import { startTransition, useEffect, useState } from 'react';

import { useIsFocused } from '@react-navigation/native';

export interface PreloadedTabProps extends PropsWithChildren {
  delayMs: number;
}

/**
 * Mounts a tab when it is opened, or after `delayMs` so that it opens at once.
 * Unlike `navigation.preload`, it renders in a transition, which touches interrupt.
 */
export const PreloadedTab: FC<PreloadedTabProps> = ({ delayMs, children }) => {
  const isFocused = useIsFocused();
  const [isMounted, setIsMounted] = useState(isFocused);
  if (isFocused && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setIsMounted(true)),
      delayMs,
    );
    return () => clearTimeout(timer);
  }, [delayMs]);

  return isMounted && children;
};
