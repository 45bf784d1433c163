import type { FC, PropsWithChildren } from 'react';

import { AppText } from '@/components/styled/AppText';
import { MAX_HEADLINE_SCALE } from '@/theme/fonts';

export const DialogTitle: FC<PropsWithChildren> = ({ children }) => (
  <AppText
    role="heading"
    variant="titleLarge"
    maxFontSizeMultiplier={MAX_HEADLINE_SCALE}
  >
    {children}
  </AppText>
);
