import type { FC, PropsWithChildren } from 'react';

import { AppText } from '@/components/styled/AppText';

export const DialogTitle: FC<PropsWithChildren> = ({ children }) => (
  <AppText role="heading" variant="titleLarge">
    {children}
  </AppText>
);
