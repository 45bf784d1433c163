import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/components/icons/iconPaths';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { AppText } from './AppText';
import { Card, Fill, Row } from './primitives';

export interface FigureCardProps {
  title: string;
  icon: IconName;
  value: string;
  caption?: string;
}

export const FigureCard = memo<FigureCardProps>(
  ({ title, icon, value, caption }) => {
    const hasLargeText = useHasLargeText();
    return (
      <Card
        $gap={0.5}
        accessible
        role="group"
        aria-label={[`${title}: ${value}`, caption].filter(Boolean).join(', ')}
        style={hasLargeText ? styles.full : styles.half}
      >
        <Row $gap={0.5}>
          <Fill>
            <AppText variant="labelLarge" color="onSurfaceVariant">
              {title}
            </AppText>
          </Fill>
          <Icon name={icon} size={20} />
        </Row>
        <AppText variant="titleLarge">{value}</AppText>
        {caption !== undefined && (
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {caption}
          </AppText>
        )}
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: '40%' },
  full: { width: '100%' },
});
