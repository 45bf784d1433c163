import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/styled/AppText';
import { ValueRow } from '@/components/styled/ValueRow';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { ColorName } from '@/theme/palettes';

export interface NodeFigureProps {
  title: string;
  color: ColorName;
  value: string;
  caption: string;
}

/** Two lines, so that the slider below does not move while it is dragged. */
const CAPTION_HEIGHT = 32;

export const NodeFigure = memo<NodeFigureProps>(
  ({ title, color, value, caption }) => {
    const { fontScale } = useWindowDimensions();
    const hasLargeText = useHasLargeText();
    if (hasLargeText) {
      return <ValueRow isTotal label={title} value={value} caption={caption} />;
    }
    return (
      <View style={styles.figure}>
        <AppText variant="labelMedium" color={color} align="center">
          {title}
        </AppText>
        <AppText
          variant="titleLarge"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value}
        </AppText>
        <AppText
          variant="bodySmall"
          color="onSurfaceVariant"
          align="center"
          style={{ minHeight: CAPTION_HEIGHT * fontScale }}
        >
          {caption}
        </AppText>
      </View>
    );
  },
);

const styles = StyleSheet.create({ figure: { flex: 1 } });
