import type { PropsWithChildren, ReactElement } from 'react';

import { ErrorBoundary } from '@/components/layout/ErrorBoundary';

export const renderScreenLayout = ({
  children,
}: PropsWithChildren): ReactElement => (
  <ErrorBoundary>{children}</ErrorBoundary>
);
