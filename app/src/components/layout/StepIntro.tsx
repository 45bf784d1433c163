import type { FC } from 'react';

import type { IconName } from '@/components/icons/iconPaths';
import { AppText } from '@/components/styled/AppText';
import { IconDisc } from '@/components/styled/IconDisc';
import { Column } from '@/components/styled/primitives';

export interface StepIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

export const StepIntro: FC<StepIntroProps> = ({ icon, title, message }) => (
  <Column $gap={1}>
    <IconDisc icon={icon} tone="accent" />
    <AppText role="heading" variant="headlineSmall">
      {title}
    </AppText>
    <AppText variant="bodyLarge" color="onSurfaceVariant">
      {message}
    </AppText>
  </Column>
);
