import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/styled/AppText';
import type { ColorName } from '@/theme/palettes';

export interface NodeFigureProps {
  title: string;
  color: ColorName;
  value: string;
  caption: string;
}

export const NodeFigure = memo<NodeFigureProps>(
  ({ title, color, value, caption }) => (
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
        style={styles.caption}
      >
        {caption}
      </AppText>
    </View>
  ),
);

const styles = StyleSheet.create({
  figure: { flex: 1 },
  // Two lines, so that the slider below does not move while it is dragged.
  caption: { minHeight: 32 },
});
