import type { PropsWithChildren, ReactElement } from 'react';

import { ErrorBoundary } from '@/components/layout/ErrorBoundary';

import { ScreenDataProvider } from './ScreenDataProvider';

export const renderScreenLayout = ({
  children,
}: PropsWithChildren): ReactElement => (
  <ScreenDataProvider>
    <ErrorBoundary>{children}</ErrorBoundary>
  </ScreenDataProvider>
);
