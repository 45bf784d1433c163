import type { FC, PropsWithChildren } from 'react';
import { useDeferredValue } from 'react';

/** Renders its children after the frame that answers a tap. Pass them their data as props. */
export const Deferred: FC<PropsWithChildren> = ({ children }) =>
  useDeferredValue(children, null);
