import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { AppText } from '@/components/styled/AppText';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatter } from '@/hooks/useFormatter';
import { UNKNOWN_VALUE } from '@/utils/getFormatter';

const SIZE = 84;
const STROKE_WIDTH = 9;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export interface ShareRingProps {
  label: string;
  /** From 0 to 1; null if there is nothing to divide. */
  share: number | null;
  color: string;
  remainderColor: string;
}

export const ShareRing: FC<ShareRingProps> = ({
  label,
  share,
  color,
  remainderColor,
}) => {
  const { colors } = useAppTheme();
  const { formatPercent } = useFormatter();
  const text = share === null ? UNKNOWN_VALUE : formatPercent(100 * share);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${text}`}
      style={styles.ring}
    >
      <Svg
        width={SIZE}
        height={SIZE}
        aria-hidden
        style={StyleSheet.absoluteFill}
      >
        <G
          fill="none"
          strokeWidth={STROKE_WIDTH}
          transform={`translate(${SIZE / 2} ${SIZE / 2}) rotate(-90)`}
        >
          <Circle
            r={RADIUS}
            stroke={share === null ? colors.outlineVariant : remainderColor}
          />
          {share !== null && share > 0 && (
            <Circle
              r={RADIUS}
              stroke={color}
              strokeDasharray={[share * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
        </G>
      </Svg>
      <AppText variant="titleMedium" maxFontSizeMultiplier={1.2}>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
