import type { FC } from 'react';

import { AppText } from '@/components/styled/AppText';
import { Column } from '@/components/styled/primitives';

export interface HeadlineProps {
  value: string;
  caption: string;
  align?: 'center';
}

/** A card's main figure. */
export const Headline: FC<HeadlineProps> = ({ value, caption, align }) => (
  <Column $gap={0}>
    <AppText variant="headlineMedium" align={align} maxFontSizeMultiplier={1.3}>
      {value}
    </AppText>
    <AppText color="onSurfaceVariant" align={align}>
      {caption}
    </AppText>
  </Column>
);
