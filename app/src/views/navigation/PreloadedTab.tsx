import type { FC, PropsWithChildren } from 'react';
import { startTransition, useEffect, useState } from 'react';

import { MountOnFocus } from '@/components/layout/MountOnFocus';

export interface PreloadedTabProps extends PropsWithChildren {
  delayMs: number;
}

/**
 * Mounts a tab when it is opened, or after `delayMs` so that it opens at once.
 * Unlike `navigation.preload`, it renders in a transition, which touches interrupt.
 */
export const PreloadedTab: FC<PreloadedTabProps> = ({ delayMs, children }) => {
  const [isPreloaded, setIsPreloaded] = useState(false);

  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setIsPreloaded(true)),
      delayMs,
    );
    return () => clearTimeout(timer);
  }, [delayMs]);

  return <MountOnFocus isPreloaded={isPreloaded}>{children}</MountOnFocus>;
};
