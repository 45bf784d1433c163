import type { FC, PropsWithChildren } from 'react';

import { AppText } from './AppText';
import { Card, Column } from './primitives';

export interface TitledCardProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
}

export const TitledCard: FC<TitledCardProps> = ({
  title,
  subtitle,
  children,
}) => (
  <Card>
    <Column $gap={0}>
      <AppText role="heading" variant="titleMedium">
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText color="onSurfaceVariant">{subtitle}</AppText>
      )}
    </Column>
    {children}
  </Card>
);
