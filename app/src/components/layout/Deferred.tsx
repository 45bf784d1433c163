import type { FC, PropsWithChildren } from 'react';
import { useDeferredValue } from 'react';

import { useWasFocused } from '@/hooks/useWasFocused';

/**
 * Renders its children after the frame that answers a tap, and not at all on a
 * screen that is only preloaded. Pass them their data as props.
 */
export const Deferred: FC<PropsWithChildren> = ({ children }) =>
  useDeferredValue(useWasFocused() && children, null);
