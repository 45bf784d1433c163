import type { FC, PropsWithChildren } from 'react';

import { AppText } from './AppText';

export const Footnote: FC<PropsWithChildren> = ({ children }) => (
  <AppText variant="bodySmall" color="onSurfaceVariant">
    {children}
  </AppText>
);
