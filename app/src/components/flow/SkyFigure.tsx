import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/styled/AppText';

export interface SkyFigureProps {
  title: string;
  value: string;
  color: string;
  align?: 'right';
}

/** A headline figure on the diagram's sky. */
export const SkyFigure = memo<SkyFigureProps>(
  ({ title, value, color, align }) => (
    <View style={styles.figure}>
      <AppText variant="labelLarge" align={align} style={{ color }}>
        {title}
      </AppText>
      <AppText
        variant="headlineLarge"
        align={align}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={{ color }}
      >
        {value}
      </AppText>
    </View>
  ),
);

const styles = StyleSheet.create({ figure: { flexShrink: 1 } });
